import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';

import {
  advanceClock,
  createAlertDevice,
  createAlertFixture,
  createFrostBulletinFixture,
  createRiskAlertFixture,
  runBackgroundCheck,
} from '../support/mobile/alertFixtures';
import { createBulletinFixture, createRiskFixture } from '../support/mobile/bulletinFixtures';
import { advanceTimers, pressControl, renderApp } from '../support/mobile/renderApp';
import { serveBulletin } from '../support/mobile/testDevice';

const FROST = createAlertFixture();
const DOWNY_MILDEW = createRiskAlertFixture({ level: 2, body: 'Treat before the rain.' });

async function renderAppWithAlerts(alerts) {
  const device = await createAlertDevice({ alerts });
  await renderApp(device);
  return device;
}

describe('The bell', () => {
  it('opens an empty list when there are no alerts', async () => {
    await renderAppWithAlerts([]);

    await pressControl('button', 'Alerts');

    expect(screen.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
  });

  it('lists alerts when permission is denied', async () => {
    const device = await createAlertDevice({ alerts: [FROST, DOWNY_MILDEW] });
    device.notifications.permission = 'denied';
    await renderApp(device);

    await pressControl('button', 'Alerts, 2 unread');

    expect(screen.getByText('Tuesday night to Wednesday 12 May')).toBeVisible();
    expect(screen.getByText('Treat before the rain.')).toBeVisible();
  });

  it('marks only the opened row as read', async () => {
    await renderAppWithAlerts([FROST, DOWNY_MILDEW]);
    await pressControl('button', 'Alerts, 2 unread');

    await pressControl('button', /^Downy mildew/);
    await pressControl('button', 'Back');

    expect(screen.getByRole('button', { name: /New$/ })).toHaveTextContent(/Frost/);
  });

  it('has no unread count after the list was seen', async () => {
    await renderAppWithAlerts([FROST]);
    await pressControl('button', 'Alerts, 1 unread');

    await pressControl('button', 'Back');

    expect(screen.getByRole('button', { name: 'Alerts' })).toBeVisible();
  });

  it('counts an alert that appears while the app stays open', async () => {
    const device = await renderAppWithAlerts([]);
    serveBulletin(device, createBulletinFixture(), [FROST]);

    await advanceTimers(15 * 60_000);

    expect(screen.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
  });
});

describe('A tap on a notification', () => {
  /** The scheduled frost notification appears while the app is closed, and the user taps it. */
  async function startAppFromNotification() {
    const device = await createAlertDevice({
      bulletin: createFrostBulletinFixture(['2027-05-12']),
    });
    await runBackgroundCheck(device);
    advanceClock(device, '2027-05-11T15:05');
    device.notifications.tapNotification(device.notifications.displayed[0]);
    render(<App services={createServices(device)} />);
    await screen.findByRole('button', { name: 'Back' });
    await advanceTimers();
    return device;
  }

  it('opens Risk detail with a newly fetched bulletin', async () => {
    const device = await renderAppWithAlerts([DOWNY_MILDEW]);
    const changedRisks = [createRiskFixture({ score: 60, action: 'Apply copper by Wednesday.' })];
    serveBulletin(device, createBulletinFixture({ changedRisks }));

    act(() => device.notifications.tapNotification(device.notifications.displayed[0]));
    await advanceTimers();

    expect(screen.getByText('Apply copper by Wednesday.')).toBeVisible();
  });

  it("opens the hazard's day from a cold start", async () => {
    await startAppFromNotification();

    expect(screen.getByRole('heading', { name: 'Hazards of the day' })).toBeVisible();
    expect(screen.getByText('Minimum −2 °C.')).toBeVisible();
  });

  it('marks the alert as read', async () => {
    await startAppFromNotification();

    await pressControl('button', 'Back');

    expect(screen.getByRole('button', { name: 'Alerts' })).toBeVisible();
  });

  it('is not handled again at the next start', async () => {
    const device = await startAppFromNotification();
    screen.unmount();

    await renderApp(device);

    expect(screen.queryByRole('heading', { name: 'Hazards of the day' })).toBeNull();
  });
});
