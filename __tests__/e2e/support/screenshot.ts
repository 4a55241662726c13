import { expect } from '@playwright/test';

/** The duration of a modal's fade-in, with a margin. */
const SETTLE_DELAY_MS = 400;

/** Runs in the page. Returns how much taller the window must be to show everything unscrolled. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]')
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}

/** Runs in the page. Returns the texts that are wider than their box or still hold a placeholder. */
function listDefectiveTexts() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .filter(
      element =>
        element.scrollWidth > element.clientWidth + 1 ||
        /\{\{|undefined|NaN/.test(element.textContent)
    )
    .map(element => element.textContent);
}

export async function saveScreenshot(page, filePath, { isFullLength }) {
  const viewport = page.viewportSize();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (isFullLength) {
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
  }
  await page.screenshot({ path: filePath });
  await page.setViewportSize(viewport);
  expect(await page.evaluate(listDefectiveTexts)).toEqual([]);
}
