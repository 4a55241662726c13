import { PEST_CODES } from '@rugiada/contract';

import { expect, test } from '../support/fixtures';

for (const code of PEST_CODES) {
  test(code, async ({ app, page, t }) => {
    await app.open();
    await page.getByText(t(`terms.alertType.${code}`), { exact: true }).click();
    const guideHeading = page.getByRole('heading', { name: t(`symptoms.guides.${code}.title`) });
    await guideHeading.evaluate(element => element.scrollIntoView());

    await expect(guideHeading).toBeInViewport();
    await app.saveScreenshot(`symptoms-${code.replace('_', '-')}`);
  });
}
