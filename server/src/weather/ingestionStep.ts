import type { Clock } from '../clock';
import type { Database } from '../database/connection';

import { type CellStatus, listCellStatuses } from './cellRepository';
import type { NasaPowerClient } from './providers/nasaPowerClient';
import type { OpenMeteoClient } from './providers/openMeteoClient';
import { ProviderError } from './providers/providerErrors';
import type { QuotaBudget } from './providers/quota';

export const MAX_CELLS_PER_REQUEST = 50;

export interface IngestionListener {
  onProgress?(stepName: string, completedCellCount: number, dueCellCount: number): void;
  /** `message` holds no coordinate or cell id. */
  onProviderFailure(message: string): void;
}

export interface IngestionContext {
  database: Database;
  clock: Clock;
  openMeteo: OpenMeteoClient;
  nasaPower: NasaPowerClient;
  forecastBudget: QuotaBudget;
  historyBudget: QuotaBudget;
  listener: IngestionListener;
  signal: AbortSignal;
}

export interface IngestionStep {
  name: string;
  isDue(cell: CellStatus, currentTime: Date): boolean;
  createBatches(dueCells: CellStatus[]): CellStatus[][];
  ingestBatch(context: IngestionContext, cells: CellStatus[]): Promise<void>;
}

/**
 * Ingests the cells that are due, and stops at the first batch that the provider fails. What is
 * due follows from the stored data alone, so the next run resumes an interrupted one.
 */
export async function runIngestionStep(
  step: IngestionStep,
  context: IngestionContext,
  cellIds: readonly string[]
): Promise<void> {
  const { clock, database, listener, signal } = context;
  const currentTime = clock.getCurrentTime();
  const cells = await listCellStatuses(database, cellIds, currentTime);
  const dueCells = cells.filter(cell => step.isDue(cell, currentTime));
  let completedCellCount = 0;
  try {
    for (const batch of step.createBatches(dueCells)) {
      signal.throwIfAborted();
      await step.ingestBatch(context, batch);
      completedCellCount += batch.length;
      listener.onProgress?.(step.name, completedCellCount, dueCells.length);
    }
  } catch (error) {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    listener.onProviderFailure(`${step.name}: ${error.message}`);
  }
}
