import { FORECAST_DAY_COUNT } from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletinPlaceholder } from '@/components/bulletin/BulletinPlaceholder';
import { BulletinStatusBanner } from '@/components/bulletin/BulletinStatusBanner';
import { WeatherAttribution } from '@/components/bulletin/WeatherAttribution';
import { AppText } from '@/components/ui/AppText';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { DustAttribution } from '@/components/weather/DustAttribution';
import { ForecastCard } from '@/components/weather/ForecastCard';
import { ForecastSourceBanner } from '@/components/weather/ForecastSourceBanner';
import { HazardGridCard } from '@/components/weather/HazardGridCard';
import { useBulletin } from '@/contexts/BulletinContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useForecast } from '@/hooks/useForecast';
import { listDates } from '@/utils/dates';

const DAY_COUNTS = [3, 7, FORECAST_DAY_COUNT] as const;

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const { bulletin, isRefreshing } = useBulletin();
  const { forecast, isLoading, refreshForecast } = useForecast(dayCount);
  const dates = listDates(useCurrentDate(), dayCount);

  function renderForecast(): ReactElement {
    if (isLoading) return <Skeleton lineCounts={[dayCount]} />;
    if (!bulletin && forecast.source === 'unavailable') return <BulletinPlaceholder />;
    return (
      <>
        <ForecastSourceBanner source={forecast.source} onRetry={refreshForecast} />
        <ForecastCard forecastDays={forecast.days} dates={dates} />
        <WeatherAttribution />
        {bulletin && <DustAttribution />}
      </>
    );
  }

  return (
    <ScreenScrollView onRefresh={refreshForecast} isRefreshing={isRefreshing}>
      {bulletin && <BulletinStatusBanner bulletin={bulletin} />}
      <AppText variant="title" role="heading">
        {t('weather.title')}
      </AppText>
      <SegmentedControl
        options={DAY_COUNTS.map(value => ({
          value,
          label: t('weather.dayCount', { dayCount: value }),
        }))}
        selectedValue={dayCount}
        onSelect={setDayCount}
      />
      {bulletin && <HazardGridCard hazards={bulletin.hazards} dates={dates} />}
      {renderForecast()}
    </ScreenScrollView>
  );
}
