import { millisecondsInHour } from 'date-fns/constants';
import { isNotNil, minBy, round } from 'es-toolkit';

import { addCalendarDays, getLocalTimeMs, type LocalDate } from '../../calendar';
import type { WeatherHour } from '../../weather/weatherHour';

import { getLowestTemperatureC } from './hourlySeries';
import { sliceHours, type TimeInterval, type Timeline } from './timeline';

const NIGHT_START_HOUR = 18;
/** The minimum occurs around sunrise, which is at 07:30 at the latest. */
const NIGHT_END_HOUR = 9;
const IMMINENT_NIGHT_COUNT = 3;

export interface Night extends TimeInterval {
  /** The date on which the night ends. */
  date: LocalDate;
  hours: WeatherHour[];
  /** The minimum of the hours that have a temperature, to 0.1 °C. */
  minTemperatureC: number | null;
  isComplete: boolean;
}

export function listForecastNights(timeline: Timeline): Night[] {
  return timeline.forecastDays.map(({ date }) => {
    const startMs = getLocalTimeMs(addCalendarDays(date, -1), NIGHT_START_HOUR);
    const endMs = getLocalTimeMs(date, NIGHT_END_HOUR);
    // Temperature is instantaneous, so the value at startMs belongs to the night.
    const hours = sliceHours(timeline, { startMs: startMs - millisecondsInHour, endMs });
    const temperaturesC = hours.map(getLowestTemperatureC).filter(isNotNil);
    return {
      date,
      startMs,
      endMs,
      hours,
      minTemperatureC: temperaturesC.length > 0 ? round(Math.min(...temperaturesC), 1) : null,
      isComplete: temperaturesC.length === hours.length,
    };
  });
}

export function findColdestImminentNight(upcomingNights: readonly Night[]): Night | undefined {
  return minBy(
    upcomingNights.slice(0, IMMINENT_NIGHT_COUNT),
    night => night.minTemperatureC ?? Infinity
  );
}
