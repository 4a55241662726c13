import { applyStationObservations } from '@rugiada/server/stations/observations';
import { addStation } from '@rugiada/server/stations/stationRepository';

import {
  createModelledHours,
  createSeriesLines,
  setUpTestStation,
  STATION_CELL,
  STATION_SITE,
} from '../../support/stationFixtures';

const FIRST_TIME = '2027-05-10T04:00:00Z';
const MODELLED_VALUES = { temperatureC: 12, relativeHumidityPct: 70, precipitationMm: 1 };

const station = setUpTestStation('2027-05-11T10:00:00Z');

function createHours(hourCount, overrides = {}) {
  return createModelledHours(FIRST_TIME, hourCount, () => ({ ...MODELLED_VALUES, ...overrides }));
}

function importSeries(label, values, stationId = station.id) {
  return station.importLines(createSeriesLines(label, FIRST_TIME, values), stationId);
}

function applyObservations(modelledHours, cell = STATION_CELL) {
  const { storage, clock } = station;
  return applyStationObservations(storage.database, cell, modelledHours, clock.getCurrentTime());
}

describe('replacement', () => {
  it('replaces only the measured variables and hours', async () => {
    await importSeries('temperature_c', [9]);

    expect(await applyObservations(createHours(2))).toMatchObject([
      { source: 'observed', temperatureC: 9, relativeHumidityPct: 70, precipitationMm: 1 },
      { source: 'numeric', temperatureC: 12 },
    ]);
  });

  it('replaces no hour that has not ended', async () => {
    await importSeries('temperature_c', [9, 9]);
    station.clock.setCurrentTime('2027-05-10T04:59:00Z');

    expect(await applyObservations(createHours(2))).toMatchObject([
      { temperatureC: 9 },
      { temperatureC: 12 },
    ]);
  });

  it('fills an hour that the model lacks', async () => {
    await importSeries('temperature_c', ['', 9]);

    expect(await applyObservations(createHours(3).toSpliced(1, 1))).toMatchObject([
      { temperatureC: 12 },
      { temperatureC: 9, precipitationMm: null },
      { temperatureC: 12 },
    ]);
  });

  it('keeps the numeric model’s minimum and rain when an AI hour becomes observed', async () => {
    await importSeries('relative_humidity_pct', [90]);
    const aiValues = { source: 'ai', numericTemperatureC: 9.5, numericPrecipitationMm: 4 };

    expect(await applyObservations(createHours(1, aiValues))).toMatchObject([
      { source: 'observed', temperatureC: 9.5, precipitationMm: 4 },
    ]);
  });

  it.each([
    ['precipitation_mm', 0.2, { source: 'numeric', precipitationMm: 1 }],
    ['precipitation_mm', 12, { source: 'observed', precipitationMm: 12 }],
    ['temperature_c', 13, { source: 'numeric', temperatureC: 12 }],
    ['temperature_c', 8, { source: 'observed', temperatureC: 8 }],
  ])(
    'takes the more severe of a partial %s of %d and the model',
    async (label, value, expected) => {
      await station.importLines(createSeriesLines(label, '2027-05-10T03:05:00Z', [value]));

      expect(await applyObservations(createHours(1))).toMatchObject([expected]);
    }
  );
});

describe('choice of station', () => {
  it.each([
    ['3.8 km away', { id: '4110_1480', elevationM: 150 }, 'observed'],
    ['5.02 km away', { id: '4115_1475', elevationM: 150 }, 'numeric'],
    ['150 m higher', { ...STATION_CELL, elevationM: 300 }, 'observed'],
    ['151 m higher', { ...STATION_CELL, elevationM: 301 }, 'numeric'],
    ['of unknown elevation', { ...STATION_CELL, elevationM: null }, 'numeric'],
  ])('decides whether to serve a cell %s', async (_description, cell, expectedSource) => {
    await importSeries('temperature_c', [9]);

    expect(await applyObservations(createHours(1), cell)).toMatchObject([
      { source: expectedSource },
    ]);
  });

  it('prefers the nearest station, then the next one, then the model', async () => {
    const fartherStation = await addStation(station.storage.database, {
      ...STATION_SITE,
      lat: 41.15,
    });
    await importSeries('temperature_c', [9]);
    await importSeries('temperature_c', [7, 7], fartherStation.id);

    const hours = await applyObservations(createHours(3));

    expect(hours.map(hour => hour.temperatureC)).toEqual([9, 7, 12]);
  });
});

describe('sensor faults', () => {
  it('ignores a temperature more than 15 °C from the modelled hour', async () => {
    await importSeries('temperature_c', [-3, -3.1]);

    expect(await applyObservations(createHours(2))).toMatchObject([
      { source: 'observed', temperatureC: -3 },
      { source: 'numeric', temperatureC: 12 },
    ]);
  });

  it.each([
    { measuredMm: [0, 0], modelledMm: 5, expectedMm: [5, 5] },
    { measuredMm: [0, 0], modelledMm: 4.9, expectedMm: [0, 0] },
    { measuredMm: [0, 0.2], modelledMm: 5, expectedMm: [0, 0.2] },
  ])(
    'gives $expectedMm mm for a gauge with $measuredMm mm and a model with twice $modelledMm mm',
    async ({ measuredMm, modelledMm, expectedMm }) => {
      await importSeries('precipitation_mm', measuredMm);

      const hours = await applyObservations(createHours(2, { precipitationMm: modelledMm }));

      expect(hours.map(hour => hour.precipitationMm)).toEqual(expectedMm);
    }
  );

  it.each([
    ['temperature_c', 14, 12, 'numeric'],
    ['temperature_c', 14, 11, 'observed'],
    ['relative_humidity_pct', 10, 12, 'numeric'],
    ['relative_humidity_pct', 99, 12, 'observed'],
  ])(
    'marks %s constant at %d for %d hours as %s',
    async (label, value, hourCount, expectedSource) => {
      await importSeries(label, new Array(hourCount).fill(value));
      const modelledHours = createModelledHours(FIRST_TIME, 12, index => ({
        temperatureC: 8 + index,
        relativeHumidityPct: 90 - 4 * index,
      }));

      expect((await applyObservations(modelledHours))[0].source).toBe(expectedSource);
    }
  );
});
