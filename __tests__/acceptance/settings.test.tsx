import { screen } from '@testing-library/react-native';

import { createBulletinFixture, createProfileFixture } from '../support/mobile/bulletinFixtures';
import { pressControl, renderApp, renderAppWithBulletin } from '../support/mobile/renderApp';
import { listRequests } from '../support/mobile/testDevice';

async function openSetting(name, deviceOptions) {
  const device = await renderAppWithBulletin(createBulletinFixture(), deviceOptions);
  await pressControl('tab', 'Settings');
  await pressControl('button', name);
  return device;
}

describe('Settings', () => {
  it('fetches the bulletin of a new location', async () => {
    const device = await openSetting('Location');

    await pressControl('button', 'Choose your town');
    await pressControl('button', 'Airola');

    expect(listRequests(device, '/bulletin').at(-1).params).toMatchObject({
      lat: 41.06,
      lon: 14.56,
    });
  });

  it('saves an added crop', async () => {
    await openSetting('Crops and varieties');

    await pressControl('checkbox', 'Garden');
    await pressControl('button', 'Save');

    expect(screen.getByText('Vineyard, garden')).toBeVisible();
  });

  it('saves a new crop order', async () => {
    await openSetting('Crops and varieties', {
      profile: createProfileFixture({ crops: ['vine', 'garden'] }),
    });

    await pressControl('button', 'Move to the top: Garden');
    await pressControl('button', 'Save');

    expect(screen.getByText('Garden, vineyard')).toBeVisible();
  });

  it('translates the app when the language changes', async () => {
    await openSetting('Language');

    await pressControl('radio', 'Italiano');

    expect(screen.getByRole('heading', { name: 'Opzioni' })).toBeVisible();
  });

  it('fetches the bulletin again when the language changes', async () => {
    const device = await openSetting('Language');

    await pressControl('radio', 'Italiano');

    expect(listRequests(device, '/bulletin').at(-1).params.lang).toBe('it');
  });

  it('keeps the dark theme after a restart', async () => {
    const device = await openSetting('Theme');
    await pressControl('radio', 'Dark');

    screen.unmount();
    await renderApp(device);

    expect(screen.getByRole('heading', { name: 'Vineyard' })).toHaveStyle({ color: '#f1f5f9' });
  });

  it('links to the official warnings in About', async () => {
    await openSetting('About and sources');

    expect(screen.getByRole('link', { name: 'Campania Civil Protection' })).toBeVisible();
  });
});
