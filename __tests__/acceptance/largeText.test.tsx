import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createBulletinFixture, createHazardFixture } from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } }));

describe('200% font scale', () => {
  it('shows every hazard on Today without horizontal scrolling', async () => {
    const changedHazards = ['hail', 'wind'].map(type => createHazardFixture({ type, level: 1 }));

    await renderAppWithBulletin(createBulletinFixture({ changedHazards }));

    expect(screen.getAllByRole('button', { name: /^(Hail|Strong wind)/ })).toHaveLength(2);
    expect(screen.UNSAFE_queryByProps({ horizontal: true })).toBeNull();
  });

  it("scales a day's temperatures in full", async () => {
    await renderAppWithBulletin(createBulletinFixture());

    await pressControl('tab', 'Weather');

    expect(screen.getAllByText('12° / 23°')[0]).toHaveProp('maxFontSizeMultiplier', 2);
  });
});
