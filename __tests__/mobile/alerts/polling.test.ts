import {
  createAlertDevice,
  createAlertFixture,
  createNotifiedProfileFixture,
  createRiskAlertFixture,
  listDisplayedTitles,
  runBackgroundCheck,
} from '../../support/mobile/alertFixtures';
import { createBulletinFixture } from '../../support/mobile/bulletinFixtures';
import { serveBulletin, startServices } from '../../support/mobile/testDevice';

const HAIL = createAlertFixture({ type: 'hail', level: 2, date: '2027-05-13' });
const WILDFIRE = createAlertFixture({ type: 'wildfire' });
const POWDERY_MILDEW = createRiskAlertFixture({ type: 'powdery_mildew' });
const BERRY_MOTH = createRiskAlertFixture({ type: 'berry_moth', level: 2 });

let device;

function pollAlerts(localTime, alerts) {
  serveBulletin(device, createBulletinFixture(), alerts);
  return runBackgroundCheck(device, localTime);
}

/** Makes the server respond with a hail alert, but only after `interruption` has finished. */
function interruptAlertsRequest(interruption) {
  device.server.onGet('/alerts').reply(async () => {
    await interruption();
    return [200, { issuedAt: '2027-05-11T03:30:00.000Z', alerts: [HAIL] }];
  });
}

beforeEach(async () => {
  device = await createAlertDevice();
});

