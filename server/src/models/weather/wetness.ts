import { millisecondsInHour } from 'date-fns/constants';
import { isNotNil, maxBy } from 'es-toolkit';

import { listTrailingHours, sliceHours, type Timeline, type WeatherDay } from './timeline';
import type { WeatherHour } from '../../weather/weatherHour';

/** These agree with a leaf sensor at Changins (Agroscope) on 89% of 12,456 hours. */
const MIN_WET_HUMIDITY_PCT = 87;
const MIN_WET_RAIN_MM = 0.2;

const EVENT_ENDING_DRY_HOUR_COUNT = 4;

/** An event of this length has its highest score, whatever preceded it. */
const MAX_RELEVANT_EVENT_HOURS = 7 * 24;

/** A wetness event, from its start to a given hour. */
export interface WetnessEvent {
  startMs: number;
  wetHourCount: number;
  /** Includes the dry hours that the event bridges. */
  meanTemperatureC: number;
}

type HourPredicate = (hour: WeatherHour) => boolean;

/** A missing value is not wet, so durations are lower bounds. See `isWetnessKnown`. */
export function isWetHour(hour: WeatherHour): boolean {
  return (
    (hour.relativeHumidityPct ?? 0) >= MIN_WET_HUMIDITY_PCT ||
    (hour.precipitationMm ?? 0) >= MIN_WET_RAIN_MM
  );
}

/** Returns the event in progress at each hour, or null. An event ends on its fourth dry hour. */
export function trackWetnessEvents(
  hours: readonly WeatherHour[],
  isEventStart: HourPredicate
): (WetnessEvent | null)[] {
  let event: WetnessEvent | null = null;
  let dryHourCount = 0;
  return hours.map(hour => {
    dryHourCount = isWetHour(hour) ? 0 : dryHourCount + 1;
    if (dryHourCount >= EVENT_ENDING_DRY_HOUR_COUNT || hour.temperatureC === null) {
      event = null;
    } else if (event || isEventStart(hour)) {
      event = extendEvent(event, hour, hour.temperatureC);
    }
    return event;
  });
}

function extendEvent(
  event: WetnessEvent | null,
  hour: WeatherHour,
  temperatureC: number
): WetnessEvent {
  const startMs = event?.startMs ?? hour.timeMs - millisecondsInHour;
  const hourCount = (hour.timeMs - startMs) / millisecondsInHour;
  const previousMeanC = event?.meanTemperatureC ?? 0;
  return {
    startMs,
    wetHourCount: (event?.wetHourCount ?? 0) + (isWetHour(hour) ? 1 : 0),
    meanTemperatureC: previousMeanC + (temperatureC - previousMeanC) / hourCount,
  };
}

/** Returns, for each day of `timeline`, the event at the wet hour that scores highest. */
export function listDailyPeakEvents(
  timeline: Timeline,
  isEventStart: HourPredicate,
  scoreEvent: (event: WetnessEvent) => number
): (WetnessEvent | undefined)[] {
  const hourlyEvents = trackWetnessEvents(timeline.hours, isEventStart);
  const wetHourEvents = {
    startMs: timeline.startMs,
    hours: timeline.hours.map((hour, index) => (isWetHour(hour) ? hourlyEvents[index] : null)),
  };
  // Reversed, so that the later hour wins a tie and the event has its full length.
  return timeline.days.map(day =>
    maxBy(sliceHours(wetHourEvents, day).filter(isNotNil).reverse(), scoreEvent)
  );
}

/** False when an event that reaches into `day` may have begun during a gap in the data. */
export function isWetnessKnown(timeline: Timeline, day: WeatherDay): boolean {
  let dryHourCount = 0;
  for (const hour of listTrailingHours(timeline, day.startMs, MAX_RELEVANT_EVENT_HOURS).reverse()) {
    if ([hour.temperatureC, hour.relativeHumidityPct, hour.precipitationMm].includes(null)) {
      return false;
    }
    dryHourCount = isWetHour(hour) ? 0 : dryHourCount + 1;
    if (dryHourCount === EVENT_ENDING_DRY_HOUR_COUNT) break;
  }
  return true;
}
