import type { GardenCropId } from '@rugiada/contract';

import type { Shape } from '@/components/artwork/shapes';

import { BRASSICA_ICONS } from './brassicas';
import { FRUITING_CROP_ICONS } from './fruitingCrops';
import { LEAFY_CROP_ICONS } from './leafyCrops';
import { LEGUME_ICONS } from './legumes';
import { ROOT_AND_BULB_ICONS } from './rootsAndBulbs';
import { STEM_AND_BUD_ICONS } from './stemsAndBuds';

export const CROP_ICONS: Record<GardenCropId, Shape[]> = {
  ...BRASSICA_ICONS,
  ...FRUITING_CROP_ICONS,
  ...LEAFY_CROP_ICONS,
  ...LEGUME_ICONS,
  ...ROOT_AND_BULB_ICONS,
  ...STEM_AND_BUD_ICONS,
};
