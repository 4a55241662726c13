import type { WeatherVariable } from './weatherVariables';

/** A calendar date in UTC, as YYYY-MM-DD. */
export type UtcDate = string;

/**
 * In ascending order of precedence:
 * - provisional: a forecast, or a past day with missing hours
 * - fallback: a complete past day from NASA POWER
 * - archive: a complete past day from Open-Meteo's history API
 * - analysis: a complete past day from a later forecast run, which has the finest grid
 */
export type WeatherQuality = 'provisional' | 'fallback' | 'archive' | 'analysis';

/** 24 values indexed by UTC hour, or null in place of 24 nulls. */
export type HourlyValues<Value> = (Value | null)[] | null;

export interface WeatherDayRow extends Record<WeatherVariable, HourlyValues<number>> {
  cellId: string;
  utcDate: UtcDate;
  quality: WeatherQuality;
  isAi: HourlyValues<boolean>;
}

export interface WeatherCellRow {
  id: string;
  elevationM: number | null;
  /** When a forecast with temperature and rain for the next 48 h was last fetched. */
  forecastIssuedAt: Date | null;
  dustFetchedAt: Date | null;
  /** When Open-Meteo's history API last responded, even if with missing values. */
  historyFetchedAt: Date | null;
  lastUsedAt: Date;
}

export interface QuotaCounterRow {
  name: string;
  callCount: number;
  expiresAt: Date;
}

export interface WeatherTables {
  weatherCells: WeatherCellRow;
  weatherDays: WeatherDayRow;
  quotaCounters: QuotaCounterRow;
}
