import { fireEvent, screen } from '@testing-library/react-native';

import { createBulletinFixture } from '../support/mobile/bulletinFixtures';
import { advanceTimers, pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';
import { listRequests, startServices } from '../support/mobile/testDevice';

function renderFreshInstall() {
  return renderAppWithBulletin(createBulletinFixture(), { profile: null });
}

async function completeSetupWithAglianico() {
  await pressControl('checkbox', 'Vineyard');
  await pressControl('checkbox', 'Aglianico');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Not now');
}

describe('Setup', () => {
  it('shows four vineyard risks after location is denied and a town and Aglianico are chosen', async () => {
    const device = await renderFreshInstall();
    device.location.requestPermission.mockResolvedValue(false);

    await pressControl('button', 'Use my location');
    await pressControl('button', 'Choose your town');
    fireEvent.changeText(screen.getByLabelText('Search towns'), 'guardia');
    await pressControl('button', 'Guardia Sanframondi');
    await completeSetupWithAglianico();

    expect(screen.getByRole('heading', { name: 'Vineyard' })).toBeVisible();
    expect(
      screen.getAllByRole('button', {
        name: /^(Downy mildew|Powdery mildew|Grey mould|Berry moth)/,
      })
    ).toHaveLength(4);
  });

  it('offers the town list when location is denied', async () => {
    const device = await renderFreshInstall();
    device.location.requestPermission.mockResolvedValue(false);

    await pressControl('button', 'Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(/Location not allowed. Choose your town/);
  });

  it('reports a position timeout after 20 s', async () => {
    const device = await renderFreshInstall();
    device.location.getPosition.mockReturnValue(new Promise(() => {}));

    await pressControl('button', 'Use my location');
    await advanceTimers(20_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Location not found/);
  });

  it('sends the GPS position rounded to two decimal places', async () => {
    const device = await renderFreshInstall();

    await pressControl('button', 'Use my location');
    await completeSetupWithAglianico();

    expect(listRequests(device, '/bulletin')[0].params).toEqual({
      lat: 41.26,
      lon: 14.6,
      lang: 'en',
    });
  });

  it('warns about a position outside the district', async () => {
    const device = await renderFreshInstall();
    device.location.getPosition.mockResolvedValue({ lat: 41.9, lon: 12.5 });

    await pressControl('button', 'Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(/calibrated for these hills/);
  });

  it('refuses to continue without a crop', async () => {
    await renderFreshInstall();
    await pressControl('button', 'Use my location');

    await pressControl('button', 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one crop.');
  });

  it('refuses to continue without a variety', async () => {
    await renderFreshInstall();
    await pressControl('button', 'Use my location');

    await pressControl('checkbox', 'Olive grove');
    await pressControl('button', 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one olive cultivar.');
  });

  it('stores crops in the order chosen', async () => {
    const device = await renderFreshInstall();
    await pressControl('button', 'Use my location');

    await pressControl('checkbox', 'Garden');
    await completeSetupWithAglianico();

    const { profile } = await startServices(device);
    expect(profile.getValue().crops).toEqual(['garden', 'vine']);
  });

  it('shows an error when the profile cannot be saved', async () => {
    const device = await renderFreshInstall();
    device.keyValueStorage.setItem.mockRejectedValue(new Error('Disk full'));

    await pressControl('button', 'Use my location');
    await completeSetupWithAglianico();

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  });
});
