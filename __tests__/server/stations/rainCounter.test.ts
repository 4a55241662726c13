import { setUpTestStation } from '../../support/stationFixtures';

const station = setUpTestStation('2027-05-20T10:00:00Z');

/** Sends the fields of each UTC time of 10 May, whose local day ends at 22:00 UTC. */
async function sendUploads(fieldsByTime) {
  for (const [time, fields] of Object.entries(fieldsByTime)) {
    await station.sendEcowittUpload(`dateutc=2027-05-10+${time}&${fields}`);
  }
}

async function sendCounters(inchesByTime) {
  for (const [time, inches] of Object.entries(inchesByTime)) {
    await sendUploads({ [time]: `dailyrainin=${inches}` });
  }
}

async function getRainMmByUtcHour() {
  const wetHours = (await station.listHours()).filter(hour => hour.precipitationMm > 0);
  return Object.fromEntries(
    wetHours.map(hour => [new Date(hour.timeMs).getUTCHours(), hour.precipitationMm])
  );
}

describe('one gauge', () => {
  it('assigns each counter difference to the hour that ends at or after the upload', async () => {
    await sendCounters({ '13:30': 0, '14:00': 0.1, '14:30': 0.3, '15:00': 0.6 });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 2.54, 15: 12.7 });
  });

  it('counts rain on both sides of the midnight reset', async () => {
    await sendCounters({ '21:50': 0, '21:55': 0.5, '22:00': 0.5, '22:05': 0.1, '22:10': 0.2 });

    expect(await getRainMmByUtcHour()).toEqual({ 22: 12.7, 23: 5.08 });
  });

  it('does not count the previous day again when the reset is a few minutes late', async () => {
    await sendCounters({ '21:51': 0, '21:56': 0.5, '22:01': 0.6, '22:06': 0 });

    expect(await getRainMmByUtcHour()).toEqual({ 22: 12.7, 23: 2.54 });
  });

  it('detects a midnight reset after which the counter is higher than before', async () => {
    await sendCounters({ '21:00': 0, '22:00': 0.1, '23:00': 0.5 });

    expect(await getRainMmByUtcHour()).toEqual({ 22: 2.54, 23: 12.7 });
  });

  it('detects a reset in the middle of the day', async () => {
    await sendCounters({ '06:00': 0, '07:00': 0.5, '08:00': 0.1 });

    expect(await getRainMmByUtcHour()).toEqual({ 7: 12.7, 8: 2.54 });
  });

  it('does not read a missing counter as a reset', async () => {
    await sendCounters({ '13:40': 0, '13:45': 0.5, '13:50': -9999, '13:55': 0.5 });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
  });

  it('counts the rain once when the counter drops to zero and is restored', async () => {
    await sendCounters({ '13:35': 0, '13:40': 0.5, '13:45': 0, '13:50': 0, '13:55': 0.5 });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
  });

  it('counts equal amounts before and after the midnight reset', async () => {
    await sendCounters({ '21:50': 0, '21:55': 0.1, '22:01': 0, '22:06': 0.1 });

    expect(await getRainMmByUtcHour()).toEqual({ 22: 2.54, 23: 2.54 });
  });

  it('does not read a small downward correction as a reset', async () => {
    await sendCounters({ '13:45': 0, '13:50': 0.5, '13:55': 0.49 });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
  });

  it('reads a piezo-only gauge', async () => {
    await sendUploads({ '13:00': 'drain_piezo=0', '14:00': 'drain_piezo=0.5' });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
  });
});

describe('two gauges', () => {
  it.each(['dailyrainin=0.5&drain_piezo=0.4', 'dailyrainin=0&drain_piezo=0.5'])(
    'takes the wetter gauge of %s',
    async fields => {
      await sendUploads({ '13:00': 'dailyrainin=0&drain_piezo=0', '14:00': fields });

      expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
    }
  );

  it('does not read the loss of the wetter gauge as a reset', async () => {
    await sendUploads({
      '13:00': 'dailyrainin=0&drain_piezo=0',
      '14:00': 'dailyrainin=0.4&drain_piezo=0.5',
      '15:00': 'dailyrainin=0.4',
    });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
  });
});

describe('unreliable connections', () => {
  it('spreads the rain of an outage over its hours, as partial values', async () => {
    await sendCounters({ '11:55': 0, '12:00': 0, '15:00': 0.6 });

    const expectedHour = { precipitationMm: 5.08, partialVariables: ['precipitationMm'] };
    const hours = await station.listHours();
    expect(hours.slice(-3)).toMatchObject([expectedHour, expectedHour, expectedHour]);
  });

  it('spreads the counter of the first upload from local midnight', async () => {
    await sendCounters({ '01:00': 0.1 });

    expect(await getRainMmByUtcHour()).toEqual({ 23: 0.85, 0: 0.84, 1: 0.85 });
  });

  it('gives the same rain when uploads arrive out of order', async () => {
    await sendCounters({ '15:00': 0.6, '13:30': 0, '14:30': 0.3, '14:00': 0.1 });

    expect(await getRainMmByUtcHour()).toEqual({ 14: 2.54, 15: 12.7 });
  });

  it('counts repeated and concurrent uploads once', async () => {
    await sendCounters({ '13:00': 0 });
    await Promise.all([1, 2, 3].map(() => sendCounters({ '14:00': 0.5 })));

    expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
  });
});

it('deletes uploads after 7 days and keeps their hours', async () => {
  await sendCounters({ '13:00': 0, '14:00': 0.5 });
  await station.sendEcowittUpload('dateutc=now&dailyrainin=0');

  const uploads = await station.storage.database.selectFrom('stationUploads').selectAll().execute();
  expect(uploads).toHaveLength(1);
  expect(await getRainMmByUtcHour()).toEqual({ 14: 12.7 });
});
