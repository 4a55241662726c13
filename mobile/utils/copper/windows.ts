import type { TreatmentWindow } from '@rugiada/contract';
import { minBy } from 'es-toolkit';

import { hasWindowEnded } from '../bulletin/expiry';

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
