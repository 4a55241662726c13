import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import {
  chooseGalleryFile,
  createCameraJpeg,
  fillRequiredFields,
  openReportForm,
} from '../support/reportSteps';

function createStoredReportFixture(overrides) {
  return {
    localId: randomUUID(),
    serverId: null,
    category: 'disease_symptom',
    crop: 'vine',
    severity: 2,
    photoUri: null,
    latRounded: 41.26,
    lonRounded: 14.6,
    observedAt: '2027-05-06T08:10:00.000Z',
    status: 'failed',
    failureReason: null,
    attempts: 0,
    nextAttemptAt: null,
    mayBeOnServer: false,
    isDeleted: false,
    ...overrides,
  };
}

const STORED_REPORTS = [
  {
    status: 'sent',
    serverId: randomUUID(),
    mayBeOnServer: true,
    variety: 'aglianico',
    suspectedRiskCode: 'downy_mildew',
    note: 'Prime macchie nei filari bassi',
    observedAt: '2027-05-10T15:40:00.000Z',
  },
  {
    failureReason: 'unreachable',
    mayBeOnServer: true,
    crop: 'olive',
    variety: 'racioppella',
    suspectedRiskCode: 'peacock_spot',
    severity: 1,
  },
  { failureReason: 'daily_limit', category: 'frost_damage', crop: 'garden' },
  { failureReason: 'rejected', category: 'pest' },
].map(createStoredReportFixture);

function openWithReports(app, dailyCount = 0) {
  const dailyCounter = { date: '2027-05-11', count: dailyCount };
  const reports = { installId: randomUUID(), dailyCounter, reports: STORED_REPORTS };
  return app.open({ storedValues: { reports } });
}

async function openNearbyList(app, t) {
  await app.pressControl('tab', t('common.tabs.Reports'));
  await app.pressControl('tab', t('reports.list.nearby'));
}

test('empty list, validation and denied permissions', async ({ app, context, page, t }) => {
  await context.grantPermissions([]);
  await app.open();
  await app.pressControl('tab', t('common.tabs.Reports'));
  await app.saveScreenshot('reports-empty');

  await app.pressControl('button', t('reports.own.empty.action'));
  await app.pressControl('button', t('reports.form.submit'));
  await app.saveScreenshot('new-report-validation');

  await app.pressControl('button', t('reports.form.photo.camera'));
  await page.getByRole('textbox').fill('Macchie gialle sulle foglie basse. '.repeat(9));
  await app.pressControl('radio', t('reports.form.position.current'));
  await expect(page.getByText(t('reports.form.photo.denied.title'))).toBeVisible();
  await expect(page.getByText(t('setup.location.denied.title'))).toBeVisible();
  await app.saveScreenshot('new-report-denied-and-note-limit', { isFullLength: true });

  await app.pressControl('button', t('common.back'));
  await app.saveScreenshot('new-report-discard');
});

test('report written offline, statuses and deletion', async ({ app, context, page, t }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.2301, longitude: 14.6202 });
  await openWithReports(app);
  await openReportForm(app, t);
  await fillRequiredFields(app, t, 'disease_symptom');
  await app.pressControl('radio', t('terms.alertType.downy_mildew'));
  await app.saveScreenshot('new-report', { isFullLength: true });

  await app.pressControl('radio', t('reports.form.category.hail_damage'));
  await chooseGalleryFile(app, page, t, await createCameraJpeg());
  await page.getByRole('textbox').fill('Foglie strappate sul lato ovest');
  await app.pressControl('radio', t('reports.form.position.current'));
  await expect(page.getByText(t('reports.form.photo.privacy'))).toBeVisible();
  await app.saveScreenshot('new-report-photo', { isFullLength: true });

  await context.setOffline(true);
  await app.pressControl('button', t('reports.form.submit'));
  await expect(page.getByText(t('reports.form.savedOffline'))).toBeVisible();
  await app.saveScreenshot('reports-confirmation');
  await expect(page.getByText(t('reports.form.savedOffline'))).toBeHidden();
  await app.saveScreenshot('reports', { isFullLength: true });

  const title = t('terms.alertType.downy_mildew');
  await app.pressControl('button', t('reports.own.delete.label', { title }));
  await app.saveScreenshot('reports-delete');
  await app.pressControl('button', t('common.delete'));
  await app.pressControl('tab', t('reports.list.own'));
  await app.saveScreenshot('reports-withdrawal-pending');
});

test('daily limit', async ({ app, t }) => {
  await openWithReports(app, 10);
  await openReportForm(app, t);
  await app.saveScreenshot('new-report-daily-limit');
});

test('nearby reports', async ({ app, context, page, t }) => {
  await app.open();
  await openNearbyList(app, t);
  await expect(page.getByText(/^\d+\skm$/).first()).toBeVisible();
  await app.saveScreenshot('nearby');

  await context.setOffline(true);
  await app.saveScreenshot('nearby-outdated');
});

test('nearby without reports', async ({ app, page, t }) => {
  await page.route('**/reports/nearby?*', async route =>
    route.fulfill({ response: await route.fetch(), json: [] })
  );
  await app.open();
  await openNearbyList(app, t);
  await expect(page.getByText(t('reports.nearby.empty.title'))).toBeVisible();
  await app.saveScreenshot('nearby-empty');
});

test('nearby loading, error and offline', async ({ app, context, page, t }) => {
  const pendingRoute = new Promise(resolve => page.route('**/reports/nearby?*', resolve));
  await app.open();
  await openNearbyList(app, t);
  await app.saveScreenshot('nearby-loading');

  await (await pendingRoute).abort();
  await expect(page.getByText(t('reports.nearby.error.title'))).toBeVisible();
  await app.saveScreenshot('nearby-error');

  await context.setOffline(true);
  await app.saveScreenshot('nearby-offline');
});

test('deleting all data', async ({ app, context, page, t }) => {
  await openWithReports(app);
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressControl('button', t('reports.deleteData.button'));
  await page.getByRole('checkbox').click();
  await app.saveScreenshot('delete-data');

  await context.setOffline(true);
  await app.pressControl('button', t('reports.deleteData.confirm'));
  await app.saveScreenshot('delete-data-withdrawal-failed');
});
