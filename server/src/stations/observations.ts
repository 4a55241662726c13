import { sortBy } from 'es-toolkit';

import type { Database } from '../database/connection';
import { getLowestTemperatureC, getNumericRainMm } from '../models/weather/hourlySeries';
import { createEmptyWeatherHour, type WeatherHour } from '../weather/weatherHour';

import { getHourEndMs } from './aggregation';
import { listStationHours } from './hourRepository';
import {
  selectMoreSevereValue,
  STATION_VARIABLES,
  type StationHour,
  type StationVariable,
} from './readings';
import { clearFaultyValues } from './sensorFaults';
import { calculateCellDistanceKm, type Cell, isCellServed } from './servedCells';
import { listStations, type Station } from './stationRepository';

/** Bounds the work of one bulletin. The second station only fills the gaps of the nearest. */
const MAX_STATIONS_PER_CELL = 2;

function hasHoursSince({ lastReadingAt }: Station, startMs: number): boolean {
  return lastReadingAt !== null && getHourEndMs(lastReadingAt.getTime()) >= startMs;
}

async function listNearestStations(
  database: Database,
  cell: Cell,
  startMs: number
): Promise<Station[]> {
  const stations = (await listStations(database)).filter(
    station => hasHoursSince(station, startMs) && isCellServed(station, cell)
  );
  return sortBy(stations, [station => calculateCellDistanceKm(station, cell)]).slice(
    0,
    MAX_STATIONS_PER_CELL
  );
}

/** A value for part of an hour can miss rain or cold, so it applies only when it is more severe. */
function isValueApplicable(
  variable: StationVariable,
  stationHour: StationHour,
  currentValue: number | null
): boolean {
  const value = stationHour[variable];
  if (value === null) {
    return false;
  }
  if (!stationHour.partialVariables.includes(variable)) {
    return true;
  }
  return (
    currentValue !== null && selectMoreSevereValue(variable, value, currentValue) !== currentValue
  );
}

/** The numeric model's values are read only for `ai` hours, so an `observed` hour absorbs them. */
function convertToObservedHour(hour: WeatherHour): WeatherHour {
  return {
    ...hour,
    source: 'observed',
    temperatureC: getLowestTemperatureC(hour),
    precipitationMm: getNumericRainMm(hour) ?? hour.precipitationMm,
  };
}

function applyStationHour(hour: WeatherHour, stationHour: StationHour): WeatherHour {
  const observedHour = convertToObservedHour(hour);
  let isObserved = false;
  for (const variable of STATION_VARIABLES) {
    if (isValueApplicable(variable, stationHour, observedHour[variable])) {
      observedHour[variable] = stationHour[variable];
      isObserved = true;
    }
  }
  return isObserved ? observedHour : hour;
}

/**
 * Returns the ascending `modelledHours` with past values replaced, variable by variable, by those
 * of the nearest station that has a valid one.
 */
export async function applyStationObservations(
  database: Database,
  cell: Cell,
  modelledHours: WeatherHour[],
  currentTime: Date
): Promise<WeatherHour[]> {
  const endMs = currentTime.getTime();
  const startMs = modelledHours[0]?.timeMs ?? endMs;
  const stations = await listNearestStations(database, cell, startMs);
  if (stations.length === 0) {
    return modelledHours;
  }
  const hoursByStation = await Promise.all(
    stations.map(station => listStationHours(database, station.id, startMs, endMs))
  );
  const modelledHoursByTime = new Map(modelledHours.map(hour => [hour.timeMs, hour]));
  const hoursByTime = new Map(modelledHoursByTime);
  for (const stationHours of hoursByStation.toReversed()) {
    clearFaultyValues(stationHours, modelledHoursByTime);
    for (const stationHour of stationHours) {
      const hour =
        hoursByTime.get(stationHour.timeMs) ?? createEmptyWeatherHour(stationHour.timeMs);
      hoursByTime.set(hour.timeMs, applyStationHour(hour, stationHour));
    }
  }
  return [...hoursByTime.values()].sort((first, second) => first.timeMs - second.timeMs);
}
