import { expect, test } from './support/fixtures';
import { getMapFrame, getTownPoint, openMap, tapTown, waitForScale } from './support/map';

async function finishSetup(app) {
  await app.pressControl('button', 'Confirm location');
  await app.pressControl('checkbox', 'Garden');
  await app.pressControl('button', 'Continue');
  await app.pressControl('button', 'Not now');
}

/** Runs in the map document. */
function listOverlappingNames(elements) {
  const boxes = elements.map(element => element.getBoundingClientRect());
  const hasOverlap = box =>
    boxes.some(
      other =>
        other !== box &&
        box.left < other.right &&
        other.left < box.right &&
        box.top < other.bottom &&
        other.top < box.bottom
    );
  return elements
    .filter((_, index) => hasOverlap(boxes[index]))
    .map(element => element.textContent);
}

test.beforeEach(async ({ app, page, t }) => {
  await app.open({ profile: null });
  await openMap(app, page, t);
});

test('reaches Today after a pin is dropped and confirmed', async ({ app, page }) => {
  await tapTown(page, 'Ariano Irpino');
  await finishSetup(app);

  await expect(page.getByRole('button', { name: /^Garden frost/ })).toBeVisible();
  await expect(page.getByText('Ariano Irpino')).toBeVisible();
});

test('warns about a pin outside the district and still shows a bulletin', async ({ app, page }) => {
  await tapTown(page, 'Campobasso');
  await expect(page.getByRole('alert')).toContainText('Outside Sannio and Irpinia');
  await finishSetup(app);

  await expect(page.getByRole('button', { name: /^Garden frost/ })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Outside Sannio and Irpinia');
});

for (const townName of ['Campobasso', 'Salerno']) {
  test(`keeps a pin at ${townName} in view when the warning shortens the map`, async ({ page }) => {
    await tapTown(page, townName);

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(getMapFrame(page).locator('.pin')).toBeInViewport({ ratio: 1 });
  });
}

test('moves the pin to a second tap', async ({ page }) => {
  await tapTown(page, 'Benevento');
  await tapTown(page, 'Pietrelcina');

  await expect(page.getByText('Pietrelcina')).toBeVisible();
  await expect(getMapFrame(page).locator('.pin')).toHaveCount(1);
});

test('moves the pin by dragging', async ({ page }) => {
  await tapTown(page, 'Benevento');
  await getMapFrame(page).locator('.pin').hover();
  const { x, y } = await getTownPoint(page, 'Pietrelcina');

  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('Pietrelcina')).toBeVisible();
});

test('draws tiles without a network', async ({ context, page }) => {
  await context.setOffline(true);
  await tapTown(page, 'Benevento');

  await expect(getMapFrame(page).locator('.stored-tile').last()).toHaveCSS(
    'background-image',
    /^url\("data:image\/webp/
  );
});

test('shows no overlapping names at any zoom', async ({ app, page }) => {
  await tapTown(page, 'Avellino');
  await app.pressControl('button', 'Zoom in');
  const names = getMapFrame(page).locator('.name');

  for (const scaleText of ['1 km', '2 km', '5 km', '10 km']) {
    await waitForScale(page, scaleText);
    expect(await names.count()).toBeGreaterThan(10);
    expect(await names.evaluateAll(listOverlappingNames)).toEqual([]);
    await app.pressControl('button', 'Zoom out');
  }
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  expect(await names.evaluateAll(listOverlappingNames)).toEqual([]);
});
