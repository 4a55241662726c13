import { GARDEN_FROST_THRESHOLD_C, isTenderCropSeason, MAX_SCORE } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';

import type { LocalDate } from '../../calendar';
import type { RiskReason } from '../../locales/messageKeys';
import { type Curve, interpolateCurve } from '../interpolate';
import {
  createMaximumFactor,
  MIN_MEDIUM_SCORE,
  PROTECTION_LOOKAHEAD_DAYS,
  type RiskModel,
} from '../riskModel';
import type { Night } from '../weather/nights';

/** The scores are assumed. */
const TENDER_SCORE_BY_MINIMUM: Curve = [
  [-3, 100],
  [0, 75],
  [2, 50],
  [4, 25],
  [6, 0],
];
const WINTER_SCORE_BY_MINIMUM: Curve = [
  [-10, 100],
  [-7, 75],
  [-4, 50],
  [2, 25],
  [4, 0],
];

/** From 05:00 a cover no longer helps, so the advice names the next cold night if there is one. */
const MIN_COVER_DURATION_MS = 4 * millisecondsInHour;

export function calculateGardenFrostScore(date: LocalDate, minTemperatureC: number): number {
  const curve = isTenderCropSeason(date) ? TENDER_SCORE_BY_MINIMUM : WINTER_SCORE_BY_MINIMUM;
  return interpolateCurve(curve, minTemperatureC);
}

export function createGardenFrostModel(
  upcomingNights: readonly Night[],
  currentTimeMs: number
): RiskModel {
  return {
    lookaheadDayCount: PROTECTION_LOOKAHEAD_DAYS,
    assessDay: ({ date }) => {
      const night = upcomingNights.find(candidate => candidate.date === date);
      if (!night) return { hasEnded: true, score: 0, reasons: [], factors: [] };
      if (night.minTemperatureC === null) return null;

      const score = calculateGardenFrostScore(date, night.minTemperatureC);
      return {
        score,
        upperBoundScore: night.isComplete ? undefined : MAX_SCORE,
        isTooLateToProtect: night.endMs - currentTimeMs <= MIN_COVER_DURATION_MS,
        reasons: ['gardenMinimum', getDamageReason(date, score)],
        factors: [
          createMaximumFactor('minTemperature', night.minTemperatureC, GARDEN_FROST_THRESHOLD_C),
        ],
      };
    },
  };
}

function getDamageReason(date: LocalDate, score: number): RiskReason {
  if (score === 0) return 'gardenNoFrost';
  if (score < MIN_MEDIUM_SCORE) return 'gardenLowGround';
  return isTenderCropSeason(date) ? 'gardenTenderCrops' : 'gardenHardyCrops';
}
