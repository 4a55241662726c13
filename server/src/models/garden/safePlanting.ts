import type { FrostClass } from '@rugiada/contract';
import { windowed } from 'es-toolkit';

import { getYear, type LocalDate } from '../../calendar';
import type { Night } from '../weather/nights';

/** A young plant of each class is damaged at or below this minimum. Assumed. */
export const DAMAGE_TEMPERATURES_C: Record<FrostClass, number> = {
  hardy: -4,
  half_hardy: -1,
  tender: 2,
  very_tender: 6,
};

const SAFE_NIGHT_COUNT = 7;

/** The 90th percentile of the last 2 °C night at the district's hill stations, 2000-2020. */
const DEFAULT_LAST_FROST_MONTH_DAY = '04-26';

/**
 * Returns the first date from which 7 consecutive nights are known to stay above the limit of
 * `frostClass`. Tender crops also wait for the last frost date. `nights` excludes ended nights.
 */
export function findSafePlantingDate(
  frostClass: FrostClass,
  nights: readonly Night[],
  validDate: LocalDate,
  lastFrostMonthDay = DEFAULT_LAST_FROST_MONTH_DAY
): LocalDate | null {
  const isTender = frostClass === 'tender' || frostClass === 'very_tender';
  const earliestDate = isTender ? `${getYear(validDate)}-${lastFrostMonthDay}` : validDate;
  const isSafeNight = ({ isComplete, minTemperatureC }: Night): boolean =>
    isComplete && minTemperatureC !== null && minTemperatureC > DAMAGE_TEMPERATURES_C[frostClass];

  const candidateNights = nights.filter(night => night.date >= earliestDate);
  const safeNights = windowed(candidateNights, SAFE_NIGHT_COUNT).find(week =>
    week.every(isSafeNight)
  );
  const firstSafeNight = safeNights?.[0];
  if (!firstSafeNight) return null;
  // During the day, the first of `nights` already has the date after `validDate`.
  const isSafeOnValidDate = firstSafeNight === nights[0] && validDate >= earliestDate;
  return isSafeOnValidDate ? validDate : firstSafeNight.date;
}
