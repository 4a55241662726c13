import { millisecondsInMinute } from 'date-fns/constants';

import { roundValue, type StationReading, type StationVariable } from './readings';

/**
 * Wider than the district's records, and narrow enough to exclude what failed sensors send:
 * -42 °C, 63 °C, and a humidity of 0 or 1%.
 */
const VALID_RANGES = {
  temperatureC: { min: -30, max: 50, unit: '°C' },
  relativeHumidityPct: { min: 2, max: 100, unit: '%' },
  precipitationMm: { min: 0, max: 200, unit: 'mm' },
  dailyRainMm: { min: 0, max: 600, unit: 'mm' },
  windSpeedKmh: { min: 0, max: 200, unit: 'km/h' },
  windGustKmh: { min: 0, max: 250, unit: 'km/h' },
};

export const MAX_TEMPERATURE_DEVIATION_C = 15;

/** How far a station's clock may differ from the server's. */
export const MAX_CLOCK_SKEW_MS = 10 * millisecondsInMinute;

export type Quantity = StationVariable | 'dailyRainMm';

/** Returns the reason for rejecting `value`, or undefined when it is in range. */
export function findRangeError(quantity: Quantity, value: number): string | undefined {
  const { min, max, unit } = VALID_RANGES[quantity];
  return value >= min && value <= max
    ? undefined
    : `must be between ${min} and ${max} ${unit}, received ${roundValue(value)} ${unit}`;
}

export function isInFuture(timeMs: number, currentTime: Date): boolean {
  return timeMs > currentTime.getTime() + MAX_CLOCK_SKEW_MS;
}

export function isTemperatureOutlier(
  temperatureC: number | null,
  referenceC: number | null | undefined
): boolean {
  return (
    temperatureC !== null &&
    typeof referenceC === 'number' &&
    Math.abs(temperatureC - referenceC) > MAX_TEMPERATURE_DEVIATION_C
  );
}

/** Returns the readings whose temperature is far from both neighbours. `readings` is ascending. */
export function findTemperatureSpikes<Reading extends StationReading>(
  readings: Reading[]
): Reading[] {
  return readings
    .filter(reading => reading.temperatureC !== null)
    .filter(
      ({ temperatureC }, index, series) =>
        isTemperatureOutlier(temperatureC, series[index - 1]?.temperatureC) &&
        isTemperatureOutlier(temperatureC, series[index + 1]?.temperatureC)
    );
}
