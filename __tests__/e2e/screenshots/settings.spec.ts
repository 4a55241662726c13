import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, t }) => {
  await app.open();
  await app.pressControl('tab', t('common.tabs.Settings'));
});

test('overview', async ({ app, page, t }) => {
  await expect(page.getByText(t('settings.farmSection'))).toBeVisible();
  await app.saveScreenshot('settings', { isFullLength: true });
});

const DETAIL_VIEWS = [
  { name: 'location', labelKey: 'settings.location' },
  { name: 'crops', labelKey: 'settings.crops', isFullLength: true },
  { name: 'language', labelKey: 'settings.language.label' },
  { name: 'theme', labelKey: 'settings.theme.label' },
  { name: 'about', labelKey: 'about.title', isFullLength: true },
];

for (const { name, labelKey, isFullLength } of DETAIL_VIEWS) {
  test(name, async ({ app, page, t }) => {
    await app.pressControl('button', new RegExp(`^${t(labelKey)}`));
    await expect(page.getByRole('heading', { name: t(labelKey), exact: true })).toBeVisible();
    await app.saveScreenshot(`settings-${name}`, { isFullLength });
  });
}
