import { type Factor, MIN_SCORE_BY_LEVEL } from '@rugiada/contract';

import type { LocalDate } from '../calendar';
import type { FactorId, RiskReason } from '../locales/messageKeys';

import type { WeatherDay } from './weather/timeline';

export const [, MIN_MEDIUM_SCORE, MIN_HIGH_SCORE] = MIN_SCORE_BY_LEVEL;
export const MAX_LOW_SCORE = MIN_MEDIUM_SCORE - 1;
export const MAX_MEDIUM_SCORE = MIN_HIGH_SCORE - 1;

/** Protection must precede an infection or a frost, so their scores cover the next two days. */
export const PROTECTION_LOOKAHEAD_DAYS = 2;

export interface RiskFactor extends Pick<Factor, 'threshold' | 'comparison'> {
  id: FactorId;
  /** Null when the input is missing. */
  value: number | null;
}

/** A model's result for one day, before the look-ahead, field reports and cultivar factor. */
export interface RiskAssessment {
  /** The score that the known inputs support. */
  score: number;
  /** The highest score that the missing inputs allow. Defaults to `score`. */
  upperBoundScore?: number;
  /** A limit that also holds after field reports are added. */
  scoreCap?: number;
  isOutOfSeason?: boolean;
  /** True when the assessed period is over and no longer counts. */
  hasEnded?: boolean;
  /** True when the period still counts but is too far advanced for any protection. */
  isTooLateToProtect?: boolean;
  /** One for each sentence of the explanation. */
  reasons: RiskReason[];
  factors: RiskFactor[];
  /** The start of the rain or wetness that protection has to precede. */
  eventStartMs?: number;
  symptomDate?: LocalDate;
}

export interface RiskModel {
  lookaheadDayCount: number;
  /** Undefined for a model without discrete infections. */
  isInfectionDay?: (day: WeatherDay) => boolean;
  /** Returns null when nothing is known about `day`. */
  assessDay(day: WeatherDay): RiskAssessment | null;
}

export function createMinimumFactor(
  id: FactorId,
  value: number | null | undefined,
  threshold: number
): RiskFactor {
  return { id, value: value ?? null, threshold, comparison: 'at_least' };
}

export function createMaximumFactor(
  id: FactorId,
  value: number | null | undefined,
  threshold: number
): RiskFactor {
  return { id, value: value ?? null, threshold, comparison: 'at_most' };
}

/** With a `stageWeight` below 0.5, no weather gives a high score. */
export function createStageFactor(stageWeight: number): RiskFactor {
  return createMinimumFactor('stageSusceptibility', 100 * stageWeight, MIN_HIGH_SCORE);
}

export function createOutOfSeasonAssessment(reason: RiskReason): RiskAssessment {
  return {
    score: 0,
    scoreCap: 0,
    isOutOfSeason: true,
    reasons: [reason],
    factors: [createStageFactor(0)],
  };
}
