import { type Bulletin, type ForecastDay, getCellId, roundPosition } from '@rugiada/contract';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useBulletin } from '@/contexts/BulletinContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { FALLBACK_DAY_COUNT, fetchFallbackForecast } from '@/services/forecast.service';

import { useCurrentDate } from './useCurrentDate';
import { useStoredValue } from './useStoredValue';

export interface Forecast {
  source: 'bulletin' | 'open_meteo' | 'earlier_bulletin' | 'unavailable';
  days: ForecastDay[];
}

interface ForecastState {
  forecast: Forecast;
  /** True during the first Open-Meteo request. */
  isLoading: boolean;
  /** Requests the bulletin again, and Open-Meteo's forecast if it is in use. */
  refreshForecast: () => void;
}

/** `cachedBulletins` is ordered newest first. */
function findCachedForecast(
  cachedBulletins: Bulletin[],
  cellId: string,
  currentDate: string
): Forecast {
  const days = cachedBulletins.find(
    bulletin =>
      bulletin.cellId === cellId && bulletin.forecast.some(({ date }) => date >= currentDate)
  )?.forecast;
  return days ? { source: 'earlier_bulletin', days } : { source: 'unavailable', days: [] };
}

/**
 * Returns the bulletin's forecast. Without one, it returns Open-Meteo's if `dayCount` is 3,
 * and failing that the forecast of an earlier cached bulletin.
 */
export function useForecast(dayCount: number): ForecastState {
  const { forecastClient, bulletins } = useServices();
  const { bulletin, hasRequestFailed, refreshBulletin } = useBulletin();
  const cachedBulletins = useStoredValue(bulletins.cache);
  const profile = useProfile();
  const currentDate = useCurrentDate();

  const isFallbackAllowed = dayCount === FALLBACK_DAY_COUNT;
  const isForecastMissing = bulletin ? bulletin.forecast.length === 0 : hasRequestFailed;
  const query = useQuery({
    queryKey: ['fallbackForecast', roundPosition(profile), currentDate],
    queryFn: () => fetchFallbackForecast(forecastClient, profile),
    enabled: isFallbackAllowed && isForecastMissing,
    staleTime: millisecondsInHour,
  });

  function selectForecast(): Forecast {
    if (bulletin && !isForecastMissing) return { source: 'bulletin', days: bulletin.forecast };
    if (isFallbackAllowed && query.data) return { source: 'open_meteo', days: query.data };
    return findCachedForecast(cachedBulletins, getCellId(profile), currentDate);
  }

  function refreshForecast(): void {
    refreshBulletin();
    if (query.isEnabled) void query.refetch();
  }

  return {
    forecast: selectForecast(),
    isLoading: query.isEnabled && query.isLoading,
    refreshForecast,
  };
}
