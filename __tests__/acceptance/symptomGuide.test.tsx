import { screen } from '@testing-library/react-native';

import { createBulletinFixture, createProfileFixture } from '../support/mobile/bulletinFixtures';
import { pressControl, renderApp } from '../support/mobile/renderApp';
import { createTestDevice } from '../support/mobile/testDevice';

async function openRiskDetailOffline(riskName, language = 'en') {
  const device = await createTestDevice({
    profile: createProfileFixture({ crops: ['vine', 'olive', 'garden'] }),
    cachedBulletins: [createBulletinFixture()],
    isOnline: false,
    listSystemLanguages: () => [language],
  });
  await renderApp(device);
  await pressControl('button', riskName);
}

describe('symptom guide', () => {
  it('says where to look and what to look for without a connection', async () => {
    await openRiskDetailOffline('Downy mildew');

    expect(screen.getByText(/^Young leaves and bunches/)).toBeVisible();
    expect(screen.getByText(/^Yellow, oily spots on top of the leaf/)).toBeVisible();
  });

  it('describes both drawings to a screen reader', async () => {
    await openRiskDetailOffline('Downy mildew');

    expect(screen.getByRole('img', { name: 'Drawing: Top of the leaf: oil spots' })).toBeVisible();
    expect(screen.getByRole('img', { name: 'Drawing: Underside: white down' })).toBeVisible();
  });

  it.each([
    ['Peronospora', 'Come riconoscerla', 'L’ho vista: segnala'],
    ['Oidio', 'Come riconoscerlo', 'L’ho visto: segnala'],
    ['Occhio di pavone', 'Come riconoscerlo', 'L’ho visto: segnala'],
  ])('agrees with the Italian gender of %s', async (riskName, expectedTitle, expectedLabel) => {
    await openRiskDetailOffline(riskName, 'it');

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it.each([
    ['Powdery mildew', ['Disease', 'Vineyard', 'Aglianico', 'Powdery mildew']],
    ['Berry moth', ['Pest', 'Vineyard', 'Aglianico', 'Berry moth']],
    ['Olive fly', ['Pest', 'Olive grove', 'Ravece', 'Olive fly']],
    ['Olive knot', ['Disease', 'Olive grove', 'Ravece', 'Olive knot']],
  ])('opens a new report prefilled for %s', async (riskName, expectedChoices) => {
    await openRiskDetailOffline(riskName);

    await pressControl('button', 'I’ve seen it: report');

    const checkedChoices = screen.getAllByRole('radio', { checked: true });
    expect(checkedChoices.map(choice => choice.props.accessibilityLabel)).toEqual([
      ...expectedChoices,
      'On my land',
    ]);
  });

  it('is absent for garden frost', async () => {
    await openRiskDetailOffline('Garden frost');

    expect(screen.queryByText('How to recognise it')).toBeNull();
  });
});
