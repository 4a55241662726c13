import type { Messages } from '../messageKeys';

import { alerts } from './alerts';
import { copper } from './copper';
import { cultivars } from './cultivars';
import { factors, reasons } from './explanations';
import { gardenCrops } from './gardenCrops';
import { hazardHours, hazards } from './hazards';
import { routineAdvice } from './routineAdvice';
import { seasonal } from './seasonal';
import { urgentAdvice, veryHighAdvice } from './urgentAdvice';

export const englishMessages: Messages = {
  alerts,
  copper,
  cultivars,
  factors,
  gardenCrops,
  hazardHours,
  hazards,
  reasons,
  routineAdvice,
  seasonal,
  urgentAdvice,
  veryHighAdvice,
};
