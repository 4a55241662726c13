import {
  type Crop,
  type reportContentSchema,
  VARIETIES_BY_CROP,
  type Variety,
} from '@rugiada/contract';
import type { z } from 'zod';

import type { StackParamList } from '@/navigation/routes';
import { type CropSelection, listSelectedVarieties } from '@/services/profile.service';

export type ReportFormInput = z.input<typeof reportContentSchema>;
export type ReportPrefill = StackParamList['NewReport'];

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Returns the grower's varieties, or all of them for a crop seen on someone else's land. */
export function listVarietyChoices(selection: CropSelection, crop: Crop): readonly Variety[] {
  return selection.crops.includes(crop)
    ? listSelectedVarieties(selection, crop)
    : VARIETIES_BY_CROP[crop];
}

export function getDefaultVariety(selection: CropSelection, crop: Crop): Variety | null {
  return findOnlyItem(listSelectedVarieties(selection, crop)) ?? null;
}

/** Lists every field, because react-hook-form compares with these values to detect a change. */
export function createDefaultValues(
  selection: CropSelection,
  prefill: ReportPrefill = {}
): Partial<ReportFormInput> {
  const crop = prefill.crop ?? findOnlyItem(selection.crops);
  return {
    category: prefill.category,
    crop,
    variety: prefill.variety ?? (crop ? getDefaultVariety(selection, crop) : null),
    suspectedRiskCode: prefill.suspectedRiskCode ?? null,
    severity: undefined,
    note: '',
  };
}
