import { listVisibleEntries } from '@/services/alerts/inbox.service';

import {
  createAlertDevice,
  createAlertFixture,
  createFrostBulletinFixture,
  createRiskAlertFixture,
  runBackgroundCheck,
} from '../../support/mobile/alertFixtures';
import { serveBulletin, startServices } from '../../support/mobile/testDevice';

let device;
let services;

function listEntries() {
  const { alerts, profile, clock } = services;
  return listVisibleEntries(
    alerts.inbox.entries.getValue(),
    profile.getValue(),
    clock.getCurrentTime()
  );
}

function updateProfile(changes) {
  return services.profile.update(farm => ({ ...farm, ...changes }));
}

beforeEach(async () => {
  device = await createAlertDevice();
  services = await startServices(device);
});

it('lists an alert that the daily limit blocks', async () => {
  for (const type of ['frost', 'hail', 'wind']) await device.sendPush(createAlertFixture({ type }));

  expect(listEntries().map(({ alert }) => alert.type)).toEqual(['frost', 'hail', 'wind']);
});

it('keeps a repeated alert as one read entry', async () => {
  await device.sendPush(createAlertFixture());
  await services.alerts.inbox.markAllAsRead();

  await device.sendPush(createAlertFixture());

  expect(listEntries()).toMatchObject([{ isRead: true }]);
});

it('replaces an entry with an unread one when its level rises', async () => {
  await device.sendPush(createAlertFixture({ level: 2 }));
  await services.alerts.inbox.markAllAsRead();

  await device.sendPush(createAlertFixture({ level: 3 }));

  expect(listEntries()).toMatchObject([{ alert: { level: 3 }, isRead: false }]);
});

it('lists a scheduled frost notification that appeared while the app was closed', async () => {
  serveBulletin(device, createFrostBulletinFixture(['2027-05-13']));
  await runBackgroundCheck(device);

  services = await runBackgroundCheck(device, '2027-05-15T08:00');

  expect(listEntries()).toMatchObject([
    { alert: { type: 'frost' }, time: '2027-05-12T13:00:00.000Z' },
  ]);
});

it.each([
  ['2027-05-25T07:29', 1],
  ['2027-05-25T07:30', 0],
])('at %s has %d entries left from 11 May, 07:30', async (localTime, expectedCount) => {
  await device.sendPush(createAlertFixture());

  device.clock.setTime(localTime);

  expect(listEntries()).toHaveLength(expectedCount);
});

it.each([
  ['another cell', { lat: 41.01 }],
  ['a crop that is no longer grown', { crops: ['olive'] }],
])('hides the entries of %s', async (_, profileChanges) => {
  await device.sendPush(createRiskAlertFixture());

  await updateProfile(profileChanges);

  expect(listEntries()).toEqual([]);
});

it('lists the same risk again for a variety that replaced the first', async () => {
  await device.sendPush(createRiskAlertFixture({ variety: 'aglianico' }));
  await updateProfile({ grapeVarieties: ['merlot'] });

  await device.sendPush(createRiskAlertFixture({ variety: 'merlot' }));

  expect(listEntries()).toMatchObject([{ alert: { variety: 'merlot' } }]);
});
