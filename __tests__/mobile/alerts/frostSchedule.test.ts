import { format } from 'date-fns/format';

import {
  advanceClock,
  createAlertDevice,
  createAlertFixture,
  createFrostBulletinFixture,
  listDisplayedTitles,
  runBackgroundCheck,
} from '../../support/mobile/alertFixtures';
import { serveBulletin, startServices } from '../../support/mobile/testDevice';

const HAIL = createAlertFixture({ type: 'hail' });
const WIND = createAlertFixture({ type: 'wind' });
const FIRST_NIGHT = createAlertFixture({ date: '2027-05-12', title: 'first night' });
const SECOND_NIGHT = createAlertFixture({ date: '2027-05-13', title: 'second night' });
const BOTH_NIGHT_DATES = ['2027-05-12', '2027-05-13'];
const SCHEDULED_TITLE = 'Frost from Tuesday night to Wednesday: very high risk';

let device;

/** Checks at `localTime` against a bulletin issued then, with frost on `nightDates`. */
function checkForecast(localTime, nightDates, alerts = []) {
  const issue = { validDate: localTime.slice(0, 10), issuedAt: new Date(localTime).toISOString() };
  serveBulletin(device, createFrostBulletinFixture(nightDates, issue), alerts);
  return runBackgroundCheck(device, localTime);
}

function listScheduledNotifications() {
  return [...device.notifications.scheduledById.values()];
}

function listScheduledTimes() {
  return listScheduledNotifications().map(({ time }) => format(time, 'MM-dd HH:mm'));
}

beforeEach(async () => {
  device = await createAlertDevice();
});

describe('scheduling', () => {
  it('schedules 15:00 before each frost night 1 to 5 days ahead', async () => {
    await checkForecast('2027-05-11T08:00', [
      '2027-05-11',
      '2027-05-12',
      '2027-05-16',
      '2027-05-17',
    ]);

    expect(listScheduledTimes()).toEqual(['05-11 15:00', '05-15 15:00']);
  });

  it('says what, when, what to do and how old the forecast is', async () => {
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    expect(listScheduledNotifications()).toMatchObject([
      {
        title: SCHEDULED_TITLE,
        body: 'Protect frost-tender plants. This is Sunday’s forecast: open the bulletin to update it.',
        channel: 'weather',
      },
    ]);
  });

  it('schedules from a bulletin that arrives during the poll', async () => {
    serveBulletin(device, createFrostBulletinFixture(['2027-05-14']), [HAIL]);
    const { alerts } = await startServices(device);

    await alerts.checkAlerts();

    expect(listScheduledTimes()).toEqual(['05-13 15:00']);
  });

  it('cancels when a newer bulletin has no frost', async () => {
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    await checkForecast('2027-05-09T18:00', []);

    expect(listScheduledTimes()).toEqual([]);
  });

  it('cancels when a poll has announced the night', async () => {
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    await checkForecast('2027-05-11T08:00', ['2027-05-12'], [FIRST_NIGHT]);

    expect(listScheduledTimes()).toEqual([]);
  });

  it('cancels when the frost toggle is turned off', async () => {
    const { alerts } = await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    await alerts.setNotificationPreference({ hazardType: 'frost', enabled: false });

    expect(listScheduledTimes()).toEqual([]);
  });

  it('schedules nothing without permission', async () => {
    device.notifications.permission = 'denied';

    await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    expect(listScheduledTimes()).toEqual([]);
  });

  it('restores a notification that the system has deleted', async () => {
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);
    device.notifications.scheduledById.clear();

    await runBackgroundCheck(device, '2027-05-09T09:00');

    expect(listScheduledTimes()).toEqual(['05-11 15:00']);
  });

  it('does not cancel a notification that the system is delaying', async () => {
    const { alerts } = await checkForecast('2027-05-11T08:00', ['2027-05-12']);
    device.clock.setTime('2027-05-11T15:10');

    await alerts.checkAlerts();

    expect(listScheduledTimes()).toEqual(['05-11 15:00']);
  });
});

