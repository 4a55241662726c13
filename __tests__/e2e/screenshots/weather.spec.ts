import { expect, test } from '../support/fixtures';

const SCENARIOS = [
  { month: 'january', date: '2027-01-15', dayCount: 3 },
  { month: 'march', date: '2027-03-24', dayCount: 14 },
  { month: 'may', date: '2027-05-11', dayCount: 7 },
  { month: 'july', date: '2027-07-20', dayCount: 7 },
  { month: 'september', date: '2027-09-15', dayCount: 3 },
];

async function openWeather(app, t, dayCount) {
  await app.pressControl('tab', t('common.tabs.Weather'));
  await app.pressControl('tab', t('weather.dayCount', { dayCount }));
}

function getDayColumn(page, t, dayIndex) {
  return page.getByRole('button', { name: t('weather.grid.dayLabel', { day: '' }) }).nth(dayIndex);
}

for (const { month, date, dayCount } of SCENARIOS) {
  test(`${dayCount} days and the next day's hazards in ${month}`, async ({ app, page, t }) => {
    await app.open({ date });
    await openWeather(app, t, dayCount);
    await expect(page.getByText(t('weather.grid.title'))).toBeVisible();
    await app.saveScreenshot(`weather-${month}-${dayCount}-days`, { isFullLength: true });

    await getDayColumn(page, t, 1).click();
    await app.saveScreenshot(`hazard-day-${month}`, { isFullLength: true });
  });
}

test('frost in the following night, and a model estimate', async ({ app, page, t }) => {
  await app.open({ date: '2027-03-24' });
  await openWeather(app, t, 14);

  await getDayColumn(page, t, 0).click();
  await expect(page.getByText(t('weather.day.openNextDay'))).toBeVisible();
  await app.saveScreenshot('hazard-day-frost-tonight');

  await app.pressControl('button', t('common.back'));
  await getDayColumn(page, t, 13).click();
  await app.saveScreenshot('hazard-day-estimate');
});

test('a day that has passed', async ({ app, page, t }) => {
  await page.clock.install();
  await app.open();
  await openWeather(app, t, 3);
  await getDayColumn(page, t, 0).click();

  await page.clock.fastForward('17:00:00');

  await expect(page.getByText(t('weather.day.past.title'))).toBeVisible();
  await app.saveScreenshot('hazard-day-past');
});

test('Open-Meteo fallback without a bulletin', async ({ app, page, t }) => {
  await page.route('**/bulletin?*', route => route.abort());
  await app.open();
  await openWeather(app, t, 3);

  await expect(page.getByText(t('weather.fallback.open_meteo'))).toBeVisible();
  await app.saveScreenshot('weather-fallback');
});

test('bulletin without a forecast', async ({ app, page, t }) => {
  await app.transformBulletin(bulletin => ({ ...bulletin, forecast: [], hazards: [] }));
  await app.open();
  await openWeather(app, t, 7);

  await expect(page.getByText(t('weather.fallback.unavailable'))).toBeVisible();
  await app.saveScreenshot('weather-no-forecast', { isFullLength: true });
});
