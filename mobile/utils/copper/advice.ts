import {
  MIN_ACTION_LEVEL,
  type Phenology,
  type Risk,
  type TreatmentWindow,
} from '@rugiada/contract';

import { type CopperProtection, isProtectionActive } from './protection';
import { hasWindowEnded } from '../bulletin/expiry';
import { countDaysBetween, formatIsoDate } from '../dates';
import { findBestWindow } from './windows';

/** A deposit this recent gains nothing from another treatment before the same rain. */
const MAX_FRESH_DEPOSIT_DAY_COUNT = 1;

/** Spots from an older infection would already be visible in most weather. */
const MAX_INCUBATION_DAY_COUNT = 14;

type TreatmentKind = 'treat' | 'renew' | 'verify';

/** `window` is undefined when no block is suitable. */
export type CopperAdvice =
  | { kind: 'protected'; endDate: string }
  | { kind: 'renew_after_rain'; rainDate: string; window: TreatmentWindow | undefined }
  | {
      kind: TreatmentKind;
      rainDate: string | null;
      window: TreatmentWindow | undefined;
    }
  | { kind: 'wait' };

interface AdviceInput {
  protection: CopperProtection;
  downyMildew: Risk;
  /** Of the grower's grape varieties. */
  phenology: Phenology[];
  windows: TreatmentWindow[];
  currentTime: Date;
}

const TREATMENT_KIND_BY_STATUS = {
  none: 'treat',
  unknown: 'verify',
  protected: 'renew',
  expiring: 'renew',
  washed_off: 'renew',
  expired: 'renew',
} as const;

/** Copper is of no use on dormant vines, and the pre-harvest interval rules it out from ripening. */
export function isCopperSeason(phenology: Phenology[]): boolean {
  const stages = phenology.map(({ stage }) => stage);
  return stages.some(stage => stage !== 'dormant') && !stages.includes('ripening');
}

/** Copper only prevents, so the block must end before any rain that is still to come. */
export function createTreatmentAdvice(
  kind: TreatmentKind,
  windows: TreatmentWindow[],
  { eventStartsAt }: Risk,
  currentTime: Date
): CopperAdvice {
  if (eventStartsAt === null || new Date(eventStartsAt) <= currentTime) {
    return { kind, rainDate: null, window: findBestWindow(windows, currentTime) };
  }
  const rainStart = new Date(eventStartsAt);
  const earlierWindows = windows.filter(window => hasWindowEnded(window, rainStart));
  return {
    kind,
    rainDate: formatIsoDate(rainStart),
    window: findBestWindow(earlierWindows, currentTime),
  };
}

/** Returns undefined when there is nothing to say about copper. */
export function getCopperAdvice({
  protection,
  downyMildew,
  phenology,
  windows,
  currentTime,
}: AdviceInput): CopperAdvice | undefined {
  if (!isCopperSeason(phenology)) return undefined;
  const isHighRisk = downyMildew.level >= MIN_ACTION_LEVEL;

  if (isProtectionActive(protection)) {
    const { endDate, washOffDate, elapsedDayCount } = protection;
    if (!isHighRisk || downyMildew.peakDate < endDate) return { kind: 'protected', endDate };
    if (washOffDate !== null && elapsedDayCount <= MAX_FRESH_DEPOSIT_DAY_COUNT) {
      const window = findBestWindow(
        windows.filter(({ date }) => date > washOffDate),
        currentTime
      );
      return { kind: 'renew_after_rain', rainDate: washOffDate, window };
    }
  }

  const kind = TREATMENT_KIND_BY_STATUS[protection.protectionStatus];
  if (!downyMildew.isCopperAdvised) {
    return kind === 'renew' && downyMildew.level === 0 ? { kind: 'wait' } : undefined;
  }
  // At medium the bulletin advises copper only where spots are found, so its own words apply.
  return createTreatmentAdvice(isHighRisk ? kind : 'treat', windows, downyMildew, currentTime);
}

/** Copper does not cure, so an infection that preceded the treatment still produces spots. */
export function findUncuredInfectionDate(
  protection: CopperProtection,
  { lastInfectionDate }: Risk,
  currentDate: string
): string | undefined {
  if (protection.protectionStatus === 'none' || lastInfectionDate === null) return undefined;
  const isIncubating = countDaysBetween(lastInfectionDate, currentDate) <= MAX_INCUBATION_DAY_COUNT;
  return isIncubating && lastInfectionDate < protection.treatmentDate
    ? lastInfectionDate
    : undefined;
}

export function isVineyardProtected({ kind }: CopperAdvice): boolean {
  return kind === 'protected' || kind === 'renew_after_rain';
}
