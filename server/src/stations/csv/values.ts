import truncate from 'es-toolkit/compat/truncate';
import { LRUCache } from 'lru-cache';

import { findRangeError } from '../validation';

import { normalizeLabel, type ValueColumn } from './columns';

/** A valid value, or else an empty or rejected field. */
type ParsedValue = number | { rejectionReason?: string };

const MAX_QUOTED_FIELD_LENGTH = 40;
const MAX_CACHED_VALUE_COUNT = 10_000;
const MISSING_VALUE_PATTERN = /^(-*|#?n[./]?[ad]\.?|nan|null|-9999?([.,]0+)?)$/i;

/** No valid value reaches 1,000, so a point or a comma is always the decimal separator. */
const NUMBER_PATTERN = /^([-+−]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?)([^\d()+−-]*)$/i;

export function quoteField(text: string): string {
  return JSON.stringify(truncate(text, { length: MAX_QUOTED_FIELD_LENGTH }));
}

/** Parses a number that may be followed by its column's unit, as in `85%`. */
function parseNumber(text: string, { unit }: ValueColumn): number | null {
  const [, numberText, suffix] = NUMBER_PATTERN.exec(text) ?? [];
  if (!numberText || (suffix && !unit.pattern.test(normalizeLabel(suffix)))) {
    return null;
  }
  return unit.convert(Number(numberText.replace(',', '.').replace('−', '-')));
}

function parseValue(text: string, column: ValueColumn): ParsedValue {
  if (MISSING_VALUE_PATTERN.test(text)) {
    return {};
  }
  const value = parseNumber(text, column);
  if (value === null) {
    const requirement = `must be a number in ${column.unit.symbol}`;
    return { rejectionReason: `"${column.label}" ${requirement}, received ${quoteField(text)}` };
  }
  const rangeError = findRangeError(column.variable, value);
  return rangeError ? { rejectionReason: `"${column.label}" ${rangeError}` } : value;
}

/** A sensor repeats a few hundred distinct values, so each is parsed and allocated once. */
export function createValueParser(column: ValueColumn): (fields: string[]) => ParsedValue {
  const cache = new LRUCache<string, ParsedValue>({
    max: MAX_CACHED_VALUE_COUNT,
    memoMethod: text => parseValue(text.trim(), column),
  });
  return fields => cache.memo(fields[column.index] ?? '');
}
