import { getRiskLevel } from '@rugiada/contract';
import { calculateGardenFrostScore } from '@rugiada/server/models/garden/gardenFrost';

import { addCalendarDays } from '@/utils/dates';

import {
  createAlertDevice,
  createFrostBulletinFixture,
  createNotifiedProfileFixture,
  runBackgroundCheck,
} from '../../support/mobile/alertFixtures';
import { createForecastDayFixture } from '../../support/mobile/bulletinFixtures';

/** Checks two days before the night that ends on `date`, and returns the scheduled notifications. */
async function checkForecast({
  date = '2027-05-13',
  nightMinimumC = 1.5,
  crops = ['garden'],
  frostHazardDates = [],
} = {}) {
  const validDate = addCalendarDays(date, -2);
  const forecast = [createForecastDayFixture({ date, nightMinimumC })];
  const device = await createAlertDevice({
    profile: createNotifiedProfileFixture({ crops }),
    bulletin: createFrostBulletinFixture(frostHazardDates, { validDate, forecast }),
  });
  await runBackgroundCheck(device, `${validDate}T08:00`);
  return [...device.notifications.scheduledById.values()];
}

describe('a night that reaches level 2 only as garden frost', () => {
  it('is scheduled for 15:00 on the day before', async () => {
    expect(await checkForecast()).toMatchObject([
      {
        title: 'Garden frost from Wednesday night to Thursday: high risk',
        time: new Date('2027-05-12T15:00'),
      },
    ]);
  });

  it('is not scheduled for a grower without a garden', async () => {
    expect(await checkForecast({ crops: ['vine'] })).toEqual([]);
  });

  it.each([
    [['garden'], true],
    [['vine'], false],
  ])('with crops %j, is mentioned the night before: %s', async (crops, isMentioned) => {
    const [{ body }] = await checkForecast({ crops, frostHazardDates: ['2027-05-12'] });

    expect(body.includes('the following night')).toBe(isMentioned);
  });

  it.each([
    ['2027-03-14', 2, false],
    ['2027-03-15', 2, true],
    ['2027-03-15', 2.1, false],
    ['2027-11-15', 2, true],
    ['2027-11-16', 2, false],
  ])("agrees with the server's model on %s at %d °C", async (date, nightMinimumC, isHigh) => {
    const notifications = await checkForecast({ date, nightMinimumC });

    expect(notifications.length > 0).toBe(isHigh);
    expect(getRiskLevel(calculateGardenFrostScore(date, nightMinimumC)) >= 2).toBe(isHigh);
  });
});

it('schedules only the frost hazard for a night that also has garden frost', async () => {
  expect(await checkForecast({ frostHazardDates: ['2027-05-13'] })).toMatchObject([
    { title: 'Frost from Wednesday night to Thursday: very high risk' },
  ]);
});
