import { setMaxListeners } from 'node:events';

import { findDistrictCell } from '@rugiada/contract';

import { runWithAdvisoryLock } from '../database/advisoryLock';
import type { ServerDependencies } from '../http/routePlugin';

import { listCellStatuses, registerCells, type WeatherCell } from './cellRepository';
import { DUST_STEP, FORECAST_STEP } from './forecastSteps';
import { FALLBACK_HISTORY_STEP, HISTORY_STEP } from './historySteps';
import { type IngestionContext, type IngestionListener, runIngestionStep } from './ingestionStep';
import { NasaPowerClient } from './providers/nasaPowerClient';
import { OpenMeteoClient } from './providers/openMeteoClient';

/** `locked` means that another run, on this or another server, is in progress. */
type IngestionResult = 'complete' | 'incomplete' | 'locked';

/** History can use up an hour's quota, so it follows the steps that a bulletin needs daily. */
const SCHEDULED_STEPS = [FORECAST_STEP, DUST_STEP, HISTORY_STEP, FALLBACK_HISTORY_STEP];

/** A request waits a limited time, and can be served without dust. */
const ON_DEMAND_STEPS = [FORECAST_STEP, HISTORY_STEP, FALLBACK_HISTORY_STEP, DUST_STEP];

/** Copies weather from the providers to PostgreSQL. A process has one instance. */
export class IngestionService {
  private readonly abortController = new AbortController();
  private readonly refreshesByCellId = new Map<string, Promise<void>>();
  private readonly context: IngestionContext;

  constructor(dependencies: ServerDependencies, listener: IngestionListener) {
    const { signal } = this.abortController;
    // Each request that waits for a retry listens to the signal.
    setMaxListeners(Infinity, signal);
    this.context = {
      database: dependencies.database,
      clock: dependencies.clock,
      openMeteo: new OpenMeteoClient(dependencies, signal),
      nasaPower: new NasaPowerClient(dependencies.config, signal),
      forecastBudget: 'scheduled_forecast',
      historyBudget: 'scheduled_history',
      listener,
      signal,
    };
  }

  get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  /** Fetches whatever is due for `cells`. */
  async ingestCells(cells: readonly WeatherCell[]): Promise<IngestionResult> {
    const { clock, database } = this.context;
    const startTime = clock.getCurrentTime();
    const cellIds = cells.map(cell => cell.id);
    const hasRun = await runWithAdvisoryLock(database, 'weather_ingestion', async connection => {
      await registerCells(connection, cells, startTime);
      for (const step of SCHEDULED_STEPS) {
        await runIngestionStep(step, { ...this.context, database: connection }, cellIds);
      }
    });
    if (!hasRun) {
      return 'locked';
    }
    const statuses = await listCellStatuses(database, cellIds, startTime);
    const isDue = statuses.some(cell => SCHEDULED_STEPS.some(step => step.isDue(cell, startTime)));
    return isDue ? 'incomplete' : 'complete';
  }

  /** Fetches a registered cell ahead of scheduled ingestion. Concurrent calls share one fetch. */
  refreshCell(cellId: string): Promise<void> {
    const refresh =
      this.refreshesByCellId.get(cellId) ??
      this.runOnDemandSteps(cellId).finally(() => this.refreshesByCellId.delete(cellId));
    this.refreshesByCellId.set(cellId, refresh);
    return refresh;
  }

  /** Aborts all provider requests. Runs in progress reject; what they stored is kept. */
  async stop(): Promise<void> {
    this.abortController.abort();
    await Promise.allSettled(this.refreshesByCellId.values());
  }

  private async runOnDemandSteps(cellId: string): Promise<void> {
    const budget = findDistrictCell(cellId) ? 'district_request' : 'outside_request';
    const context: IngestionContext = {
      ...this.context,
      forecastBudget: budget,
      historyBudget: budget,
    };
    for (const step of ON_DEMAND_STEPS) {
      await runIngestionStep(step, context, [cellId]);
    }
  }
}
