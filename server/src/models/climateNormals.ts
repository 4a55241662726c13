import { getMonthlyValue } from '../calendar';

interface ClimateNormal {
  minC: number;
  maxC: number;
  /** Mean of the daily values, which exceeds the value of the mean temperature in cool months. */
  degreeDaysBase10: number;
}

/** January to December, 2000-2020, from seven stations of Regione Campania at 346-496 m. */
const MONTHLY_NORMALS: readonly ClimateNormal[] = [
  { minC: 2.1, maxC: 10.2, degreeDaysBase10: 0.15 },
  { minC: 2.4, maxC: 11.3, degreeDaysBase10: 0.28 },
  { minC: 4.4, maxC: 14.6, degreeDaysBase10: 1.05 },
  { minC: 7.0, maxC: 19.1, degreeDaysBase10: 3.29 },
  { minC: 10.2, maxC: 23.1, degreeDaysBase10: 6.67 },
  { minC: 14.1, maxC: 28.2, degreeDaysBase10: 11.11 },
  { minC: 16.2, maxC: 31.1, degreeDaysBase10: 13.65 },
  { minC: 16.4, maxC: 31.4, degreeDaysBase10: 13.88 },
  { minC: 13.3, maxC: 25.9, degreeDaysBase10: 9.61 },
  { minC: 9.8, maxC: 21.1, degreeDaysBase10: 5.53 },
  { minC: 6.6, maxC: 15.8, degreeDaysBase10: 1.99 },
  { minC: 3.1, maxC: 11.4, degreeDaysBase10: 0.35 },
];

export function getClimateNormal(month: number): ClimateNormal {
  return getMonthlyValue(MONTHLY_NORMALS, month);
}
