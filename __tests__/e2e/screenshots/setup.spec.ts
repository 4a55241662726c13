import { expect, test } from '../support/fixtures';

async function chooseTaurasi(app, page, t) {
  await app.pressControl('button', t('setup.location.chooseTown'));
  await page.getByRole('searchbox').fill('taurasi');
  await app.pressControl('button', 'Taurasi');
}

test('welcome and denied location', async ({ app, context, page, t }) => {
  await context.grantPermissions([]);
  await app.open({ profile: null });
  await expect(page.getByText(t('setup.location.title'))).toBeVisible();
  await app.saveScreenshot('setup-welcome');

  await app.pressControl('button', t('setup.location.useGps'));
  await expect(page.getByText(t('setup.location.denied.title'))).toBeVisible();
  await app.saveScreenshot('setup-location-denied', { isFullLength: true });
});

test('locating and position timeout', async ({ app, context, page, t }) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.clock.install();
  await app.open({ profile: null });

  await app.pressControl('button', t('setup.location.useGps'));
  await app.saveScreenshot('setup-locating');
  await page.clock.fastForward(20_000);
  await expect(page.getByText(t('setup.location.unavailable.title'))).toBeVisible();
  await app.saveScreenshot('setup-position-timeout', { isFullLength: true });
});

test('municipality list', async ({ app, page, t }) => {
  await app.open({ profile: null });
  await app.pressControl('button', t('setup.location.chooseTown'));
  await app.saveScreenshot('setup-towns');

  await page.getByRole('searchbox').fill('Milano');
  await expect(page.getByText(t('setup.town.noMatch.title'))).toBeVisible();
  await app.saveScreenshot('setup-towns-no-match');
});

test('position outside the district and no crop chosen', async ({ app, context, page, t }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.8391, longitude: 12.8312 });
  await app.open({ profile: null });
  await app.pressControl('button', t('setup.location.useGps'));
  await app.pressControl('button', t('common.continue'));

  await expect(page.getByText(t('setup.crops.missing.crop'))).toBeVisible();
  await app.saveScreenshot('setup-outside-district-no-crop');
});

test('crops and varieties', async ({ app, page, t }) => {
  await app.open({ profile: null });
  await chooseTaurasi(app, page, t);
  for (const name of [t('terms.crop.vine'), 'Aglianico', 'Falanghina', t('terms.crop.olive')]) {
    await app.pressControl('checkbox', name);
  }
  await app.pressControl('button', t('common.continue'));
  await expect(page.getByText(t('setup.crops.missing.olive'))).toBeVisible();
  await app.saveScreenshot('setup-no-variety');

  await app.pressControl('checkbox', 'Ravece');
  await app.saveScreenshot('setup-crops', { isFullLength: true });
});

test('notification choice', async ({ app, page, t }) => {
  await app.open({ profile: null, storedValues: { browserNotificationPermission: 'denied' } });
  await chooseTaurasi(app, page, t);
  await app.pressControl('checkbox', t('terms.crop.garden'));
  await app.pressControl('button', t('common.continue'));
  await app.saveScreenshot('setup-notifications');

  await app.pressControl('button', t('setup.notifications.allow'));
  await expect(page.getByText(t('setup.notifications.denied.title'))).toBeVisible();
  await app.saveScreenshot('setup-notifications-denied');
});
