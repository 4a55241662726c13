import { screen } from '@testing-library/react-native';

import {
  createBulletinFixture,
  createPhenologyFixture,
  createProfileFixture,
  createRiskFixture,
} from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

const ORTICE_WARNING = {
  variety: 'ortice',
  level: 2,
  title: 'Ortice: the fly is active',
  body: 'Check it first.',
};

async function openOliveGrove(bulletinOverrides, oliveCultivars = ['ravece']) {
  const profile = createProfileFixture({ crops: ['olive'], oliveCultivars });
  await renderAppWithBulletin(createBulletinFixture(bulletinOverrides), { profile });
  await pressControl('tab', 'Crops');
}

describe('Olive grove', () => {
  it('shows three risks for Ravece, each with a susceptibility note', async () => {
    const susceptibility = { factor: 1.2, note: 'More susceptible than average' };
    await openOliveGrove({
      changedRisks: [createRiskFixture({ code: 'olive_fly', susceptibility })],
    });

    expect(screen.getByRole('button', { name: /^Olive fly/ })).toHaveTextContent(
      /More susceptible than average: × 1\.2/
    );
    expect(screen.getByRole('button', { name: /^Peacock spot/ })).toHaveTextContent(
      /Less susceptible than average: × 0\.9/
    );
    expect(screen.getByRole('button', { name: /^Olive knot/ })).toHaveTextContent(
      /Less susceptible than average: × 0\.9/
    );
  });

  it('names pit hardening as the stage', async () => {
    await openOliveGrove({
      phenology: [
        createPhenologyFixture({
          variety: 'ravece',
          stage: 'fruit_set',
          substage: 'pit_hardening',
        }),
      ],
    });

    expect(screen.getByText('Pit hardening')).toBeVisible();
  });

  it('shows the warning of the selected cultivar', async () => {
    await openOliveGrove({ cultivarWarnings: [ORTICE_WARNING] }, ['ravece', 'ortice']);

    await pressControl('tab', 'Ortice');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Ortice: the fly is active. Check it first.'
    );
  });

  it('omits the warnings of other cultivars', async () => {
    await openOliveGrove({ cultivarWarnings: [ORTICE_WARNING] });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens Risk detail for the selected cultivar', async () => {
    await openOliveGrove({}, ['ravece', 'ortice']);
    await pressControl('tab', 'Ortice');

    await pressControl('button', /^Olive fly/);

    expect(screen.getByRole('heading', { name: 'Olive grove · Ortice' })).toBeOnTheScreen();
  });
});