describe('limits', () => {
  it('suppresses frost after the scheduled notification has appeared', async () => {
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);
    advanceClock(device, '2027-05-11T16:00');
    await startServices(device);

    await device.sendPush(FIRST_NIGHT);

    expect(listDisplayedTitles(device)).toEqual([SCHEDULED_TITLE]);
  });

  it('counts the scheduled notification toward the daily limit once it has appeared', async () => {
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    await checkForecast('2027-05-11T16:00', ['2027-05-12'], [HAIL, WIND]);

    expect(listDisplayedTitles(device)).toEqual([SCHEDULED_TITLE, 'hail']);
  });

  it('reserves one of the daily notifications for the scheduled one', async () => {
    await checkForecast('2027-05-11T01:00', ['2027-05-12'], [HAIL, WIND]);

    advanceClock(device, '2027-05-11T15:00');

    expect(listDisplayedTitles(device)).toEqual(['hail', SCHEDULED_TITLE]);
  });

  it('schedules midnight for frost that is forecast after the daily limit was reached', async () => {
    await checkForecast('2027-05-11T08:00', [], [HAIL, WIND]);

    await checkForecast('2027-05-11T18:00', ['2027-05-12'], [FIRST_NIGHT]);

    expect(listScheduledTimes()).toEqual(['05-12 00:00']);
  });

  it('does not count a notification that could not be scheduled', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
    device.notifications.schedule.mockRejectedValue(new Error('request failed'));
    await checkForecast('2027-05-09T08:00', ['2027-05-12']);

    await checkForecast('2027-05-11T16:00', ['2027-05-12'], [FIRST_NIGHT]);
    warningSpy.mockRestore();

    expect(listDisplayedTitles(device)).toEqual(['first night']);
  });
});

describe('two consecutive frost nights', () => {
  it('announces each night once when checks run', async () => {
    await checkForecast('2027-05-11T08:00', BOTH_NIGHT_DATES, [FIRST_NIGHT]);
    await checkForecast('2027-05-12T07:00', BOTH_NIGHT_DATES, [FIRST_NIGHT, SECOND_NIGHT]);
    await checkForecast('2027-05-12T09:00', BOTH_NIGHT_DATES, [SECOND_NIGHT]);

    advanceClock(device, '2027-05-12T18:00');

    expect(listDisplayedTitles(device)).toEqual(['first night', 'second night']);
  });

  it('schedules both nights, 24 h apart, in case no check runs', async () => {
    await checkForecast('2027-05-10T08:00', BOTH_NIGHT_DATES);

    expect(listScheduledTimes()).toEqual(['05-11 15:00', '05-12 15:00']);
  });

  it('schedules the second night for the end of suppression after an evening notification', async () => {
    await checkForecast('2027-05-11T19:20', BOTH_NIGHT_DATES, [FIRST_NIGHT]);

    expect(listScheduledTimes()).toEqual(['05-12 19:20']);
  });

  it('mentions the second night in the first notification, even with no cached bulletin', async () => {
    serveBulletin(device, createFrostBulletinFixture(BOTH_NIGHT_DATES), [FIRST_NIGHT]);
    const { alerts } = await startServices(device);

    await alerts.checkAlerts();

    expect(device.notifications.displayed).toMatchObject([
      { body: 'Protect your crops. Frost is also forecast for the following night.' },
    ]);
  });

  it('does not let a higher level of the first night suppress the second', async () => {
    await checkForecast('2027-05-11T06:10', BOTH_NIGHT_DATES, [{ ...FIRST_NIGHT, level: 2 }]);

    await checkForecast('2027-05-12T06:20', BOTH_NIGHT_DATES, [FIRST_NIGHT, SECOND_NIGHT]);

    expect(listDisplayedTitles(device)).toEqual(['first night', 'second night']);
  });

  it('keeps 24 h between the two when daylight saving time starts', async () => {
    await checkForecast('2027-03-26T08:00', ['2027-03-28', '2027-03-29']);

    expect(listScheduledTimes()).toEqual(['03-27 15:00', '03-28 16:00']);
  });
});
