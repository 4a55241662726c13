import type { Phenology, Risk, TreatmentWindow } from '@rugiada/contract';

import { type CopperProtection, isProtectionActive } from './copperProtection';
import { addCalendarDays, countDaysBetween, formatIsoDate } from './dates';
import { findBestWindow, listWindowsBeforeRain } from './treatmentWindows';

/** The downy mildew score looks the same number of days ahead. */
const INFECTION_NOTICE_DAY_COUNT = 2;

/** A deposit this recent gains nothing from another treatment before the same rain. */
const MAX_FRESH_DEPOSIT_DAY_COUNT = 1;

/** Spots from an older infection would already be visible in most weather. */
const MAX_INCUBATION_DAY_COUNT = 14;

/** `window` is undefined when no block is suitable. */
export type CopperAdvice =
  | { kind: 'protected'; endDate: string }
  | { kind: 'renew_after_rain'; rainDate: string; window: TreatmentWindow | undefined }
  | {
      kind: 'treat' | 'renew' | 'verify';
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

function findImminentInfectionDate({ nextInfectionDate }: Risk, currentTime: Date): string | null {
  const noticeDate = addCalendarDays(formatIsoDate(currentTime), INFECTION_NOTICE_DAY_COUNT);
  const isImminent =
    nextInfectionDate !== null &&
    nextInfectionDate >= formatIsoDate(currentTime) &&
    nextInfectionDate <= noticeDate;
  return isImminent ? nextInfectionDate : null;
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
  const rainDate = findImminentInfectionDate(downyMildew, currentTime);

  if (isProtectionActive(protection)) {
    if (rainDate === null || rainDate < protection.endDate) {
      return { kind: 'protected', endDate: protection.endDate };
    }
    if (
      protection.washOffDate === rainDate &&
      protection.elapsedDayCount <= MAX_FRESH_DEPOSIT_DAY_COUNT
    ) {
      const laterWindows = windows.filter(({ date }) => date > rainDate);
      return {
        kind: 'renew_after_rain',
        rainDate,
        window: findBestWindow(laterWindows, currentTime),
      };
    }
  }

  const kind = TREATMENT_KIND_BY_STATUS[protection.protectionStatus];
  if (rainDate === null && !downyMildew.isCopperAdvised) {
    return kind === 'renew' && downyMildew.level === 0 ? { kind: 'wait' } : undefined;
  }
  const candidateWindows = rainDate === null ? windows : listWindowsBeforeRain(windows, rainDate);
  return { kind, rainDate, window: findBestWindow(candidateWindows, currentTime) };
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
