import { GRAPE_VARIETIES, OLIVE_CULTIVARS } from '@rugiada/contract';
import { listAlerts } from '@rugiada/server/bulletins/alerts';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';

import { createProfileFixture } from './bulletinFixtures';
import { createTestDevice, startServices } from './testDevice';

/** Each response comes from the latest of `bulletins` at the device's time. */
function serveBulletinSeries({ server, clock }, bulletins) {
  function getBulletin() {
    const currentTime = clock.getCurrentTime().toISOString();
    return bulletins.findLast(({ issuedAt }) => issuedAt <= currentTime);
  }
  server.onGet('/bulletin').reply(() => [200, getBulletin()]);
  server.onGet('/alerts').reply(() => {
    const bulletin = getBulletin();
    return [
      200,
      { issuedAt: bulletin.issuedAt, alerts: listAlerts(bulletin, clock.getCurrentTime()) },
    ];
  });
}

/**
 * Runs the background check of a grower of every crop and variety at each hour that satisfies
 * `isCheckTime`, and returns the displayed notifications with their `type`, `date` and `time`.
 */
export async function replayNotifications(bulletins, position, isCheckTime) {
  const profile = createProfileFixture({
    ...position,
    crops: ['vine', 'olive', 'garden'],
    grapeVarieties: GRAPE_VARIETIES,
    oliveCultivars: OLIVE_CULTIVARS,
    deviceToken: 'token-1',
  });
  const device = await createTestDevice({ profile });
  const { alerts } = await startServices(device);
  serveBulletinSeries(device, bulletins);

  const notifications = [];
  for (const time of eachHourOfInterval({
    start: bulletins[0].issuedAt,
    end: bulletins.at(-1).issuedAt,
  })) {
    device.clock.setTime(time);
    device.notifications.displayDueNotifications(time);
    if (isCheckTime(time)) await alerts.runBackgroundCheck();
    for (const notification of device.notifications.displayed.splice(0)) {
      const [, type, date] = notification.id.match(/^(\D+)_([\d-]+)_/);
      notifications.push({ type, date, time, ...notification });
    }
    // The storage mock would otherwise retain every bulletin that was written.
    jest.clearAllMocks();
  }
  return notifications;
}
