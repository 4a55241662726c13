import { TZDate } from '@date-fns/tz';
import { millisecondsInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { DISTRICT_TIME_ZONE } from '../calendar';

/** Local times at which every district forecast becomes due. */
export const INGESTION_TIMES = [
  { hours: 5, minutes: 30 },
  { hours: 17, minutes: 0 },
];

const MAX_FORECAST_AGE_MS = 18 * millisecondsInHour;

function getLatestIngestionTime(currentTime: Date): Date {
  const localTime = new TZDate(currentTime, DISTRICT_TIME_ZONE);
  return max(
    INGESTION_TIMES.map(timeOfDay => {
      const timeToday = set(localTime, { ...timeOfDay, seconds: 0, milliseconds: 0 });
      return timeToday <= currentTime ? timeToday : subDays(timeToday, 1);
    })
  );
}

export function isIngestionDue(lastFetchTime: Date | null, currentTime: Date): boolean {
  return lastFetchTime === null || lastFetchTime < getLatestIngestionTime(currentTime);
}

/** An outdated forecast has missed a scheduled run by several hours. */
export function isForecastOutdated(issuedAt: Date | null, currentTime: Date): boolean {
  return issuedAt === null || currentTime.getTime() - issuedAt.getTime() > MAX_FORECAST_AGE_MS;
}
