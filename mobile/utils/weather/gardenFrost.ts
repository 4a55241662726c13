import {
  FORECAST_DAY_COUNT,
  type ForecastDay,
  GARDEN_FROST_THRESHOLD_C,
  type GardenItem,
} from '@rugiada/contract';
import { windowed } from 'es-toolkit';

import { addCalendarDays, formatIsoDate, listDates } from '../dates';

/** The minimum occurs around sunrise. The server ends a night at the same hour. */
const NIGHT_END_HOUR = 9;

/** A sowing window is this many consecutive nights without frost, as for `safeFrom`. */
export const SOWING_WINDOW_NIGHT_COUNT = 7;

/** `date` is the day on which the night ends. */
export type Night = KnownNight | { date: string; status: 'unknown'; minTemperatureC: null };

export interface KnownNight {
  date: string;
  status: 'safe' | 'frost';
  minTemperatureC: number;
}

type SowingWindow =
  { status: 'open' | 'closed' | 'unknown' } | { status: 'upcoming'; startDate: string };

type PlantingStatus = 'safe' | 'upcoming' | 'unsafe' | 'unknown';

/** Returns the nights that have not ended. `tMin` replaces a missing `nightMinimumC`. */
export function listUpcomingNights(forecast: ForecastDay[], currentTime: Date): Night[] {
  const dates = listDates(formatIsoDate(currentTime), FORECAST_DAY_COUNT);
  const upcomingDates = currentTime.getHours() < NIGHT_END_HOUR ? dates : dates.slice(1);
  return upcomingDates.map(date => {
    const day = forecast.find(entry => entry.date === date);
    const minTemperatureC = day?.nightMinimumC ?? day?.tMin ?? null;
    if (minTemperatureC === null) return { date, status: 'unknown', minTemperatureC };
    const status = minTemperatureC <= GARDEN_FROST_THRESHOLD_C ? 'frost' : 'safe';
    return { date, status, minTemperatureC };
  });
}

/** Returns the week's first frost night. Tonight's takes precedence over one that is ending. */
export function findFrostNight(nights: Night[], currentDate: string): KnownNight | undefined {
  const frostNights = nights
    .slice(0, SOWING_WINDOW_NIGHT_COUNT)
    .filter((night): night is KnownNight => night.status === 'frost');
  return frostNights.find(({ date }) => date === addCalendarDays(currentDate, 1)) ?? frostNights[0];
}

export function findSowingWindow(nights: Night[]): SowingWindow {
  const firstNight = windowed(nights, SOWING_WINDOW_NIGHT_COUNT).find(week =>
    week.every(({ status }) => status === 'safe')
  )?.[0];
  if (!firstNight) {
    return { status: nights.some(({ status }) => status === 'frost') ? 'closed' : 'unknown' };
  }
  if (firstNight === nights[0]) return { status: 'open' };
  return { status: 'upcoming', startDate: firstNight.date };
}

/** `item` is a sowing or a transplant of the current month. */
export function getPlantingStatus(
  { sowingMethod, safeFrom }: GardenItem,
  nights: Night[],
  currentDate: string
): PlantingStatus {
  if (sowingMethod === 'seedbed') return 'safe';
  if (safeFrom !== null && safeFrom > currentDate) return 'upcoming';

  // An old bulletin's safeFrom says nothing about nights beyond its forecast.
  const week = nights.slice(0, SOWING_WINDOW_NIGHT_COUNT);
  if (week.some(({ status }) => status === 'unknown')) return 'unknown';
  return safeFrom === null ? 'unsafe' : 'safe';
}
