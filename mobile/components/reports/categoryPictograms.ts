import type { ReportCategory } from '@rugiada/contract';

import type { PictogramName } from '@/components/ui/Pictogram';
import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';

export const CATEGORY_PICTOGRAMS: Record<ReportCategory, PictogramName> = {
  disease_symptom: 'leaf',
  pest: 'bug',
  hail_damage: ALERT_TYPE_PICTOGRAMS.hail,
  frost_damage: ALERT_TYPE_PICTOGRAMS.frost,
  other: 'dots-horizontal',
};
