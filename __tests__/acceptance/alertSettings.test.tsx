import { act, screen } from '@testing-library/react-native';

import {
  createAlertDevice,
  createAlertFixture,
  createFrostBulletinFixture,
  createNotifiedProfileFixture,
  createRiskAlertFixture,
  listDisplayedTitles,
} from '../support/mobile/alertFixtures';
import { createProfileFixture } from '../support/mobile/bulletinFixtures';
import {
  advanceTimers,
  pressControl,
  renderApp,
  returnToForeground,
} from '../support/mobile/renderApp';

async function openSettings(device) {
  const services = await renderApp(device);
  await pressControl('tab', 'Settings');
  return services;
}

/** The user chose "Not now" in Setup, and the server has a frost alert. */
async function openSettingsWithNotificationsOff(permission) {
  const device = await createAlertDevice({
    profile: createProfileFixture(),
    alerts: [createAlertFixture()],
  });
  device.notifications.permission = permission;
  await openSettings(device);
  return device;
}

function listSwitchLabels() {
  return screen
    .getAllByRole('switch', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('Alert settings', () => {
  it('has a toggle for each hazard, on by default', async () => {
    await openSettings(await createAlertDevice());

    expect(listSwitchLabels()).toEqual([
      'Frost',
      'Hail',
      'Drought',
      'Wildfire',
      'Flooding',
      'Strong wind',
      'Saharan dust',
    ]);
  });

  it('has a toggle for each risk of the crops that the user grows', async () => {
    await openSettings(
      await createAlertDevice({
        profile: createNotifiedProfileFixture({ crops: ['olive', 'garden'] }),
      })
    );

    await pressControl('button', 'Diseases and pests, 3 of 3');

    expect(listSwitchLabels()).toEqual(['Olive fly', 'Peacock spot', 'Olive knot']);
  });

  it('shows no notification for a risk that is turned off', async () => {
    const device = await createAlertDevice();
    await openSettings(device);
    await pressControl('button', 'Diseases and pests, 4 of 4');
    await pressControl('switch', 'Downy mildew');

    await act(() => device.sendPush(createRiskAlertFixture()));

    expect(listDisplayedTitles(device)).toEqual([]);
  });

  it('shows the time of the check made on return to the foreground', async () => {
    const device = await createAlertDevice();
    await openSettings(device);
    device.clock.setTime('2027-05-11T09:45');

    await returnToForeground();

    expect(screen.getByText('Last checked today at 9:45')).toBeVisible();
  });
});

describe('Enabling notifications', () => {
  it.each(['granted', 'requestable'])(
    'notifies only after the button is pressed, with permission %s',
    async permission => {
      const device = await openSettingsWithNotificationsOff(permission);
      await returnToForeground();
      expect(listDisplayedTitles(device)).toEqual([]);

      await pressControl('button', 'Turn on notifications');

      expect(listDisplayedTitles(device)).toEqual(['frost']);
    }
  );

  it('says how to enable them after the prompt is refused', async () => {
    const device = await openSettingsWithNotificationsOff('requestable');
    device.notifications.promptResult = 'denied';

    await pressControl('button', 'Turn on notifications');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /blocking notifications. Open its settings/
    );
  });

  it('opens the system settings when permission is denied', async () => {
    const device = await openSettingsWithNotificationsOff('denied');

    await pressControl('button', 'Open phone settings');

    expect(device.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('notices on return that permission was granted', async () => {
    const device = await openSettingsWithNotificationsOff('denied');
    device.notifications.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(listDisplayedTitles(device)).toEqual(['frost']);
  });

  it('notices on return that permission was revoked', async () => {
    const device = await createAlertDevice();
    await openSettings(device);
    device.notifications.permission = 'denied';

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  });
});

describe('A scheduled frost notification, while the server is unreachable', () => {
  let device;
  let services;

  beforeEach(async () => {
    device = await createAlertDevice({ bulletin: createFrostBulletinFixture(['2027-05-14']) });
    services = await openSettings(device);
    device.server.resetHandlers();
  });

  it('is translated when the language changes', async () => {
    await pressControl('button', /^Language/);
    await pressControl('radio', 'Italiano');

    expect([...device.notifications.scheduledById.values()]).toMatchObject([
      { title: 'Gelata tra giovedì e venerdì: rischio molto alto' },
    ]);
  });

  it('is cancelled when the farm moves to another cell', async () => {
    expect(device.notifications.scheduledById.size).toBe(1);

    await act(() => services.profile.update(farm => ({ ...farm, lat: 41.01 })));
    await advanceTimers();

    expect(device.notifications.scheduledById.size).toBe(0);
  });
});
