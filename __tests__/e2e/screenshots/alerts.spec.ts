import { expect, test, THREE_CROP_PROFILE } from '../support/fixtures';

const NOTIFIED_PROFILE = { ...THREE_CROP_PROFILE, deviceToken: 'token-1' };
const DENIED_PERMISSION = { browserNotificationPermission: 'denied' };

const HAIL_BODIES = {
  en: 'Put up the nets before Monday’s storms.',
  it: 'Stendi le reti prima dei temporali di lunedì.',
};

function createReadEntry(t, locale) {
  const language = locale.slice(0, 2);
  return {
    alert: {
      type: 'hail',
      level: 2,
      date: '2027-05-03',
      crop: null,
      variety: null,
      title: t('terms.alertType.hail'),
      body: HAIL_BODIES[language],
    },
    cellId: '4125_1460',
    time: '2027-05-02T13:00:00.000Z',
    language,
    isRead: true,
  };
}

async function openUnreadAlerts(app, t) {
  await app.pressControl('button', new RegExp(`^${t('alerts.title')}, \\d`));
}

test('notification and unread count', async ({ app, page, t }) => {
  await app.open({ date: '2027-03-24', profile: NOTIFIED_PROFILE });
  const notification = page.getByRole('status').filter({ hasText: t('alerts.frost.nextNight') });
  await expect(notification).toBeVisible();
  await app.saveScreenshot('alerts-notification');

  await page.reload();
  await openUnreadAlerts(app, t);
  await app.saveScreenshot('alerts-frost');
});

test('read and unread alerts with permission denied', async ({ app, locale, t }) => {
  await app.open({
    storedValues: { ...DENIED_PERMISSION, alertInbox: [createReadEntry(t, locale)] },
  });
  await openUnreadAlerts(app, t);
  await app.saveScreenshot('alerts-list', { isFullLength: true });
});

test('empty list', async ({ app, page, t }) => {
  await app.open({ date: '2027-01-15', profile: NOTIFIED_PROFILE });
  await app.pressControl('button', t('alerts.title'));
  await expect(page.getByText(t('alerts.empty.title'))).toBeVisible();
  await expect(page.getByText(t('alerts.neverChecked'))).toBeHidden();
  await app.saveScreenshot('alerts-empty');
});

test('toggles with notifications off', async ({ app, t }) => {
  await app.open({ date: '2027-03-24' });
  await app.pressControl('tab', t('common.tabs.Settings'));
  await app.pressControl('switch', t('terms.alertType.dust'));
  await app.saveScreenshot('settings-notifications-off', { isFullLength: true });

  await app.pressControl('button', new RegExp(`^${t('alerts.settings.pests')}`));
  await app.pressControl('switch', t('terms.alertType.olive_knot'));
  await app.saveScreenshot('settings-pest-alerts', { isFullLength: true });
});

test('Settings with permission denied', async ({ app, page, t }) => {
  await app.open({ date: '2027-03-24', storedValues: DENIED_PERMISSION });
  await app.pressControl('tab', t('common.tabs.Settings'));
  await expect(page.getByText(t('alerts.denied.title'))).toBeVisible();
  await app.saveScreenshot('settings-notifications-denied');
});
