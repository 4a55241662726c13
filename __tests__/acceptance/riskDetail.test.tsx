import { screen } from '@testing-library/react-native';

import {
  createBulletinFixture,
  createProfileFixture,
  createRiskFixture,
} from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

async function openRiskDetail(riskName, riskOverrides) {
  const bulletin = createBulletinFixture({ changedRisks: [createRiskFixture(riskOverrides)] });
  await renderAppWithBulletin(bulletin, {
    profile: createProfileFixture({ crops: ['vine', 'olive', 'garden'] }),
  });
  await pressControl('button', riskName);
}

describe('Risk detail', () => {
  it.each([
    ['Downy mildew', 'downy_mildew'],
    ['Powdery mildew', 'powdery_mildew'],
    ['Grey mould', 'botrytis'],
    ['Berry moth', 'berry_moth'],
    ['Olive fly', 'olive_fly'],
    ['Peacock spot', 'peacock_spot'],
    ['Olive knot', 'olive_knot'],
    ['Garden frost', 'garden_frost'],
  ])('shows a factor of %s with its value, threshold and met flag', async (riskName, code) => {
    const factor = {
      name: 'Mean temperature',
      value: 16.4,
      unit: '°C',
      threshold: 10,
      comparison: 'at_least',
      met: true,
    };

    await openRiskDetail(riskName, { code, factors: [factor] });

    expect(screen.getByText('16.4 °C')).toBeVisible();
    expect(screen.getByText('Threshold: 10 °C')).toBeVisible();
    expect(screen.getByText('Met')).toBeVisible();
  });

  it('shows the recommended action', async () => {
    await openRiskDetail('Berry moth', { code: 'berry_moth', action: 'Check the traps.' });

    expect(screen.getByText('Check the traps.')).toBeVisible();
  });

  it('describes the trend to screen readers, with its gaps', async () => {
    await openRiskDetail('Downy mildew', { trend: [10, 80, ...Array(12).fill(null)] });

    expect(
      screen.getByLabelText(/^today: Low, tomorrow: Very high, Thursday: No data/)
    ).toBeVisible();
  });

  it("shows an olive cultivar's susceptibility note", async () => {
    await openRiskDetail('Olive fly', {
      code: 'olive_fly',
      susceptibility: { factor: 0.85, note: 'Less susceptible' },
    });

    expect(screen.getByText('Less susceptible: × 0.85')).toBeVisible();
  });

  it('says that nearby reports raised the score', async () => {
    await openRiskDetail('Downy mildew', {
      reportAdjustment: { reportCount: 3, scoreIncrease: 8 },
    });

    expect(screen.getByText(/^3 reports nearby.*\+8/)).toBeVisible();
  });
});
