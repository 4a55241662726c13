import { listStations, removeStation } from '@rugiada/server/stations/stationRepository';

import { setUpTestStation } from '../../support/stationFixtures';

const station = setUpTestStation('2027-05-11T10:00:00Z');

const SENSOR_FIELDS = 'tempinf=72&humidityin=40&tempf=50&humidity=88&windspeedmph=5&windgustmph=10';
const EXPECTED_VALUES = {
  temperatureC: 10,
  relativeHumidityPct: 88,
  windSpeedKmh: 8.05,
  windGustKmh: 16.09,
};

describe('protocols', () => {
  it('stores the outdoor values of an Ecowitt upload in metric units', async () => {
    const response = await station.sendEcowittUpload(
      `dateutc=2027-05-11+08:58:41&${SENSOR_FIELDS}`
    );

    expect(response.statusCode).toBe(200);
    expect(await station.listHours()).toMatchObject([
      { timeMs: Date.parse('2027-05-11T09:00:00Z'), ...EXPECTED_VALUES },
    ]);
  });

  it.each([
    ['now', '2027-05-11T10:00:00Z'],
    ['2027-5-9%207:2:35', '2027-05-09T08:00:00Z'],
  ])('stores a Weather Underground upload with dateutc=%s', async (dateutc, expectedTime) => {
    const response = await station.sendWundergroundUpload(
      `ID=${station.id}&PASSWORD=${station.token}&dateutc=${dateutc}&${SENSOR_FIELDS}`
    );

    expect(response.body).toBe('success');
    expect(await station.listHours()).toMatchObject([
      { timeMs: Date.parse(expectedTime), ...EXPECTED_VALUES },
    ]);
  });

  it.each(['-9999', '', '--', '-43.6'])('keeps the humidity when tempf is "%s"', async tempf => {
    await station.sendEcowittUpload(`tempf=${tempf}&humidity=88`);

    expect(await station.listHours()).toMatchObject([
      { temperatureC: null, relativeHumidityPct: 88 },
    ]);
  });

  it('does not read the rolling hour in rainin as rain', async () => {
    await station.sendWundergroundUpload(`PASSWORD=${station.token}&tempf=50&rainin=0.5`);

    expect(await station.listHours()).toMatchObject([{ precipitationMm: null }]);
  });

  it('stores no dry hour for a console that has lost its outdoor sensors', async () => {
    await station.sendWundergroundUpload(
      `PASSWORD=${station.token}&tempf=-9999&humidity=-9999&windspeedmph=-9999&dailyrainin=0.00`
    );

    expect(await station.listHours()).toEqual([]);
  });

  it('logs the cause for a value with a decimal comma', async () => {
    await station.sendEcowittUpload('tempf=31,5');

    expect(station.logLines.join('')).toContain('tempf must be a number with a decimal point');
  });

  it('keeps the strongest gust of several uploads in one minute', async () => {
    await station.sendEcowittUpload('dateutc=2027-05-11+08:59:10&windgustmph=40');
    await station.sendEcowittUpload('dateutc=2027-05-11+08:59:26&windgustmph=5');

    expect(await station.listHours()).toMatchObject([{ windGustKmh: 64.37 }]);
  });

  it('withdraws a temperature spike when the next upload exposes it', async () => {
    await station.sendEcowittUpload('dateutc=2027-05-11+08:55:00&tempf=50');
    await station.sendEcowittUpload('dateutc=2027-05-11+09:00:00&tempf=14');
    await station.sendEcowittUpload('dateutc=2027-05-11+09:05:00&tempf=50');

    expect(await station.listHours()).toMatchObject([{ temperatureC: 10 }, { temperatureC: 10 }]);
  });

  it('does not count an upload without outdoor values as a reading', async () => {
    await station.sendEcowittUpload('dateutc=2027-05-11+08:00:00&tempf=50');
    await station.sendEcowittUpload('dateutc=2027-05-11+09:00:00&tempinf=72');

    expect(await listStations(station.storage.database)).toMatchObject([
      { lastReadingAt: new Date('2027-05-11T08:00:00Z') },
    ]);
  });

  it.each(['yesterday', '2027-02-30 10:00:00', '2027-05-11 12:00:00'])(
    'responds 400 to dateutc=%s',
    async dateutc => {
      const response = await station.sendEcowittUpload(`dateutc=${dateutc}&tempf=50`);

      expect(response.json()).toMatchObject({
        status: 400,
        detail: `dateutc: must be "now" or a past UTC time as YYYY-MM-DD HH:MM:SS, received "${dateutc}"`,
      });
      expect(await station.listHours()).toEqual([]);
    }
  );
});

describe('tokens', () => {
  it.each([
    ['a wrong Ecowitt token', () => station.sendEcowittUpload('tempf=50', 'wrong')],
    ['a wrong PASSWORD', () => station.sendWundergroundUpload('ID=1&PASSWORD=wrong&tempf=50')],
    ['no PASSWORD', () => station.sendWundergroundUpload('ID=1&tempf=50')],
  ])('responds 401 to %s', async (_description, sendUpload) => {
    const response = await sendUpload();

    expect(response.statusCode).toBe(401);
    expect(await station.listHours()).toEqual([]);
  });

  it('responds 401 to the token of a removed station', async () => {
    await removeStation(station.storage.database, station.id);

    expect((await station.sendEcowittUpload('tempf=50')).statusCode).toBe(401);
  });

  it('keeps the token out of the log, also for a mistyped path', async () => {
    await station.sendEcowittUpload('tempf=-43.6');
    await station.sendEcowittUpload('tempf=50', `${station.token}/report`);
    await station.sendWundergroundUpload(`PASSWORD=${station.token}&tempf=50`);
    await station.sendWundergroundUpload(`PASSWORD=${station.token}&dateutc=never`);

    const statuses = station.logLines.flatMap(line => JSON.parse(line).status ?? []);
    expect(statuses).toEqual([200, 404, 200, 400]);
    expect(station.logLines.join('')).not.toContain(station.token);
  });

  it('stores only a hash of the token', async () => {
    const { database } = station.storage;
    const { tokenHash } = await database.selectFrom('stations').selectAll().executeTakeFirst();

    expect(tokenHash).toHaveLength(32);
    expect(tokenHash.toString() + tokenHash.toString('hex')).not.toContain(station.token);
  });
});
