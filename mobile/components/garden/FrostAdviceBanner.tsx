import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { addCalendarDays, countDaysBetween } from '@/utils/dates';
import type { KnownNight } from '@/utils/weather/gardenFrost';

const TIMINGS_BY_DAY_OFFSET = ['this_morning', 'tonight'] as const;

export function FrostAdviceBanner({ night }: { night: KnownNight }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatQuantity } = useFormatters();
  const timing = TIMINGS_BY_DAY_OFFSET[countDaysBetween(useCurrentDate(), night.date)] ?? 'later';
  const values = {
    temperature: formatQuantity(night.minTemperatureC, '°C'),
    previousDay: formatDate(addCalendarDays(night.date, -1), 'EEEE'),
    day: formatDate(night.date, 'EEEE'),
  };
  return (
    <Banner
      tone={timing === 'later' ? colors.caution : colors.warning}
      icon="snowflake"
      title={t(`crops.garden.frost.${timing}.title`, values)}
      message={t(`crops.garden.frost.${timing}.message`, values)}
    />
  );
}
