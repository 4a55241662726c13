import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import {
  chooseGalleryFile,
  createCameraJpeg,
  fillRequiredFields,
  openReportForm,
} from './support/reportSteps';

/** A start time that no other file uses gives these tests their own database. */
const SERVER_OPTIONS = { time: '16:20' };

/** Each test uses a different category, because they can share one server. */
async function countFarmReports(server, category) {
  const response = await fetch(`${server.url}/reports/nearby?lat=41.26&lon=14.6&radiusKm=1`);
  const reports = await response.json();
  return reports.filter(report => report.category === category && report.distanceKm === 0).length;
}

test('queues a hail report while offline and sends it after reconnecting', async ({
  app,
  context,
  page,
  t,
}) => {
  const server = await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);
  await context.setOffline(true);

  await fillRequiredFields(app, t, 'hail_damage');
  await app.pressControl('button', 'Send report');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await countFarmReports(server, 'hail_damage')).toBe(1);
});

test('stores a report once when its response is lost and the app is reopened', async ({
  app,
  page,
  t,
}) => {
  const server = await app.open(SERVER_OPTIONS);
  await page.route('**/reports', route => route.fetch().then(() => route.abort()), { times: 1 });
  await openReportForm(app, t);
  await fillRequiredFields(app, t, 'frost_damage');
  await app.pressControl('button', 'Send report');
  await expect(page.getByText(/^Next try at/)).toBeVisible();

  await page.reload();
  await app.pressControl('tab', 'Reports');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await countFarmReports(server, 'frost_damage')).toBe(1);
});

test('removes a deleted report from the server', async ({ app, page, t }) => {
  const server = await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);
  await fillRequiredFields(app, t, 'other');
  await app.pressControl('button', 'Send report');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await app.pressControl('button', 'Delete: Other problem');
  await app.pressControl('button', 'Delete');

  await expect.poll(() => countFarmReports(server, 'other')).toBe(0);
});

test('resizes a photo to 1280 px, upright and without metadata', async ({ app, page, t }) => {
  await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);

  await chooseGalleryFile(app, page, t, await createCameraJpeg());

  const dataUrl = await page.locator('img[src^="data:image/jpeg"]').getAttribute('src');
  const metadata = await sharp(Buffer.from(dataUrl.split(',')[1], 'base64')).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 853, height: 1280 });
  expect(metadata.exif).toBeUndefined();
});

test('uploads a report with its photo', async ({ app, page, t }) => {
  await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);
  await fillRequiredFields(app, t, 'disease_symptom');
  await chooseGalleryFile(app, page, t, await createCameraJpeg());
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();

  const request = page.waitForRequest('**/reports');
  await app.pressControl('button', 'Send report');

  expect((await request).headers()['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('refuses a file that is not an image', async ({ app, page, t }) => {
  await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);

  await chooseGalleryFile(app, page, t, Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText('Photo not added');
});

test('scrolls to the first invalid field', async ({ app, page, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);
  await app.pressControl('radio', 'On my land');
  await expect(page.getByText('What did you see?')).not.toBeInViewport();

  await app.pressControl('button', 'Send report');

  await expect(page.getByText('Choose what you saw.')).toBeInViewport();
});

test('keeps the focused note in view when the keyboard shrinks the form', async ({
  app,
  page,
  t,
}) => {
  await app.open(SERVER_OPTIONS);
  await openReportForm(app, t);
  await app.pressControl('textbox', 'Note');

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.getByRole('textbox', { name: 'Note' })).toBeInViewport({ ratio: 1 });
});
