import { type Level, MAX_SCORE, MIN_ACTION_LEVEL } from '@rugiada/contract';
import { maxBy, memoize } from 'es-toolkit';

import { type AnnualPeriod, isInAnnualPeriod, type LocalDate } from '../../calendar';
import type { RiskReason } from '../../locales/messageKeys';
import { getHailLevel } from '../hazards/hail';
import { type Curve, interpolateCurve } from '../interpolate';
import {
  createMinimumFactor,
  MIN_MEDIUM_SCORE,
  PROTECTION_LOOKAHEAD_DAYS,
  type RiskAssessment,
  type RiskModel,
} from '../riskModel';
import { averageKnownValues } from '../weather/hourlySeries';
import {
  listTrailingDays,
  sumTrailingRainMm,
  type Timeline,
  type WeatherDay,
} from '../weather/timeline';

export const BARK_DAMAGE_TEMPERATURE_C = -4;
export const SEVERE_BARK_DAMAGE_TEMPERATURE_C = -7;
const WOUND_HEALING_DAYS = 14;

const RAIN_DAY_COUNT = 2;
const RAIN_FACTOR_BY_MM: Curve = [
  [0, 0.15],
  [1, 0.5],
  [10, 1],
];
const TEMPERATURE_FACTOR_BY_MEAN: Curve = [
  [0, 0.6],
  [20, 1],
  [25, 1],
  [35, 0.3],
];

/** The thresholds shown to the grower. With pruning wounds, about 5 mm give a medium score. */
const MIN_DISPERSAL_RAIN_MM = 5;
const MIN_WOUND_PCT = 25;
const MIN_LIGHT_RAIN_MM = 1;

interface Wound {
  woundFactor: number;
  reason: RiskReason;
}

const BASELINE_WOUND: Wound = { woundFactor: 0.1, reason: 'knotFewWounds' };
const FROST_WOUND: Wound = { woundFactor: 0.6, reason: 'knotFrostWounds' };
const SEVERE_FROST_WOUND: Wound = { woundFactor: 1, reason: 'knotFrostWounds' };
const HAIL_WOUND: Wound = { woundFactor: 0.6, reason: 'knotHailWounds' };
const SEASONAL_WOUNDS: readonly (Wound & { period: AnnualPeriod })[] = [
  { period: ['02-01', '04-30'], woundFactor: 0.45, reason: 'knotPruningWounds' },
  { period: ['05-01', '06-30'], woundFactor: 0.35, reason: 'knotLeafScars' },
  { period: ['10-15', '11-30'], woundFactor: 0.45, reason: 'knotHarvestWounds' },
];

/**
 * Olive knot (Pseudomonas savastanoi): 100 × wound factor × rain factor × temperature factor.
 * No quantitative model was found in the literature, so every value is assumed.
 */
export function createOliveKnotModel(timeline: Timeline): RiskModel {
  const getWeatherWound = memoize((day: WeatherDay) =>
    findWeatherWound(day, getHailLevel(timeline, day))
  );
  const assessDay = memoize((day: WeatherDay) => {
    const recentWounds = listTrailingDays(timeline, day, WOUND_HEALING_DAYS).map(getWeatherWound);
    return assessInfection(timeline, day, findLargestWound(day.date, recentWounds.reverse()));
  });
  return {
    lookaheadDayCount: PROTECTION_LOOKAHEAD_DAYS,
    isInfectionDay: day =>
      sumTrailingRainMm(timeline, day, RAIN_DAY_COUNT) > 0 &&
      assessDay(day).score >= MIN_MEDIUM_SCORE,
    assessDay,
  };
}

function findWeatherWound({ hours, temperature }: WeatherDay, hailLevel: Level): Wound {
  const minC = temperature?.minC ?? Math.min(...hours.map(hour => hour.temperatureC ?? Infinity));
  if (minC <= SEVERE_BARK_DAMAGE_TEMPERATURE_C) return SEVERE_FROST_WOUND;
  if (minC <= BARK_DAMAGE_TEMPERATURE_C) return FROST_WOUND;
  return hailLevel >= MIN_ACTION_LEVEL ? HAIL_WOUND : BASELINE_WOUND;
}

function findLargestWound(date: LocalDate, woundsByAgeDays: readonly Wound[]): Wound {
  const seasonalWound =
    SEASONAL_WOUNDS.find(({ period }) => isInAnnualPeriod(date, period)) ?? BASELINE_WOUND;
  const healingWounds = woundsByAgeDays.map(({ woundFactor, reason }, ageDays) => ({
    woundFactor: woundFactor * (1 - ageDays / WOUND_HEALING_DAYS),
    reason,
  }));
  return maxBy([seasonalWound, ...healingWounds], wound => wound.woundFactor);
}

function getRainReason(rainMm: number): RiskReason {
  if (rainMm >= MIN_DISPERSAL_RAIN_MM) return 'knotRain';
  return rainMm >= MIN_LIGHT_RAIN_MM ? 'knotLightRain' : 'knotDry';
}

function assessInfection(
  timeline: Timeline,
  day: WeatherDay,
  { woundFactor, reason }: Wound
): RiskAssessment {
  const rainMm = sumTrailingRainMm(timeline, day, RAIN_DAY_COUNT);
  const rainFactor = interpolateCurve(RAIN_FACTOR_BY_MM, rainMm);
  const meanC =
    day.temperature?.meanC ?? averageKnownValues(day.hours.map(hour => hour.temperatureC));
  const potentialScore =
    meanC === null ? 0 : MAX_SCORE * interpolateCurve(TEMPERATURE_FACTOR_BY_MEAN, meanC);

  const healingDays = listTrailingDays(timeline, day, WOUND_HEALING_DAYS);
  const areWoundsKnown = healingDays.every(({ temperature }) => temperature !== null);
  const isRainKnown = healingDays
    .slice(-RAIN_DAY_COUNT)
    .every(({ missingRainHourCount }) => missingRainHourCount === 0);
  return {
    score: potentialScore * woundFactor * rainFactor,
    upperBoundScore:
      potentialScore * (areWoundsKnown ? woundFactor : 1) * (isRainKnown ? rainFactor : 1),
    reasons: [reason, getRainReason(rainMm)],
    factors: [
      createMinimumFactor(
        'rain48Hours',
        isRainKnown || rainMm > 0 ? rainMm : null,
        MIN_DISPERSAL_RAIN_MM
      ),
      createMinimumFactor('openWounds', 100 * woundFactor, MIN_WOUND_PCT),
    ],
  };
}
