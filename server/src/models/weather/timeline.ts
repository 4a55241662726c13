import { FORECAST_DAY_COUNT } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';

import {
  addCalendarDays,
  getLocalTimeMs,
  getYear,
  listDates,
  type LocalDate,
} from '../../calendar';
import type { WeatherHour } from '../../weather/weatherHour';

import {
  createHourlySeries,
  getLowestTemperatureC,
  sumHourlyRainMm,
  sumKnownRainMm,
} from './hourlySeries';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

interface DailyTemperature {
  minC: number;
  maxC: number;
  /** (minC + maxC) / 2 */
  meanC: number;
}

/** A local day: the 23, 24 or 25 hours that end from 01:00 to 24:00. */
export interface WeatherDay extends TimeInterval {
  /** Index in `Timeline.days`. */
  index: number;
  date: LocalDate;
  hours: WeatherHour[];
  /** Null unless every hour has a value, like `meanHumidityPct`. */
  temperature: DailyTemperature | null;
  meanHumidityPct: number | null;
  /** A lower bound of the day's rain, unless `missingRainHourCount` is 0. */
  knownRainMm: number;
  missingRainHourCount: number;
  /** True when at least one hour has a temperature. */
  hasWeather: boolean;
  /** True when every hour has temperature, humidity and rain. */
  isComplete: boolean;
}

/** The weather of one bulletin, aggregated once and shared by all models and varieties. */
export interface Timeline {
  startMs: number;
  /** Consecutive hours. An hour without data has null values. */
  hours: WeatherHour[];
  /** Consecutive days, from 1 December of the previous year to the last forecast day. */
  days: WeatherDay[];
  /** The part of `days` before the bulletin's date. */
  pastDays: WeatherDay[];
  /** The last 14 of `days`, from the bulletin's date. */
  forecastDays: WeatherDay[];
}

export function getHistoryStartDate(validDate: LocalDate): LocalDate {
  return `${getYear(validDate) - 1}-12-01`;
}

export function createTimeline(inputHours: readonly WeatherHour[], validDate: LocalDate): Timeline {
  const firstDate = getHistoryStartDate(validDate);
  const lastDate = addCalendarDays(validDate, FORECAST_DAY_COUNT - 1);
  const startMs = getLocalTimeMs(firstDate, 0);
  const hours = createHourlySeries(inputHours, startMs, getLocalTimeMs(lastDate, 24));

  const days: WeatherDay[] = [];
  for (const date of listDates(firstDate, lastDate)) {
    const interval = { startMs: days.at(-1)?.endMs ?? startMs, endMs: getLocalTimeMs(date, 24) };
    days.push(aggregateDay(days.length, date, interval, sliceHours({ startMs, hours }, interval)));
  }
  return {
    startMs,
    hours,
    days,
    pastDays: days.slice(0, -FORECAST_DAY_COUNT),
    forecastDays: days.slice(-FORECAST_DAY_COUNT),
  };
}

function aggregateDay(
  index: number,
  date: LocalDate,
  { startMs, endMs }: TimeInterval,
  hours: WeatherHour[]
): WeatherDay {
  const temperature = aggregateTemperature(hours);
  const meanHumidityPct = calculateMeanHumidityPct(hours);
  const missingRainHourCount = hours.filter(hour => hour.precipitationMm === null).length;
  return {
    index,
    date,
    startMs,
    endMs,
    hours,
    temperature,
    meanHumidityPct,
    knownRainMm: sumHourlyRainMm(hours),
    missingRainHourCount,
    hasWeather: hours.some(hour => hour.temperatureC !== null),
    isComplete: temperature !== null && meanHumidityPct !== null && missingRainHourCount === 0,
  };
}

function calculateMeanHumidityPct(hours: WeatherHour[]): number | null {
  let humiditySumPct = 0;
  for (const { relativeHumidityPct } of hours) {
    if (relativeHumidityPct === null) return null;
    humiditySumPct += relativeHumidityPct;
  }
  return humiditySumPct / hours.length;
}

function aggregateTemperature(hours: WeatherHour[]): DailyTemperature | null {
  let minC = Infinity;
  let maxC = -Infinity;
  for (const hour of hours) {
    if (hour.temperatureC === null) return null;
    minC = Math.min(minC, getLowestTemperatureC(hour) ?? hour.temperatureC);
    maxC = Math.max(maxC, hour.temperatureC);
  }
  return { minC, maxC, meanC: (minC + maxC) / 2 };
}

/** Returns the entries of an hourly series whose hour ends within (startMs, endMs]. */
export function sliceHours<Entry>(
  series: { startMs: number; hours: readonly Entry[] },
  { startMs, endMs }: TimeInterval
): Entry[] {
  const startIndex = Math.max(0, (startMs - series.startMs) / millisecondsInHour);
  return series.hours.slice(startIndex, (endMs - series.startMs) / millisecondsInHour);
}

/** Returns the `hourCount` hours that end at `endMs`. */
export function listTrailingHours(
  timeline: Timeline,
  endMs: number,
  hourCount: number
): WeatherHour[] {
  return sliceHours(timeline, { startMs: endMs - hourCount * millisecondsInHour, endMs });
}

/** Returns the `dayCount` days that end with `lastDay`. */
export function listTrailingDays(
  timeline: Timeline,
  lastDay: WeatherDay,
  dayCount: number
): WeatherDay[] {
  return timeline.days.slice(Math.max(0, lastDay.index + 1 - dayCount), lastDay.index + 1);
}

export function sumTrailingRainMm(
  timeline: Timeline,
  lastDay: WeatherDay,
  dayCount: number
): number {
  return sumKnownRainMm(listTrailingDays(timeline, lastDay, dayCount).map(day => day.knownRainMm));
}
