import { connectDatabase } from '@rugiada/server/database/connection';
import { updateCell } from '@rugiada/server/weather/cellRepository';
import { range } from 'es-toolkit';

import { startDatabaseProxy } from '../../support/databaseProxy';
import {
  BULLETIN_URL,
  DISTRICT_CELL,
  setUpTestWeatherServer,
} from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');
const { clock, storage, weatherApi } = server;

async function getBulletin(app = server.app) {
  return (await app.inject(BULLETIN_URL)).json();
}

it('fetches weather once for concurrent requests in both languages', async () => {
  const urls = range(10).flatMap(() => [BULLETIN_URL, `${BULLETIN_URL}&lang=en`]);

  await Promise.all(urls.map(url => server.app.inject(url)));

  expect(weatherApi.listSources()).toEqual(['icon', 'aifs', 'ifs', 'history', 'dust']);
});

it.each([
  ['2027-01-15T06:34:59Z', '2027-01-15T06:30:00.000Z'],
  ['2027-01-15T06:35:01Z', '2027-01-15T06:31:00.000Z'],
])('keeps a bulletin for 5 minutes: at %s it was issued at %s', async (time, expectedIssuedAt) => {
  await getBulletin();
  const forecastIssuedAt = new Date('2027-01-15T06:31Z');
  await updateCell(storage.database, DISTRICT_CELL.id, { forecastIssuedAt });

  clock.setCurrentTime(time);

  expect(await getBulletin()).toMatchObject({ issuedAt: expectedIssuedAt });
});

it('changes the date at local midnight, within the 5 minutes', async () => {
  clock.setCurrentTime('2027-01-15T23:59:30+01:00');
  await getBulletin();

  clock.setCurrentTime('2027-01-16T00:00:00+01:00');

  expect(await getBulletin()).toMatchObject({ validDate: '2027-01-16' });
});

describe('while the database is down', () => {
  let app;
  let database;
  let proxy;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(storage.databaseUrl);
    database = connectDatabase(proxy.databaseUrl);
    app = server.createApp({ database });
    await getBulletin(app);
    await proxy.stopListening();
    clock.setCurrentTime('2027-01-16T06:30Z');
  });

  afterEach(async () => {
    await database.destroy();
    await proxy.stopListening();
  });

  it('serves the previous bulletin with its own dates', async () => {
    expect(await getBulletin(app)).toMatchObject({
      validDate: '2027-01-15',
      issuedAt: '2027-01-15T06:30:00.000Z',
    });
  });

  it('serves a current bulletin soon after the database returns', async () => {
    await getBulletin(app);

    await proxy.startListening();
    clock.setCurrentTime('2027-01-16T06:30:11Z');

    expect(await getBulletin(app)).toMatchObject({ validDate: '2027-01-16' });
  });

  it.each(['/bulletin?lat=41.13&lon=14.78', '/reports/nearby?lat=41.13&lon=14.78', '/health'])(
    'responds to %s with 503 and Retry-After',
    async url => {
      expect(await app.inject(url)).toMatchObject({
        statusCode: 503,
        headers: { 'retry-after': '10' },
      });
    }
  );
});
