import { MAX_SCORE } from '@rugiada/contract';
import { sumBy } from 'es-toolkit';

import type { LocalDate } from '../../../calendar';
import type { RiskReason } from '../../../locales/messageKeys';
import {
  createMinimumFactor,
  MAX_LOW_SCORE,
  MAX_MEDIUM_SCORE,
  MIN_HIGH_SCORE,
  MIN_MEDIUM_SCORE,
  PROTECTION_LOOKAHEAD_DAYS,
  type RiskAssessment,
  type RiskFactor,
  type RiskModel,
} from '../../riskModel';
import { getPhase, type Phase, type SeasonLookup } from '../../season';
import type { WeatherDay } from '../../weather/timeline';
import { isWetHour } from '../../weather/wetness';
import { assessVineOutOfSeason, estimateShootLengthCm, isVineInSeason } from '../phenology';

import { type DownyMildewWeather, type Epidemic, simulateEpidemic } from './epidemic';
import { findActiveIncubation, type Incubation } from './incubation';
import {
  calculateMeanTemperatureC,
  MIN_MEAN_TEMPERATURE_C,
  MIN_RAIN_MM,
  MIN_SHOOT_LENGTH_CM,
  type RainWindow,
} from './primaryInfection';

/** The mapping to a score is assumed. */
const SATURATING_WET_DEGREE_HOURS = 200;
const STAGE_WEIGHTS: Partial<Record<Phase, number>> = { leaves: 0.6, flowering: 1, fruit_set: 0.8 };
const DEFAULT_STAGE_WEIGHT = 0.2;

type EpidemicScore = Pick<RiskAssessment, 'score' | 'scoreCap' | 'reasons' | 'symptomDate'>;

/** Downy mildew (Plasmopara viticola). Only the 10-10-24 rule raises it above medium. */
export function createDownyMildewModel(
  weather: DownyMildewWeather,
  getSeason: SeasonLookup
): RiskModel {
  const epidemic = simulateEpidemic(weather.knownScenario, getSeason);
  const worstCaseEpidemic = simulateEpidemic(weather.worstCaseScenario, getSeason);
  const infectionDates = new Set([
    ...epidemic.incubations.map(({ infectionDate }) => infectionDate),
    ...epidemic.secondaryInfectionDates,
  ]);

  return {
    lookaheadDayCount: PROTECTION_LOOKAHEAD_DAYS,
    isInfectionDay: day => infectionDates.has(day.date),
    assessDay: day => {
      const season = getSeason(day.date);
      const phase = getPhase(season, day.date);
      const infectingRain = weather.infectingRains[day.index];
      const window = infectingRain?.window ?? weather.getWettestWindow(day);
      const factors = listFactors(window, estimateShootLengthCm(season, day.date));
      if (!isVineInSeason(phase)) return { ...assessVineOutOfSeason(phase), factors };

      const severity = calculateSeverity(day, phase);
      return {
        factors,
        eventStartMs: infectingRain?.startMs,
        upperBoundScore: scoreEpidemic(worstCaseEpidemic, day.date, phase, severity).score,
        ...scoreEpidemic(epidemic, day.date, phase, severity),
      };
    },
  };
}

function listFactors(window: RainWindow | undefined, shootLengthCm: number): RiskFactor[] {
  const hasRainData = window?.hours.some(hour => hour.precipitationMm !== null);
  return [
    createMinimumFactor('rain24Hours', hasRainData ? window?.rainMm : null, MIN_RAIN_MM),
    createMinimumFactor(
      'meanTemperature',
      window && calculateMeanTemperatureC(window),
      MIN_MEAN_TEMPERATURE_C
    ),
    createMinimumFactor('shootLength', shootLengthCm, MIN_SHOOT_LENGTH_CM),
  ];
}

/** Returns the position of the score within its level, from 0 to 1. */
function calculateSeverity(day: WeatherDay, phase: Phase): number {
  const wetDegreeHours = sumBy(day.hours.filter(isWetHour), hour =>
    Math.max(0, hour.temperatureC ?? 0)
  );
  const stageWeight = STAGE_WEIGHTS[phase] ?? DEFAULT_STAGE_WEIGHT;
  return Math.min(1, wetDegreeHours / SATURATING_WET_DEGREE_HOURS) * stageWeight;
}

function scoreEpidemic(
  epidemic: Epidemic,
  date: LocalDate,
  phase: Phase,
  severity: number
): EpidemicScore {
  const primaryInfection = epidemic.incubations.find(({ infectionDate }) => infectionDate === date);
  if (primaryInfection) return scorePrimaryInfection(primaryInfection, phase, severity);

  const incubation = findActiveIncubation(epidemic.incubations, date);
  const reasons: RiskReason[] = [];
  if (epidemic.secondaryInfectionDates.includes(date)) reasons.push('downySecondary');
  if (incubation) reasons.push('downyIncubation', getSymptomReason(incubation));
  if (reasons.length > 0) {
    const score = calculateMediumScore(severity);
    return { score, scoreCap: MAX_MEDIUM_SCORE, reasons, symptomDate: incubation?.symptomDate };
  }
  return {
    score: MAX_LOW_SCORE * severity,
    scoreCap: MAX_MEDIUM_SCORE,
    reasons: [phase === 'budbreak' ? 'downyShortShoots' : 'downyRuleNotMet'],
  };
}

function scorePrimaryInfection(
  incubation: Incubation,
  phase: Phase,
  severity: number
): EpidemicScore {
  if (phase === 'veraison' || phase === 'ripening') {
    return {
      score: calculateMediumScore(severity),
      reasons: ['downyPrimary', 'berriesResistant'],
    };
  }
  return {
    score: MIN_HIGH_SCORE + (MAX_SCORE - MIN_HIGH_SCORE) * severity,
    reasons: ['downyPrimary', getSymptomReason(incubation)],
    symptomDate: incubation.symptomDate,
  };
}

function calculateMediumScore(severity: number): number {
  return MIN_MEDIUM_SCORE + (MAX_MEDIUM_SCORE - MIN_MEDIUM_SCORE) * severity;
}

function getSymptomReason({ symptomDate }: Incubation): RiskReason {
  return symptomDate ? 'downySymptomDate' : 'downySymptomsDelayed';
}
