import type { WeatherHour } from '../weather/weatherHour';

import { getRainDayIndex } from './rainDay';
import {
  roundValue,
  type StationHour,
  type StationReading,
  type StationVariable,
} from './readings';
import { isTemperatureOutlier } from './validation';

type HoursByTime = ReadonlyMap<number, WeatherHour>;

const CLOGGED_GAUGE_MIN_MODELLED_RAIN_MM = 10;
const STUCK_SENSOR_MIN_HOUR_COUNT = 12;

/** Fog holds a working hygrometer at this value or above for a whole day. */
const SATURATED_HUMIDITY_PCT = 95;

/** A constant value counts as a stuck sensor when the model varies by this much meanwhile. */
const STUCK_SENSOR_RULES: { variable: StationVariable; minModelledRange: number }[] = [
  { variable: 'temperatureC', minModelledRange: 5 },
  { variable: 'relativeHumidityPct', minModelledRange: 20 },
  { variable: 'windSpeedKmh', minModelledRange: 15 },
  { variable: 'windGustKmh', minModelledRange: 25 },
];

/** Returns each long run of hours in which `variable` does not change. */
function findConstantRuns(hours: StationHour[], variable: StationVariable): StationHour[][] {
  const measuredHours = hours.filter(hour => hour[variable] !== null);
  const runs: StationHour[][] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= measuredHours.length; endIndex++) {
    if (measuredHours[endIndex]?.[variable] !== measuredHours[startIndex]?.[variable]) {
      if (endIndex - startIndex >= STUCK_SENSOR_MIN_HOUR_COUNT) {
        runs.push(measuredHours.slice(startIndex, endIndex));
      }
      startIndex = endIndex;
    }
  }
  return runs;
}

function isSaturated(hour: StationHour): boolean {
  return (hour.relativeHumidityPct ?? 0) >= SATURATED_HUMIDITY_PCT;
}

function clearStuckValues(hours: StationHour[], modelledHours: HoursByTime): void {
  for (const { variable, minModelledRange } of STUCK_SENSOR_RULES) {
    for (const run of findConstantRuns(hours, variable)) {
      const modelledValues = run.flatMap(hour => modelledHours.get(hour.timeMs)?.[variable] ?? []);
      const modelledRange = Math.max(...modelledValues) - Math.min(...modelledValues);
      const isFog = variable === 'relativeHumidityPct' && run.every(isSaturated);
      if (modelledRange >= minModelledRange && !isFog) {
        run.forEach(hour => (hour[variable] = null));
      }
    }
  }
}

function clearTemperatureOutliers(hours: StationHour[], modelledHours: HoursByTime): void {
  for (const hour of hours) {
    if (isTemperatureOutlier(hour.temperatureC, modelledHours.get(hour.timeMs)?.temperatureC)) {
      hour.temperatureC = null;
    }
  }
}

function sumRainByDay(hours: Iterable<StationReading>): Map<number, number> {
  const rainMmByDay = new Map<number, number>();
  for (const { timeMs, precipitationMm } of hours) {
    if (precipitationMm) {
      const dayIndex = getRainDayIndex(timeMs);
      const totalMm = (rainMmByDay.get(dayIndex) ?? 0) + precipitationMm;
      rainMmByDay.set(dayIndex, roundValue(totalMm));
    }
  }
  return rainMmByDay;
}

function clearCloggedGaugeRain(hours: StationHour[], modelledHours: HoursByTime): void {
  const measuredMmByDay = sumRainByDay(hours);
  const modelledMmByDay = sumRainByDay(modelledHours.values());
  for (const hour of hours) {
    const dayIndex = getRainDayIndex(hour.timeMs);
    const modelledMm = modelledMmByDay.get(dayIndex) ?? 0;
    if (modelledMm >= CLOGGED_GAUGE_MIN_MODELLED_RAIN_MM && !measuredMmByDay.has(dayIndex)) {
      hour.precipitationMm = null;
    }
  }
}

/** Sets to null, in place, each value of `hours` that the model exposes as a sensor fault. */
export function clearFaultyValues(hours: StationHour[], modelledHours: HoursByTime): void {
  clearStuckValues(hours, modelledHours);
  clearTemperatureOutliers(hours, modelledHours);
  clearCloggedGaugeRain(hours, modelledHours);
}
