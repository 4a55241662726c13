import { MAX_SCORE } from '@rugiada/contract';
import { sumBy } from 'es-toolkit';

import { getDayOfYear, getYear, type LocalDate } from '../../calendar';
import type { RiskReason } from '../../locales/messageKeys';
import { calculateDegreeDays, sumAnnualDegreeDays, type ThermalYearLookup } from '../degreeDays';
import { type Curve, interpolateCurve } from '../interpolate';
import {
  createMaximumFactor,
  createMinimumFactor,
  createOutOfSeasonAssessment,
  type RiskFactor,
  type RiskModel,
} from '../riskModel';
import {
  findPhaseDate,
  getPhase,
  hasReachedPhase,
  type Season,
  type SeasonLookup,
} from '../season';
import { averageKnownValues } from '../weather/hourlySeries';
import { listTrailingDays, type Timeline, type WeatherDay } from '../weather/timeline';

import { OLIVE_STAGE_DEGREE_DAYS } from './phenology';

/** Adult activity by the 3-day mean temperature. */
const ACTIVITY_DAY_COUNT = 3;
const ACTIVITY_BY_MEAN_TEMPERATURE: Curve = [
  [12, 0],
  [20, 1],
  [27, 1],
  [31, 0],
];

/** Survival of eggs and young larvae by the 7-day mean of the daily maximum. */
const HEAT_DAY_COUNT = 7;
const SURVIVAL_BY_MAX_TEMPERATURE: Curve = [
  [30, 1],
  [36, 0],
];

/** The thresholds shown to the grower are the temperatures at which each curve is 0.5. */
const MIN_ACTIVE_TEMPERATURE_C = 16;
const MAX_ACTIVE_TEMPERATURE_C = 29;
const MAX_SURVIVAL_TEMPERATURE_C = 33;

/** By the weather factor, the explanation says that the fly is active, slowed or suppressed. */
const MIN_ACTIVE_WEATHER_FACTOR = 0.6;
const MIN_SLOWED_WEATHER_FACTOR = 0.25;
const OPTIMAL_TEMPERATURE_C = 20;

const DEVELOPMENT_BASE_C = 8.99;
const DEVELOPMENT_CUTOFF_C = 30;
const GENERATION_DEGREE_DAYS = 379;
const SOFT_PIT_FACTOR = 0.1;
const FIRST_GENERATION_FACTOR = 0.45;
const FACTOR_GAIN_PER_GENERATION = 0.2;

interface FlyWeather {
  /** Activity times heat survival, from the days that have a temperature. */
  weatherFactor: number;
  isComplete: boolean;
  reason: RiskReason;
  factors: RiskFactor[];
}

/**
 * Olive fruit fly (Bactrocera oleae): 100 × activity × heat survival × generation factor.
 * The formula is assumed, from published temperature limits.
 */
export function createOliveFlyModel(
  timeline: Timeline,
  getThermalYear: ThermalYearLookup,
  getSeason: SeasonLookup
): RiskModel {
  return {
    lookaheadDayCount: 0,
    assessDay: day => {
      const season = getSeason(day.date);
      const phase = getPhase(season, day.date);
      if (phase === 'dormant' || !hasReachedPhase(season, 'fruit_set', day.date)) {
        return createOutOfSeasonAssessment('flyNoFruit');
      }
      const weather = assessWeather(timeline, day);
      const potentialScore =
        MAX_SCORE * calculateGenerationFactor(getThermalYear, season, day.date);
      const degreeDays = sumAnnualDegreeDays(getThermalYear, day.date);
      return {
        score: potentialScore * weather.weatherFactor,
        upperBoundScore: weather.isComplete ? undefined : potentialScore,
        reasons: [phase === 'fruit_set' ? 'flySoftPit' : weather.reason],
        factors: [
          ...weather.factors,
          createMinimumFactor('degreeDays', degreeDays, OLIVE_STAGE_DEGREE_DAYS.pitHardening),
        ],
      };
    },
  };
}

function assessWeather(timeline: Timeline, day: WeatherDay): FlyWeather {
  const temperatures = listTrailingDays(timeline, day, HEAT_DAY_COUNT).map(
    ({ temperature }) => temperature
  );
  const meanC = averageKnownValues(
    temperatures.slice(-ACTIVITY_DAY_COUNT).map(temperature => temperature?.meanC)
  );
  const meanMaxC = averageKnownValues(temperatures.map(temperature => temperature?.maxC));
  if (meanC === null || meanMaxC === null) {
    return { weatherFactor: 0, isComplete: false, reason: 'flyReceptiveFruit', factors: [] };
  }
  const weatherFactor =
    interpolateCurve(ACTIVITY_BY_MEAN_TEMPERATURE, meanC) *
    interpolateCurve(SURVIVAL_BY_MAX_TEMPERATURE, meanMaxC);
  return {
    weatherFactor,
    isComplete: !temperatures.includes(null),
    reason: getWeatherReason(weatherFactor, meanC),
    factors: [
      createMinimumFactor('meanTemperature3Days', meanC, MIN_ACTIVE_TEMPERATURE_C),
      createMaximumFactor('heatLimit', meanC, MAX_ACTIVE_TEMPERATURE_C),
      createMaximumFactor('maxTemperature7Days', meanMaxC, MAX_SURVIVAL_TEMPERATURE_C),
    ],
  };
}

function getWeatherReason(weatherFactor: number, meanTemperatureC: number): RiskReason {
  if (weatherFactor >= MIN_ACTIVE_WEATHER_FACTOR) return 'flyFavourable';
  const isSlowed = weatherFactor >= MIN_SLOWED_WEATHER_FACTOR;
  if (meanTemperatureC < OPTIMAL_TEMPERATURE_C) return isSlowed ? 'flySlowedByCold' : 'flyCold';
  return isSlowed ? 'flySlowedByHeat' : 'flyHeat';
}

/** The population grows with each generation that develops after pit hardening. */
function calculateGenerationFactor(
  getThermalYear: ThermalYearLookup,
  season: Season,
  date: LocalDate
): number {
  const pitHardeningDate = findPhaseDate(season, 'pit_hardening');
  if (!pitHardeningDate || date < pitHardeningDate) return SOFT_PIT_FACTOR;
  const days = getThermalYear(getYear(date)).slice(
    getDayOfYear(pitHardeningDate),
    getDayOfYear(date)
  );
  const degreeDays = sumBy(days, ({ minC, maxC }) =>
    calculateDegreeDays(minC, Math.min(maxC, DEVELOPMENT_CUTOFF_C), DEVELOPMENT_BASE_C)
  );
  const generationCount = degreeDays / GENERATION_DEGREE_DAYS;
  return Math.min(1, FIRST_GENERATION_FACTOR + FACTOR_GAIN_PER_GENERATION * generationCount);
}
