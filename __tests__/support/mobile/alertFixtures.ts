import { getRiskCrop } from '@/utils/bulletin/risks';

import {
  createBulletinFixture,
  createHazardFixture,
  createProfileFixture,
} from './bulletinFixtures';
import { createTestDevice, serveBulletin, startServices } from './testDevice';

export function createNotifiedProfileFixture(overrides = {}) {
  return createProfileFixture({ deviceToken: 'token-1', ...overrides });
}

/** By default a frost alert for the night after the fixture date. Its title is its type. */
export function createAlertFixture({ type = 'frost', ...overrides } = {}) {
  return {
    type,
    level: 3,
    date: '2027-05-12',
    crop: null,
    variety: null,
    title: type,
    body: 'Protect your crops.',
    ...overrides,
  };
}

export function createRiskAlertFixture({ type = 'downy_mildew', ...overrides } = {}) {
  const crop = getRiskCrop(type);
  const variety = { vine: 'aglianico', olive: 'ravece', garden: null }[crop];
  return createAlertFixture({ type, crop, variety, ...overrides });
}

export function createFrostBulletinFixture(nightDates, overrides = {}) {
  const changedHazards = nightDates.map(date =>
    createHazardFixture({ date, level: 3, note: 'Minimum −2 °C.', action: 'Cover tender plants' })
  );
  return createBulletinFixture({ changedHazards, ...overrides });
}

/** Returns a device with notifications enabled, whose server returns `bulletin` and `alerts`. */
export async function createAlertDevice({
  bulletin = createBulletinFixture(),
  alerts = [],
  ...deviceOptions
} = {}) {
  const device = await createTestDevice({
    profile: createNotifiedProfileFixture(),
    ...deviceOptions,
  });
  serveBulletin(device, bulletin, alerts);
  return device;
}

/** Sets the device's clock, and displays the scheduled notifications that are due by then. */
export function advanceClock(device, localTime) {
  device.clock.setTime(localTime);
  device.notifications.displayDueNotifications(device.clock.getCurrentTime());
}

/** Runs one headless check in a newly started app, and returns its services. */
export async function runBackgroundCheck(device, localTime = device.clock.getCurrentTime()) {
  advanceClock(device, localTime);
  const services = await startServices(device);
  await services.runBackgroundTask();
  return services;
}

export function listDisplayedTitles(device) {
  return device.notifications.displayed.map(({ title }) => title);
}
