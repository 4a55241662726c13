import { FakePushGateway } from '@rugiada/dev/app/FakePushGateway';
import { screen } from '@testing-library/react-native';

import { PollingPushGateway } from '@/services/alerts/PollingPushGateway';

import {
  createAlertDevice,
  createAlertFixture,
  listDisplayedTitles,
} from '../support/mobile/alertFixtures';
import { advanceTimers, pressControl, renderApp } from '../support/mobile/renderApp';

const PUSH_POLL_INTERVAL_MS = 3_000;

let device;
let pushes;

async function simulateFrostPush(title) {
  pushes.push({ sequence: pushes.length + 1, alert: createAlertFixture({ level: 3, title }) });
  await advanceTimers(PUSH_POLL_INTERVAL_MS);
}

beforeEach(async () => {
  pushes = [{ sequence: 1, alert: createAlertFixture({ title: 'Sent before the app started' }) }];
  device = await createAlertDevice({
    createPushGateway: dependencies =>
      new FakePushGateway(new PollingPushGateway(dependencies), dependencies.apiClient),
  });
  device.server
    .onGet('/dev/pushes')
    .reply(({ params }) => [200, { pushes: pushes.filter(push => push.sequence > params.after) }]);
  await renderApp(device);
});

afterEach(() => jest.clearAllTimers());

describe('A simulated frost push of level 3', () => {
  it('arrives as a notification', async () => {
    await simulateFrostPush('Frost tonight');

    expect(listDisplayedTitles(device)).toEqual(['Frost tonight']);
  });

  it('is not shown a second time within 24 h', async () => {
    await simulateFrostPush('Frost tonight');
    device.clock.setTime('2027-05-12T07:00');

    await simulateFrostPush('Frost again');

    expect(listDisplayedTitles(device)).toEqual(['Frost tonight']);
  });

  it('produces no notification with the frost toggle off', async () => {
    await pressControl('tab', 'Settings');
    await pressControl('switch', 'Frost');

    await simulateFrostPush('Frost tonight');

    expect(screen.getByRole('switch', { name: 'Frost' })).not.toBeChecked();
    expect(listDisplayedTitles(device)).toEqual([]);
  });
});
