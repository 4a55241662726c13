import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createBulletinFixture } from '../support/mobile/bulletinFixtures';
import {
  advanceTimers,
  pressControl,
  renderApp,
  renderAppWithBulletin,
  returnToForeground,
} from '../support/mobile/renderApp';
import { createTestDevice, listRequests, serveBulletin } from '../support/mobile/testDevice';

const MORNING_BULLETIN = createBulletinFixture();
const EVENING_BULLETIN = createBulletinFixture({ issuedAt: '2027-05-11T15:00:00.000Z' });

function createDeviceWithCache(options = {}) {
  return createTestDevice({ cachedBulletins: [MORNING_BULLETIN], ...options });
}

describe('bulletin availability', () => {
  it('shows the cached bulletin with its age and the offline banner in airplane mode', async () => {
    const device = await createDeviceWithCache({ isOnline: false, time: '2027-05-11T12:30:00Z' });
    device.server.onGet().networkError();

    await renderApp(device);

    expect(screen.getByText('You are offline. Bulletin from 9 hours ago.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
  });

  it('shows the cached bulletin while the request is still pending', async () => {
    const device = await createDeviceWithCache();
    device.server.onGet().reply(() => new Promise(() => {}));

    await renderApp(device);

    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
  });

  it('shows the cached bulletin under an error banner after a server error', async () => {
    const device = await createDeviceWithCache();
    device.server.onGet().reply(500);

    await renderApp(device);

    expect(screen.getByText('Could not update. Bulletin from 2 hours ago.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
  });

  it('removes the error banner when a retry succeeds', async () => {
    const device = await createDeviceWithCache();
    await renderApp(device);
    serveBulletin(device, MORNING_BULLETIN);

    await pressControl('button', 'Retry');

    expect(screen.queryByText('Could not update.')).toBeNull();
  });

  it('shows the empty state when the request fails and nothing is cached', async () => {
    const device = await createTestDevice();
    device.server.onGet().timeout();

    await renderApp(device);

    expect(screen.getByText('No bulletin yet – check connection')).toBeVisible();
  });

  it("does not show another cell's cached bulletin", async () => {
    const cachedBulletins = [createBulletinFixture({ cellId: '4100_1495' })];

    await renderApp(await createTestDevice({ cachedBulletins }));

    expect(screen.getByText('No bulletin yet – check connection')).toBeVisible();
  });

  it("shows the stale banner when the server's weather is older than 24 h", async () => {
    await renderAppWithBulletin(createBulletinFixture({ issuedAt: '2027-05-09T05:30:00.000Z' }));

    expect(screen.getByText(/This bulletin is out of date. Data from 2 days ago/)).toBeVisible();
  });

  it('shows a downloaded bulletin that could not be cached', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
    const device = await createTestDevice();
    serveBulletin(device, MORNING_BULLETIN);
    device.keyValueStorage.setItem.mockRejectedValue(new Error('Disk full'));

    await renderApp(device);

    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
    warningSpy.mockRestore();
  });

  it('fetches a newer issue on return to the foreground', async () => {
    const device = await renderAppWithBulletin(MORNING_BULLETIN);
    device.clock.setTime('2027-05-11T16:00:00Z');
    serveBulletin(device, EVENING_BULLETIN);

    await returnToForeground();

    expect(screen.getByText(/updated at 17:00/)).toBeVisible();
  });

  it('fetches the bulletin when the network returns', async () => {
    const device = await createTestDevice({ isOnline: false });
    await renderApp(device);
    serveBulletin(device, MORNING_BULLETIN);

    act(() => device.network.setOnline(true));
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
  });

  it('fetches a current bulletin again on pull to refresh', async () => {
    const device = await renderAppWithBulletin(MORNING_BULLETIN);
    device.server.resetHistory();

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTimers();

    expect(listRequests(device, '/bulletin')).toHaveLength(1);
  });
});
