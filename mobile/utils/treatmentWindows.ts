import type { TreatmentWindow } from '@rugiada/contract';
import { minBy } from 'es-toolkit';

import { hasWindowEnded } from './currentBulletin';

/** Returns the next good block or, without one, the marginal block with the weakest gusts. */
export function findBestWindow(
  windows: TreatmentWindow[],
  currentTime: Date
): TreatmentWindow | undefined {
  const remainingWindows = windows.filter(window => !hasWindowEnded(window, currentTime));
  const marginalWindows = remainingWindows.filter(window => window.verdict === 'marginal');
  return (
    remainingWindows.find(window => window.verdict === 'good') ??
    minBy(marginalWindows, window => window.windGustKmh ?? Infinity)
  );
}

/**
 * Returns the blocks that precede the rain of `rainDate`. When none of that day's blocks is wet,
 * the rain may have fallen before dawn, so the whole day is excluded.
 */
export function listWindowsBeforeRain(
  windows: TreatmentWindow[],
  rainDate: string
): TreatmentWindow[] {
  const firstWetWindow = windows.find(({ date, rainMm }) => date === rainDate && (rainMm ?? 0) > 0);
  const rainStartHour = firstWetWindow?.startHour ?? 0;
  return windows.filter(
    ({ date, endHour }) => date < rainDate || (date === rainDate && endHour <= rainStartHour)
  );
}
