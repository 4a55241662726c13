import { expect, test } from './support/fixtures';

async function openCopperWindowsFromRiskDetail(app) {
  await app.pressControl('tab', 'Today');
  await app.pressControl('button', /^Downy mildew/);
  await app.pressControl('button', 'See the copper windows');
}

test('Risk detail scrolls the Vineyard screen to the copper table', async ({ app, page }) => {
  await app.open();

  await openCopperWindowsFromRiskDetail(app);

  await expect(page.getByRole('heading', { name: 'Copper windows' })).toBeInViewport();
});

test('a repeated request scrolls to the copper table again', async ({ app, page }) => {
  const tableTitle = page.getByRole('heading', { name: 'Copper windows' });
  await app.open();
  await openCopperWindowsFromRiskDetail(app);
  await expect(page.getByText(/^Always follow the product label/)).toBeInViewport();
  await app.pressControl('tab', 'Falanghina');
  await expect(tableTitle).not.toBeInViewport();

  await openCopperWindowsFromRiskDetail(app);

  await expect(tableTitle).toBeInViewport();
});

test('a copper block is a 44 pt touch target in a 320 pt window', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await app.pressControl('tab', 'Crops');

  const box = await page.getByRole('button', { name: /^Today, 6:00–9:00/ }).boundingBox();

  expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
});
