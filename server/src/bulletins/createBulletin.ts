import { type Bulletin, WEATHER_HISTORY_DAY_COUNT } from '@rugiada/contract';

import { createAssemblyContext } from './assembly/context';
import { listCultivarWarnings } from './assembly/cultivarWarnings';
import { listForecastDays } from './assembly/forecast';
import { listGardenItems } from './assembly/gardenAdvice';
import { listHazards } from './assembly/hazards';
import { listPhenology } from './assembly/phenology';
import { listRisks } from './assembly/risks';
import { listSeasonalAdvice } from './assembly/seasonalAdvice';
import { listTreatmentWindows } from './assembly/treatmentWindows';
import type { BulletinInput } from './bulletinInput';

/** Runs every model for one cell and renders the results. A pure function of `input`. */
export function createBulletin(input: BulletinInput): Bulletin {
  const context = createAssemblyContext(input);
  const { validDate, timeline } = context;
  const risks = listRisks(context);
  return {
    id: `${input.cellId}_${validDate}`,
    cellId: input.cellId,
    validDate,
    issuedAt: input.issuedAt.toISOString(),
    language: input.language,
    isInDistrict: context.districtCell !== undefined,
    elevationM: input.elevationM,
    hazards: listHazards(context),
    risks,
    cultivarWarnings: listCultivarWarnings(context, risks),
    seasonalAdvice: listSeasonalAdvice(context),
    phenology: listPhenology(context),
    treatmentWindows: listTreatmentWindows(context),
    forecast: listForecastDays(timeline.forecastDays, context.nights),
    weatherHistory: listForecastDays(timeline.pastDays.slice(-WEATHER_HISTORY_DAY_COUNT)),
    gardenAdvice: listGardenItems(context),
  };
}
