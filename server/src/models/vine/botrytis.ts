import { getRiskLevel, MAX_SCORE } from '@rugiada/contract';
import { clamp } from 'es-toolkit';

import type { RiskReason } from '../../locales/messageKeys';
import { type Curve, interpolateCurve } from '../interpolate';
import {
  createMinimumFactor,
  createOutOfSeasonAssessment,
  createStageFactor,
  MIN_MEDIUM_SCORE,
  PROTECTION_LOOKAHEAD_DAYS,
  type RiskFactor,
  type RiskModel,
} from '../riskModel';
import { getPhase, type SeasonLookup } from '../season';
import { interpolateSeasonalCurve, type SeasonalCurve } from '../seasonalCurve';
import type { Timeline, WeatherDay } from '../weather/timeline';
import {
  isWetHour,
  isWetnessKnown,
  createPeakEventLookup,
  type PeakEventLookup,
  type WetnessEvent,
} from '../weather/wetness';

import { assessVineOutOfSeason, hasSusceptibleCanopy, isVineInSeason } from './phenology';

/** Intercept and fitted range of the infection model of Broome et al. 1995. Published. */
const LOGIT_INTERCEPT = -2.647866;
const MIN_TEMPERATURE_C = 12;
const MAX_TEMPERATURE_C = 32;
const MIN_WET_HOUR_COUNT = 4;

/** The mapping to a score and the stage weights are assumed. */
const SCORE_BY_LOGIT: Curve = [
  [-2, 0],
  [0, 25],
  [0.5, 50],
  [1, 75],
  [2, 100],
];
const STAGE_WEIGHTS: SeasonalCurve = [
  { phase: 'leaves', value: 0.2 },
  { phase: 'flowering', value: 1 },
  { phase: 'fruit_set', value: 1 },
  { phase: 'fruit_set', dayOffset: 14, value: 0.4 },
  { phase: 'veraison', value: 0.55 },
  { phase: 'ripening', value: 0.8 },
  { phase: 'ripening', dayOffset: 14, value: 1 },
];

/** From this event score, the explanation says that the wetness is almost long enough. */
const MIN_NEAR_INFECTION_SCORE = 20;

function calculateLogitPerWetHour(temperatureC: number): number {
  return -0.374927 + 0.061601 * temperatureC - 0.001511 * temperatureC ** 2;
}

/** Returns the logit of the share of infected berries (Broome et al. 1995). */
export function calculateBroomeLogit(wetHourCount: number, temperatureC: number): number {
  return LOGIT_INTERCEPT + wetHourCount * calculateLogitPerWetHour(temperatureC);
}

function clampToFittedRange(temperatureC: number): number {
  return clamp(temperatureC, MIN_TEMPERATURE_C, MAX_TEMPERATURE_C);
}

function scoreEvent(event: WetnessEvent | undefined): number {
  if (!event || event.wetHourCount < MIN_WET_HOUR_COUNT) return 0;
  const logit = calculateBroomeLogit(
    event.wetHourCount,
    clampToFittedRange(event.meanTemperatureC)
  );
  return interpolateCurve(SCORE_BY_LOGIT, logit);
}

/** The wetness events are the same for all varieties. */
export function createBotrytisEventLookup(timeline: Timeline): PeakEventLookup {
  return createPeakEventLookup(timeline, isWetHour, scoreEvent);
}

/** Grey mould (Botrytis cinerea). */
export function createBotrytisModel(
  timeline: Timeline,
  getEvent: PeakEventLookup,
  getSeason: SeasonLookup
): RiskModel {
  return {
    lookaheadDayCount: PROTECTION_LOOKAHEAD_DAYS,
    isInfectionDay: day =>
      hasSusceptibleCanopy(getSeason(day.date), day.date) &&
      scoreEvent(getEvent(day)) >= MIN_MEDIUM_SCORE,
    assessDay: day => {
      const season = getSeason(day.date);
      const phase = getPhase(season, day.date);
      if (!isVineInSeason(phase)) return assessVineOutOfSeason(phase);
      if (phase === 'budbreak') return createOutOfSeasonAssessment('botrytisNoBunches');

      const event = getEvent(day);
      const stageWeight = interpolateSeasonalCurve(STAGE_WEIGHTS, season, day.date);
      return {
        score: scoreEvent(event) * stageWeight,
        upperBoundScore: isWetnessKnown(timeline, day) ? undefined : MAX_SCORE * stageWeight,
        reasons: listReasons(event, stageWeight),
        factors: [...listWetnessFactors(event, day), createStageFactor(stageWeight)],
        eventStartMs: event?.startMs,
      };
    },
  };
}

function listReasons(event: WetnessEvent | undefined, stageWeight: number): RiskReason[] {
  if (!event) return ['botrytisDry'];
  const eventScore = scoreEvent(event);
  if (eventScore < MIN_NEAR_INFECTION_SCORE) return ['shortWetness'];
  if (eventScore < MIN_MEDIUM_SCORE) return ['botrytisNearInfection'];

  const reasons: RiskReason[] = ['botrytisInfection'];
  if (event.meanTemperatureC < MIN_TEMPERATURE_C) reasons.push('botrytisCold');
  if (getRiskLevel(eventScore * stageWeight) < getRiskLevel(eventScore)) {
    reasons.push('botrytisResistantStage');
  }
  return reasons;
}

function listWetnessFactors(event: WetnessEvent | undefined, day: WeatherDay): RiskFactor[] {
  const temperatureC = event?.meanTemperatureC ?? day.temperature?.meanC ?? MIN_TEMPERATURE_C;
  // The duration at which the logit reaches 0 at this temperature.
  const requiredHourCount = Math.ceil(
    -LOGIT_INTERCEPT / calculateLogitPerWetHour(clampToFittedRange(temperatureC))
  );
  return [
    createMinimumFactor('wetHours', event?.wetHourCount ?? 0, requiredHourCount),
    createMinimumFactor('wetTemperature', event?.meanTemperatureC, MIN_TEMPERATURE_C),
  ];
}
