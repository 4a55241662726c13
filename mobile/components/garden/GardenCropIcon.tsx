import type { GardenCropId } from '@rugiada/contract';
import type { ReactElement } from 'react';

import { Drawing } from '@/components/artwork/Drawing';

import { CROP_ICONS } from './icons';
import { CROP_ICON_VIEW_BOX } from './icons/viewBox';

interface GardenCropIconProps {
  cropId: GardenCropId;
  size: number;
}

export function GardenCropIcon({ cropId, size }: GardenCropIconProps): ReactElement {
  return (
    <Drawing shapes={CROP_ICONS[cropId]} viewBox={CROP_ICON_VIEW_BOX} width={size} height={size} />
  );
}
