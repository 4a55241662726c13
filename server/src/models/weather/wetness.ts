import { millisecondsInHour } from 'date-fns/constants';
import { maxBy, memoize } from 'es-toolkit';

import type { WeatherHour } from '../../weather/weatherHour';

import { listTrailingHours, sliceHours, type Timeline, type WeatherDay } from './timeline';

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
  trailingDryHourCount: number;
  /** Includes the dry hours that the event bridges. */
  meanTemperatureC: number;
}

/** Returns the event at the wet hour of `day` that scores highest. */
export type PeakEventLookup = (day: WeatherDay) => WetnessEvent | undefined;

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
  return hours.map(hour => {
    if (event || isEventStart(hour)) event = extendEvent(event, hour);
    return event;
  });
}

function extendEvent(event: WetnessEvent | null, hour: WeatherHour): WetnessEvent | null {
  const { temperatureC } = hour;
  const isWet = isWetHour(hour);
  const trailingDryHourCount = isWet ? 0 : (event?.trailingDryHourCount ?? 0) + 1;
  if (trailingDryHourCount === EVENT_ENDING_DRY_HOUR_COUNT || temperatureC === null) return null;

  const startMs = event?.startMs ?? hour.timeMs - millisecondsInHour;
  const hourCount = (hour.timeMs - startMs) / millisecondsInHour;
  const previousMeanC = event?.meanTemperatureC ?? 0;
  return {
    startMs,
    wetHourCount: (event?.wetHourCount ?? 0) + (isWet ? 1 : 0),
    trailingDryHourCount,
    meanTemperatureC: previousMeanC + (temperatureC - previousMeanC) / hourCount,
  };
}

export function createPeakEventLookup(
  timeline: Timeline,
  isEventStart: HourPredicate,
  scoreEvent: (event: WetnessEvent) => number
): PeakEventLookup {
  const hourlyEvents = {
    startMs: timeline.startMs,
    hours: trackWetnessEvents(timeline.hours, isEventStart),
  };

  // Reversed, so that the later hour wins a tie and the event has its full length.
  return memoize((day: WeatherDay) =>
    maxBy(sliceHours(hourlyEvents, day).filter(endsInWetHour).reverse(), scoreEvent)
  );
}

function endsInWetHour(event: WetnessEvent | null): event is WetnessEvent {
  return event?.trailingDryHourCount === 0;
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
