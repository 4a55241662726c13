import type { TreatmentWindow } from '@rugiada/contract';

import { listCopperWindows } from '../../models/vine/copperWindows';

import type { AssemblyContext } from './context';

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
