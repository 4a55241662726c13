import { screen } from '@testing-library/react-native';

import { createProfileFixture } from '../support/mobile/bulletinFixtures';
import { pressControl, renderApp } from '../support/mobile/renderApp';
import { createReportDevice } from '../support/mobile/reportDevice';
import { setOnline } from '../support/mobile/reportSteps';
import { listRequests } from '../support/mobile/testDevice';

const NEARBY_REPORT = {
  serverId: 'public-1',
  category: 'pest',
  crop: 'olive',
  suspectedRiskCode: 'olive_fly',
  severity: 2,
  distanceKm: 3.4,
  observedAt: '2027-05-09T05:30:00.000Z',
};

function serveNearbyResponse(device, ...response) {
  device.server.onGet('/reports/nearby').reply(...response);
}

async function renderNearbyList(response, deviceOptions = {}) {
  const device = await createReportDevice(deviceOptions);
  serveNearbyResponse(device, ...response);
  await renderApp(device);
  await pressControl('tab', 'Reports');
  await pressControl('tab', 'Nearby');
  return device;
}

describe('Nearby', () => {
  it('requests 15 km and 14 days around the rounded farm position', async () => {
    const profile = createProfileFixture({ lat: 41.256789, lon: 14.597654 });

    const device = await renderNearbyList([200, []], { profile });

    expect(listRequests(device, '/reports/nearby')[0].params).toEqual({
      lat: 41.26,
      lon: 14.6,
      radiusKm: 15,
      days: 14,
    });
  });

  it('shows a report with its crop, severity and age', async () => {
    await renderNearbyList([200, [NEARBY_REPORT]]);

    expect(screen.getByText('Olive fly')).toBeVisible();
    expect(screen.getByText('Olive grove · moderate · 2 days ago')).toBeVisible();
  });

  it.each([
    [0.8, '< 1 km'],
    [3.4, '3 km'],
  ])('shows a distance of %d km as %s', async (distanceKm, expectedText) => {
    await renderNearbyList([200, [{ ...NEARBY_REPORT, distanceKm }]]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('offers no deletion', async () => {
    await renderNearbyList([200, [NEARBY_REPORT]]);

    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  it('shows a skeleton while loading', async () => {
    await renderNearbyList([() => new Promise(() => {})]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('says when there are no reports', async () => {
    await renderNearbyList([200, []]);

    expect(screen.getByText('No reports nearby')).toBeVisible();
  });

  it('loads the reports on Retry after a server error', async () => {
    const device = await renderNearbyList([500]);
    serveNearbyResponse(device, 200, [NEARBY_REPORT]);

    await pressControl('button', 'Retry');

    expect(screen.getByText('Olive fly')).toBeVisible();
  });

  it('says that the phone is offline, and loads the reports on reconnection', async () => {
    const device = await renderNearbyList([500], { isOnline: false });
    expect(screen.getByText('You are offline')).toBeVisible();
    serveNearbyResponse(device, 200, [NEARBY_REPORT]);

    await setOnline(device, true);

    expect(screen.getByText('Olive fly')).toBeVisible();
  });

  it('keeps the list, with a warning, when the request on returning to the tab fails', async () => {
    const device = await renderNearbyList([200, [NEARBY_REPORT]]);
    serveNearbyResponse(device, 500);

    await pressControl('tab', 'Settings');
    await pressControl('tab', 'Reports');

    expect(screen.getByRole('alert')).toHaveTextContent(/The latest reports may be missing/);
    expect(screen.getByText('Olive fly')).toBeVisible();
  });
});
