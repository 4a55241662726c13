import { replayBulletins } from '@rugiada/server/bulletins/replayBulletins';
import { readHourlyWeatherFile } from '@rugiada/server/stations/csv/readHourlyWeatherFile';
import { differenceInHours } from 'date-fns/differenceInHours';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { countBy, groupBy, range } from 'es-toolkit';

import { formatIsoDate } from '@/utils/dates';

import { replayNotifications } from '../support/mobile/alertReplay';
import { getReferenceDataPath } from '../support/referenceData';

const ZAGAROLO = { lat: 41.84, lon: 12.83 };
const REPLAY_TIMEOUT_MS = 600_000;

/** The server's bulletin changes at midnight and with the ingestions at 05:30 and 17:00. */
const ISSUE_HOURS = [0, 5.5, 17];

const CHECK_SCHEDULES = [
  ['every hour', () => true],
  ['at 03:00 and 20:00', time => [3, 20].includes(time.getHours())],
  ['at 08:00 on every fourth day', time => time.getHours() === 8 && getDayOfYear(time) % 4 === 1],
];

async function createBulletins(temperatureOffsetC, toDate) {
  const { hours } = await readHourlyWeatherFile(
    getReferenceDataPath('weather/hourly/zagarolo_2024.csv')
  );
  const bulletins = replayBulletins({
    hours: hours.map(hour => ({ ...hour, temperatureC: hour.temperatureC + temperatureOffsetC })),
    position: ZAGAROLO,
    fromDate: '2024-01-01',
    toDate,
    language: 'en',
    localHours: ISSUE_HOURS,
  });
  return [...bulletins];
}

/** Returns the frost nights of level 2 or more, each as rated on the afternoon before. */
function listFrostNights(bulletins) {
  return bulletins
    .filter(({ issuedAt }) => new Date(issuedAt).getHours() === 17)
    .map(({ hazards, validDate }) =>
      hazards.find(({ type, date }) => type === 'frost' && date > validDate)
    )
    .filter(night => night?.level >= 2);
}

function calculateNoticeHours(night, notifications) {
  const notification = notifications.find(
    ({ type, date }) => type.endsWith('frost') && date === night.date
  );
  return notification ? differenceInHours(night.startsAt, notification.time) : -Infinity;
}

function formatMonthlyCounts(notifications) {
  const rows = Object.entries({
    ...groupBy(notifications, ({ type }) => type),
    total: notifications,
  }).map(([type, typeNotifications]) => {
    const countsByMonth = countBy(typeNotifications, ({ time }) => time.getMonth());
    return [
      type.padEnd(15),
      ...range(12).map(month => countsByMonth[month] ?? 0),
      typeNotifications.length,
    ];
  });
  return [['month'.padEnd(15), ...range(1, 13), 'year'], ...rows]
    .map(cells => cells.map(cell => String(cell).padStart(5)).join(''))
    .join('\n');
}

describe.each([
  ['as recorded', 0, '2024-12-31'],
  ['to April and 5 °C colder, for runs of frost nights', -5, '2024-04-30'],
])('Zagarolo 2024 %s', (weatherName, temperatureOffsetC, toDate) => {
  let bulletins;

  beforeAll(async () => {
    bulletins = await createBulletins(temperatureOffsetC, toDate);
  }, REPLAY_TIMEOUT_MS);

  describe.each(CHECK_SCHEDULES)('checked %s', (scheduleName, isCheckTime) => {
    let notifications;
    let frostNights;

    beforeAll(async () => {
      notifications = await replayNotifications(bulletins, ZAGAROLO, isCheckTime);
      frostNights = listFrostNights(bulletins).map(night => ({
        date: night.date,
        noticeHours: calculateNoticeHours(night, notifications),
      }));
      const noticeHours = frostNights.map(night => night.noticeHours).join(' ');
      process.stdout.write(
        `\nZagarolo 2024 ${weatherName}, checked ${scheduleName}\n${formatMonthlyCounts(notifications)}\n` +
          `${frostNights.length} frost nights, hours of notice: ${noticeHours}\n`
      );
    }, REPLAY_TIMEOUT_MS);

    it('shows at most 2 notifications a day', () => {
      const countsByDate = countBy(notifications, ({ time }) => formatIsoDate(time));

      expect(Math.max(...Object.values(countsByDate))).toBeLessThanOrEqual(2);
    });

    it('announces every frost night before it starts', () => {
      const unannouncedNights = frostNights.filter(night => night.noticeHours <= 0);

      expect(frostNights).not.toEqual([]);
      expect(unannouncedNights).toEqual([]);
    });

    it('shows at most 80 notifications', () => {
      expect(notifications.length).toBeLessThanOrEqual(80);
    });
  });
});
