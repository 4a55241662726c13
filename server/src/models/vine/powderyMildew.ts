import type { LocalDate } from '../../calendar';
import type { RiskReason } from '../../locales/messageKeys';
import { type Curve, interpolateCurve } from '../interpolate';
import {
  createMaximumFactor,
  createMinimumFactor,
  createStageFactor,
  MIN_HIGH_SCORE,
  MIN_MEDIUM_SCORE,
  type RiskAssessment,
  type RiskModel,
} from '../riskModel';
import {
  countDaysSincePhase,
  getPhase,
  hasReachedPhase,
  type Season,
  type SeasonLookup,
} from '../season';
import type { Timeline, WeatherDay } from '../weather/timeline';

import {
  calculateGublerThomasIndex,
  EPIDEMIC_ONSET_INDEX,
  getIndexConditions,
  type IndexConditions,
  LETHAL_TEMPERATURE_C,
  MIN_FAVOURABLE_HOUR_COUNT,
} from './gublerThomasIndex';
import { assessVineOutOfSeason, isVineInSeason } from './phenology';

/** Conditions of ascospore release (Gadoury and Pearson). Published. */
const MIN_ASCOSPORE_RAIN_MM = 2.5;
const MIN_ASCOSPORE_TEMPERATURE_C = 10;
const MAX_ASCOSPORE_TEMPERATURE_C = 27;

/** The mapping to a score and the stage weights are assumed. */
const SCORE_BY_INDEX: Curve = [
  [0, 0],
  [30, 24],
  [50, 49],
  [60, 50],
  [100, 100],
];
const STAGE_WEIGHTS = {
  powderyEarlyStage: 0.49,
  powderyCriticalStage: 1,
  powderyLateStage: 0.7,
  berriesResistant: 0.3,
};
const CRITICAL_DAYS_BEFORE_FLOWERING = 14;
const CRITICAL_DAYS_AFTER_FLOWERING = 28;

/** The part of the model that does not depend on the variety, by day index. */
interface PowderyMildewWeather {
  knownConditions: IndexConditions[];
  worstCaseConditions: IndexConditions[];
}

export function analyzePowderyMildewWeather({ days }: Timeline): PowderyMildewWeather {
  const knownConditions = days.map(day => getIndexConditions(day.hours, 'unfavourable'));
  const worstCaseConditions = days.every(day => day.isComplete)
    ? knownConditions
    : days.map(day => getIndexConditions(day.hours, 'favourable'));
  return { knownConditions, worstCaseConditions };
}

/** Powdery mildew (Erysiphe necator). */
export function createPowderyMildewModel(
  weather: PowderyMildewWeather,
  getSeason: SeasonLookup
): RiskModel {
  return {
    lookaheadDayCount: 0,
    assessDay: day => {
      const season = getSeason(day.date);
      const phase = getPhase(season, day.date);
      if (!isVineInSeason(phase)) return assessVineOutOfSeason(phase);

      const assessment = assessPressure(weather, season, day);
      const isBeforeFlowering = !hasReachedPhase(season, 'flowering', day.date);
      return isBeforeFlowering && assessment.score < MIN_MEDIUM_SCORE && isAscosporeRelease(day)
        ? { ...assessment, ...assessAscosporeRelease(day) }
        : assessment;
    },
  };
}

function calculatePressureIndex(
  dailyConditions: IndexConditions[],
  season: Season,
  day: WeatherDay
): number {
  const budbreakDayIndex = day.index - countDaysSincePhase(season, 'budbreak', day.date);
  return calculateGublerThomasIndex(dailyConditions.slice(budbreakDayIndex, day.index + 1));
}

function assessPressure(
  weather: PowderyMildewWeather,
  season: Season,
  day: WeatherDay
): RiskAssessment {
  const pressureIndex = calculatePressureIndex(weather.knownConditions, season, day);
  const pressureScore = interpolateCurve(SCORE_BY_INDEX, pressureIndex);
  const worstCaseScore = interpolateCurve(
    SCORE_BY_INDEX,
    calculatePressureIndex(weather.worstCaseConditions, season, day)
  );
  const stageReason = getStageReason(season, day.date);
  const stageWeight = STAGE_WEIGHTS[stageReason];
  const favourableHourCount = weather.knownConditions[day.index]?.favourableHourCount;
  return {
    score: pressureScore * stageWeight,
    upperBoundScore: worstCaseScore * stageWeight,
    reasons: [getPressureReason(pressureScore), stageReason],
    factors: [
      createMinimumFactor('pressureIndex', pressureIndex, EPIDEMIC_ONSET_INDEX),
      createMinimumFactor('favourableHours', favourableHourCount, MIN_FAVOURABLE_HOUR_COUNT),
      createMaximumFactor('maxTemperature', day.temperature?.maxC, LETHAL_TEMPERATURE_C),
      createStageFactor(stageWeight),
    ],
  };
}

function getPressureReason(pressureScore: number): RiskReason {
  if (pressureScore >= MIN_HIGH_SCORE) return 'powderyHighPressure';
  return pressureScore >= MIN_MEDIUM_SCORE ? 'powderyMediumPressure' : 'powderyLowPressure';
}

function getStageReason(season: Season, date: LocalDate): keyof typeof STAGE_WEIGHTS {
  if (hasReachedPhase(season, 'veraison', date)) return 'berriesResistant';
  const daysSinceFlowering = countDaysSincePhase(season, 'flowering', date);
  if (daysSinceFlowering < -CRITICAL_DAYS_BEFORE_FLOWERING) return 'powderyEarlyStage';
  return daysSinceFlowering <= CRITICAL_DAYS_AFTER_FLOWERING
    ? 'powderyCriticalStage'
    : 'powderyLateStage';
}

function isAscosporeRelease({ knownRainMm, temperature }: WeatherDay): boolean {
  return (
    knownRainMm >= MIN_ASCOSPORE_RAIN_MM &&
    temperature !== null &&
    temperature.meanC >= MIN_ASCOSPORE_TEMPERATURE_C &&
    temperature.meanC <= MAX_ASCOSPORE_TEMPERATURE_C
  );
}

function assessAscosporeRelease({ knownRainMm, temperature }: WeatherDay): RiskAssessment {
  return {
    score: MIN_MEDIUM_SCORE,
    reasons: ['powderyAscospores'],
    factors: [
      createMinimumFactor('rain24Hours', knownRainMm, MIN_ASCOSPORE_RAIN_MM),
      createMinimumFactor('meanTemperature', temperature?.meanC, MIN_ASCOSPORE_TEMPERATURE_C),
      createMaximumFactor('heatLimit', temperature?.meanC, MAX_ASCOSPORE_TEMPERATURE_C),
    ],
  };
}
