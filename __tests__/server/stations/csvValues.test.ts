import { formatImportSummary } from '@rugiada/server/stations/csv/formatting';

import { createSeriesLines, parseCsvLines } from '../../support/stationFixtures';

function parseQuarterHours(label, values) {
  return parseCsvLines(createSeriesLines(label, '2026-04-20T10:15:00Z', values, 15));
}

describe('hourly aggregation', () => {
  it.each([
    ['temperature_c', { temperatureC: 6 }],
    ['relative_humidity_pct', { relativeHumidityPct: 6 }],
    ['precipitation_mm', { precipitationMm: 20 }],
    ['wind_speed_kmh', { windSpeedKmh: 5 }],
    ['wind_gust_kmh', { windGustKmh: 8 }],
  ])('aggregates %s from 10:15 to 11:00 into the hour ending at 11:00', (label, expectedValues) => {
    expect(parseQuarterHours(label, [4, 8, 2, 6]).stationHours).toMatchObject([
      { timeMs: Date.parse('2026-04-20T11:00:00Z'), partialVariables: [], ...expectedValues },
    ]);
  });

  it('marks rain as partial when one of the hour’s readings is missing', () => {
    expect(parseQuarterHours('precipitation_mm', [1, '--', 0, 2]).stationHours).toMatchObject([
      { precipitationMm: 3, partialVariables: ['precipitationMm'] },
    ]);
  });

  it('marks a temperature from early in the hour as partial', () => {
    expect(parseQuarterHours('temperature_c', [3, 2]).stationHours).toMatchObject([
      { temperatureC: 2, partialVariables: ['temperatureC'] },
    ]);
  });
});

describe('rejected values', () => {
  it.each([
    ['temperature_c', '-42', 'must be between -30 and 50 °C, received -42 °C'],
    ['temperature_c', '63', 'must be between -30 and 50 °C, received 63 °C'],
    ['relative_humidity_pct', '0.85', 'must be between 2 and 100 %, received 0.85 %'],
    ['precipitation_mm', '-0.2', 'must be between 0 and 200 mm, received -0.2 mm'],
    ['temperature_c', '2.5-', 'must be a number in °C, received "2.5-"'],
    ['temperature_c', '41 °F', 'must be a number in °C, received "41 °F"'],
    ['temperature_c', '#VALUE!', 'must be a number in °C, received "#VALUE!"'],
  ])('names the line and the reason for %s of %s', (label, text, expectedReason) => {
    const { rejections, columns } = parseQuarterHours(label, [10, text, 9]);

    expect(rejections).toEqual([{ lineNumber: 3, reason: `"${label}" ${expectedReason}` }]);
    expect(columns).toMatchObject([{ acceptedCount: 2 }]);
  });

  it.each(['', '--', 'n/a', 'N.D.', 'NaN', '-9999'])('treats "%s" as a missing value', text => {
    const { rejections, stationHours } = parseQuarterHours('temperature_c', [10, text]);

    expect(rejections).toEqual([]);
    expect(stationHours).toMatchObject([{ temperatureC: 10 }]);
  });

  it('keeps the other values of the row', () => {
    const { stationHours } = parseCsvLines(['Data;Temperatura;Pioggia', '20/04/2026 10:00;-42;3']);

    expect(stationHours).toMatchObject([{ temperatureC: null, precipitationMm: 3 }]);
  });

  it('rejects a temperature more than 15 °C from both neighbours', () => {
    const { rejections, stationHours } = parseQuarterHours('temperature_c', [9, 9, 10, -6, 11]);

    expect(rejections).toMatchObject([{ lineNumber: 5 }]);
    expect(stationHours[0].temperatureC).toBe(10);
  });

  it('keeps a sudden temperature drop that lasts', () => {
    expect(parseQuarterHours('temperature_c', [33, 33, 17, 16]).rejections).toEqual([]);
  });

  it('rejects a row that unquoted decimal commas have shifted', () => {
    expect(parseQuarterHours('temperature_c', [10, '10,5']).rejections).toEqual([
      { lineNumber: 3, reason: 'row has 3 fields, but the header has 2' },
    ]);
  });

  it('counts title rows and empty rows in line numbers', () => {
    const lines = ['Vigna', '', 'Data;Pioggia', '20/04/2026 10:00;1', '', 'Totale;1'];

    expect(parseCsvLines(lines.map(line => `${line}\r`)).rejections).toMatchObject([
      { lineNumber: 6 },
    ]);
  });

  it('counts the line breaks of a quoted note in line numbers', () => {
    const lines = ['Data;Pioggia;Note', '20/04/2026 10:00;1;"grandine', 'e vento"', 'Totale;1'];

    expect(parseCsvLines(lines).rejections).toMatchObject([{ lineNumber: 4 }]);
  });

  it('lists the first 1,000 rejections and counts the rest', () => {
    const weatherCsv = parseQuarterHours('temperature_c', [10, ...new Array(1_003).fill(-42)]);

    expect(formatImportSummary(weatherCsv)).toMatch(
      /^line 1002: .*\nfurther rejections not listed: 3$/m
    );
  });
});

describe('refused files', () => {
  function parseRain(values, intervalMinutes) {
    return parseCsvLines(
      createSeriesLines('precipitation_mm', '2026-04-20T16:00:00Z', values, intervalMinutes)
    );
  }

  it('refuses daily rows', () => {
    expect(() => parseRain([0, 14, 0], 1440)).toThrow(
      'rows must be at most 60 minutes apart, received an interval of 1440 minutes'
    );
  });

  it('refuses a rain column that accumulates until midnight', () => {
    expect(() => parseRain([0, 2, 14, 14, 14, 14, 0, 0], 60)).toThrow('rain column is cumulative');
  });

  it('refuses a rain counter that resets in the morning', () => {
    const rainMm = [0, 2, ...new Array(14).fill(14), 0];

    expect(() => parseRain(rainMm, 60)).toThrow('rain column is cumulative');
  });

  it('does not mistake steady rain for a cumulative column', () => {
    expect(parseRain([1, 2, 2, 2, 2, 0], 60).stationHours).toHaveLength(6);
  });

  it('refuses a quote that is never closed', () => {
    expect(() => parseRain([1, '"2', 3], 60)).toThrow(
      'invalid CSV on line 3: Quoted field unterminated'
    );
  });

  it('refuses a stray quote that would absorb the next rows', () => {
    expect(() => parseRain(['"1" mm', 14, '"3"'], 60)).toThrow('invalid CSV on line 2');
  });

  it('refuses a file without rows', () => {
    expect(() => parseRain([], 60)).toThrow('no valid value below the header on line 1');
  });
});
