import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';

import { createBulletinFixture } from '../support/mobile/bulletinFixtures';
import { advanceTimers, pressControl } from '../support/mobile/renderApp';
import { createTestDevice, serveBulletin } from '../support/mobile/testDevice';

async function renderAppWithFailedRead() {
  // React logs each error that reaches an error boundary.
  jest.spyOn(console, 'error').mockImplementation();
  const device = await createTestDevice();
  serveBulletin(device, createBulletinFixture());
  device.keyValueStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  render(<App services={createServices(device)} />);
  await advanceTimers();
}

describe('error screen', () => {
  it('appears instead of Setup when stored data cannot be read', async () => {
    await renderAppWithFailedRead();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  it('returns to Today on restart', async () => {
    await renderAppWithFailedRead();

    await pressControl('button', 'Restart');

    expect(await screen.findByRole('heading', { name: 'Vineyard' })).toBeVisible();
  });
});
