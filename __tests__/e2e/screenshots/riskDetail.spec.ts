import { expect, test } from '../support/fixtures';

const STATES = [
  { name: 'high', date: '2027-05-11', code: 'downy_mildew' },
  { name: 'very-high-olive', date: '2027-09-15', code: 'olive_fly' },
  { name: 'medium', date: '2027-05-11', code: 'berry_moth' },
  { name: 'low', date: '2027-07-20', code: 'botrytis' },
  { name: 'out-of-season', date: '2027-01-15', code: 'powdery_mildew' },
  { name: 'garden-frost', date: '2027-03-24', code: 'garden_frost' },
  {
    name: 'reports-and-partial-trend',
    date: '2027-11-18',
    code: 'peacock_spot',
    transformRisk: risk => ({
      ...risk,
      reportAdjustment: { reportCount: 3, scoreIncrease: 8 },
      trend: risk.trend.map((score, index) => (index < 9 ? score : null)),
    }),
  },
  { name: 'no-data', date: '2027-05-11', code: 'olive_knot', transformRisk: () => [] },
];

for (const { name, date, code, transformRisk = risk => risk } of STATES) {
  test(name, async ({ app, page, t }) => {
    const riskName = t(`terms.alertType.${code}`);
    await app.transformBulletin(bulletin => ({
      ...bulletin,
      risks: bulletin.risks.flatMap(transformRisk),
    }));
    await app.open({ date });
    await page.getByText(riskName, { exact: true }).click();
    await expect(page.getByRole('heading', { name: riskName })).toBeVisible();
    await app.saveScreenshot(`risk-${name}`, { isFullLength: true });
  });
}
