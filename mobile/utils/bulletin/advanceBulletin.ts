import {
  type Bulletin,
  getRiskLevel,
  MIN_ACTION_LEVEL,
  type Phenology,
  type Risk,
} from '@rugiada/contract';
import { partition } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { countDaysBetween } from '../dates';

/** A cultivar warning concerns the bulletin's day or one of the next two. */
const MAX_WARNING_AGE_DAY_COUNT = 2;

/** True when the advice concerns a rain or a frost night that preceded `currentDate`. */
function hasEventElapsed(
  { code, level, eventStartsAt, peakDate }: Risk,
  currentDate: string
): boolean {
  const hasEvent = eventStartsAt !== null || (code === 'garden_frost' && level >= MIN_ACTION_LEVEL);
  return hasEvent && peakDate < currentDate;
}

/** Moves a risk along its trend. Returns undefined when the trend has no score for that day. */
function advanceRisk(
  risk: Risk,
  elapsedDayCount: number,
  currentDate: string,
  t: TFunction
): Risk | undefined {
  if (elapsedDayCount <= 0) return risk;

  const trend = risk.trend.map((_, index) => risk.trend[index + elapsedDayCount] ?? null);
  const score = trend[0] ?? null;
  if (score === null) return undefined;

  const level = getRiskLevel(score);
  if (level === risk.level && !hasEventElapsed(risk, currentDate)) return { ...risk, score, trend };

  // The server's text describes another level or another day, so it would mislead.
  return {
    ...risk,
    score,
    trend,
    level,
    isInSeason: true,
    isCopperAdvised: false,
    eventStartsAt: null,
    headline: null,
    shortAction: t('risk.outdated.shortAction'),
    action: t('risk.outdated.action'),
    explanation: t('risk.outdated.explanation'),
  };
}

function updateBudbreakCountdown(phenology: Phenology, currentDate: string): Phenology {
  if (phenology.stage !== 'dormant' || phenology.nextStageDate === null) return phenology;
  const daysToBudbreak = Math.max(0, countDaysBetween(currentDate, phenology.nextStageDate));
  return { ...phenology, daysToBudbreak };
}

/**
 * Returns a cached bulletin as it applies on `currentDate`: `trend[0]` is that day,
 * and earlier days are gone. That day's ended blocks and hazards remain.
 */
export function advanceBulletin(bulletin: Bulletin, currentDate: string, t: TFunction): Bulletin {
  const elapsedDayCount = countDaysBetween(bulletin.validDate, currentDate);
  const isCurrent = ({ date }: { date: string }): boolean => date >= currentDate;
  const [forecast, elapsedDays] = partition(bulletin.forecast, isCurrent);
  return {
    ...bulletin,
    forecast,
    weatherHistory: [...bulletin.weatherHistory, ...elapsedDays],
    hazards: bulletin.hazards.filter(isCurrent),
    treatmentWindows: bulletin.treatmentWindows.filter(isCurrent),
    risks: bulletin.risks.flatMap(risk => advanceRisk(risk, elapsedDayCount, currentDate, t) ?? []),
    cultivarWarnings: elapsedDayCount <= MAX_WARNING_AGE_DAY_COUNT ? bulletin.cultivarWarnings : [],
    phenology: bulletin.phenology.map(phenology => updateBudbreakCountdown(phenology, currentDate)),
  };
}
