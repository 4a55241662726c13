import { PEST_CODES } from '@rugiada/contract';

import { expect, test } from '../support/fixtures';

for (const code of PEST_CODES) {
  test(code, async ({ app, page, t }) => {
    await app.open();
    await page.getByText(t(`terms.alertType.${code}`), { exact: true }).click();
    const reportButton = page.getByRole('button', { name: t(`symptoms.guides.${code}.report`) });
    await reportButton.scrollIntoViewIfNeeded();

    await expect(reportButton).toBeInViewport();
    await app.saveScreenshot(`symptoms-${code.replace('_', '-')}`);
  });
}
