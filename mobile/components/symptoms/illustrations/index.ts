import type { PestCode } from '@rugiada/contract';

import type { Shape } from '@/components/artwork/shapes';

import { drawBoredBerries, drawWebbedFlowerCluster } from './berryMoth';
import { drawPeacockSpots, drawSpottedTwig, drawWoodyKnots, drawYoungKnots } from './oliveDiseases';
import { drawInfestedOlives, drawTrappedFly } from './oliveFly';
import {
  drawDownyUnderside,
  drawMouldyBerries,
  drawMouldyBunch,
  drawOilSpots,
  drawPowderyLeaf,
  drawSplitBerries,
} from './vineDiseases';

export const PANEL_VIEW_BOX = '0 0 160 160';

export type PanelSide = 'left' | 'right';

/** Functions, so that the textures are computed when a guide opens and not at app launch. */
export const SYMPTOM_ILLUSTRATIONS: Record<PestCode, Record<PanelSide, () => Shape[]>> = {
  downy_mildew: { left: drawOilSpots, right: drawDownyUnderside },
  powdery_mildew: { left: drawPowderyLeaf, right: drawSplitBerries },
  botrytis: { left: drawMouldyBunch, right: drawMouldyBerries },
  berry_moth: { left: drawWebbedFlowerCluster, right: drawBoredBerries },
  olive_fly: { left: drawInfestedOlives, right: drawTrappedFly },
  peacock_spot: { left: drawSpottedTwig, right: drawPeacockSpots },
  olive_knot: { left: drawYoungKnots, right: drawWoodyKnots },
};
