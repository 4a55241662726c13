import { identity } from 'es-toolkit';

import { UsageError } from '../../errors';
import { STATION_VARIABLES, type StationVariable } from '../readings';
import {
  convertFahrenheitToCelsius,
  convertInchesToMm,
  convertKnotsToKmh,
  convertMphToKmh,
  convertMpsToKmh,
  type UnitConverter,
} from '../units';

interface Unit {
  symbol: string;
  /** Matches the unit's spellings after `normalizeLabel`. */
  pattern: RegExp;
  convert: UnitConverter;
}

export interface ValueColumn {
  index: number;
  label: string;
  variable: StationVariable;
  unit: Unit;
}

/** The first unit of each list also matches a label without a unit. */
const TEMPERATURE_UNITS: Unit[] = [
  { symbol: '°C', pattern: /^(o?c|degc?|gradic?|celsius)?$/, convert: identity },
  { symbol: '°F', pattern: /^(o?f|degf|fahrenheit)$/, convert: convertFahrenheitToCelsius },
];
const HUMIDITY_UNITS: Unit[] = [
  { symbol: '%', pattern: /^(pct|percent|rh|ur)*$/, convert: identity },
];
const RAIN_UNITS: Unit[] = [
  { symbol: 'mm', pattern: /^((in)?mm)?$/, convert: identity },
  { symbol: 'in', pattern: /^(in|inch|inches)$/, convert: convertInchesToMm },
];
const WIND_UNITS: Unit[] = [
  { symbol: 'km/h', pattern: /^(kmh|kph)?$/, convert: identity },
  { symbol: 'm/s', pattern: /^(ms|mps|msec)$/, convert: convertMpsToKmh },
  { symbol: 'mph', pattern: /^mph$/, convert: convertMphToKmh },
  { symbol: 'knots', pattern: /^(kn|kts?|knots|nodi)$/, convert: convertKnotsToKmh },
];

/** `namePattern` matches the start of a normalized label; the rest of the label is the unit. */
const COLUMN_FORMATS: Record<StationVariable, { namePattern: RegExp; units: Unit[] }> = {
  temperatureC: {
    // `Tempo` and `Temporale` are Italian for weather and thunderstorm.
    namePattern: /^(outdoor|outside|air)?temp(?!o$|oral)(eratur[ae])?(aria|esterna|media|2m)?/,
    units: TEMPERATURE_UNITS,
  },
  relativeHumidityPct: {
    namePattern:
      /^((outdoor|outside|relative)?hum(idity)?(2m)?|umidita?(relativa|esterna)?(media)?|ur|rh)/,
    units: HUMIDITY_UNITS,
  },
  precipitationMm: {
    namePattern: /^(prec(ip(itation|itazion[ei])?)?|rain(fall)?|pioggia)/,
    units: RAIN_UNITS,
  },
  windSpeedKmh: {
    namePattern: /^((avg)?wind(speed)?(10m)?|(velocita?(del)?)?vento(medio)?)/,
    units: WIND_UNITS,
  },
  windGustKmh: {
    namePattern: /^(highwindspeed|(wind)?gusts?(10m)?|raffic(a|he)(vento)?(massima|max)?)/,
    units: WIND_UNITS,
  },
};

/** Precedes the unit in `Rain - mm`, `Pioggia (mm)` and `Pioggia [mm]`. */
const UNIT_SEPARATOR = /\s-\s|[([]/;

/** `(°)` marks a wind direction. The header of a Latin-1 file has lost the sign itself. */
const BARE_DEGREE_PATTERN = /[([][°º]?[)\]]/;

/** Ignoring a column of these variables could hide frost or rain. */
const CRITICAL_VARIABLES: StationVariable[] = ['temperatureC', 'precipitationMm'];

/** Keeps only ASCII letters and digits, which are the same bytes in UTF-8 and Latin-1. */
export function normalizeLabel(label: string): string {
  return label
    .replace('%', 'pct')
    .replace(BARE_DEGREE_PATTERN, 'deg')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function findMatchingColumns(labels: string[], variable: StationVariable): ValueColumn[] {
  const { namePattern, units } = COLUMN_FORMATS[variable];
  return labels.flatMap((label, index) => {
    const normalizedLabel = normalizeLabel(label);
    const unitText = normalizedLabel.replace(namePattern, '');
    const unit = units.find(({ pattern }) => pattern.test(unitText));
    return namePattern.test(normalizedLabel) && unit ? [{ index, label, variable, unit }] : [];
  });
}

function createUnknownUnitError(label: string, variable: StationVariable): UsageError {
  const symbols = COLUMN_FORMATS[variable].units.map(unit => unit.symbol).join(', ');
  return new UsageError(
    `column "${label}" has an unknown unit or suffix; supported units: ${symbols}; ` +
      'convert, rename or remove the column'
  );
}

/** For a variable without a column, throws when a label names it in an unsupported form. */
function assertNoUnknownUnit(labels: string[], variable: StationVariable): void {
  const { namePattern } = COLUMN_FORMATS[variable];
  for (const label of labels) {
    const name = normalizeLabel(label.split(UNIT_SEPARATOR)[0] ?? '');
    const matchedName = namePattern.exec(name)?.[0];
    if (matchedName && (matchedName === name || CRITICAL_VARIABLES.includes(variable))) {
      throw createUnknownUnitError(label, variable);
    }
  }
}

export function findValueColumns(labels: string[]): ValueColumn[] {
  return STATION_VARIABLES.flatMap(variable => {
    const columns = findMatchingColumns(labels, variable);
    if (columns.length === 0) {
      assertNoUnknownUnit(labels, variable);
    }
    if (columns.length > 1) {
      const names = columns.map(({ index, label }) => `${index + 1} ("${label}")`).join(' and ');
      throw new UsageError(`columns ${names} hold the same variable; remove or rename all but one`);
    }
    return columns;
  });
}

/** Applies a unit that is written apart from the column's label. */
export function applyUnitText(column: ValueColumn, text: string): ValueColumn {
  const unitText = normalizeLabel(text);
  const unit = COLUMN_FORMATS[column.variable].units.find(({ pattern }) => pattern.test(unitText));
  if (!unit) {
    throw createUnknownUnitError(`${column.label} (${text})`, column.variable);
  }
  return unitText ? { ...column, unit } : column;
}
