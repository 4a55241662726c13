import type { Level } from '@rugiada/contract';
import { clamp, sumBy } from 'es-toolkit';

import { getDayOfYear } from '../../calendar';
import { calculateExtraterrestrialRadiation } from '../weather/solar';
import type { Timeline, WeatherDay } from '../weather/timeline';

import { type HazardAssessment, WET_SCENARIO_HOURLY_RAIN_MM } from './hazardAssessment';

/** Soil water balance of FAO Irrigation and Drainage Paper 56, with assumed soil and crop. */
const AVAILABLE_WATER_MM = 150;
const STRESS_ONSET_RESERVE_MM = 75;
const CROP_COEFFICIENT = 0.7;
const EVAPORATION_MM_PER_MJ = 0.408;

/** From district stations, 2000-2020. The ratio is rain over evapotranspiration in 90 days. */
const RAIN_RATIO_DAY_COUNT = 90;
const LEVEL_RULES = [
  { level: 3, minDepletionFraction: 0.95, maxRainRatio: 0.05 },
  { level: 2, minDepletionFraction: 0.9, maxRainRatio: 0.1 },
  { level: 1, minDepletionFraction: 0.5, maxRainRatio: Infinity },
] as const;

/** The values that replace missing inputs, to obtain the lowest and the highest level. */
const WET_SCENARIO = { hourlyRainMm: WET_SCENARIO_HOURLY_RAIN_MM, evapotranspirationMm: 0 };
const DRY_SCENARIO = { hourlyRainMm: 0, evapotranspirationMm: 7 };

interface WaterBalance {
  rainMm: number;
  evapotranspirationMm: number;
  soilDepletionMm: number;
}

/** Returns the reference evapotranspiration of Hargreaves (FAO-56, equation 52). */
export function calculateEvapotranspirationMm(
  { minC, maxC }: { minC: number; maxC: number },
  latitudeDegrees: number,
  dayOfYear: number
): number {
  const radiationMm =
    EVAPORATION_MM_PER_MJ * calculateExtraterrestrialRadiation(latitudeDegrees, dayOfYear);
  return Math.max(0, 0.0023 * ((minC + maxC) / 2 + 17.8) * Math.sqrt(maxC - minC) * radiationMm);
}

/** Returns the assessment of each forecast day. */
export function assessDrought(
  timeline: Timeline,
  latitudeDegrees: number
): (HazardAssessment | null)[] {
  const wetBalances = simulateWaterBalance(timeline.days, latitudeDegrees, WET_SCENARIO);
  const dryBalances = simulateWaterBalance(timeline.days, latitudeDegrees, DRY_SCENARIO);
  return timeline.forecastDays.map(day => {
    if (!day.hasWeather) return null;
    const { level, depletionFraction } = classifyDay(wetBalances, day);
    return {
      level,
      isLowerBound: classifyDay(dryBalances, day).level > level,
      variant: 'drought',
      values: { reservePct: Math.round(100 * (1 - depletionFraction)) },
    };
  });
}

/** The soil is at field capacity on 1 January. */
function simulateWaterBalance(
  days: readonly WeatherDay[],
  latitudeDegrees: number,
  scenario: typeof WET_SCENARIO
): WaterBalance[] {
  let soilDepletionMm = 0;
  return days.map(day => {
    const dayOfYear = getDayOfYear(day.date);
    if (dayOfYear === 1) soilDepletionMm = 0;
    const rainMm = day.knownRainMm + day.missingRainHourCount * scenario.hourlyRainMm;
    const evapotranspirationMm = day.temperature
      ? calculateEvapotranspirationMm(day.temperature, latitudeDegrees, dayOfYear)
      : scenario.evapotranspirationMm;
    const stressCoefficient = Math.min(
      1,
      (AVAILABLE_WATER_MM - soilDepletionMm) / STRESS_ONSET_RESERVE_MM
    );
    const waterUseMm = stressCoefficient * CROP_COEFFICIENT * evapotranspirationMm;
    soilDepletionMm = clamp(soilDepletionMm - rainMm + waterUseMm, 0, AVAILABLE_WATER_MM);
    return { rainMm, evapotranspirationMm, soilDepletionMm };
  });
}

function classifyDay(
  balances: readonly WaterBalance[],
  day: WeatherDay
): { level: Level; depletionFraction: number } {
  const recentBalances = balances.slice(0, day.index + 1).slice(-RAIN_RATIO_DAY_COUNT);
  const depletionFraction = (recentBalances.at(-1)?.soilDepletionMm ?? 0) / AVAILABLE_WATER_MM;
  const rainRatio =
    sumBy(recentBalances, balance => balance.rainMm) /
    sumBy(recentBalances, balance => balance.evapotranspirationMm);
  const rule = LEVEL_RULES.find(
    ({ minDepletionFraction, maxRainRatio }) =>
      depletionFraction >= minDepletionFraction && rainRatio < maxRainRatio
  );
  return { level: rule?.level ?? 0, depletionFraction };
}
