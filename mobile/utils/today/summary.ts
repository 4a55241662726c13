import {
  type Bulletin,
  type HazardDay,
  MIN_ACTION_LEVEL,
  type Phenology,
  type Risk,
  type SeasonalAdvice,
} from '@rugiada/contract';
import { minBy, orderBy } from 'es-toolkit';

import { type CropSelection, listSelectedVarieties } from '@/services/profile.service';

import { isBulletinStale } from '../bulletin/expiry';
import { listPhenology } from '../bulletin/phenology';
import { listHighestRisks } from '../bulletin/risks';
import { type CopperAdvice, isTreatmentSufficient } from '../copper/advice';
import { listUnknownHazardTypes, listUpcomingHazards } from '../weather/upcomingHazards';

import { getHazardUrgency, getRiskUrgency, isSuddenHazard } from './urgency';

/** An earlier countdown is less useful than the season's task. */
const MAX_COUNTDOWN_DAY_COUNT = 30;

/** The one thing that Today's summary card says. */
export type TodaySummary =
  | { kind: 'hazard'; hazard: HazardDay }
  | { kind: 'risk'; risk: Risk }
  | { kind: 'copper'; risk: Risk; advice: CopperAdvice }
  | { kind: 'stale' | 'incomplete' }
  | { kind: 'watch'; risk: Risk }
  | { kind: 'countdown'; phenology: Phenology }
  | { kind: 'seasonal'; advice: SeasonalAdvice | undefined };

interface SummaryInput {
  bulletin: Bulletin;
  selection: CropSelection;
  copperAdvice: CopperAdvice | undefined;
  currentTime: Date;
}

function createRiskSummary(risk: Risk, advice: CopperAdvice | undefined): TodaySummary {
  return risk.code === 'downy_mildew' && advice
    ? { kind: 'copper', risk, advice }
    : { kind: 'risk', risk };
}

function needsAction(summary: TodaySummary): boolean {
  return summary.kind !== 'copper' || !isTreatmentSufficient(summary.advice);
}

function findUrgentSummary(
  risks: Risk[],
  { bulletin, copperAdvice, currentTime }: SummaryInput
): TodaySummary | undefined {
  const riskCandidates = risks.map(risk => ({
    summary: createRiskSummary(risk, copperAdvice),
    urgency: getRiskUrgency(risk),
    level: risk.level,
  }));
  const hazardCandidates = listUpcomingHazards(bulletin, currentTime).map(hazard => ({
    summary: { kind: 'hazard', hazard } as const,
    urgency: getHazardUrgency(hazard, currentTime),
    level: hazard.level,
  }));
  const candidates = [...riskCandidates, ...hazardCandidates].filter(
    ({ summary, level }) => level >= MIN_ACTION_LEVEL && needsAction(summary)
  );
  return orderBy(candidates, ['urgency', 'level'], ['desc'])[0]?.summary;
}

function getQuietSummary({ bulletin, selection }: SummaryInput): TodaySummary {
  const grapeVarieties = listSelectedVarieties(selection, 'vine');
  const getCountdown = ({ daysToBudbreak }: Phenology): number => daysToBudbreak ?? Infinity;
  const phenology = minBy(listPhenology(bulletin, grapeVarieties), getCountdown);
  if (phenology && getCountdown(phenology) <= MAX_COUNTDOWN_DAY_COUNT) {
    return { kind: 'countdown', phenology };
  }

  const advice = bulletin.seasonalAdvice.find(
    ({ crop, varieties }) =>
      crop === selection.crops[0] &&
      (crop === 'garden' ||
        listSelectedVarieties(selection, crop).some(variety => varieties.includes(variety)))
  );
  return { kind: 'seasonal', advice };
}

export function getTodaySummary(input: SummaryInput): TodaySummary {
  const { bulletin, selection, currentTime } = input;
  const entries = selection.crops.flatMap(crop =>
    listHighestRisks(bulletin, crop, listSelectedVarieties(selection, crop))
  );
  const risks = entries.flatMap(({ risk }) => risk ?? []);

  const urgentSummary = findUrgentSummary(risks, input);
  if (urgentSummary) return urgentSummary;

  // Old or missing data must never read as "nothing to do".
  if (isBulletinStale(bulletin, currentTime)) return { kind: 'stale' };
  if (
    risks.length < entries.length ||
    listUnknownHazardTypes(bulletin, currentTime).some(isSuddenHazard)
  ) {
    return { kind: 'incomplete' };
  }

  // The downy mildew score is capped at medium while existing spots spread, yet copper is needed.
  const [risk] = orderBy(risks, ['level', 'isCopperAdvised', 'score'], ['desc']);
  if (!risk || risk.level === 0) return getQuietSummary(input);
  return risk.isCopperAdvised || risk.level >= MIN_ACTION_LEVEL
    ? createRiskSummary(risk, input.copperAdvice)
    : { kind: 'watch', risk };
}
