import type { TreatmentWindow } from '@rugiada/contract';

import type { AssemblyContext } from './context';
import { listCopperWindows } from '../../models/vine/copperWindows';

export function listTreatmentWindows({
  timeline,
  cellCenter,
  translator,
}: AssemblyContext): TreatmentWindow[] {
  return listCopperWindows(timeline, cellCenter).map(({ warnings, ...window }) => {
    const warningKeys = warnings.map(warning => `copper.warnings.${warning}` as const);
    return {
      ...window,
      reason: translator.translate(`copper.reasons.${window.reason}`),
      warningMessage: warningKeys.length > 0 ? translator.translateSentences(warningKeys) : null,
    };
  });
}
