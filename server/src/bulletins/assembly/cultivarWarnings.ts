import {
  type CultivarWarning,
  MIN_ACTION_LEVEL,
  OLIVE_CULTIVARS,
  OLIVE_RISK_CODES,
  type OliveCultivar,
  type Risk,
} from '@rugiada/contract';
import { orderBy } from 'es-toolkit';

import {
  BARK_DAMAGE_TEMPERATURE_C,
  SEVERE_BARK_DAMAGE_TEMPERATURE_C,
} from '../../models/olive/oliveKnot';
import { FROST_SENSITIVE_CULTIVARS, SUSCEPTIBILITIES } from '../../models/olive/susceptibility';
import { findColdestImminentNight } from '../../models/weather/nights';

import type { AssemblyContext } from './context';

/** Highest level first. */
export function listCultivarWarnings(
  context: AssemblyContext,
  risks: readonly Risk[]
): CultivarWarning[] {
  const warnings = [
    ...listFrostWarnings(context),
    ...OLIVE_CULTIVARS.flatMap(variety => listRiskWarnings(context, variety, risks)),
  ];
  return orderBy(warnings, ['level'], ['desc']);
}

function listRiskWarnings(
  { translator }: AssemblyContext,
  variety: OliveCultivar,
  risks: readonly Risk[]
): CultivarWarning[] {
  return OLIVE_RISK_CODES.flatMap(code => {
    const risk = risks.find(candidate => candidate.variety === variety && candidate.code === code);
    if (!risk || risk.level < MIN_ACTION_LEVEL) return [];
    const cultivar = translator.translate(`cultivars.names.${variety}`);
    return {
      variety,
      level: risk.level,
      title: translator.translate(`cultivars.warnings.${code}.title`, { cultivar }),
      body: translator.translateSentences([
        `cultivars.warnings.${code}.body`,
        `cultivars.priority.${SUSCEPTIBILITIES[variety][code].rating}`,
      ]),
    };
  });
}

function listFrostWarnings({ upcomingNights, translator }: AssemblyContext): CultivarWarning[] {
  const night = findColdestImminentNight(upcomingNights);
  const minTemperatureC = night?.minTemperatureC ?? Infinity;
  if (!night || minTemperatureC > BARK_DAMAGE_TEMPERATURE_C) return [];
  return FROST_SENSITIVE_CULTIVARS.map(variety => {
    const values = {
      cultivar: translator.translate(`cultivars.names.${variety}`),
      minTemperatureC,
      ...translator.getWeekdayValues(night.date),
    };
    return {
      variety,
      level: minTemperatureC <= SEVERE_BARK_DAMAGE_TEMPERATURE_C ? 3 : 2,
      title: translator.translate('cultivars.warnings.frost.title', values),
      body: translator.translate('cultivars.warnings.frost.body', values),
    };
  });
}
