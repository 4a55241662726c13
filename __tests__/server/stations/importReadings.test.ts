import { importReadings } from '@rugiada/server/stations/importReadings';
import { listStations } from '@rugiada/server/stations/stationRepository';

import { createSeriesLines, parseCsvLines, setUpTestStation } from '../../support/stationFixtures';

const station = setUpTestStation('2027-05-11T10:00:00Z');

function importQuarterHours(label, values) {
  return station.importLines(createSeriesLines(label, '2027-05-10T10:15:00Z', values, 15));
}

it('changes nothing when a file is imported again', async () => {
  await importQuarterHours('precipitation_mm', [4, 3, 2, 1, 5]);
  await importQuarterHours('precipitation_mm', [4, 3, 2, 1, 5]);

  expect(await station.listHours()).toMatchObject([
    { precipitationMm: 10, partialVariables: [] },
    { precipitationMm: 5, partialVariables: ['precipitationMm'] },
  ]);
});

it('replaces stored values with those of a corrected file', async () => {
  await importQuarterHours('precipitation_mm', [40, 3, 2, 1]);
  await importQuarterHours('precipitation_mm', [4, 3, 2, 1]);

  expect(await station.listHours()).toMatchObject([{ precipitationMm: 10 }]);
});

it('keeps a complete hour that an overlapping file covers only in part', async () => {
  await importQuarterHours('precipitation_mm', [1, 0, 4, 5]);
  await importQuarterHours('precipitation_mm', [1, 0]);

  expect(await station.listHours()).toMatchObject([{ precipitationMm: 10, partialVariables: [] }]);
});

it('keeps the larger of two partial rain amounts', async () => {
  await importQuarterHours('precipitation_mm', [1, 0, 4]);
  await importQuarterHours('precipitation_mm', [1, 0]);

  expect(await station.listHours()).toMatchObject([
    { precipitationMm: 5, partialVariables: ['precipitationMm'] },
  ]);
});

it('keeps the variables that a later file lacks', async () => {
  await importQuarterHours('precipitation_mm', [4, 3, 2, 1]);
  await importQuarterHours('temperature_c', [12, 12, 13, 13]);

  expect(await station.listHours()).toMatchObject([{ precipitationMm: 10, temperatureC: 13 }]);
});

it('stores nothing when PostgreSQL rejects the last hour of a long file', async () => {
  const { database } = station.storage;
  const weatherCsv = parseCsvLines(
    createSeriesLines('temperature_c', '2026-01-01T00:00:00Z', new Array(2_500).fill(10))
  );
  weatherCsv.stationHours.at(-1).temperatureC = Number.MAX_VALUE;

  await expect(importReadings(database, station.id, weatherCsv)).rejects.toThrow('out of range');

  expect(await station.listHours()).toEqual([]);
  expect(await listStations(database)).toMatchObject([{ lastReadingAt: null }]);
});
