import { getCellCenter } from '@rugiada/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { range, round } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import pRetry from 'p-retry';

import { addCalendarDays } from '../../calendar';
import type { Config } from '../../config';
import type { WeatherCell } from '../cellRepository';
import { countDaysInRange, type DateRange } from '../historyPeriod';
import type { WeatherHour } from '../weatherHour';

import {
  getNasaPowerErrorReason,
  type GridNodeWeather,
  parseNasaPowerResponse,
} from './nasaPowerResponse';
import { createRetryOptions, createStatusError, sendProviderRequest } from './providerRequest';

const GRID_STEP_DEGREES = { lat: 0.5, lon: 0.625 };
const LAPSE_RATE_C_PER_M = 0.0065;
const MAX_CONCURRENT_REQUESTS = 5;

/** The API refuses a long hourly series in JSON with 422. */
const MAX_DAYS_PER_REQUEST = 200;

/** Six grid nodes cover the district, and one response serves all the cells of a node. */
const RESPONSE_CACHE_OPTIONS = { max: 24, ttl: 30 * millisecondsInMinute };

function splitDateRange(dateRange: DateRange): DateRange[] {
  const dayCount = countDaysInRange(dateRange);
  return range(0, dayCount, MAX_DAYS_PER_REQUEST).map(startIndex => {
    const endIndex = Math.min(startIndex + MAX_DAYS_PER_REQUEST, dayCount) - 1;
    return {
      startDate: addCalendarDays(dateRange.startDate, startIndex),
      endDate: addCalendarDays(dateRange.startDate, endIndex),
    };
  });
}

function createGridNodeUrl(config: Config, cellId: string, dateRange: DateRange): string {
  const { lat, lon } = getCellCenter(cellId);
  const parameters = new URLSearchParams({
    parameters: 'T2M,RH2M,PRECTOTCORR,WS10M',
    community: 'AG',
    latitude: `${Math.round(lat / GRID_STEP_DEGREES.lat) * GRID_STEP_DEGREES.lat}`,
    longitude: `${Math.round(lon / GRID_STEP_DEGREES.lon) * GRID_STEP_DEGREES.lon}`,
    start: dateRange.startDate.replaceAll('-', ''),
    end: dateRange.endDate.replaceAll('-', ''),
    format: 'JSON',
    'time-standard': 'UTC',
  });
  return `${config.NASA_POWER_URL}/api/temporal/hourly/point?${parameters}`;
}

function adjustToElevation(node: GridNodeWeather, elevationM: number): WeatherHour[] {
  const offsetC = (node.elevationM - elevationM) * LAPSE_RATE_C_PER_M;
  return node.hours.map(hour => ({
    ...hour,
    temperatureC: hour.temperatureC === null ? null : round(hour.temperatureC + offsetC, 1),
  }));
}

export class NasaPowerClient {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });

  private readonly responsesByUrl = new LRUCache<string, GridNodeWeather>({
    ...RESPONSE_CACHE_OPTIONS,
    ignoreFetchAbort: true,
    fetchMethod: url =>
      pRetry(
        () => this.queue.add(() => this.fetchGridNode(url)),
        createRetryOptions(this.config, this.signal)
      ),
  });

  constructor(
    private readonly config: Config,
    private readonly signal: AbortSignal
  ) {}

  /** Returns the hours of the nearest grid node, adjusted to the cell's elevation. */
  async fetchHistory(cell: WeatherCell, { startDate, endDate }: DateRange): Promise<WeatherHour[]> {
    // The rain of a day's first hour has the previous day's last label.
    const dateRanges = splitDateRange({ startDate: addCalendarDays(startDate, -1), endDate });
    const nodes = await Promise.all(
      dateRanges.map(dateRange =>
        this.responsesByUrl.forceFetch(createGridNodeUrl(this.config, cell.id, dateRange))
      )
    );
    return nodes.flatMap(node => adjustToElevation(node, cell.elevationM ?? node.elevationM));
  }

  private async fetchGridNode(url: string): Promise<GridNodeWeather> {
    const response = await sendProviderRequest(url, this.config.WEATHER_TIMEOUT_MS, this.signal);
    if (response.status !== 200) {
      throw createStatusError(response.status, getNasaPowerErrorReason(response.body));
    }
    return parseNasaPowerResponse(response.body);
  }
}
