import { tz } from '@date-fns/tz';
import { DISTRICT_TIME_ZONE, type LocalDate } from '@rugiada/server/calendar';
import type { Clock } from '@rugiada/server/clock';
import { parseISO } from 'date-fns/parseISO';

/** Returns a clock that starts at `time` (HH:mm) on `date` in the district, and runs on. */
export function createSimulatedClock(date: LocalDate, time = '07:30'): Clock {
  const startTime = parseISO(`${date}T${time}`, { in: tz(DISTRICT_TIME_ZONE) });
  const offsetMs = startTime.getTime() - Date.now();
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}
