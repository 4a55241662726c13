import { devPushesSchema, devSessionSchema } from '@rugiada/dev/protocol';
import { startDevServer } from '@rugiada/dev/server/devServer';

import { setUpTestDatabase } from '../support/testDatabase';
import { BULLETIN_URL } from '../support/testWeatherServer';

const storage = setUpTestDatabase();
let server;

async function startServer(time?: string) {
  const { databaseUrl } = storage;
  server = await startDevServer({ databaseUrl, date: '2027-05-11', time, port: 0 });
}

async function getJson(path) {
  return (await fetch(`${server.url}${path}`)).json();
}

function postJson(path, body) {
  return fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

beforeEach(() => startServer());
afterEach(() => server.close());

it('starts its clock at 07:30 in the district', async () => {
  const session = devSessionSchema.parse(await getJson('/dev/session'));

  expect(session.currentTime).toMatch(/^2027-05-11T05:30/);
});

it("serves the app's daily fallback forecast to a browser", async () => {
  const { forecastApiUrl } = await getJson('/dev/session');
  const query = 'latitude=41.275&longitude=14.625&forecast_days=3&timezone=auto';

  const response = await fetch(
    `${forecastApiUrl}/v1/forecast?${query}&daily=precipitation_sum,wind_gusts_10m_max`
  );

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect((await response.json()).daily).toEqual({
    time: ['2027-05-11', '2027-05-12', '2027-05-13'],
    precipitation_sum: [0, 18, 0],
    wind_gusts_10m_max: [18, 38, 56],
  });
});

it('returns only the pushes after a sequence', async () => {
  await postJson('/dev/pushes', { level: 2, lang: 'it' });
  const [firstPush] = (await getJson('/dev/pushes?after=0')).pushes;
  await postJson('/dev/pushes', { level: 3, lang: 'it' });

  const { pushes } = devPushesSchema.parse(
    await getJson(`/dev/pushes?after=${firstPush.sequence}`)
  );

  expect(pushes).toMatchObject([{ alert: { type: 'frost', level: 3, date: '2027-05-12' } }]);
});

it('issues no bulletin in the future after a restart sets the clock back', async () => {
  await getJson(BULLETIN_URL);
  await server.close();

  await startServer('06:00');

  expect((await getJson(BULLETIN_URL)).issuedAt).toMatch(/^2027-05-11T04:00/);
});

describe('in fault mode fail', () => {
  beforeEach(() => postJson('/dev/fault', { mode: 'fail' }));

  it('responds with a 500 that a browser can read', async () => {
    const response = await fetch(`${server.url}${BULLETIN_URL}`);

    expect(response.status).toBe(500);
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });

  it('still serves the dev routes', async () => {
    expect(await getJson('/dev/pushes?after=0')).toEqual({ pushes: [] });
  });

  it('recovers in mode normal', async () => {
    await postJson('/dev/fault', { mode: 'normal' });

    expect(await getJson('/health')).toMatchObject({ database: 'up' });
  });
});
