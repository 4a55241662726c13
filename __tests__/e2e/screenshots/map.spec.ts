import { expect, test } from '../support/fixtures';
import { openMap, tapTown, waitForScale } from '../support/map';

/** Runs in the page. Discards the map document's messages, as if its process had hung. */
function blockDocumentMessages() {
  window.addEventListener('message', event => {
    if (event.source !== window) event.stopImmediatePropagation();
  });
}

test('overview and dropped pin', async ({ app, page, t }) => {
  await app.open({ profile: null });
  await openMap(app, page, t);
  await app.saveScreenshot('map-overview');

  await tapTown(page, 'Ariano Irpino');
  await app.saveScreenshot('map-pin');
});

test('pin outside the district', async ({ app, page, t }) => {
  await app.open({ profile: null });
  await openMap(app, page, t);
  await page.locator('iframe').tap({ position: { x: 90, y: 20 } });
  await waitForScale(page, '2 km');

  await expect(page.getByText(t('bulletin.outsideDistrict.title'))).toBeVisible();
  await app.saveScreenshot('map-outside-district');
});

test('saved position', async ({ app, page, t }) => {
  await app.open({ date: '2027-01-15' });
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressControl('button', new RegExp(`^${t('settings.location')}`));
  await openMap(app, page, t);
  await app.saveScreenshot('map-saved-position');

  await app.pressControl('button', t('map.zoomIn'));
  await waitForScale(page, '1 km');
  await app.saveScreenshot('map-maximum-zoom');
});

test('loading and load failure', async ({ app, page, t }) => {
  await page.addInitScript(blockDocumentMessages);
  await page.clock.install();
  await app.open({ profile: null });
  await app.pressControl('button', t('setup.location.useMap'));
  await expect(page.getByText(t('map.loading'))).toBeVisible();
  await app.saveScreenshot('map-loading');

  await expect(async () => {
    await page.clock.fastForward(15_000);
    expect(await page.getByText(t('map.error.title')).isVisible()).toBe(true);
  }).toPass();
  await app.saveScreenshot('map-error');
});
