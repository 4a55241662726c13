import { expect } from '@playwright/test';

export function getMapFrame(page) {
  return page.frameLocator('iframe');
}

export async function openMap(app, page, t) {
  await app.pressControl('button', t('setup.location.useMap'));
  await expect(page.getByRole('button', { name: t('map.zoomIn') })).toBeVisible();
}

/** Waits for the end of a zoom, which the scale bar identifies: `2 km` is zoom 12. */
export async function waitForScale(page, scaleText) {
  await expect(getMapFrame(page).getByText(scaleText, { exact: true })).toBeVisible();
}

/** Returns the page coordinates of the dot of a town whose label is shown. */
export async function getTownPoint(page, townName) {
  const frame = getMapFrame(page);
  const label = frame.locator('.label', { has: frame.getByText(townName, { exact: true }) });
  const { x, y, width, height } = await label.locator('.symbol').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps a town in the overview or at zoom 12; the map ends at zoom 12 in both cases. */
export async function tapTown(page, townName) {
  const { x, y } = await getTownPoint(page, townName);
  await page.touchscreen.tap(x, y);
  await waitForScale(page, '2 km');
}
