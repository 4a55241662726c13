import { FORECAST_DAY_COUNT, type HazardDay, MIN_ACTION_LEVEL } from '@rugiada/contract';
import { partition, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListSection } from '@/components/ui/ListSection';
import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { getLevelBannerTone } from '@/theme/colors';
import { addCalendarDays, countDaysBetween } from '@/utils/dates';
import { listDayHazards, sortHazardsBySeverity } from '@/utils/weather/dayHazards';
import { isModelEstimate } from '@/utils/weather/modelEstimate';

import { HazardDetails } from './HazardDetails';

interface DaySelection {
  date: string;
  onSelectDate: (date: string) => void;
}

interface HazardDayViewProps extends DaySelection {
  hazards: HazardDay[];
}

function DaySelector({ date, onSelectDate }: DaySelection): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dayIndex = countDaysBetween(useCurrentDate(), date);
  const previousAction = {
    label: t('weather.day.previous'),
    onPress: () => onSelectDate(addCalendarDays(date, -1)),
  };
  const nextAction = {
    label: t('weather.day.next'),
    onPress: () => onSelectDate(addCalendarDays(date, 1)),
  };
  return (
    <PeriodSelector
      title={upperFirst(dayIndex === 0 ? t('common.today') : formatDate(date, 'EEEE'))}
      caption={formatDate(date, 'd MMMM')}
      previousAction={dayIndex > 0 ? previousAction : undefined}
      nextAction={dayIndex < FORECAST_DAY_COUNT - 1 ? nextAction : undefined}
    />
  );
}

/** The night that starts on `date` is listed under the next day, but needs action on `date`. */
function NextNightFrostBanner({
  hazards,
  date,
  onSelectDate,
}: HazardDayViewProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const nextDate = addCalendarDays(date, 1);
  const frost = hazards.find(hazard => hazard.type === 'frost' && hazard.date === nextDate);
  if (!frost || frost.level < MIN_ACTION_LEVEL) return null;
  return (
    <Banner
      tone={getLevelBannerTone(colors, frost.level)}
      icon="snowflake"
      title={t('weather.day.nextNightFrost', {
        level: t(`terms.level.${frost.level}`).toLowerCase(),
      })}
      action={{ label: t('weather.day.openNextDay'), onPress: () => onSelectDate(nextDate) }}
    />
  );
}

/** A day's seven hazards by severity: a card for each one above low, then one for the others. */
export function HazardDayView({ hazards, date, onSelectDate }: HazardDayViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const currentDate = useCurrentDate();
  const [elevatedEntries, otherEntries] = partition(
    sortHazardsBySeverity(listDayHazards(hazards, date)),
    ({ level }) => level !== null && level > 0
  );
  return (
    <>
      <DaySelector date={date} onSelectDate={onSelectDate} />
      {isModelEstimate(date, currentDate) && (
        <Banner
          tone={colors.info}
          icon="approximately-equal"
          title={`${upperFirst(t('terms.modelEstimate'))}.`}
          message={t('weather.estimate.description')}
        />
      )}
      {elevatedEntries.map(entry => (
        <ListSection key={entry.type}>
          <HazardDetails entry={entry} />
        </ListSection>
      ))}
      <NextNightFrostBanner hazards={hazards} date={date} onSelectDate={onSelectDate} />
      {otherEntries.length > 0 && (
        <ListSection>
          {otherEntries.map(entry => (
            <HazardDetails key={entry.type} entry={entry} />
          ))}
        </ListSection>
      )}
    </>
  );
}
