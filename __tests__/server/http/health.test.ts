import { DISTRICT_CELLS } from '@rugiada/contract';
import { registerCells } from '@rugiada/server/weather/cellRepository';

import { setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

async function setDistrictIssueTime(time) {
  const { database } = server.storage;
  await registerCells(database, DISTRICT_CELLS, new Date(time));
  await database.updateTable('weatherCells').set({ forecastIssuedAt: time }).execute();
}

async function getHealth() {
  return (await server.app.inject('/health')).json();
}

it('is degraded before the first ingestion', async () => {
  expect(await getHealth()).toEqual({
    status: 'degraded',
    database: 'up',
    lastIngestionAt: null,
    lastIngestionAgeSeconds: null,
    outdatedCellCount: 257,
  });
});

it('is ok when every district cell has a recent forecast', async () => {
  await setDistrictIssueTime('2027-01-15T04:30Z');

  expect(await getHealth()).toEqual({
    status: 'ok',
    database: 'up',
    lastIngestionAt: '2027-01-15T04:30:00.000Z',
    lastIngestionAgeSeconds: 7_200,
    outdatedCellCount: 0,
  });
});

it('stays degraded when a request refreshes one of the outdated cells', async () => {
  await setDistrictIssueTime('2027-01-14T04:30Z');

  await server.app.inject('/bulletin?lat=41.26&lon=14.60');

  expect(await getHealth()).toMatchObject({ status: 'degraded', outdatedCellCount: 256 });
});
