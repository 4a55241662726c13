import { GARDEN_CROP_IDS } from '@rugiada/contract';
import { screen } from '@testing-library/react-native';

import { createBulletinFixture, createProfileFixture } from '../support/mobile/bulletinFixtures';
import {
  createForecastWithMinima,
  createGardenItemFixture,
} from '../support/mobile/gardenFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

const MARCH_ITEMS = [
  createGardenItemFixture({ month: 3 }),
  createGardenItemFixture({
    month: 3,
    cropId: 'onion',
    cropName: 'Onion',
    frostClass: 'hardy',
    action: 'transplant',
    sowingMethod: null,
  }),
];

async function openGarden(bulletinOverrides, time) {
  const profile = createProfileFixture({ crops: ['garden'] });
  await renderAppWithBulletin(createBulletinFixture(bulletinOverrides), { profile, time });
  await pressControl('tab', 'Crops');
}

async function selectMarch() {
  await pressControl('button', 'Previous month');
  await pressControl('button', 'Previous month');
}

describe('Garden calendar', () => {
  it('starts on the current month', async () => {
    await openGarden();

    expect(screen.getByRole('heading', { name: 'May' })).toBeVisible();
  });

  it('lists crops to sow and to transplant when the month is set to March', async () => {
    await openGarden({ gardenAdvice: MARCH_ITEMS });

    await selectMarch();

    expect(screen.getByRole('heading', { name: 'March' })).toBeVisible();
    expect(screen.getByLabelText('To sow')).toHaveTextContent(/^Carrot\s*In open ground$/);
    expect(screen.getByLabelText('To transplant')).toHaveTextContent(/^Onion\s*Tolerates cold$/);
  });

  it('says when a month has nothing to transplant', async () => {
    await openGarden({ gardenAdvice: MARCH_ITEMS });

    expect(screen.getByText('Nothing to transplant this month.')).toBeVisible();
  });

  it.each([
    ['2027-01-31', 'Next month', 'February'],
    ['2027-01-31', 'Previous month', 'December'],
    ['2027-12-31', 'Next month', 'January'],
  ])('on %s, "%s" selects %s', async (validDate, buttonName, expectedMonth) => {
    await openGarden({ validDate }, `${validDate}T07:30`);

    await pressControl('button', buttonName);

    expect(screen.getByRole('heading', { name: expectedMonth })).toBeVisible();
  });

  it('returns to the current month', async () => {
    await openGarden();
    await selectMarch();

    await pressControl('button', 'Back to the current month');

    expect(screen.getByRole('heading', { name: 'May' })).toBeVisible();
  });

  it('shows the date from which a crop is safe outdoors', async () => {
    await openGarden({ gardenAdvice: [createGardenItemFixture({ safeFrom: '2027-05-15' })] });

    expect(screen.getByRole('listitem')).toHaveTextContent(/From Sat 15/);
  });

  it('names the landrace of a crop', async () => {
    await openGarden({ gardenAdvice: [createGardenItemFixture({ landrace: 'Papaccella' })] });

    expect(screen.getByText('Traditional variety: Papaccella')).toBeVisible();
  });

  it('expands a long list', async () => {
    const cropIds = GARDEN_CROP_IDS.slice(0, 9);
    await openGarden({ gardenAdvice: cropIds.map(cropId => createGardenItemFixture({ cropId })) });

    await pressControl('button', 'Show 4 more');

    expect(screen.getAllByRole('listitem')).toHaveLength(9);
  });
});

describe('Garden frost', () => {
  it('advises protection for a minimum of 2 °C tonight', async () => {
    await openGarden({ forecast: createForecastWithMinima([8, 2]) });

    expect(screen.getByRole('alert')).toHaveTextContent(
      '2 °C tonight: cover your seedlings. Lay the fleece, ideally before sunset.'
    );
  });

  it('gives no advice for a minimum of 2.4 °C, and shows its decimal', async () => {
    await openGarden({ forecast: createForecastWithMinima([8, 2.4]) });

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('img', { name: 'Wednesday 12: low of 2.4°, no frost' })).toBeVisible();
  });

  it('names the evening before a later frost', async () => {
    await openGarden({ forecast: createForecastWithMinima([8, 8, 8, -1]) });

    expect(screen.getByRole('alert')).toHaveTextContent(/Cover your seedlings on Thursday/);
  });

  it('gives no advice for a night that has ended', async () => {
    await openGarden({ forecast: createForecastWithMinima([-1]) }, '2027-05-11T10:00');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    [[], 'No frost forecast for 7 nights'],
    [[8, 1, 2], 'No frost forecast from Friday 14'],
    [Array(14).fill(0), 'More frost to come: no safe week in sight'],
    [Array(14).fill(null), 'The forecast is missing: frost is possible'],
  ])('describes the sowing window for the minima %j as "%s"', async (minimaC, expectedText) => {
    await openGarden({ forecast: createForecastWithMinima(minimaC) });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
