import { clamp } from 'es-toolkit';

import type { WeatherHour } from '../../weather/weatherHour';

/** Parameters of the Gubler-Thomas powdery mildew index (UC Davis). Published. */
export const MIN_FAVOURABLE_HOUR_COUNT = 6;
export const EPIDEMIC_ONSET_INDEX = 60;
export const LETHAL_TEMPERATURE_C = 35;
const MIN_FAVOURABLE_TEMPERATURE_C = 21;
const MAX_FAVOURABLE_TEMPERATURE_C = 30;
const FAVOURABLE_DAY_POINTS = 20;
const PENALTY_POINTS = 10;
const MAX_INDEX = 100;

export interface IndexConditions {
  /** The longest run of hours at 21-30 °C. */
  favourableHourCount: number;
  hasLethalHeat: boolean;
}

/** An hour without a temperature counts as `missingHourAssumption`. */
export function getIndexConditions(
  hours: readonly WeatherHour[],
  missingHourAssumption: 'favourable' | 'unfavourable'
): IndexConditions {
  let runLength = 0;
  let favourableHourCount = 0;
  let hasLethalHeat = false;
  for (const { temperatureC } of hours) {
    const isFavourable =
      temperatureC === null
        ? missingHourAssumption === 'favourable'
        : temperatureC >= MIN_FAVOURABLE_TEMPERATURE_C &&
          temperatureC <= MAX_FAVOURABLE_TEMPERATURE_C;
    runLength = isFavourable ? runLength + 1 : 0;
    favourableHourCount = Math.max(favourableHourCount, runLength);
    hasLethalHeat ||= (temperatureC ?? 0) >= LETHAL_TEMPERATURE_C;
  }
  return { favourableHourCount, hasLethalHeat };
}

/** Returns the index after the last of `dailyConditions`, which start at budbreak. */
export function calculateGublerThomasIndex(dailyConditions: readonly IndexConditions[]): number {
  let pressureIndex = 0;
  let hasEpidemicStarted = false;
  for (const { favourableHourCount, hasLethalHeat } of dailyConditions) {
    const isFavourable = favourableHourCount >= MIN_FAVOURABLE_HOUR_COUNT;
    if (hasEpidemicStarted) {
      const gain = FAVOURABLE_DAY_POINTS - (hasLethalHeat ? PENALTY_POINTS : 0);
      pressureIndex = clamp(pressureIndex + (isFavourable ? gain : -PENALTY_POINTS), 0, MAX_INDEX);
    } else {
      pressureIndex = isFavourable ? pressureIndex + FAVOURABLE_DAY_POINTS : 0;
      hasEpidemicStarted = pressureIndex >= EPIDEMIC_ONSET_INDEX;
    }
  }
  return pressureIndex;
}
