import { gunzipSync } from 'node:zlib';

import { alertsResponseSchema, bulletinSchema } from '@rugiada/contract';

import { BULLETIN_URL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const ALERTS_URL = '/alerts?lat=41.26&lon=14.60';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

function requestBulletin(headers = {}) {
  return server.app.inject({ url: BULLETIN_URL, headers });
}

describe('GET /bulletin', () => {
  it('returns an Italian bulletin on an empty database', async () => {
    const bulletin = bulletinSchema.parse((await requestBulletin()).json());

    expect(bulletin).toMatchObject({
      cellId: '4125_1460',
      validDate: '2027-01-15',
      issuedAt: '2027-01-15T06:30:00.000Z',
      language: 'it',
      isInDistrict: true,
      elevationM: 630,
    });
  });

  it('returns English after Italian has been cached', async () => {
    await requestBulletin();

    const response = await server.app.inject(`${BULLETIN_URL}&lang=en`);

    expect(response.json().language).toBe('en');
  });

  it.each(['2027-01-15T12:00+01:00', '2027-03-28T00:30+01:00', '2027-10-31T00:30+02:00'])(
    'has 14 complete forecast days at %s',
    async currentTime => {
      server.clock.setCurrentTime(currentTime);

      const { forecast } = (await requestBulletin()).json();

      expect(forecast.filter(day => day.tMin !== null && day.rainMm !== null)).toHaveLength(14);
    }
  );

  it.each([
    ['lon=14.6', 'lat: must be a decimal number, received nothing'],
    ['lat=&lon=14.6', 'lat: must be a decimal number, received ""'],
    ['lat=41,26&lon=14.6', 'lat: must be a decimal number, received "41,26"'],
    ['lat=41.26&lon=181', 'lon: must be a number between -180 and 180, received "181"'],
    ['lat=41.26&lon=14.6&lang=de', expect.stringMatching(/^lang: .*received "de"$/)],
  ])('rejects ?%s with the parameter and its value', async (query, expectedDetail) => {
    const response = await server.app.inject(`/bulletin?${query}`);

    expect(response.headers['content-type']).toContain('application/problem+json');
    expect(response.json()).toEqual({ title: 'Bad Request', status: 400, detail: expectedDetail });
  });
});

describe('content encoding', () => {
  it('sends gzip to a client that accepts it', async () => {
    const response = await requestBulletin({ 'accept-encoding': 'br, gzip' });

    expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    expect(JSON.parse(gunzipSync(response.rawPayload).toString()).cellId).toBe('4125_1460');
  });

  it.each(['identity', 'br', 'gzip;q=0'])('sends plain JSON for %s', async acceptEncoding => {
    const response = await requestBulletin({ 'accept-encoding': acceptEncoding });

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.json().cellId).toBe('4125_1460');
  });
});

describe('ETag', () => {
  it('returns 304 when a recomputed bulletin is unchanged', async () => {
    const { headers } = await requestBulletin();
    server.clock.setCurrentTime('2027-01-15T06:40Z');

    const response = await requestBulletin({ 'if-none-match': headers.etag });

    expect(response).toMatchObject({ statusCode: 304, body: '' });
  });

  it('returns 200 when the bulletin has changed', async () => {
    const { headers } = await requestBulletin();
    server.clock.setCurrentTime('2027-01-16T06:30Z');

    const response = await requestBulletin({ 'if-none-match': headers.etag });

    expect(response.statusCode).toBe(200);
  });
});

describe('GET /alerts', () => {
  it('returns the issue time and no alerts on a day without hazards', async () => {
    const response = await server.app.inject(ALERTS_URL);

    expect(response.json()).toEqual({ issuedAt: '2027-01-15T06:30:00.000Z', alerts: [] });
  });

  it("announces the coming night's frost", async () => {
    server.clock.setCurrentTime('2027-03-24T06:30Z');

    const { alerts } = alertsResponseSchema.parse((await server.app.inject(ALERTS_URL)).json());

    expect(alerts.filter(alert => alert.type === 'frost')).toMatchObject([
      { level: 3, date: '2027-03-25' },
    ]);
  });

  it('stays under 2 KB gzipped on a day with many alerts', async () => {
    server.clock.setCurrentTime('2027-07-20T06:30Z');
    const headers = { 'accept-encoding': 'gzip' };

    const { rawPayload } = await server.app.inject({ url: ALERTS_URL, headers });

    expect(JSON.parse(gunzipSync(rawPayload).toString()).alerts.length).toBeGreaterThan(5);
    expect(rawPayload.length).toBeLessThan(2_000);
  });
});
