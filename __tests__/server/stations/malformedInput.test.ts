import { UsageError } from '@rugiada/server/errors';
import { parseWeatherCsv } from '@rugiada/server/stations/csv/parseWeatherCsv';
import { parseUploadTimeMs, parseUploadValues } from '@rugiada/server/stations/uploads/parseUpload';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';

const RUN_OPTIONS = { seed: 20270511, numRuns: 500 };

const VALID_CSV = `Stazione Vigna
Data;Ora;Temperatura (°C);Pioggia (mm)
25/10/2026;01:30;8,5;0
25/10/2026;02:00;8,1;0,4
25/10/2026;02:30;"7,9";1,2
25/10/2026;02:00;7,6;--
`;

/** Generates `text` with up to five ranges replaced by separators, digits or arbitrary text. */
function generateCorruptedText(text) {
  const edit = fc.record({
    index: fc.nat(text.length),
    deleteCount: fc.nat(6),
    insertion: fc.oneof(
      fc.constantFrom('"', ';', ',', '\n', '\r', '-', ':', '/', '0', '99', 'e999', '\0'),
      fc.string({ unit: 'binary', maxLength: 4 })
    ),
  });
  const applyEdit = (result, { index, deleteCount, insertion }) =>
    result.slice(0, index) + insertion + result.slice(index + deleteCount);
  return fc.array(edit, { minLength: 1, maxLength: 5 }).map(edits => edits.reduce(applyEdit, text));
}

function isNullOrBetween(value, min, max) {
  return value === null || (value >= min && value <= max);
}

function isHourValid({ timeMs, temperatureC, precipitationMm }, index, hours) {
  return (
    timeMs % 3_600_000 === 0 &&
    (index === 0 || timeMs > hours[index - 1].timeMs) &&
    isNullOrBetween(temperatureC, -30, 50) &&
    isNullOrBetween(precipitationMm, 0, 400)
  );
}

it('returns valid ascending hours or a UsageError for a corrupted CSV file', () => {
  const property = fc.property(generateCorruptedText(VALID_CSV), text => {
    const [error, result] = attempt(() => parseWeatherCsv(text));

    return result ? result.stationHours.every(isHourValid) : error instanceof UsageError;
  });

  fc.assert(property, RUN_OPTIONS);
});

it('throws a UsageError for arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), bytes => {
    expect(() => parseWeatherCsv(Buffer.from(bytes).toString())).toThrow(UsageError);
  });

  fc.assert(property, RUN_OPTIONS);
});

it('returns a valid value or null for a corrupted upload field', () => {
  const property = fc.property(generateCorruptedText('12.5'), text => {
    const { values } = parseUploadValues({ tempf: text, dailyrainin: text });

    return (
      isNullOrBetween(values.temperatureC, -30, 50) && isNullOrBetween(values.dailyRainMm, 0, 600)
    );
  });

  fc.assert(property, RUN_OPTIONS);
});

it('returns a valid time or undefined for a corrupted dateutc', () => {
  const property = fc.property(generateCorruptedText('2027-05-11 08:00:00'), dateutc => {
    const timeMs = parseUploadTimeMs({ dateutc }, new Date(0));

    return timeMs === undefined || Number.isInteger(timeMs);
  });

  fc.assert(property, RUN_OPTIONS);
});
