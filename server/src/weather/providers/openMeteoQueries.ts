import { getCellCenter } from '@rugiada/contract';

import type { Config } from '../../config';
import type { WeatherCell } from '../cellRepository';
import { countDaysInRange, type DateRange, FORECAST_PAST_DAY_COUNT } from '../historyPeriod';

import type { OpenMeteoVariable } from './openMeteoResponse';

export interface OpenMeteoQuery {
  api: 'forecast' | 'history' | 'air_quality';
  /** One model for each request: with several, the response's keys depend on their coverage. */
  model?: string;
  variables: OpenMeteoVariable[];
  period: DateRange | { pastDayCount: number; forecastDayCount: number };
}

const BASE_VARIABLES: OpenMeteoVariable[] = [
  'temperature_2m',
  'relative_humidity_2m',
  'precipitation',
  'wind_speed_10m',
  'cloud_cover',
];
const STORM_VARIABLES: OpenMeteoVariable[] = ['wind_gusts_10m', 'cape', 'weather_code'];

const VARIABLES_PER_CALL = 10;
const DAYS_PER_CALL = 14;

export const ICON_QUERY: OpenMeteoQuery = {
  api: 'forecast',
  model: 'italia_meteo_arpae_icon_2i',
  variables: [...BASE_VARIABLES, ...STORM_VARIABLES, 'freezing_level_height'],
  period: { pastDayCount: FORECAST_PAST_DAY_COUNT, forecastDayCount: 4 },
};

export const AIFS_QUERY: OpenMeteoQuery = {
  api: 'forecast',
  model: 'ecmwf_aifs025_single',
  variables: BASE_VARIABLES,
  period: { pastDayCount: 0, forecastDayCount: 15 },
};

export const IFS_QUERY: OpenMeteoQuery = {
  api: 'forecast',
  model: 'ecmwf_ifs',
  variables: [...BASE_VARIABLES, ...STORM_VARIABLES],
  period: { pastDayCount: FORECAST_PAST_DAY_COUNT, forecastDayCount: 15 },
};

export const DUST_QUERY: OpenMeteoQuery = {
  api: 'air_quality',
  variables: ['dust'],
  period: { pastDayCount: 0, forecastDayCount: 5 },
};

export function createHistoryQuery(period: DateRange): OpenMeteoQuery {
  return { api: 'history', model: 'ecmwf_ifs', variables: BASE_VARIABLES, period };
}

/** Returns the number of calls that Open-Meteo counts for one location of the query. */
export function calculateCallsPerCell({ variables, period }: OpenMeteoQuery): number {
  const dayCount =
    'startDate' in period
      ? countDaysInRange(period)
      : period.pastDayCount + period.forecastDayCount;
  const periodWeight = Math.max(1, dayCount / DAYS_PER_CALL);
  return Math.max(1, (variables.length / VARIABLES_PER_CALL) * periodWeight);
}

export function createOpenMeteoUrl(
  config: Config,
  { api, model, variables, period }: OpenMeteoQuery,
  cells: readonly WeatherCell[]
): string {
  const endpoint = {
    forecast: `${config.OPEN_METEO_FORECAST_URL}/v1/forecast`,
    history: `${config.OPEN_METEO_HISTORY_URL}/v1/forecast`,
    air_quality: `${config.OPEN_METEO_AIR_QUALITY_URL}/v1/air-quality`,
  }[api];
  const centers = cells.map(cell => getCellCenter(cell.id));
  const elevations = cells.map(cell => cell.elevationM);
  const parameters = new URLSearchParams({
    // The cells at 90° N and 180° E have their centre outside the valid range.
    latitude: centers.map(center => Math.min(center.lat, 90)).join(),
    longitude: centers.map(center => Math.min(center.lon, 180)).join(),
    ...(!elevations.includes(null) && { elevation: elevations.join() }),
    ...(model && { models: model }),
    hourly: variables.join(),
    ...('startDate' in period
      ? { start_date: period.startDate, end_date: period.endDate }
      : { past_days: `${period.pastDayCount}`, forecast_days: `${period.forecastDayCount}` }),
    // Open-Meteo applies one UTC offset to a whole series, which is wrong across a clock change.
    timezone: 'GMT',
    timeformat: 'unixtime',
  });
  return `${endpoint}?${parameters}`;
}
