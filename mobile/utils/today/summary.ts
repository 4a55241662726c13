import {
  type AlertType,
  type Bulletin,
  type HazardDay,
  type HazardType,
  MIN_ACTION_LEVEL,
  type Phenology,
  type Risk,
  type SeasonalAdvice,
} from '@rugiada/contract';
import { minBy, orderBy } from 'es-toolkit';

import { type CropSelection, listSelectedVarieties } from '@/services/profile.service';

import { isBulletinStale } from '../bulletin/expiry';
import { listHighestRisks } from '../bulletin/risks';
import type { CopperAdvice } from '../copper/advice';
import { listUnknownHazardTypes, listUpcomingHazards } from '../weather/upcomingHazards';

/** These last for weeks or need no action in the field, so they yield to everything else. */
const PERSISTENT_HAZARD_TYPES: readonly AlertType[] = ['drought', 'wildfire', 'dust'];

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

interface Candidate {
  type: AlertType;
  level: number;
  summary: TodaySummary;
}

function createRiskSummary(risk: Risk, advice: CopperAdvice | undefined): TodaySummary {
  return risk.code === 'downy_mildew' && advice
    ? { kind: 'copper', risk, advice }
    : { kind: 'risk', risk };
}

/** A lower number is more urgent. */
function getPriority({ type, summary }: Candidate): number {
  if (summary.kind === 'copper' && summary.advice.kind === 'protected') return 3;
  if (PERSISTENT_HAZARD_TYPES.includes(type)) return 2;
  const hasDeadline = summary.kind !== 'risk' || type === 'garden_frost';
  return hasDeadline ? 0 : 1;
}

function findUrgentSummary(
  risks: Risk[],
  { bulletin, copperAdvice, currentTime }: SummaryInput
): TodaySummary | undefined {
  const hazards = listUpcomingHazards(bulletin, currentTime).filter(
    ({ level }) => level >= MIN_ACTION_LEVEL
  );
  const nextFrost = minBy(
    hazards.filter(({ type }) => type === 'frost'),
    ({ date }) => Date.parse(date)
  );
  if (nextFrost) return { kind: 'hazard', hazard: nextFrost };

  const riskCandidates = risks
    .filter(({ level }) => level >= MIN_ACTION_LEVEL)
    .map((risk): Candidate => ({
      type: risk.code,
      level: risk.level,
      summary: createRiskSummary(risk, copperAdvice),
    }));
  const hazardCandidates = hazards.map((hazard): Candidate => ({
    type: hazard.type,
    level: hazard.level,
    summary: { kind: 'hazard', hazard },
  }));
  return orderBy(
    [...riskCandidates, ...hazardCandidates],
    [getPriority, 'level'],
    ['asc', 'desc']
  )[0]?.summary;
}

function getQuietSummary({ bulletin, selection }: SummaryInput): TodaySummary {
  const grapeVarieties = listSelectedVarieties(selection, 'vine');
  const getCountdown = ({ daysToBudbreak }: Phenology): number => daysToBudbreak ?? Infinity;
  const phenology = minBy(
    bulletin.phenology.filter(({ variety }) => grapeVarieties.includes(variety)),
    getCountdown
  );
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
  const isSuddenHazard = (type: HazardType): boolean => !PERSISTENT_HAZARD_TYPES.includes(type);
  if (
    risks.length < entries.length ||
    listUnknownHazardTypes(bulletin, currentTime).some(isSuddenHazard)
  ) {
    return { kind: 'incomplete' };
  }

  // The downy mildew score is capped at medium while existing spots spread, yet copper is needed.
  const mediumRisks = orderBy(
    risks.filter(({ level }) => level > 0),
    ['isCopperAdvised', 'score'],
    ['desc']
  );
  const [risk] = mediumRisks;
  if (!risk) return getQuietSummary(input);
  return risk.isCopperAdvised
    ? createRiskSummary(risk, input.copperAdvice)
    : { kind: 'watch', risk };
}
