import type { AlertType, Crop } from '@rugiada/contract';

import type { PictogramName } from '@/components/ui/Pictogram';

export const CROP_PICTOGRAMS: Record<Crop, PictogramName> = {
  vine: 'fruit-grapes',
  olive: 'olive',
  garden: 'carrot',
};

/** Covers every hazard type and risk code. */
export const ALERT_TYPE_PICTOGRAMS: Record<AlertType, PictogramName> = {
  frost: 'snowflake',
  hail: 'weather-hail',
  drought: 'water-off',
  wildfire: 'fire',
  flood: 'waves',
  wind: 'weather-windy',
  dust: 'weather-dust',
  downy_mildew: 'leaf-maple',
  powdery_mildew: 'blur',
  botrytis: 'fruit-grapes',
  berry_moth: 'butterfly',
  olive_fly: 'bee',
  peacock_spot: 'circle-double',
  olive_knot: 'tree',
  garden_frost: 'snowflake',
};
