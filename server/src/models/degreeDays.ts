import { memoize, sumBy } from 'es-toolkit';

import { getDayOfYear, getMonth, getYear, listYearDates, type LocalDate } from '../calendar';

import { getClimateNormal } from './climateNormals';
import type { WeatherDay } from './weather/timeline';

export interface ThermalDay {
  date: LocalDate;
  minC: number;
  maxC: number;
  degreeDaysBase0: number;
  degreeDaysBase10: number;
}

/** Returns every day of a year. Gaps and the days beyond the forecast have the normal values. */
export type ThermalYearLookup = (year: number) => ThermalDay[];

export interface DegreeDaySum {
  variable: 'degreeDaysBase0' | 'degreeDaysBase10';
  startDayOfYear: number;
}

export function calculateDegreeDays(minC: number, maxC: number, baseC: number): number {
  return Math.max(0, (minC + maxC) / 2 - baseC);
}

export function createThermalYearLookup(
  days: readonly Pick<WeatherDay, 'date' | 'temperature'>[]
): ThermalYearLookup {
  const temperatureByDate = new Map(days.map(day => [day.date, day.temperature]));
  return memoize((year: number) =>
    listYearDates(year).map(date => {
      const temperature = temperatureByDate.get(date);
      const normal = getClimateNormal(getMonth(date));
      const { minC, maxC } = temperature ?? normal;
      return {
        date,
        minC,
        maxC,
        degreeDaysBase0: calculateDegreeDays(minC, maxC, 0),
        degreeDaysBase10: temperature
          ? calculateDegreeDays(minC, maxC, 10)
          : normal.degreeDaysBase10,
      };
    })
  );
}

/** Returns the first date on which the sum reaches `threshold`. */
export function findThresholdDate(
  thermalYear: readonly ThermalDay[],
  { variable, startDayOfYear }: DegreeDaySum,
  threshold: number
): LocalDate | undefined {
  let total = 0;
  for (const day of thermalYear.slice(startDayOfYear - 1)) {
    total += day[variable];
    if (total >= threshold) return day.date;
  }
  return undefined;
}

/** Sums base 10 degree days from 1 January to `date` inclusive. */
export function sumAnnualDegreeDays(getThermalYear: ThermalYearLookup, date: LocalDate): number {
  const elapsedDays = getThermalYear(getYear(date)).slice(0, getDayOfYear(date));
  return sumBy(elapsedDays, day => day.degreeDaysBase10);
}
