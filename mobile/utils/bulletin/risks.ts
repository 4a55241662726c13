import {
  type Bulletin,
  type Crop,
  MIN_SCORE_BY_LEVEL,
  type Risk,
  RISK_CODES_BY_CROP,
  type RiskCode,
  type Variety,
} from '@rugiada/contract';
import { maxBy, orderBy } from 'es-toolkit';

/** A risk of one variety. `risk` is undefined when the bulletin has no score for it. */
export interface RiskEntry {
  code: RiskCode;
  variety: Variety | null;
  risk: Risk | undefined;
}

/** Missing data ranks above every low score, so that a low variety cannot hide it. */
const MISSING_DATA_RANK = MIN_SCORE_BY_LEVEL[1] - 0.5;

function getRank({ risk }: RiskEntry): number {
  return risk?.score ?? MISSING_DATA_RANK;
}

export function getRiskEntry(
  bulletin: Bulletin,
  code: RiskCode,
  variety: Variety | null
): RiskEntry {
  return {
    code,
    variety,
    risk: bulletin.risks.find(risk => risk.code === code && risk.variety === variety),
  };
}

/** Returns a risk for the variety in which it is highest. `varieties` is empty for the garden. */
export function getHighestRiskEntry(
  bulletin: Bulletin,
  code: RiskCode,
  varieties: readonly Variety[]
): RiskEntry {
  const entries = varieties.map(variety => getRiskEntry(bulletin, code, variety));
  return maxBy(entries, getRank) ?? getRiskEntry(bulletin, code, null);
}

/** Returns one entry per risk of `crop`, highest first. */
export function listHighestRisks(
  bulletin: Bulletin,
  crop: Crop,
  varieties: readonly Variety[]
): RiskEntry[] {
  const entries = RISK_CODES_BY_CROP[crop].map(code =>
    getHighestRiskEntry(bulletin, code, varieties)
  );
  return orderBy(entries, [getRank], ['desc']);
}

export function getRiskCrop(code: RiskCode): Crop {
  if (RISK_CODES_BY_CROP.vine.includes(code)) return 'vine';
  return RISK_CODES_BY_CROP.olive.includes(code) ? 'olive' : 'garden';
}
