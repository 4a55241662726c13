import {
  type DistrictCell,
  findDistrictCell,
  getCellCenter,
  GRAPE_VARIETIES,
  type GrapeVariety,
  OLIVE_CULTIVARS,
  type OliveCultivar,
  type Position,
  type Variety,
} from '@rugiada/contract';
import { memoize } from 'es-toolkit';

import { getLocalDate, getYear, type LocalDate } from '../../calendar';
import { getTranslator, type Translator } from '../../locales/translator';
import {
  createThermalYearLookup,
  type ThermalDay,
  type ThermalYearLookup,
} from '../../models/degreeDays';
import { predictOliveSeason } from '../../models/olive/phenology';
import type { Season, SeasonLookup } from '../../models/season';
import { predictVineSeason } from '../../models/vine/phenology';
import { listForecastNights, type Night } from '../../models/weather/nights';
import { createTimeline, type Timeline } from '../../models/weather/timeline';
import type { BulletinInput, RecentReport } from '../bulletinInput';

export interface VarietySeasons<Name extends Variety = Variety> {
  variety: Name;
  getSeason: SeasonLookup;
}

/** The intermediate results that several sections of a bulletin share. */
export interface AssemblyContext {
  validDate: LocalDate;
  currentTimeMs: number;
  cellCenter: Position;
  districtCell: DistrictCell | undefined;
  reports: readonly RecentReport[];
  timeline: Timeline;
  /** One for each forecast day. The first may have ended. */
  nights: Night[];
  upcomingNights: Night[];
  getThermalYear: ThermalYearLookup;
  vines: VarietySeasons<GrapeVariety>[];
  olives: VarietySeasons<OliveCultivar>[];
  translator: Translator;
}

export function createAssemblyContext(input: BulletinInput): AssemblyContext {
  const validDate = getLocalDate(input.currentTime);
  const currentTimeMs = input.currentTime.getTime();
  const timeline = createTimeline(input.hours, validDate);
  const nights = listForecastNights(timeline);
  const getThermalYear = createThermalYearLookup(timeline.days);
  return {
    validDate,
    currentTimeMs,
    cellCenter: getCellCenter(input.cellId),
    districtCell: findDistrictCell(input.cellId),
    reports: input.reports,
    timeline,
    nights,
    upcomingNights: nights.filter(night => night.endMs > currentTimeMs),
    getThermalYear,
    vines: listVarietySeasons(GRAPE_VARIETIES, predictVineSeason, getThermalYear),
    olives: listVarietySeasons(OLIVE_CULTIVARS, predictOliveSeason, getThermalYear),
    translator: getTranslator(input.language),
  };
}

function listVarietySeasons<Name extends Variety>(
  varieties: readonly Name[],
  predictSeason: (variety: Name, year: number, thermalYear: readonly ThermalDay[]) => Season,
  getThermalYear: ThermalYearLookup
): VarietySeasons<Name>[] {
  return varieties.map(variety => {
    const getYearSeason = memoize((year: number) =>
      predictSeason(variety, year, getThermalYear(year))
    );
    return { variety, getSeason: date => getYearSeason(getYear(date)) };
  });
}
