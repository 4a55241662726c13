import { expect, test, THREE_CROP_PROFILE } from '../support/fixtures';

async function waitForBulletin(page, t) {
  await expect(page.getByRole('heading', { name: t('today.hazards.title') })).toBeVisible();
}

function failRequests(page) {
  return page.route(/\/(bulletin|alerts)\?/, route => route.abort());
}

const DATES_BY_NAME = {
  january: '2027-01-15',
  march: '2027-03-24',
  april: '2027-04-08',
  may: '2027-05-11',
  july: '2027-07-20',
  september: '2027-09-15',
  november: '2027-11-18',
};

for (const [name, date] of Object.entries(DATES_BY_NAME)) {
  test(name, async ({ app, page, t }) => {
    await app.open({ date });
    await waitForBulletin(page, t);
    await app.saveScreenshot(`today-${name}`, { isFullLength: true });
  });
}

const QUIET_DAYS = [
  { name: 'winter', date: '2027-01-15', crop: 'vine' },
  { name: 'budbreak-countdown', date: '2027-03-29', crop: 'vine' },
  { name: 'olive-only', date: '2027-03-29', crop: 'olive' },
  { name: 'garden-only', date: '2027-09-15', crop: 'garden' },
];

for (const { name, date, crop } of QUIET_DAYS) {
  test(name, async ({ app, page, t }) => {
    await app.open({ date, profile: { ...THREE_CROP_PROFILE, crops: [crop] } });
    await expect(page.getByText(t('today.summary.quiet'))).toBeVisible();
    await app.saveScreenshot(`today-${name}`);
  });
}

test('skeleton', async ({ app, page, t }) => {
  await page.route('**/bulletin?*', () => {});
  await app.open();
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await app.saveScreenshot('today-skeleton');
});

test('no bulletin', async ({ app, page, t }) => {
  await failRequests(page);
  await app.open();
  await expect(page.getByText(t('bulletin.empty.title'))).toBeVisible();
  await app.saveScreenshot('today-empty');
});

test('online, then offline', async ({ app, context, page, t }) => {
  await app.open();
  await waitForBulletin(page, t);
  await app.saveScreenshot('today');

  await context.setOffline(true);
  await expect(page.getByText(t('bulletin.offline'))).toBeVisible();
  await app.saveScreenshot('today-offline');
});

test('server error, then refreshing', async ({ app, page, t }) => {
  await app.open();
  await waitForBulletin(page, t);
  await failRequests(page);
  await page.reload();
  await expect(page.getByText(t('bulletin.requestFailed'))).toBeVisible();
  await app.saveScreenshot('today-server-error');

  await page.route('**/bulletin?*', () => {});
  await app.pressControl('button', t('common.retry'));
  await app.saveScreenshot('today-refreshing');
});

test('stale', async ({ app, page, t }) => {
  await app.transformBulletin(bulletin => ({ ...bulletin, issuedAt: '2027-01-13T04:30:00Z' }));
  await app.open({ date: '2027-01-15' });
  await expect(page.getByText(t('bulletin.stale'))).toBeVisible();
  await app.saveScreenshot('today-stale');
});

test('missing data', async ({ app, page, t }) => {
  await app.transformBulletin(bulletin => ({
    ...bulletin,
    risks: bulletin.risks.filter(({ code }) => code !== 'downy_mildew'),
    hazards: bulletin.hazards.filter(({ type }) => type !== 'hail'),
  }));
  await app.open({ date: '2027-01-15' });
  await waitForBulletin(page, t);
  await app.saveScreenshot('today-missing-data');
});

test('outside the district', async ({ app, page, t }) => {
  await app.open({
    profile: { ...THREE_CROP_PROFILE, lat: 41.84, lon: 12.83, placeName: '41.84°, 12.83°' },
  });
  await expect(page.getByText(t('bulletin.outsideDistrict.title'))).toBeVisible();
  await app.saveScreenshot('today-outside-district');
});

test('error screen', async ({ app, page, t }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrThrow(key) {
      if (key === 'rugiada.profile') throw new Error('Simulated read failure');
      return getItem.call(this, key);
    };
  });
  await app.open();
  await expect(page.getByText(t('common.error.title'))).toBeVisible();
  await app.saveScreenshot('error-screen');
});
