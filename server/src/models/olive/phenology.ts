import type { OliveCultivar } from '@rugiada/contract';

import { addCalendarDays } from '../../calendar';
import { type DegreeDaySum, findThresholdDate, type ThermalDay } from '../degreeDays';
import { createSeason, type Season } from '../season';

const ANNUAL_SUM: DegreeDaySum = { variable: 'degreeDaysBase10', startDayOfYear: 1 };

/** The sums of district stations on the usual dates of central Italy. */
export const OLIVE_STAGE_DEGREE_DAYS = {
  budbreak: 50,
  leaves: 160,
  flowering: 330,
  fruitSet: 460,
  pitHardening: 950,
};

/** Days from pit hardening. A degree-day threshold is missed in a third of the district's years. */
const DAYS_TO_VERAISON = { ortice: 85, racioppella: 75, ortolana: 75, ravece: 75 };
const VERAISON_DAY_COUNT = 25;

/** Harvest ends on the day before. */
const DORMANCY_MONTH_DAY = '12-01';

export function predictOliveSeason(
  cultivar: OliveCultivar,
  year: number,
  thermalYear: readonly ThermalDay[]
): Season {
  const { budbreak, leaves, flowering, fruitSet, pitHardening } = OLIVE_STAGE_DEGREE_DAYS;
  const pitHardeningDate = findThresholdDate(thermalYear, ANNUAL_SUM, pitHardening);
  const veraisonDate =
    pitHardeningDate && addCalendarDays(pitHardeningDate, DAYS_TO_VERAISON[cultivar]);
  return createSeason(
    [
      ['budbreak', findThresholdDate(thermalYear, ANNUAL_SUM, budbreak)],
      ['leaves', findThresholdDate(thermalYear, ANNUAL_SUM, leaves)],
      ['flowering', findThresholdDate(thermalYear, ANNUAL_SUM, flowering)],
      ['fruit_set', findThresholdDate(thermalYear, ANNUAL_SUM, fruitSet)],
      ['pit_hardening', pitHardeningDate],
      ['veraison', veraisonDate],
      ['ripening', veraisonDate && addCalendarDays(veraisonDate, VERAISON_DAY_COUNT)],
    ],
    `${year}-${DORMANCY_MONTH_DAY}`
  );
}
