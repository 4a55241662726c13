import {
  calculateDistanceKm,
  listSuspectedRiskCodes,
  NEARBY_DAY_COUNT,
  NEARBY_RADIUS_KM,
  type Position,
  type ReportCategory,
  type RiskCode,
} from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { clamp, groupBy, sum } from 'es-toolkit';

import type { RecentReport } from '../bulletins/bulletinInput';

const POINTS_PER_SEVERITY = 2;
/** Reports are anonymous. With this limit they cannot raise a low risk to an alert. */
const MAX_SCORE_INCREASE = 15;
const UNIDENTIFIED_PEST_WEIGHT = 1 / 3;

/** Pathogens that enter through the wounds of each kind of damage. */
const RISK_CODES_BY_DAMAGE: Partial<Record<ReportCategory, RiskCode[]>> = {
  hail_damage: ['olive_knot', 'botrytis'],
  frost_damage: ['olive_knot'],
};

export interface ReportAdjustment {
  reportCount: number;
  scoreIncrease: number;
}

/**
 * Returns the adjustment of a risk at each of `timesMs`. The strongest report of each rounded
 * position adds 2 × severity × (1 − distance / 15 km) × (1 − age / 14 days). Assumed.
 */
export function calculateReportAdjustments(
  code: RiskCode,
  reports: readonly RecentReport[],
  cellCenter: Position,
  timesMs: readonly number[]
): ReportAdjustment[] {
  const matches = reports
    .filter(report => getMatchWeight(report, code) > 0)
    .map(report => ({
      positionKey: `${report.lat},${report.lon}`,
      observedAtMs: report.observedAt.getTime(),
      points: calculateInitialPoints(report, code, cellCenter),
    }));
  const matchGroups = Object.values(groupBy(matches, match => match.positionKey));

  return timesMs.map(timeMs => {
    const increases = matchGroups
      .map(group =>
        group.reduce(
          (highest, match) =>
            Math.max(highest, match.points * getAgeWeight(timeMs - match.observedAtMs)),
          0
        )
      )
      .filter(increase => increase > 0);
    return {
      reportCount: increases.length,
      scoreIncrease: Math.min(MAX_SCORE_INCREASE, sum(increases)),
    };
  });
}

function calculateInitialPoints(
  report: RecentReport,
  code: RiskCode,
  cellCenter: Position
): number {
  const distanceWeight = Math.max(
    0,
    1 - calculateDistanceKm(cellCenter, report) / NEARBY_RADIUS_KM
  );
  return POINTS_PER_SEVERITY * report.severity * getMatchWeight(report, code) * distanceWeight;
}

function getMatchWeight(report: RecentReport, code: RiskCode): number {
  if (RISK_CODES_BY_DAMAGE[report.category]?.includes(code)) return 1;
  if (report.suspectedRiskCode) return report.suspectedRiskCode === code ? 1 : 0;
  const candidateCodes: RiskCode[] = listSuspectedRiskCodes(report.crop, report.category);
  return candidateCodes.includes(code) ? UNIDENTIFIED_PEST_WEIGHT : 0;
}

function getAgeWeight(ageMs: number): number {
  return clamp(1 - ageMs / (NEARBY_DAY_COUNT * millisecondsInDay), 0, 1);
}
