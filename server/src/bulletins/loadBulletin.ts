import { type Bulletin, findDistrictCell, getCellCenter, type Language } from '@rugiada/contract';
import { invariant, TimeoutError, withTimeout } from 'es-toolkit';

import { HttpError } from '../http/problems';
import type { ServerDependencies } from '../http/routePlugin';
import { listRecentReports } from '../reports/recentReports';
import { applyStationObservations } from '../stations/observations';
import { type CellStatus, listCellStatuses, registerCells } from '../weather/cellRepository';
import { getHistoryPeriod, getUtcDate } from '../weather/historyPeriod';
import type { IngestionService } from '../weather/ingestion.service';
import { isForecastOutdated } from '../weather/ingestionSchedule';
import { listWeatherHours } from '../weather/weatherRepository';

import { createBulletin } from './createBulletin';

/** Leaves time to respond within the app's 15 s timeout. */
const MAX_REFRESH_WAIT_MS = 8_000;

/** With a longer gap, the models would miss infections and understate drought. */
const MAX_MISSING_HISTORY_DAYS = 14;

const RETRY_AFTER_SECONDS = 30;

export interface BulletinDependencies extends ServerDependencies {
  ingestion: IngestionService;
}

/** Registers a new cell. A known cell's use is recorded once a day, so most requests only read. */
async function getOrRegisterCell(
  { clock, database }: BulletinDependencies,
  cellId: string
): Promise<CellStatus> {
  const currentTime = clock.getCurrentTime();
  const [knownCell] = await listCellStatuses(database, [cellId], currentTime);
  if (knownCell && getUtcDate(knownCell.lastUsedAt) === getUtcDate(currentTime)) {
    return knownCell;
  }
  const elevationM = findDistrictCell(cellId)?.elevationM ?? null;
  await registerCells(database, [{ id: cellId, elevationM }], currentTime);
  const [cell] = await listCellStatuses(database, [cellId], currentTime);
  invariant(cell, 'cellId must be registered');
  return cell;
}

/** After a timeout the refresh continues, so that a later request finds its result. */
async function waitForRefresh(ingestion: IngestionService, cellId: string): Promise<void> {
  try {
    await withTimeout(() => ingestion.refreshCell(cellId), MAX_REFRESH_WAIT_MS);
  } catch (error) {
    if (!(error instanceof TimeoutError) && !ingestion.isStopped) {
      throw error;
    }
  }
}

async function prepareCell(
  dependencies: BulletinDependencies,
  cellId: string
): Promise<CellStatus> {
  const { clock, ingestion } = dependencies;
  const currentTime = clock.getCurrentTime();
  const cell = await getOrRegisterCell(dependencies, cellId);
  if (cell.missingDayCount === 0 && !isForecastOutdated(cell.forecastIssuedAt, currentTime)) {
    return cell;
  }
  await waitForRefresh(ingestion, cellId);
  return getOrRegisterCell(dependencies, cellId);
}

function createUnavailableError(missingData: 'forecast' | 'history'): HttpError {
  const message = `The weather ${missingData} for this position is not available yet`;
  return new HttpError(503, message, RETRY_AFTER_SECONDS);
}

/** Computes a cell's bulletin from stored weather, after fetching what is missing or outdated. */
export async function loadBulletin(
  dependencies: BulletinDependencies,
  cellId: string,
  language: Language
): Promise<Bulletin> {
  const { clock, database } = dependencies;
  const cell = await prepareCell(dependencies, cellId);
  const currentTime = clock.getCurrentTime();
  const hours = await listWeatherHours(database, cellId, getHistoryPeriod(currentTime).startDate);

  const hasFutureHours = hours.some(
    hour => hour.timeMs > currentTime.getTime() && hour.temperatureC !== null
  );
  if (cell.forecastIssuedAt === null || !hasFutureHours) {
    throw createUnavailableError('forecast');
  }
  if (cell.missingDayCount > MAX_MISSING_HISTORY_DAYS) {
    throw createUnavailableError('history');
  }

  return createBulletin({
    cellId,
    elevationM: cell.elevationM,
    hours: await applyStationObservations(database, cell, hours, currentTime),
    reports: await listRecentReports(database, getCellCenter(cellId), currentTime),
    issuedAt: cell.forecastIssuedAt,
    currentTime,
    language,
  });
}
