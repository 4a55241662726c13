import { sql } from 'kysely';

import { createErrorResponse } from '../../support/testWeatherApi';
import { BULLETIN_URL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

function listLogEntries() {
  return server.logLines.map(line => JSON.parse(line));
}

it.each([
  ['GET', BULLETIN_URL, 'GET /bulletin', 200],
  ['DELETE', '/reports/0b8f5a52-6d0e-4c57-9a41-3f2f6f0f8c11', 'DELETE /reports/:serverId', 404],
  ['GET', '/bulletin?lat=41,26', 'GET /bulletin', 400],
  ['GET', '/secret-token?lat=41.26', 'GET (unknown)', 404],
])(
  'logs only the route pattern, status and duration of %s %s',
  async (method, url, route, status) => {
    await server.app.inject({ method, url });

    expect(listLogEntries()).toEqual([
      {
        level: 30,
        time: expect.any(String),
        reqId: 'req-1',
        route,
        status,
        durationMs: expect.any(Number),
        msg: 'Request completed',
      },
    ]);
  }
);

it('does not log a malformed URL', async () => {
  await server.app.inject('/reports/secret%zz');

  expect(server.logLines.join()).not.toContain('secret');
});

it('logs a provider failure without the position', async () => {
  server.weatherApi.intercept(() => createErrorResponse(400, 'No data at 41.275'));

  await server.app.inject(BULLETIN_URL);

  expect(listLogEntries()[0].reason).toBe('italia_meteo_arpae_icon_2i: HTTP 400 No data at #');
});

it('omits the message of an error that is logged without one', () => {
  server.app.log.error(new Error('secret note\n    at secret line'));

  expect(listLogEntries()).toMatchObject([{ msg: 'Unexpected error' }]);
  expect(server.logLines.join()).not.toContain('secret');
});

describe('when a query fails on a value', () => {
  let response;

  beforeEach(async () => {
    server.app.get('/failure', () =>
      sql`select ${'secret'}::uuid`.execute(server.storage.database)
    );
    response = await server.app.inject('/failure');
  });

  it('logs the error code and stack frames', () => {
    expect(listLogEntries()[0].err).toMatchObject({ code: '22P02', frames: expect.any(Array) });
  });

  it('keeps the value out of the log and the response', () => {
    expect(response.statusCode).toBe(500);
    expect([response.body, ...server.logLines].join()).not.toContain('secret');
  });
});
