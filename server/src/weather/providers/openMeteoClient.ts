import { millisecondsInMinute } from 'date-fns/constants';
import { delay } from 'es-toolkit';
import PQueue from 'p-queue';
import pRetry from 'p-retry';

import type { ServerDependencies } from '../../http/routePlugin';
import type { WeatherCell } from '../cellRepository';

import { calculateCallsPerCell, createOpenMeteoUrl, type OpenMeteoQuery } from './openMeteoQueries';
import {
  getLimitResetTime,
  getOpenMeteoErrorReason,
  type LocationWeather,
  parseOpenMeteoResponse,
} from './openMeteoResponse';
import { isRetryableError, ProviderError, QuotaExceededError } from './providerErrors';
import { createRetryOptions, createStatusError, sendProviderRequest } from './providerRequest';
import { type QuotaBudget, releaseQuota, reserveQuota, suspendRequests } from './quota';

/** A longer wait fails the request, and the next hourly run resumes the work. */
const MAX_QUOTA_WAIT_MS = 2 * millisecondsInMinute;

/** Open-Meteo counts a 400, as for ICON-2I outside Italy, as one call. */
const CALLS_PER_REJECTED_REQUEST = 1;

const PRIORITIES: Record<QuotaBudget, number> = {
  district_request: 2,
  outside_request: 1,
  scheduled_forecast: 0,
  scheduled_history: 0,
};

export class OpenMeteoClient {
  /** The free tier allows one request at a time. */
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly signal: AbortSignal
  ) {}

  /** Returns one entry for each cell, in the same order. Rejects with ProviderError. */
  fetchWeather(
    query: OpenMeteoQuery,
    cells: readonly WeatherCell[],
    budget: QuotaBudget
  ): Promise<LocationWeather[]> {
    const url = createOpenMeteoUrl(this.dependencies.config, query, cells);
    const callCount = calculateCallsPerCell(query) * cells.length;
    // Each attempt is queued separately, so that waiting for a retry delays no other request.
    return pRetry(
      async () => {
        const body = await this.queue.add(() => this.fetchWithinQuota(url, budget, callCount), {
          priority: PRIORITIES[budget],
        });
        return parseOpenMeteoResponse(body, cells.length);
      },
      {
        ...createRetryOptions(this.dependencies.config, this.signal),
        shouldRetry: ({ error }) =>
          error instanceof QuotaExceededError ? this.waitForQuota(error) : isRetryableError(error),
      }
    );
  }

  /** Resolves with false at once when the wait would exceed MAX_QUOTA_WAIT_MS. */
  private async waitForQuota({ resetsAt }: QuotaExceededError): Promise<boolean> {
    const waitMs = resetsAt.getTime() - this.dependencies.clock.getCurrentTime().getTime();
    if (waitMs > MAX_QUOTA_WAIT_MS) {
      return false;
    }
    await delay(Math.max(0, waitMs), { signal: this.signal });
    return true;
  }

  private async fetchWithinQuota(
    url: string,
    budget: QuotaBudget,
    callCount: number
  ): Promise<unknown> {
    this.signal.throwIfAborted();
    const { clock, config, database } = this.dependencies;
    const limitFactor = config.OPEN_METEO_QUOTA_FACTOR;
    const quotaRequest = { budget, callCount, limitFactor, currentTime: clock.getCurrentTime() };
    await reserveQuota(database, quotaRequest);
    try {
      return await this.fetchBody(url);
    } catch (error) {
      const isRejected = error instanceof ProviderError && !error.isRetryable;
      const unusedCallCount = isRejected ? callCount - CALLS_PER_REJECTED_REQUEST : callCount;
      await releaseQuota(database, { ...quotaRequest, callCount: unusedCallCount });
      throw error;
    }
  }

  private async fetchBody(url: string): Promise<unknown> {
    const { clock, config, database } = this.dependencies;
    const response = await sendProviderRequest(url, config.WEATHER_TIMEOUT_MS, this.signal);
    if (response.status === 200) {
      return response.body;
    }
    const resetsAt = response.status === 429 && getLimitResetTime(response, clock.getCurrentTime());
    throw resetsAt
      ? await suspendRequests(database, resetsAt)
      : createStatusError(response.status, getOpenMeteoErrorReason(response.body));
  }
}
