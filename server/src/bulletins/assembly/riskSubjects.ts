import { OLIVE_RISK_CODES, type Risk, VINE_RISK_CODES } from '@rugiada/contract';

import { createGardenFrostModel } from '../../models/garden/gardenFrost';
import { createOliveFlyModel } from '../../models/olive/oliveFly';
import { createOliveKnotModel } from '../../models/olive/oliveKnot';
import { createPeacockSpotModel } from '../../models/olive/peacockSpot';
import { SUSCEPTIBILITIES, type Susceptibility } from '../../models/olive/susceptibility';
import type { RiskModel } from '../../models/riskModel';
import { requireCompleteDays } from '../../models/riskTrend';
import type { SeasonLookup } from '../../models/season';
import { createBerryMothModel } from '../../models/vine/berryMoth';
import { createBotrytisModel, createBotrytisEventLookup } from '../../models/vine/botrytis';
import { analyzeDownyMildewWeather } from '../../models/vine/downyMildew/epidemic';
import { createDownyMildewModel } from '../../models/vine/downyMildew/model';
import {
  analyzePowderyMildewWeather,
  createPowderyMildewModel,
} from '../../models/vine/powderyMildew';

import type { AssemblyContext } from './context';

/** One risk of one variety, with the model that scores it. */
export interface RiskSubject extends Pick<Risk, 'code' | 'crop' | 'variety'> {
  model: RiskModel;
  getSeason?: SeasonLookup;
  susceptibility?: Susceptibility;
}

export function listRiskSubjects(context: AssemblyContext): RiskSubject[] {
  const model = createGardenFrostModel(context.upcomingNights, context.currentTimeMs);
  return [
    ...listVineSubjects(context),
    ...listOliveSubjects(context),
    { code: 'garden_frost', crop: 'garden', variety: null, model },
  ];
}

function listVineSubjects({ timeline, getThermalYear, vines }: AssemblyContext): RiskSubject[] {
  const downyMildewWeather = analyzeDownyMildewWeather(timeline);
  const powderyMildewWeather = analyzePowderyMildewWeather(timeline);
  const getBotrytisEvent = createBotrytisEventLookup(timeline);
  return vines.flatMap(({ variety, getSeason }) => {
    const models = {
      downy_mildew: createDownyMildewModel(downyMildewWeather, getSeason),
      powdery_mildew: createPowderyMildewModel(powderyMildewWeather, getSeason),
      botrytis: createBotrytisModel(timeline, getBotrytisEvent, getSeason),
      berry_moth: createBerryMothModel(getThermalYear, getSeason),
    };
    return VINE_RISK_CODES.map(code => ({
      code,
      crop: 'vine',
      variety,
      getSeason,
      model: requireCompleteDays(models[code]),
    }));
  });
}

function listOliveSubjects({ timeline, getThermalYear, olives }: AssemblyContext): RiskSubject[] {
  const peacockSpotModel = createPeacockSpotModel(timeline);
  const oliveKnotModel = createOliveKnotModel(timeline);
  return olives.flatMap(({ variety, getSeason }) => {
    const models = {
      olive_fly: createOliveFlyModel(timeline, getThermalYear, getSeason),
      peacock_spot: peacockSpotModel,
      olive_knot: oliveKnotModel,
    };
    return OLIVE_RISK_CODES.map(code => ({
      code,
      crop: 'olive',
      variety,
      getSeason,
      model: requireCompleteDays(models[code]),
      susceptibility: SUSCEPTIBILITIES[variety][code],
    }));
  });
}
