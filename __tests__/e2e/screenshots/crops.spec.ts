import { OLIVE_CULTIVARS } from '@rugiada/contract';

import { createProfileFixture } from '../../support/mobile/bulletinFixtures';
import { expect, test } from '../support/fixtures';

const DATES_BY_MONTH = {
  january: '2027-01-15',
  march: '2027-03-24',
  may: '2027-05-11',
  september: '2027-09-15',
};

async function openCrop(app, t, crop) {
  await app.pressControl('tab', t('common.tabs.Crops'));
  await app.pressControl('tab', t(`terms.crop.${crop}`));
}

for (const [month, date] of Object.entries(DATES_BY_MONTH)) {
  test(`vineyard, olive grove and garden in ${month}`, async ({ app, t }) => {
    await app.open({ date });
    for (const crop of ['vine', 'olive', 'garden']) {
      await openCrop(app, t, crop);
      await app.saveScreenshot(`${crop}-${month}`, { isFullLength: true });
    }
  });
}

test('elapsed blocks and a selected block', async ({ app, page, t }) => {
  await app.open({ time: '13:00' });
  await openCrop(app, t, 'vine');

  await app.pressControl('button', new RegExp(`^${t('common.tomorrow')}, .*15`, 'i'));
  await page
    .getByText(t('crops.copper.title'))
    .evaluate(title => title.parentNode.scrollIntoView());

  await app.saveScreenshot('vine-selected-block');
});

test('no good block', async ({ app, page, t }) => {
  const marginalValues = { verdict: 'marginal', limitingFactor: 'wind', windGustKmh: 18 };
  await app.transformBulletin(bulletin => ({
    ...bulletin,
    treatmentWindows: bulletin.treatmentWindows.map(window =>
      window.verdict === 'good' ? { ...window, ...marginalValues } : window
    ),
  }));
  await app.open();
  await openCrop(app, t, 'vine');

  await expect(page.getByText(t('crops.copper.noGoodBlock.title'))).toBeVisible();
  await page
    .getByText(t('crops.copper.title'))
    .evaluate(title => title.parentNode.scrollIntoView());
  await app.saveScreenshot('vine-no-good-block');
});

test('single crop with four cultivars, susceptibility not documented', async ({ app, t }) => {
  const profile = createProfileFixture({ crops: ['olive'], oliveCultivars: OLIVE_CULTIVARS });
  await app.open({ date: '2027-09-15', profile });
  await app.pressControl('tab', t('common.tabs.Crops'));

  await app.pressControl('tab', 'Ortolana');

  await app.saveScreenshot('olive-undocumented', { isFullLength: true });
});

test('another month with nothing to transplant', async ({ app, page, t }) => {
  await app.open({ date: '2027-01-15' });
  await openCrop(app, t, 'garden');

  await app.pressControl('button', t('crops.garden.previousMonth'));

  await expect(page.getByText(t('crops.garden.list.transplant.empty'))).toBeVisible();
  await app.saveScreenshot('garden-other-month', { isFullLength: true });
});

test('no safe sowing window', async ({ app, page, t }) => {
  await app.transformBulletin(bulletin => ({
    ...bulletin,
    forecast: bulletin.forecast.map((day, index) =>
      index % 4 === 3 ? { ...day, nightMinimumC: -5 } : day
    ),
    gardenAdvice: bulletin.gardenAdvice.map(item => ({ ...item, safeFrom: null })),
  }));
  await app.open({ date: '2027-01-15' });
  await openCrop(app, t, 'garden');

  await expect(page.getByText(t('crops.garden.sowingWindow.closed'))).toBeVisible();
  await app.saveScreenshot('garden-no-safe-window', { isFullLength: true });
});

test('missing data', async ({ app, t }) => {
  await app.transformBulletin(bulletin => ({
    ...bulletin,
    phenology: [],
    risks: [],
    forecast: bulletin.forecast.slice(0, 3),
    treatmentWindows: bulletin.treatmentWindows.slice(0, 15),
  }));
  await app.open();
  for (const crop of ['vine', 'garden']) {
    await openCrop(app, t, crop);
    await app.saveScreenshot(`${crop}-missing-data`, { isFullLength: crop === 'vine' });
  }
});
