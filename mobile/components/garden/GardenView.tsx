import type { Bulletin } from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SeasonalAdviceCard } from '@/components/crops/SeasonalAdviceCard';
import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors } from '@/contexts/PaletteContext';
import { getRiskEntry } from '@/utils/bulletin/risks';
import { formatIsoDate } from '@/utils/dates';
import { findFrostNight, listUpcomingNights } from '@/utils/weather/gardenFrost';

import { FrostAdviceBanner } from './FrostAdviceBanner';
import { GardenListCard } from './GardenListCard';
import { MonthSelector } from './MonthSelector';
import { SowingWindowCard } from './SowingWindowCard';

export function GardenView({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const currentTime = useCurrentTime();
  const [selectedMonth, setSelectedMonth] = useState<number | null>(null);

  const currentMonth = currentTime.getMonth() + 1;
  const month = selectedMonth ?? currentMonth;
  const monthItems = bulletin.gardenAdvice.filter(item => item.month === month);
  const isCurrentMonth = month === currentMonth;
  const nights = isCurrentMonth ? listUpcomingNights(bulletin.forecast, currentTime) : undefined;
  const frostNight = nights && findFrostNight(nights, formatIsoDate(currentTime));
  const advice = bulletin.seasonalAdvice.find(({ crop }) => crop === 'garden');

  return (
    <>
      <MonthSelector month={month} onSelect={setSelectedMonth} />
      {frostNight && <FrostAdviceBanner night={frostNight} />}
      {nights ? (
        <SowingWindowCard
          nights={nights}
          frostRiskEntry={getRiskEntry(bulletin, 'garden_frost', null)}
        />
      ) : (
        <Banner
          tone={colors.info}
          icon="calendar-month"
          title={t('crops.garden.otherMonth.title')}
          message={t('crops.garden.otherMonth.message')}
          action={{
            label: t('crops.garden.otherMonth.action'),
            onPress: () => setSelectedMonth(null),
          }}
        />
      )}
      <GardenListCard action="sow" monthItems={monthItems} nights={nights} />
      <GardenListCard action="transplant" monthItems={monthItems} nights={nights} />
      <GardenListCard action="protect" monthItems={monthItems} />
      {isCurrentMonth && advice && <SeasonalAdviceCard advice={advice} />}
    </>
  );
}
