import { createProfileFixture } from '../../support/mobile/bulletinFixtures';
import { expect, test } from '../support/fixtures';

/** On 11 May, when the simulated weather has an infection on the next day. */
const STATES = [
  { name: 'none', status: 'none', treatmentDates: [] },
  {
    name: 'protected',
    status: 'protected',
    treatmentDates: ['2027-05-09', '2027-04-30'],
    rainByDate: { '2027-05-10': 4 },
  },
  {
    name: 'expiring',
    status: 'expiring',
    treatmentDates: ['2027-05-07'],
    rainByDate: { '2027-05-08': 13 },
  },
  {
    name: 'renew-after-rain',
    status: 'expiring',
    treatmentDates: ['2027-05-11'],
    rainByDate: { '2027-05-12': 24 },
  },
  {
    name: 'washed-off',
    status: 'washed_off',
    treatmentDates: ['2027-05-07'],
    rainByDate: { '2027-05-08': 26 },
  },
  {
    name: 'expired-no-block',
    status: 'expired',
    treatmentDates: ['2027-05-03'],
    windowOverrides: { verdict: 'no', limitingFactor: 'wind', windGustKmh: 28 },
  },
  {
    name: 'expired-no-infection',
    status: 'expired',
    treatmentDates: ['2027-05-03'],
    riskOverrides: { level: 0, score: 5, isCopperAdvised: false, eventStartsAt: null },
  },
  {
    name: 'unknown',
    status: 'unknown',
    treatmentDates: ['2027-05-09'],
    rainByDate: { '2027-05-10': null },
    riskOverrides: { lastInfectionDate: '2027-05-06' },
  },
];

function applyState(bulletin, { rainByDate, windowOverrides, riskOverrides }) {
  const rainMmByDate = { '2027-05-12': 12, ...rainByDate };
  const applyRain = day => ({
    ...day,
    rainMm: day.date in rainMmByDate ? rainMmByDate[day.date] : 0,
  });
  return {
    ...bulletin,
    weatherHistory: bulletin.weatherHistory.map(applyRain),
    forecast: bulletin.forecast.map(applyRain),
    hazards: bulletin.hazards.map(hazard => ({ ...hazard, level: 0 })),
    treatmentWindows: bulletin.treatmentWindows.map(window => ({ ...window, ...windowOverrides })),
    risks: bulletin.risks.map(risk =>
      risk.code === 'downy_mildew' ? { ...risk, lastInfectionDate: null, ...riskOverrides } : risk
    ),
  };
}

for (const { name, status, treatmentDates, ...state } of STATES) {
  test(name, async ({ app, page, t }) => {
    await app.transformBulletin(bulletin => applyState(bulletin, state));
    await app.open({ profile: createProfileFixture(), storedValues: { treatmentDates } });
    await expect(page.getByText(t('today.hazards.title'))).toBeVisible();
    await app.saveScreenshot(`copper-${name}-today`);

    await app.pressControl('tab', t('common.tabs.Crops'));
    const statusTag = page.getByText(t(`copper.status.${status}`), { exact: true });
    await statusTag.evaluate(element => {
      element.style.scrollMarginTop = '40px';
      element.scrollIntoView();
    });
    await app.saveScreenshot(`copper-${name}-card`);
  });
}

test('treatment form', async ({ app, page, t }) => {
  await app.open();
  await app.pressControl('tab', t('common.tabs.Crops'));
  await app.pressControl('button', t('copper.record'));
  await expect(page.getByText(t('copper.form.title'))).toBeVisible();
  await app.saveScreenshot('copper-form');
});
