import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test, THREE_CROP_PROFILE } from './support/fixtures';

const NOTIFIED_PROFILE = { ...THREE_CROP_PROFILE, deviceToken: 'token-1' };

test("the server's frost alert notifies and opens the night's hazards", async ({ app, page }) => {
  await app.open({ date: '2027-03-24', profile: NOTIFIED_PROFILE });

  await app.pressControl('status', /^Frost from Wednesday night to Thursday/);

  await expect(page.getByRole('heading', { name: 'Hazards of the day' })).toBeVisible();
  await expect(page.getByText('25 March', { exact: true })).toBeVisible();
});

test('`npm run dev:simulate -- frost` produces a notification', async ({ app, page }) => {
  const firstPushResponse = page.waitForResponse('**/dev/pushes?*', { timeout: 0 });
  const server = await app.open({ date: '2027-01-15', profile: NOTIFIED_PROFILE });
  await firstPushResponse;

  const options = ['--lang', 'en', '--port', new URL(server.url).port];
  await promisify(execFile)('npm', ['run', 'dev:simulate', '--', 'frost', ...options]);

  await expect(page.getByRole('status', { name: 'Frost expected tonight (test)' })).toBeVisible();
});

test('Settings notices a permission granted in the system settings', async ({ app, page }) => {
  page.on('dialog', dialog => dialog.accept());
  await app.open({ date: '2027-03-24', storedValues: { browserNotificationPermission: 'denied' } });
  await app.pressControl('tab', 'Settings');

  await app.pressControl('button', 'Open phone settings');

  await expect(page.getByRole('status', { name: /^Frost/ })).toBeVisible();
  await expect(page.getByText('Your phone is blocking notifications.')).toBeHidden();
});
