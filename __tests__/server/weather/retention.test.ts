import { deleteExpiredWeather } from '@rugiada/server/weather/retention';

import { DISTRICT_CELL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const OUTSIDE_CELL = { id: '4185_1280', elevationM: null };

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

beforeEach(() => server.app.ingestion.ingestCells([DISTRICT_CELL, OUTSIDE_CELL]));

async function listCellIdsAfterExpiry(currentTime) {
  const { database } = server.storage;
  await deleteExpiredWeather(database, new Date(currentTime));
  const query = database.selectFrom('weatherDays').select('cellId').distinct().orderBy('cellId');
  return (await query.execute()).map(row => row.cellId);
}

it('keeps an outside cell for 30 days after its last use', async () => {
  expect(await listCellIdsAfterExpiry('2027-02-14T06:30Z')).toEqual(['4125_1460', '4185_1280']);
});

it('deletes only the outside cell after that', async () => {
  expect(await listCellIdsAfterExpiry('2027-02-14T06:31Z')).toEqual(['4125_1460']);
});

it('postpones the expiry of an outside cell at each request', async () => {
  server.clock.setCurrentTime('2027-01-20T06:30Z');
  await server.app.inject('/bulletin?lat=41.86&lon=12.80');

  expect(await listCellIdsAfterExpiry('2027-02-14T06:31Z')).toContain('4185_1280');
});

it("keeps a year's weather until that year ends", async () => {
  expect(await listCellIdsAfterExpiry('2027-12-31T22:59Z')).toEqual(['4125_1460']);
});

it("deletes last January's weather in the new year", async () => {
  expect(await listCellIdsAfterExpiry('2027-12-31T23:01Z')).toEqual([]);
});
