import {
  advanceClock,
  createAlertDevice,
  createAlertFixture,
  createNotifiedProfileFixture,
  createRiskAlertFixture,
  listDisplayedTitles,
} from '../../support/mobile/alertFixtures';
import { createProfileFixture } from '../../support/mobile/bulletinFixtures';
import { startServices } from '../../support/mobile/testDevice';

const FROST = createAlertFixture();
const HAIL = createAlertFixture({ type: 'hail' });
const WIND = createAlertFixture({ type: 'wind' });
const DOWNY_MILDEW = createRiskAlertFixture();
const GARDEN_FROST = createRiskAlertFixture({ type: 'garden_frost' });

let device;
let services;

async function sendPushes(...alerts) {
  for (const alert of alerts) await device.sendPush(alert);
}

beforeEach(async () => {
  device = await createAlertDevice({
    profile: createNotifiedProfileFixture({ crops: ['vine', 'garden'] }),
  });
  services = await startServices(device);
});

describe('relevance', () => {
  it.each([
    [1, []],
    [2, ['frost']],
  ])('at level %d shows %j', async (level, expectedTitles) => {
    await sendPushes(createAlertFixture({ level }));

    expect(listDisplayedTitles(device)).toEqual(expectedTitles);
  });

  it('drops an alert for a crop that the user does not grow', async () => {
    await sendPushes(createRiskAlertFixture({ type: 'olive_fly' }));

    expect(listDisplayedTitles(device)).toEqual([]);
  });

  it('drops an alert for a variety that the user does not grow', async () => {
    await sendPushes(createRiskAlertFixture({ variety: 'merlot' }));

    expect(listDisplayedTitles(device)).toEqual([]);
  });

  it('drops garden frost for a user without a garden', async () => {
    await services.profile.update(() => createNotifiedProfileFixture({ crops: ['vine'] }));

    await sendPushes(GARDEN_FROST);

    expect(listDisplayedTitles(device)).toEqual([]);
  });

  it('applies the frost toggle to garden frost and to no other type', async () => {
    await services.alerts.setNotificationPreference({ hazardType: 'frost', enabled: false });

    await sendPushes(GARDEN_FROST, HAIL);

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('shows nothing without a device token, although the system grants the permission', async () => {
    await services.profile.update(() => createProfileFixture({ deviceToken: null }));

    await sendPushes(FROST);

    expect(listDisplayedTitles(device)).toEqual([]);
  });
});

describe('suppression', () => {
  it.each([
    ['2027-05-12T07:29', ['frost']],
    ['2027-05-12T07:30', ['frost', 'frost']],
  ])(
    'after a frost push at 07:30, a restart and another at %s shows %j',
    async (localTime, expectedTitles) => {
      await sendPushes(FROST);
      advanceClock(device, localTime);
      await startServices(device);

      await sendPushes(createAlertFixture({ date: '2027-05-13' }));

      expect(listDisplayedTitles(device)).toEqual(expectedTitles);
    }
  );

  it('suppresses a higher level of the same type', async () => {
    await sendPushes({ ...HAIL, level: 2 }, HAIL);

    expect(listDisplayedTitles(device)).toEqual(['hail']);
  });

  it('suppresses garden frost after frost', async () => {
    await sendPushes(FROST, GARDEN_FROST);

    expect(listDisplayedTitles(device)).toEqual(['frost']);
  });

  it('shows one of two simultaneous messages of the same type', async () => {
    await Promise.all([FROST, FROST].map(device.sendPush));

    expect(listDisplayedTitles(device)).toEqual(['frost']);
  });

  it('does not suppress after the clock is set back by a month', async () => {
    await sendPushes(FROST);
    advanceClock(device, '2027-04-11T07:30');

    await sendPushes(FROST);

    expect(listDisplayedTitles(device)).toEqual(['frost', 'frost']);
  });
});

describe('daily limit', () => {
  it('shows two of three simultaneous messages', async () => {
    await Promise.all([FROST, HAIL, WIND].map(device.sendPush));

    expect(listDisplayedTitles(device)).toEqual(['frost', 'hail']);
  });

  it.each([
    ['2027-05-11T23:59', ['frost', 'hail']],
    ['2027-05-12T00:00', ['frost', 'hail', 'wind']],
  ])(
    'after two notifications, a third message at %s leaves %j',
    async (localTime, expectedTitles) => {
      await sendPushes(FROST, HAIL);
      advanceClock(device, localTime);

      await sendPushes(WIND);

      expect(listDisplayedTitles(device)).toEqual(expectedTitles);
    }
  );

  it('shows frost that arrives after two pest alerts', async () => {
    await sendPushes(DOWNY_MILDEW, createRiskAlertFixture({ type: 'berry_moth' }), FROST);

    expect(listDisplayedTitles(device)).toEqual(['downy_mildew', 'frost']);
  });
});

describe('presentation', () => {
  it.each([
    ['hail', 'weather', HAIL],
    ['garden frost', 'weather', GARDEN_FROST],
    ['downy mildew', 'crops', DOWNY_MILDEW],
  ])('sends %s to the %s channel', async (_, channel, alert) => {
    await sendPushes(alert);

    expect(device.notifications.displayed).toMatchObject([{ channel }]);
  });

  it.each([
    ['downy mildew at 21:59', false, DOWNY_MILDEW, '21:59'],
    ['downy mildew at 22:00', true, DOWNY_MILDEW, '22:00'],
    ["that night's frost at 23:00", false, FROST, '23:00'],
    ["the next day's hail at 03:00", true, HAIL, '03:00'],
  ])('for %s sets isSilent to %s', async (_, isSilent, alert, time) => {
    advanceClock(device, `2027-05-11T${time}`);

    await sendPushes(alert);

    expect(device.notifications.displayed).toMatchObject([{ isSilent }]);
  });
});
