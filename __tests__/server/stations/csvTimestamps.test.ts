import { parseCsvLines } from '../../support/stationFixtures';

function parseTimestamps(label, timestamps, options = {}) {
  const rows = timestamps.map((timestamp, index) => `${timestamp};${index + 1}`);
  return parseCsvLines([`${label};Rain - mm`, ...rows], options);
}

function listUtcTimes(label, timestamps, options = {}) {
  const { stationHours } = parseTimestamps(label, timestamps, options);
  return stationHours.map(hour => new Date(hour.timeMs).toISOString().slice(0, 16));
}

describe('notations', () => {
  it.each([
    ['2026-01-15 14:00', '2026-01-15T13:00'],
    ['2026-07-15 14:00:00', '2026-07-15T12:00'],
    ['2026-07-15T14:00:00.000Z', '2026-07-15T14:00'],
    ['2026-07-15T14:00+01:00', '2026-07-15T13:00'],
    ['2026-07-15 14:00 -0300', '2026-07-15T17:00'],
    ['15/07/2026 14.00', '2026-07-15T12:00'],
    ['15/07/2026 14', '2026-07-15T12:00'],
    ['15/07/2026 24:00', '2026-07-15T22:00'],
    ['05.07.2026 14:00', '2026-07-05T12:00'],
    ['7/15/26 2:00 PM', '2026-07-15T12:00'],
    ['7/15/26 12:00 AM', '2026-07-14T22:00'],
    ['7/15/26 12:00 PM', '2026-07-15T10:00'],
    ['5-lug-26 14:00', '2026-07-05T12:00'],
    ['July 5, 2026 14:00', '2026-07-05T12:00'],
  ])('reads %s as %s UTC', (timestamp, expectedTime) => {
    expect(listUtcTimes('Date & Time', [timestamp])).toEqual([expectedTime]);
  });

  it('reads a time without an offset as UTC under the label time_utc', () => {
    expect(listUtcTimes('time_utc', ['2026-07-15 14:00'])).toEqual(['2026-07-15T14:00']);
  });

  it('reads a time as UTC when the row of units says so', () => {
    const { stationHours } = parseCsvLines(['Data;Ora;Pioggia', ';UTC;mm', '15/07/2026;14:00;1']);

    expect(stationHours).toMatchObject([{ timeMs: Date.parse('2026-07-15T14:00Z') }]);
  });

  it.each([
    '15/07/2026',
    '15/07/2026 25:00',
    '15/07/2026 14.3',
    '15/07/2026 14:00 EST',
    '46218,58',
  ])('refuses a file whose only timestamp is %s', timestamp => {
    expect(() => parseTimestamps('Data', [timestamp])).toThrow(
      `line 2: timestamp must be a date and a time of day, received "${timestamp}"`
    );
  });
});

describe('date order', () => {
  it('is day first under Italian labels', () => {
    expect(listUtcTimes('Data e ora', ['03/04/2026 12:00'])).toEqual(['2026-04-03T10:00']);
  });

  it('follows a later date that allows only one order', () => {
    expect(listUtcTimes('Date & Time', ['04/12/26 23:00', '04/13/26 00:00'])).toEqual([
      '2026-04-12T21:00',
      '2026-04-12T22:00',
    ]);
  });

  it('follows the dateOrder option', () => {
    expect(listUtcTimes('Date & Time', ['03/04/26 12:00'], { dateOrder: 'mdy' })).toEqual([
      '2026-03-04T11:00',
    ]);
  });

  it('is not guessed for an ambiguous file', () => {
    expect(() => parseTimestamps('Date & Time', ['03/04/26 12:00'])).toThrow(
      '"03/04/26 12:00" on line 2; pass --date-order dmy or --date-order mdy'
    );
  });

  it('cannot change within a file', () => {
    expect(() => parseTimestamps('Date & Time', ['13/04/26 12:00', '04/14/26 12:00'])).toThrow(
      'date "04/14/26 12:00" on line 3 is not in dmy order'
    );
  });

  it('is not applied to a file that contradicts it', () => {
    expect(() => parseTimestamps('Data', ['04/12/2026 23:00', '04/13/2026 00:00'])).toThrow(
      'date "04/13/2026 00:00" on line 3 is not in dmy order; pass --date-order mdy'
    );
  });
});

describe('clock changes', () => {
  function listOctoberRainMm(times) {
    const { stationHours } = parseTimestamps(
      'Data',
      times.map(time => `25/10/2026 ${time}`)
    );
    return stationHours.map(hour => [new Date(hour.timeMs).getUTCHours(), hour.precipitationMm]);
  }

  it('keeps both occurrences of the repeated hour in October', () => {
    const rainMmByUtcHour = listOctoberRainMm(['01:00', '02:00', '02:00', '03:00']);

    expect(Object.fromEntries(rainMmByUtcHour)).toEqual({ 23: 1, 0: 2, 1: 3, 2: 4 });
  });

  it('orders the repeated hour in a file that starts with the newest row', () => {
    const rainMmByUtcHour = listOctoberRainMm(['03:00', '02:00', '02:00', '01:00']);

    expect(Object.fromEntries(rainMmByUtcHour)).toEqual({ 23: 4, 0: 3, 1: 2, 2: 1 });
  });

  it('assigns a time to the second occurrence once the clock has gone back', () => {
    const rainMmByUtcHour = listOctoberRainMm(['02:30', '02:15', '02:45']);

    expect(Object.fromEntries(rainMmByUtcHour)).toEqual({ 1: 1, 2: 5 });
  });

  it.each(['29/03/2026 02:30', '31/04/2026 10:00'])('rejects the nonexistent %s', timestamp => {
    const { rejections } = parseTimestamps('Data', ['29/03/2026 01:00', timestamp]);

    expect(rejections).toEqual([
      { lineNumber: 3, reason: `timestamp "${timestamp}" does not exist in Europe/Rome` },
    ]);
  });
});

it('rejects rows after currentTime', () => {
  const { rejections } = parseTimestamps('Data', ['03/04/2026 12:00', '03/04/2026 13:00'], {
    currentTime: new Date('2026-04-03T10:30:00Z'),
  });

  expect(rejections).toEqual([
    { lineNumber: 3, reason: 'timestamp "03/04/2026 13:00" is in the future' },
  ]);
});

it('counts the rain of a duplicated timestamp once', () => {
  const result = parseTimestamps('Data', ['03/04/2026 12:00', '03/04/2026 12:00']);

  expect(result.stationHours).toMatchObject([{ precipitationMm: 1 }]);
  expect(result.rejections).toEqual([{ lineNumber: 3, reason: 'timestamp duplicates line 2' }]);
});
