import type { TreatmentWindow } from '@rugiada/contract';
import type { TFunction } from 'i18next';

import { hasWindowEnded } from '../bulletin/expiry';
import { type Formatters, MISSING_VALUE_TEXT } from '../formatters';

type BlockTime = Pick<TreatmentWindow, 'date' | 'startHour' | 'endHour'>;

export type BlockStatus = TreatmentWindow['verdict'] | 'unknown' | 'ended';

/** A cell of the copper table. `window` is undefined when the bulletin has no entry for it. */
export interface CopperBlock extends BlockTime {
  id: string;
  status: BlockStatus;
  window: TreatmentWindow | undefined;
}

export const BLOCK_HOURS = [
  { startHour: 6, endHour: 9 },
  { startHour: 9, endHour: 12 },
  { startHour: 12, endHour: 15 },
  { startHour: 15, endHour: 18 },
  { startHour: 18, endHour: 21 },
];

function getBlockStatus(window: TreatmentWindow | undefined, currentTime: Date): BlockStatus {
  if (!window) return 'unknown';
  if (hasWindowEnded(window, currentTime)) return 'ended';
  return window.limitingFactor === 'missing_data' ? 'unknown' : window.verdict;
}

export function listDayBlocks(
  windows: TreatmentWindow[],
  date: string,
  currentTime: Date
): CopperBlock[] {
  return BLOCK_HOURS.map(({ startHour, endHour }) => {
    const window = windows.find(entry => entry.date === date && entry.startHour === startHour);
    const status = getBlockStatus(window, currentTime);
    return { id: `${date} ${startHour}`, date, startHour, endHour, status, window };
  });
}

/** A warning matters only in a block in which the grower could spray. */
export function getBlockWarning({ status, window }: CopperBlock): string | null {
  return window && (status === 'good' || status === 'marginal') ? window.warningMessage : null;
}

/** Rounds away from the marginal range: a good 14.6 km/h is 14, and an unsuitable 20.4 is 21. */
export function roundGustKmh({ windGustKmh, verdict }: TreatmentWindow): number | null {
  if (windGustKmh === null) return null;
  const roundingByVerdict = { good: Math.floor, marginal: Math.round, no: Math.ceil };
  return roundingByVerdict[verdict](windGustKmh);
}

/** `domani, ore 6–9`. */
export function formatBlockTime(
  { date, startHour, endHour }: BlockTime,
  t: TFunction,
  { formatRelativeDay }: Formatters
): string {
  return t('crops.copper.block', { day: formatRelativeDay(date), startHour, endHour });
}

/** `Raffiche 14,6 km/h, pioggia 0 mm`. */
export function formatWindowValues(
  { windGustKmh, rainMm }: TreatmentWindow,
  t: TFunction,
  { formatQuantity, formatRain }: Formatters
): string {
  const gusts = windGustKmh === null ? MISSING_VALUE_TEXT : formatQuantity(windGustKmh, 'km/h');
  return t('crops.copper.values', { gusts, rain: formatRain(rainMm) });
}
