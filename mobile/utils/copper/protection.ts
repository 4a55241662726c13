import type { Bulletin, Phenology } from '@rugiada/contract';
import { round, sum } from 'es-toolkit';

import { addCalendarDays, formatIsoDate, countDaysBetween, listDates } from '../dates';

/** Cumulative rain that removes a copper deposit (Institut Français de la Vigne et du Vin). */
export const WASH_OFF_RAIN_MM = 20;

/** Assumed. From leaves to fruit set, new growth soon outgrows the deposit. */
const RAPID_GROWTH_PROTECTION_DAY_COUNT = 7;
const DEFAULT_PROTECTION_DAY_COUNT = 12;

const EXPIRY_NOTICE_DAY_COUNT = 2;

/** In an older bulletin, the rain of recent days is only a forecast. */
const MAX_BULLETIN_AGE_DAY_COUNT = 1;

export interface RecordedProtection {
  protectionStatus: 'protected' | 'expiring' | 'washed_off' | 'expired' | 'unknown';
  treatmentDate: string;
  elapsedDayCount: number;
  protectionDayCount: number;
  /** From the treatment day to the end of the current day. Null when a day has no rain value. */
  rainMm: number | null;
  /** The part of `rainMm` that fell before the current day. */
  pastRainMm: number | null;
  /** The day on which fallen and forecast rain reach the threshold, if before the deposit expires. */
  washOffDate: string | null;
  /** The first day without protection. */
  endDate: string;
}

export type CopperProtection = { protectionStatus: 'none' } | RecordedProtection;

interface ProtectionInput {
  treatmentDate: string | undefined;
  currentDate: string;
  bulletin: Pick<Bulletin, 'issuedAt' | 'weatherHistory' | 'forecast'>;
  /** Of the grower's grape varieties. */
  phenology: Phenology[];
}

type RainByDate = Map<string, number | null>;

function listDatesBetween(firstDate: string, lastDate: string): string[] {
  return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
}

function sumKnownRainMm(rainByDate: RainByDate, firstDate: string, lastDate: string): number {
  return round(
    sum(listDatesBetween(firstDate, lastDate).map(date => rainByDate.get(date) ?? 0)),
    1
  );
}

/** Returns null when a day has no rain value. */
function sumRainMm(rainByDate: RainByDate, firstDate: string, lastDate: string): number | null {
  const isComplete = listDatesBetween(firstDate, lastDate).every(
    date => typeof rainByDate.get(date) === 'number'
  );
  return isComplete ? sumKnownRainMm(rainByDate, firstDate, lastDate) : null;
}

function overlapsRapidGrowth(
  { stage, stageDate, nextStageDate }: Phenology,
  treatmentDate: string
): boolean {
  if (stage === 'budbreak' && nextStageDate !== null) {
    return nextStageDate < addCalendarDays(treatmentDate, DEFAULT_PROTECTION_DAY_COUNT);
  }
  if (stage === 'fruit_set' && stageDate !== null) {
    return treatmentDate < stageDate;
  }
  return stage === 'leaves' || stage === 'flowering';
}

export function calculateCopperProtection({
  treatmentDate,
  currentDate,
  bulletin,
  phenology,
}: ProtectionInput): CopperProtection {
  if (treatmentDate === undefined) return { protectionStatus: 'none' };

  const days = [...bulletin.weatherHistory, ...bulletin.forecast];
  const rainByDate: RainByDate = new Map(days.map(day => [day.date, day.rainMm]));
  const protectionDayCount = phenology.some(entry => overlapsRapidGrowth(entry, treatmentDate))
    ? RAPID_GROWTH_PROTECTION_DAY_COUNT
    : DEFAULT_PROTECTION_DAY_COUNT;
  const expiryDate = addCalendarDays(treatmentDate, protectionDayCount);
  const washOffDate = listDatesBetween(treatmentDate, addCalendarDays(expiryDate, -1)).find(
    date => sumKnownRainMm(rainByDate, treatmentDate, date) >= WASH_OFF_RAIN_MM
  );
  const endDate = washOffDate ?? expiryDate;
  const noticeDate = addCalendarDays(currentDate, EXPIRY_NOTICE_DAY_COUNT);
  const issueDate = formatIsoDate(new Date(bulletin.issuedAt));
  const isRainReliable =
    sumRainMm(rainByDate, treatmentDate, noticeDate) !== null &&
    countDaysBetween(issueDate, currentDate) <= MAX_BULLETIN_AGE_DAY_COUNT;

  function getProtectionStatus(): RecordedProtection['protectionStatus'] {
    if (endDate <= currentDate) return washOffDate ? 'washed_off' : 'expired';
    if (!isRainReliable) return 'unknown';
    return endDate <= noticeDate ? 'expiring' : 'protected';
  }

  return {
    protectionStatus: getProtectionStatus(),
    treatmentDate,
    elapsedDayCount: countDaysBetween(treatmentDate, currentDate),
    protectionDayCount,
    rainMm: sumRainMm(rainByDate, treatmentDate, currentDate),
    pastRainMm: sumRainMm(rainByDate, treatmentDate, addCalendarDays(currentDate, -1)),
    washOffDate: washOffDate ?? null,
    endDate,
  };
}

export function isProtectionActive(
  protection: CopperProtection
): protection is RecordedProtection & { protectionStatus: 'protected' | 'expiring' } {
  return protection.protectionStatus === 'protected' || protection.protectionStatus === 'expiring';
}
