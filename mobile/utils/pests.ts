import { type Crop, PEST_CODES, type PestCode } from '@rugiada/contract';

import { getRiskCrop } from './bulletin/risks';

export function listPestCodes(crop: Crop): PestCode[] {
  return PEST_CODES.filter(code => getRiskCrop(code) === crop);
}
