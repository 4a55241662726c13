import { chunk, groupBy, invariant, zip } from 'es-toolkit';

import { type CellStatus, updateCell } from './cellRepository';
import { type DateRange, getUtcDate } from './historyPeriod';
import { type IngestionContext, type IngestionStep, MAX_CELLS_PER_REQUEST } from './ingestionStep';
import { calculateCallsPerCell, createHistoryQuery } from './providers/openMeteoQueries';
import { saveWeather } from './weatherRepository';

/** A year of 50 cells would exceed the minute's quota, and delay a grower's queued request. */
const MAX_CALLS_PER_HISTORY_REQUEST = 100;

function getSharedGap(cells: CellStatus[]): DateRange {
  const historyGap = cells[0]?.historyGap;
  invariant(historyGap, 'cells must have a historyGap');
  return historyGap;
}

/**
 * A gap in Open-Meteo's archive can be permanent, and requesting it every hour would exhaust the
 * quota. Once NASA POWER has filled it, it is requested once a day.
 */
function isHistoryDue(cell: CellStatus, currentTime: Date): boolean {
  const isFetchedToday =
    cell.historyFetchedAt !== null && getUtcDate(cell.historyFetchedAt) === getUtcDate(currentTime);
  return cell.missingDayCount > 0 || (cell.historyGap !== null && !isFetchedToday);
}

/** One request has one date range, so a batch holds only cells with the same gap. */
function createHistoryBatches(dueCells: CellStatus[]): CellStatus[][] {
  const cellsByGap = groupBy(dueCells, cell => JSON.stringify(cell.historyGap));
  return Object.values(cellsByGap).flatMap(cells => {
    const callsPerCell = calculateCallsPerCell(createHistoryQuery(getSharedGap(cells)));
    const maxCellCount = Math.floor(MAX_CALLS_PER_HISTORY_REQUEST / callsPerCell);
    return chunk(cells, Math.min(maxCellCount, MAX_CELLS_PER_REQUEST));
  });
}

async function ingestHistory(context: IngestionContext, cells: CellStatus[]): Promise<void> {
  const { clock, database, historyBudget, openMeteo } = context;
  const fetchedAt = clock.getCurrentTime();
  const query = createHistoryQuery(getSharedGap(cells));
  const locations = await openMeteo.fetchWeather(query, cells, historyBudget);
  for (const [cell, { hours }] of zip(cells, locations)) {
    await saveWeather(database, { cellId: cell.id, hours, fetchedAt, pastDayQuality: 'archive' });
    await updateCell(database, cell.id, { historyFetchedAt: fetchedAt });
  }
}

async function ingestFallbackHistory(
  { clock, database, nasaPower }: IngestionContext,
  cells: CellStatus[]
): Promise<void> {
  const fetchedAt = clock.getCurrentTime();
  for (const cell of cells) {
    const hours = await nasaPower.fetchHistory(cell, getSharedGap(cells));
    await saveWeather(database, { cellId: cell.id, hours, fetchedAt, pastDayQuality: 'fallback' });
  }
}

/** Also replaces the days that FALLBACK_HISTORY_STEP supplied in an earlier run. */
export const HISTORY_STEP: IngestionStep = {
  name: 'history',
  isDue: isHistoryDue,
  createBatches: createHistoryBatches,
  ingestBatch: ingestHistory,
};

export const FALLBACK_HISTORY_STEP: IngestionStep = {
  name: 'NASA POWER history',
  isDue: cell => cell.missingDayCount > 0,
  createBatches: createHistoryBatches,
  ingestBatch: ingestFallbackHistory,
};
