import { setImmediate } from 'node:timers/promises';

import {
  createAlertDevice,
  createAlertFixture,
  createFrostBulletinFixture,
  runBackgroundCheck,
} from '../../support/mobile/alertFixtures';
import { createProfileFixture } from '../../support/mobile/bulletinFixtures';
import { serveBulletin, startServices } from '../../support/mobile/testDevice';

const HAIL = createAlertFixture({ type: 'hail' });

let device;

beforeEach(async () => {
  device = await createAlertDevice();
});

describe('background task', () => {
  it.each([
    ['token-1', true],
    [null, false],
  ])('with deviceToken %s has isRegistered %s', async (deviceToken, isRegistered) => {
    device = await createAlertDevice({ profile: createProfileFixture({ deviceToken }) });

    await (await startServices(device)).alerts.checkAlerts();

    expect(device.backgroundTask.isRegistered).toBe(isRegistered);
  });

  it('sends no request before Setup', async () => {
    device = await createAlertDevice({ profile: null });

    await runBackgroundCheck(device);

    expect(device.server.history).toHaveLength(0);
  });

  it('is removed with all notifications when all data is deleted', async () => {
    serveBulletin(device, createFrostBulletinFixture(['2027-05-14']), [HAIL]);
    const services = await runBackgroundCheck(device);

    await services.deleteLocalData();

    expect(device.backgroundTask.isRegistered).toBe(false);
    expect(device.notifications).toMatchObject({ displayed: [], scheduledById: new Map() });
  });

  it('is not restored by a check that starts while all data is being deleted', async () => {
    serveBulletin(device, createFrostBulletinFixture(['2027-05-14']));
    const services = await runBackgroundCheck(device);
    let check;
    device.keyValueStorage.removeItem.mockImplementation(async key => {
      if (key === 'rugiada.profile') check = services.alerts.checkAlerts();
      // A native storage call resolves in a later task.
      await setImmediate();
    });

    await services.deleteLocalData();
    await check;

    expect(device.backgroundTask.isRegistered).toBe(false);
    expect(device.notifications.scheduledById.size).toBe(0);
  });
});
