import { type FrostClass, GARDEN_FROST_THRESHOLD_C } from '@rugiada/contract';
import { monthsInYear } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { DAMAGE_TEMPERATURES_C } from './safePlanting';
import type { Vegetable } from './vegetableCalendar';

/** The months in which a cover should be at hand for each class in the hills. Assumed. */
const FROST_MONTHS: Record<FrostClass, number[]> = {
  hardy: [],
  half_hardy: [1, 2, 3, 12],
  tender: [1, 2, 3, 4, 10, 11, 12],
  very_tender: [1, 2, 3, 4, 5, 10, 11, 12],
};

const MONTHS = range(1, monthsInYear + 1);

function countMonthsBetween(startMonth: number, endMonth: number): number {
  return (endMonth - startMonth + monthsInYear) % monthsInYear;
}

/** A crop is outdoors from each planting to the next harvest month, and while it is harvested. */
function isOutdoors(
  { openGroundMonths, transplantMonths, harvestMonths }: Vegetable,
  month: number
): boolean {
  if (harvestMonths.includes(month)) return true;
  return [...openGroundMonths, ...transplantMonths].some(plantingMonth =>
    harvestMonths.every(
      harvestMonth =>
        countMonthsBetween(plantingMonth, month) <= countMonthsBetween(plantingMonth, harvestMonth)
    )
  );
}

/** Returns the usual frost months of a crop, and `currentMonth` when a forecast frost harms it. */
export function listProtectionMonths(
  vegetable: Vegetable,
  currentMonth: number,
  forecastMinimumC: number
): number[] {
  const { frostClass } = vegetable;
  const isFrostForecast =
    forecastMinimumC <= Math.min(GARDEN_FROST_THRESHOLD_C, DAMAGE_TEMPERATURES_C[frostClass]);
  return MONTHS.filter(
    month => FROST_MONTHS[frostClass].includes(month) || (isFrostForecast && month === currentMonth)
  ).filter(month => isOutdoors(vegetable, month));
}
