import { screen } from '@testing-library/react-native';

import { createBulletinFixture, createProfileFixture } from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

async function openCrops(profileOverrides) {
  const profile = createProfileFixture(profileOverrides);
  await renderAppWithBulletin(createBulletinFixture(), { profile });
  await pressControl('tab', 'Crops');
}

async function deselectInSettings(checkboxName) {
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Crops and varieties/);
  await pressControl('checkbox', checkboxName);
  await pressControl('button', 'Save');
  await pressControl('tab', 'Crops');
}

describe('Crop selection', () => {
  it('starts on the first crop of the profile', async () => {
    await openCrops({ crops: ['olive', 'vine'] });

    expect(screen.getByRole('tab', { name: 'Olive grove' })).toBeSelected();
  });

  it('shows a title in place of the segments for a single crop', async () => {
    await openCrops({ crops: ['vine'] });

    expect(screen.queryByRole('tab', { name: 'Vineyard' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
  });

  it('selects the crop of a Today card each time that it is pressed', async () => {
    await openCrops({ crops: ['vine', 'olive'] });
    await pressControl('tab', 'Today');
    await pressControl('button', /^Olive grove/);
    await pressControl('tab', 'Vineyard');

    await pressControl('tab', 'Today');
    await pressControl('button', /^Olive grove/);

    expect(screen.getByRole('tab', { name: 'Olive grove' })).toBeSelected();
  });

  it('falls back to the first crop when Settings removes the selected one', async () => {
    await openCrops({ crops: ['vine', 'olive', 'garden'] });
    await pressControl('tab', 'Garden');

    await deselectInSettings('Garden');

    expect(screen.getByRole('tab', { name: 'Vineyard' })).toBeSelected();
  });

  it('falls back to the first variety when Settings removes the selected one', async () => {
    await openCrops({ grapeVarieties: ['aglianico', 'syrah'] });
    await pressControl('tab', 'Syrah');

    await deselectInSettings('Syrah');

    expect(screen.getByRole('tab', { name: 'Aglianico' })).toBeSelected();
  });
});
