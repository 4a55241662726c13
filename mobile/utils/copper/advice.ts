import {
  MIN_ACTION_LEVEL,
  type Phenology,
  type Risk,
  type TreatmentWindow,
} from '@rugiada/contract';

import { hasWindowEnded } from '../bulletin/expiry';
import { countDaysBetween, formatIsoDate } from '../dates';

import { type CopperProtection, isProtectionActive, type RecordedProtection } from './protection';
import { findBestWindow } from './windows';

/** Assumed. A deposit this recent and this intact gains nothing from a second treatment. */
const MAX_FRESH_DEPOSIT_DAY_COUNT = 3;
const MAX_FRESH_DEPOSIT_RAIN_MM = 10;

/** Spots from an older infection would already be visible in most weather. */
const MAX_INCUBATION_DAY_COUNT = 14;

type TreatmentKind = 'treat' | 'renew' | 'verify';

/** `window` is undefined when no block is suitable. */
export type CopperAdvice =
  | { kind: 'protected'; endDate: string }
  | { kind: 'renew_after_rain'; rainDate: string; window: TreatmentWindow | undefined }
  | {
      kind: TreatmentKind;
      /** Null unless an infecting rain is still to come. */
      rainDate: string | null;
      hasRainStarted: boolean;
      window: TreatmentWindow | undefined;
    }
  | { kind: 'wait' };

interface AdviceInput {
  protection: CopperProtection;
  downyMildew: Risk;
  /** Of the grower's grape varieties. */
  phenology: Phenology[];
  windows: TreatmentWindow[];
  isForecastStale: boolean;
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
  const hasRainStarted = eventStartsAt !== null && new Date(eventStartsAt) <= currentTime;
  if (eventStartsAt === null || hasRainStarted) {
    return { kind, rainDate: null, hasRainStarted, window: findBestWindow(windows, currentTime) };
  }
  const rainStart = new Date(eventStartsAt);
  const earlierWindows = windows.filter(window => hasWindowEnded(window, rainStart));
  return {
    kind,
    rainDate: formatIsoDate(rainStart),
    hasRainStarted,
    window: findBestWindow(earlierWindows, currentTime),
  };
}

/** Returns the day, from `currentDate` on, whose rain washes off a deposit that is still fresh. */
function findFreshDepositWashOffDate(
  protection: CopperProtection,
  currentDate: string
): string | undefined {
  if (protection.protectionStatus === 'none' || protection.protectionStatus === 'unknown') {
    return undefined;
  }
  const { treatmentDate, washOffDate, pastRainMm } = protection;
  if (washOffDate === null || washOffDate < currentDate || pastRainMm === null) return undefined;

  // The age is taken on washOffDate, so that the advice does not reverse as that day approaches.
  const isFresh =
    countDaysBetween(treatmentDate, washOffDate) <= MAX_FRESH_DEPOSIT_DAY_COUNT &&
    pastRainMm <= MAX_FRESH_DEPOSIT_RAIN_MM;
  return isFresh ? washOffDate : undefined;
}

function coversNextInfection(
  { protectionStatus, endDate }: RecordedProtection,
  { level, isCopperAdvised, peakDate }: Risk
): boolean {
  if (protectionStatus === 'protected' || level < MIN_ACTION_LEVEL) return true;
  // A level taken from an earlier day's trend has no copper advice, and its peakDate is obsolete.
  return isCopperAdvised && peakDate < endDate;
}

/** Returns undefined when there is nothing to say about copper. */
export function getCopperAdvice({
  protection,
  downyMildew,
  phenology,
  windows,
  isForecastStale,
  currentTime,
}: AdviceInput): CopperAdvice | undefined {
  if (!isCopperSeason(phenology)) return undefined;
  if (isProtectionActive(protection) && coversNextInfection(protection, downyMildew)) {
    return { kind: 'protected', endDate: protection.endDate };
  }

  const kind = TREATMENT_KIND_BY_STATUS[protection.protectionStatus];
  if (!downyMildew.isCopperAdvised) {
    const canWait = kind === 'renew' && downyMildew.level === 0 && !isForecastStale;
    return canWait ? { kind: 'wait' } : undefined;
  }

  const rainDate = findFreshDepositWashOffDate(protection, formatIsoDate(currentTime));
  if (rainDate !== undefined) {
    const laterWindows = windows.filter(({ date }) => date > rainDate);
    return {
      kind: 'renew_after_rain',
      rainDate,
      window: findBestWindow(laterWindows, currentTime),
    };
  }

  const isHighRisk = downyMildew.level >= MIN_ACTION_LEVEL;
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

/** True when the recorded treatment leaves nothing to do before the next infection. */
export function isTreatmentSufficient({ kind }: CopperAdvice): boolean {
  return kind === 'protected' || kind === 'renew_after_rain';
}
