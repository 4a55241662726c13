import { round } from 'es-toolkit';

export const STATION_VARIABLES = [
  'temperatureC',
  'relativeHumidityPct',
  'precipitationMm',
  'windSpeedKmh',
  'windGustKmh',
] as const;

export type StationVariable = (typeof STATION_VARIABLES)[number];

/** Null is a value that was not measured or was rejected. */
type StationValues = Record<StationVariable, number | null>;

/** One sample of a station's sensors. Precipitation is the amount since the previous reading. */
export interface StationReading extends StationValues {
  timeMs: number;
}

/** The aggregated readings of the hour that ends at `timeMs`. */
export interface StationHour extends StationReading {
  /** The variables whose readings cover only part of the hour. */
  partialVariables: StationVariable[];
}

export function createEmptyStationHour(timeMs: number): StationHour {
  return {
    timeMs,
    temperatureC: null,
    relativeHumidityPct: null,
    precipitationMm: null,
    windSpeedKmh: null,
    windGustKmh: null,
    partialVariables: [],
  };
}

/** Rounds to 2 decimal places, which is finer than any sensor. */
export function roundValue(value: number): number {
  return round(value, 2);
}

/** Returns the colder, wetter or windier of two values. */
export function selectMoreSevereValue(
  variable: StationVariable,
  firstValue: number,
  secondValue: number
): number {
  return variable === 'temperatureC'
    ? Math.min(firstValue, secondValue)
    : Math.max(firstValue, secondValue);
}
