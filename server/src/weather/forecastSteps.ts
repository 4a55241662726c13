import { millisecondsInHour } from 'date-fns/constants';
import { chunk, zip } from 'es-toolkit';

import { type CellStatus, updateCell } from './cellRepository';
import { isIngestionDue } from './ingestionSchedule';
import { type IngestionContext, type IngestionStep, MAX_CELLS_PER_REQUEST } from './ingestionStep';
import { mergeForecasts } from './mergeForecasts';
import {
  AIFS_QUERY,
  DUST_QUERY,
  ICON_QUERY,
  IFS_QUERY,
  type OpenMeteoQuery,
} from './providers/openMeteoQueries';
import type { LocationWeather } from './providers/openMeteoResponse';
import { ProviderError, QuotaExceededError } from './providers/providerErrors';
import type { WeatherHour } from './weatherHour';
import { saveWeather } from './weatherRepository';
import type { WeatherVariable } from './weatherVariables';

const REQUIRED_FORECAST_HOURS = 48;

/** Returns no locations when the model fails, because the other models can replace it. */
async function fetchModel(
  context: IngestionContext,
  query: OpenMeteoQuery,
  cells: CellStatus[]
): Promise<LocationWeather[]> {
  try {
    const locations = await context.openMeteo.fetchWeather(query, cells, context.forecastBudget);
    // Open-Meteo responds to a request for a retired model with status 200 and null values.
    if (locations.every(({ hours }) => hours.every(hour => hour.temperatureC === null))) {
      context.listener.onProviderFailure(`${query.model}: every temperature is null`);
    }
    return locations;
  } catch (error) {
    if (!(error instanceof ProviderError) || error instanceof QuotaExceededError) {
      throw error;
    }
    context.listener.onProviderFailure(`${query.model}: ${error.message}`);
    return [];
  }
}

/**
 * AIFS has no gusts or storms. It can be a cell's first forecast, in which they are missing, but it
 * cannot renew one, whose old gusts and storms would get the new issue time.
 */
function isForecastUsable(cell: CellStatus, hours: WeatherHour[], fetchedAt: Date): boolean {
  const requiredVariables: WeatherVariable[] =
    cell.forecastIssuedAt === null
      ? ['temperatureC', 'precipitationMm']
      : ['numericTemperatureC', 'numericPrecipitationMm'];
  const usableHours = hours.filter(hour => {
    const leadHours = (hour.timeMs - fetchedAt.getTime()) / millisecondsInHour;
    const isRequired = leadHours > 0 && leadHours <= REQUIRED_FORECAST_HOURS;
    return isRequired && requiredVariables.every(variable => hour[variable] !== null);
  });
  return usableHours.length === REQUIRED_FORECAST_HOURS;
}

async function ingestForecast(context: IngestionContext, cells: CellStatus[]): Promise<void> {
  const { clock, database } = context;
  const fetchedAt = clock.getCurrentTime();
  // Queued together, so that no request of a lower priority is sent between them.
  const [iconLocations, aifsLocations, ifsLocations] = await Promise.all([
    fetchModel(context, ICON_QUERY, cells),
    fetchModel(context, AIFS_QUERY, cells),
    fetchModel(context, IFS_QUERY, cells),
  ]);

  let usableCellCount = 0;
  for (const [cellIndex, cell] of cells.entries()) {
    const icon = iconLocations[cellIndex];
    const aifs = aifsLocations[cellIndex];
    const ifs = ifsLocations[cellIndex];
    const hours = mergeForecasts({
      icon: icon?.hours ?? [],
      aifs: aifs?.hours ?? [],
      ifs: ifs?.hours ?? [],
    });
    await saveWeather(database, { cellId: cell.id, hours, fetchedAt, pastDayQuality: 'analysis' });
    if (isForecastUsable(cell, hours, fetchedAt)) {
      const elevationM = cell.elevationM ?? (icon ?? aifs ?? ifs)?.elevationM;
      await updateCell(database, cell.id, { elevationM, forecastIssuedAt: fetchedAt });
      usableCellCount += 1;
    }
  }
  if (usableCellCount === 0) {
    const message = `temperature or rain is missing in the next ${REQUIRED_FORECAST_HOURS} h`;
    throw new ProviderError(message, false);
  }
}

async function ingestDust(context: IngestionContext, cells: CellStatus[]): Promise<void> {
  const { clock, database, forecastBudget, openMeteo } = context;
  const fetchedAt = clock.getCurrentTime();
  const locations = await openMeteo.fetchWeather(DUST_QUERY, cells, forecastBudget);
  for (const [{ id: cellId }, { hours }] of zip(cells, locations)) {
    await saveWeather(database, { cellId, hours, fetchedAt, pastDayQuality: 'provisional' });
    await updateCell(database, cellId, { dustFetchedAt: fetchedAt });
  }
}

export const FORECAST_STEP: IngestionStep = {
  name: 'forecast',
  isDue: (cell, currentTime) => isIngestionDue(cell.forecastIssuedAt, currentTime),
  createBatches: cells => chunk(cells, MAX_CELLS_PER_REQUEST),
  ingestBatch: ingestForecast,
};

export const DUST_STEP: IngestionStep = {
  name: 'dust',
  isDue: (cell, currentTime) => isIngestionDue(cell.dustFetchedAt, currentTime),
  createBatches: cells => chunk(cells, MAX_CELLS_PER_REQUEST),
  ingestBatch: ingestDust,
};