describe('repeated alerts', () => {
  it.each([
    ['the same hail', '2027-05-12T09:00', 1, HAIL, {}],
    ['hail on another date', '2027-05-12T09:00', 2, HAIL, { date: '2027-05-14' }],
    ['hail of a higher level', '2027-05-12T09:00', 2, HAIL, { level: 3 }],
    ['hail of a lower level', '2027-05-12T09:00', 1, { ...HAIL, level: 3 }, { level: 2 }],
    ['persisting berry moth', '2027-05-18T07:59', 1, BERRY_MOTH, { date: '2027-05-18' }],
    ['persisting berry moth', '2027-05-18T08:00', 2, BERRY_MOTH, { date: '2027-05-18' }],
    ['persisting powdery mildew', '2027-05-25T07:59', 1, POWDERY_MILDEW, { date: '2027-05-25' }],
    ['persisting powdery mildew', '2027-05-25T08:00', 2, POWDERY_MILDEW, { date: '2027-05-25' }],
    ['persisting wildfire', '2027-06-08T07:59', 1, WILDFIRE, { date: '2027-06-08' }],
    ['persisting wildfire', '2027-06-08T08:00', 2, WILDFIRE, { date: '2027-06-08' }],
    ['berry moth of a higher level', '2027-05-12T09:00', 2, BERRY_MOTH, { level: 3 }],
  ])(
    '%s at %s brings the notification count to %d',
    async (_, localTime, expectedCount, alert, changes) => {
      await pollAlerts('2027-05-11T08:00', [alert]);

      await pollAlerts(localTime, [{ ...alert, ...changes }]);

      expect(device.notifications.displayed).toHaveLength(expectedCount);
    }
  );

  it('shows an alert that the daily limit blocked on the next day', async () => {
    const alerts = [createRiskAlertFixture(), BERRY_MOTH];
    await pollAlerts('2027-05-11T08:00', alerts);

    await pollAlerts('2027-05-12T09:00', alerts);

    expect(listDisplayedTitles(device)).toEqual(['downy_mildew', 'berry_moth']);
  });

  it('shows a persisting alert again after a move to another cell', async () => {
    const { profile } = await pollAlerts('2027-05-11T08:00', [BERRY_MOTH]);
    await profile.update(() => createNotifiedProfileFixture({ lat: 41.01, lon: 14.96 }));

    await pollAlerts('2027-05-12T09:00', [BERRY_MOTH]);

    expect(listDisplayedTitles(device)).toEqual(['berry_moth', 'berry_moth']);
  });

  it('shows an alert once when the task and the open app check simultaneously', async () => {
    serveBulletin(device, createBulletinFixture(), [HAIL]);
    const { alerts } = await startServices(device);

    await Promise.all([alerts.runBackgroundCheck(), alerts.checkAlerts(), alerts.checkAlerts()]);

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it.each(['05:00', '05:45', '06:30'])(
    'does not let a frost night that is ending at %s suppress the next one',
    async time => {
      await pollAlerts(`2027-05-11T${time}`, [
        createAlertFixture({ date: '2027-05-11', title: 'ending' }),
      ]);

      await pollAlerts('2027-05-11T17:30', [
        createAlertFixture({ date: '2027-05-12', title: 'next' }),
      ]);

      expect(listDisplayedTitles(device)).toEqual(['next']);
    }
  );

  it('shows frost that is first seen at 04:59 in its own night', async () => {
    await pollAlerts('2027-05-12T04:59', [createAlertFixture({ date: '2027-05-12' })]);

    expect(listDisplayedTitles(device)).toEqual(['frost']);
  });
});

describe('failures', () => {
  let warningSpy;

  beforeEach(() => {
    warningSpy = jest.spyOn(console, 'warn').mockImplementation();
  });

  afterEach(() => warningSpy.mockRestore());

  it('repeats a notification request that failed at the next poll', async () => {
    device.notifications.show.mockRejectedValueOnce(new Error('request failed'));
    await pollAlerts('2027-05-11T08:00', [HAIL]);

    await pollAlerts('2027-05-11T09:00', [HAIL]);

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('notifies although the background task cannot be registered', async () => {
    device.backgroundTask.register.mockRejectedValue(new Error('registration failed'));

    await pollAlerts('2027-05-11T08:00', [HAIL]);

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('notifies although the bulletin request times out', async () => {
    serveBulletin(device, createBulletinFixture(), [HAIL]);
    device.server.onGet('/bulletin').timeout();

    await expect(runBackgroundCheck(device)).rejects.toThrow('timeout');

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('notifies although storage is full', async () => {
    device.keyValueStorage.setItem.mockRejectedValue(new Error('disk full'));

    await expect(pollAlerts('2027-05-11T08:00', [HAIL])).rejects.toThrow('disk full');

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('does not repeat a notification while storage is full', async () => {
    serveBulletin(device, createBulletinFixture(), [HAIL]);
    const { alerts } = await startServices(device);
    device.keyValueStorage.setItem.mockRejectedValue(new Error('disk full'));

    await expect(alerts.checkAlerts()).rejects.toThrow('disk full');
    await expect(alerts.checkAlerts()).rejects.toThrow('disk full');

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('keeps the time of the last successful check after a failed one', async () => {
    const { alerts } = await pollAlerts('2027-05-11T08:00', []);
    device.clock.setTime('2027-05-11T09:00');
    device.server.onGet('/alerts').networkError();

    await expect(alerts.checkAlerts()).rejects.toThrow('Network Error');

    expect(alerts.lastCheckedAt.getValue()).toBe('2027-05-11T06:00:00.000Z');
  });
});

describe('a response that arrives late', () => {
  it.each([
    ['a move', ({ profile }) => profile.update(farm => ({ ...farm, lat: 41.01 }))],
    [
      'a language change',
      ({ preferences }) => preferences.update(() => ({ language: 'it', theme: 'system' })),
    ],
  ])('is discarded after %s', async (_, applyChange) => {
    const services = await startServices(device);
    interruptAlertsRequest(() => applyChange(services));

    await services.alerts.checkAlerts();

    expect(listDisplayedTitles(device)).toEqual([]);
  });

  it('stores nothing after all data was deleted', async () => {
    const services = await startServices(device);
    interruptAlertsRequest(services.deleteLocalData);

    await services.alerts.checkAlerts();

    expect([...device.keyValueStorage.items.keys()]).toEqual([]);
  });
});
