import { parseOpenMeteoResponse } from '@rugiada/server/weather/providers/openMeteoResponse';

const UNIX_SECONDS = Date.parse('2027-05-11T07:00Z') / 1000;

function createLocation(hourly, fields = {}) {
  return {
    elevation: 630,
    utc_offset_seconds: 0,
    hourly: { time: [UNIX_SECONDS], ...hourly },
    ...fields,
  };
}

function parseOneHour(hourly, fields = {}) {
  return parseOpenMeteoResponse(createLocation(hourly, fields), 1)[0]?.hours[0];
}

it('reads the object that a single location returns', () => {
  expect(parseOpenMeteoResponse(createLocation({ temperature_2m: [12.5] }), 1)).toMatchObject([
    { elevationM: 630, hours: [{ temperatureC: 12.5 }] },
  ]);
});

it('matches several locations by index, whatever their coordinates', () => {
  const body = [
    createLocation({ temperature_2m: [1] }, { latitude: 41.3 }),
    createLocation({ temperature_2m: [2] }, { latitude: 40.7 }),
    createLocation({ temperature_2m: [3] }, { latitude: 41.3 }),
  ];

  const locations = parseOpenMeteoResponse(body, 3);

  expect(locations.map(location => location.hours[0]?.temperatureC)).toEqual([1, 2, 3]);
});

it('rejects a response with fewer locations than requested', () => {
  expect(() => parseOpenMeteoResponse([createLocation({})], 2)).toThrow('unexpected format');
});

it('keeps rain and gusts at the label that ends their hour', () => {
  expect(parseOneHour({ precipitation: [1.2], wind_gusts_10m: [31] })).toMatchObject({
    timeMs: Date.parse('2027-05-11T07:00Z'),
    precipitationMm: 1.2,
    windGustKmh: 31,
  });
});

it("converts a local time with the series' single UTC offset", () => {
  const hour = parseOneHour({ time: ['2027-01-01T00:00'] }, { utc_offset_seconds: 7200 });

  expect(hour?.timeMs).toBe(Date.parse('2026-12-31T22:00Z'));
});

it('reads null and absent variables as missing', () => {
  expect(parseOneHour({ cape: [null] })).toMatchObject({ capeJPerKg: null, windGustKmh: null });
});

it('accepts weather code 97', () => {
  expect(parseOneHour({ weather_code: [97] })?.weatherCode).toBe(97);
});

it('reads slightly negative precipitation as a dry hour', () => {
  expect(parseOneHour({ precipitation: [-0.1] })?.precipitationMm).toBe(0);
});

it.each([
  ['precipitation', -999, 'precipitationMm'],
  ['temperature_2m', 285.2, 'temperatureC'],
  ['relative_humidity_2m', 140, 'relativeHumidityPct'],
])('reads an impossible %s of %d as missing', (name, value, variable) => {
  expect(parseOneHour({ [name]: [value] })).toHaveProperty(variable, null);
});

it.each([[null], ['<html>'], [{}], [createLocation({ time: [UNIX_SECONDS + 900] })]])(
  'rejects the body %j',
  body => {
    expect(() => parseOpenMeteoResponse(body, 1)).toThrow('unexpected format');
  }
);
