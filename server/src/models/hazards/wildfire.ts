import type { Level } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { clamp, round, sumBy } from 'es-toolkit';

import { getMonth } from '../../calendar';
import { listTrailingHours, type Timeline, type WeatherDay } from '../weather/timeline';

import {
  calculateBuildupIndex,
  calculateFireWeatherIndex,
  calculateInitialSpreadIndex,
  type FireWeather,
  INITIAL_MOISTURE_CODES,
  updateMoistureCodes,
} from './fireWeatherIndex';
import {
  getThresholdLevel,
  type HazardAssessment,
  type LevelThresholds,
  WET_SCENARIO_HOURLY_RAIN_MM,
} from './hazardAssessment';

/** The moderate, high and very high classes of the European Forest Fire Information System. */
const INDEX_THRESHOLDS: LevelThresholds = [11.2, 21.3, 38];

/** Noon in Central European Time. */
const OBSERVATION_UTC_TIME_MS = 11 * millisecondsInHour;

/** The values that replace missing inputs, to obtain the lowest and the highest level. Assumed. */
const WET_SCENARIO = {
  temperatureC: 5,
  humidityPct: 100,
  windSpeedKmh: 0,
  hourlyRainMm: WET_SCENARIO_HOURLY_RAIN_MM,
};
const DRY_SCENARIO = { temperatureC: 35, humidityPct: 20, windSpeedKmh: 30, hourlyRainMm: 0 };

type Scenario = typeof WET_SCENARIO;

/** Returns the assessment of each forecast day. */
export function assessWildfire(timeline: Timeline): (HazardAssessment | null)[] {
  const wetIndices = simulateForecastIndices(timeline, WET_SCENARIO);
  const dryIndices = hasMissingInputs(timeline)
    ? simulateForecastIndices(timeline, DRY_SCENARIO)
    : wetIndices;
  return wetIndices.map((fireWeatherIndex, dayOffset) => {
    if (!timeline.forecastDays[dayOffset]?.hasWeather) return null;
    const level = getWildfireLevel(fireWeatherIndex);
    return {
      level,
      isLowerBound: getWildfireLevel(dryIndices[dayOffset] ?? Infinity) > level,
      variant: 'wildfire',
      values: { fireWeatherIndex },
    };
  });
}

function hasMissingInputs({ days, hours }: Timeline): boolean {
  return days.some(day => !day.isComplete) || hours.some(hour => hour.windSpeedKmh === null);
}

function getWildfireLevel(fireWeatherIndex: number): Level {
  return getThresholdLevel(INDEX_THRESHOLDS, threshold => fireWeatherIndex >= threshold);
}

/** The moisture codes restart on 1 January. */
function simulateForecastIndices(timeline: Timeline, scenario: Scenario): number[] {
  const indices: number[] = [];
  let codes = INITIAL_MOISTURE_CODES;
  for (const day of timeline.days) {
    const weather = getFireWeather(timeline, day, scenario);
    codes = updateMoistureCodes(
      day.date.endsWith('-01-01') ? INITIAL_MOISTURE_CODES : codes,
      weather
    );
    if (timeline.forecastDays.includes(day)) {
      const spreadIndex = calculateInitialSpreadIndex(codes, weather.windSpeedKmh);
      indices.push(round(calculateFireWeatherIndex(spreadIndex, calculateBuildupIndex(codes)), 1));
    }
  }
  return indices;
}

function getFireWeather(timeline: Timeline, { date }: WeatherDay, scenario: Scenario): FireWeather {
  const hours = listTrailingHours(timeline, Date.parse(date) + OBSERVATION_UTC_TIME_MS, 24);
  const noon = hours.at(-1);
  return {
    month: getMonth(date),
    temperatureC: noon?.temperatureC ?? scenario.temperatureC,
    humidityPct: clamp(noon?.relativeHumidityPct ?? scenario.humidityPct, 0, 100),
    windSpeedKmh: noon?.windSpeedKmh ?? scenario.windSpeedKmh,
    rainMm: sumBy(hours, hour => hour.precipitationMm ?? scenario.hourlyRainMm),
  };
}
