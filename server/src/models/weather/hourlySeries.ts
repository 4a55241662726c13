import { millisecondsInHour } from 'date-fns/constants';
import { isNotNil, mean, round, sumBy } from 'es-toolkit';

import { createEmptyWeatherHour, type WeatherHour } from '../../weather/weatherHour';
import { type Curve, interpolateCurve } from '../interpolate';

/** Variables that change slowly are known across a gap of this length. Rain and gusts never are. */
export const MAX_BRIDGED_GAP_HOURS = 2;

/** Returns an entry for each hour that ends within (startMs, endMs]. `hours` must be sorted. */
export function createHourlySeries(
  hours: readonly WeatherHour[],
  startMs: number,
  endMs: number
): WeatherHour[] {
  const hourCount = (endMs - startMs) / millisecondsInHour;
  const firstTimeMs = startMs + millisecondsInHour;
  const hoursByIndex = new Array<WeatherHour | null>(hourCount).fill(null);
  for (const hour of hours) {
    const index = (hour.timeMs - firstTimeMs) / millisecondsInHour;
    if (index >= hourCount) break;
    if (index >= 0) hoursByIndex[index] = hour;
  }
  const series = hoursByIndex.map(
    (hour, index) => hour ?? createEmptyWeatherHour(firstTimeMs + index * millisecondsInHour)
  );

  if (series.some(hour => hour.temperatureC === null || hour.relativeHumidityPct === null)) {
    fillShortGaps(series, 'temperatureC');
    fillShortGaps(series, 'relativeHumidityPct');
  }
  return series;
}

function fillShortGaps(
  series: WeatherHour[],
  variable: 'temperatureC' | 'relativeHumidityPct'
): void {
  let previousValue: number | null = null;
  let gapStartIndex = 0;
  series.forEach((hour, index) => {
    const value = hour[variable];
    if (value === null) return;
    const gapLength = index - gapStartIndex;
    if (previousValue !== null && gapLength > 0 && gapLength <= MAX_BRIDGED_GAP_HOURS) {
      const curve: Curve = [
        [-1, previousValue],
        [gapLength, value],
      ];
      const filledHours = series
        .slice(gapStartIndex, index)
        .map((gapHour, offset) => ({ ...gapHour, [variable]: interpolateCurve(curve, offset) }));
      series.splice(gapStartIndex, gapLength, ...filledHours);
    }
    previousValue = value;
    gapStartIndex = index + 1;
  });
}

/** The AI model's 6 h step smooths minima, so the colder of the two models counts. */
export function getLowestTemperatureC(hour: WeatherHour): number | null {
  if (hour.source !== 'ai' || hour.numericTemperatureC === null) return hour.temperatureC;
  return Math.min(hour.temperatureC ?? Infinity, hour.numericTemperatureC);
}

/** The AI model spreads rain over 6 h, so rules that depend on its timing use the numeric model. */
export function getNumericRainMm(hour: WeatherHour): number | null {
  return hour.source === 'ai' ? hour.numericPrecipitationMm : hour.precipitationMm;
}

/** Removes floating-point error, with which a sum such as 10 × 0.1 misses a threshold of 1. */
function roundAggregate(value: number): number {
  return round(value, 2);
}

export function sumKnownRainMm(amountsMm: readonly (number | null)[]): number {
  return roundAggregate(sumBy(amountsMm, amountMm => amountMm ?? 0));
}

/** Sums the hours that have a value. */
export function sumHourlyRainMm(hours: readonly WeatherHour[]): number {
  return roundAggregate(hours.reduce((sumMm, hour) => sumMm + (hour.precipitationMm ?? 0), 0));
}

export function averageKnownValues(values: readonly (number | null | undefined)[]): number | null {
  const knownValues = values.filter(isNotNil);
  return knownValues.length > 0 ? roundAggregate(mean(knownValues)) : null;
}

export function findMaxKnownValue(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter(isNotNil);
  return knownValues.length > 0 ? Math.max(...knownValues) : null;
}

export function hasAllValues(values: readonly (number | null)[]): values is number[] {
  return !values.includes(null);
}
