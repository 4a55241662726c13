import { readdir, readFile } from 'node:fs/promises';

import { readHourlyWeatherFile } from '@rugiada/server/stations/csv/readHourlyWeatherFile';
import { sumBy } from 'es-toolkit';

import { getReferenceDataPath } from '../support/referenceData';
import { setUpTestStation } from '../support/stationFixtures';

const WEATHERLINK_SAMPLE = 'davis_weatherlink_com_latin1.csv';
const DISCONNECTED_SENSORS_SAMPLE = 'wunderground_missing_values.txt';

/** File, end of the hour in UTC, then °C, %, wind and gust in km/h, and the day's rain in mm. */
const UPLOAD_SAMPLES = [
  ['ecowitt_gw1100.txt', '2021-08-24T00:00Z', [33, 48, null, null], 0],
  ['ecowitt_gw2000_two_rain_gauges.txt', '2022-04-20T20:00Z', [15.39, 65, 3.6, 6.12], 1.9],
  ['ecowitt_gw3000_piezo_only.txt', '2025-06-20T16:00Z', [24.4, 37, 9, 19.44], 0],
  ['ecowitt_leaf_wetness.txt', '2024-01-26T17:00Z', [17.3, 93, 0.72, 1.8], 0],
  ['wunderground_dateutc_now.txt', '2026-07-01T11:00Z', [31.9, 54, 0, 14.76], 0],
  ['wunderground_unpadded_date.txt', '2016-01-04T22:00Z', [6.28, 98, 0, 0], 1.02],
];

const station = setUpTestStation('2026-07-01T10:30:00Z');

async function sendSample(fileName) {
  const payload = await readFile(getReferenceDataPath(`station-samples/${fileName}`), 'utf8');
  return fileName.startsWith('ecowitt')
    ? station.sendEcowittUpload(payload)
    : station.sendWundergroundUpload(payload.replace(/PASSWORD=\w+/, `PASSWORD=${station.token}`));
}

it('has an expected result for every station sample', async () => {
  const fileNames = await readdir(getReferenceDataPath('station-samples'));

  expect(fileNames.toSorted()).toEqual(
    [
      WEATHERLINK_SAMPLE,
      DISCONNECTED_SENSORS_SAMPLE,
      ...UPLOAD_SAMPLES.map(([name]) => name),
    ].toSorted()
  );
});

it.each(UPLOAD_SAMPLES)('stores %s', async (fileName, time, expectedValues, expectedRainMm) => {
  const [temperatureC, relativeHumidityPct, windSpeedKmh, windGustKmh] = expectedValues;

  const response = await sendSample(fileName);

  const hours = await station.listHours();
  expect(response.body).toBe('success');
  expect(hours.at(-1)).toMatchObject({
    timeMs: Date.parse(time),
    temperatureC,
    relativeHumidityPct,
    windSpeedKmh,
    windGustKmh,
    precipitationMm: expect.any(Number),
  });
  expect(sumBy(hours, hour => hour.precipitationMm)).toBeCloseTo(expectedRainMm, 1);
});

it('accepts the upload of a console without outdoor sensors and stores no hour', async () => {
  const response = await sendSample(DISCONNECTED_SENSORS_SAMPLE);

  expect(response.body).toBe('success');
  expect(await station.listHours()).toEqual([]);
});

it('reads the weatherlink.com export', async () => {
  const { hours, rejections } = await readHourlyWeatherFile(
    getReferenceDataPath(`station-samples/${WEATHERLINK_SAMPLE}`)
  );

  expect(rejections).toEqual([]);
  expect(hours).toHaveLength(73);
  expect(sumBy(hours, hour => hour.precipitationMm)).toBeCloseTo(13.2);
  expect(hours[15]).toMatchObject({
    timeMs: Date.parse('2024-12-26T14:00Z'),
    temperatureC: 28.3,
    relativeHumidityPct: 86,
    windSpeedKmh: 0.9,
    windGustKmh: 4.68,
  });
});

it.each([
  ['rome_2022_2025.csv', 35_064, 3724],
  ['zagarolo_2024.csv', 8_784, 948.5],
])('reads every hour of %s', async (fileName, expectedHourCount, expectedRainMm) => {
  const { hours, rejections } = await readHourlyWeatherFile(
    getReferenceDataPath(`weather/hourly/${fileName}`)
  );

  expect(rejections).toEqual([]);
  expect(hours).toHaveLength(expectedHourCount);
  expect(sumBy(hours, hour => hour.precipitationMm)).toBeCloseTo(expectedRainMm);
});
