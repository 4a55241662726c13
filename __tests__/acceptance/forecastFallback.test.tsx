import { screen } from '@testing-library/react-native';

import { createBulletinFixture } from '../support/mobile/bulletinFixtures';
import { advanceTimers, pressControl, renderApp } from '../support/mobile/renderApp';
import { createTestDevice, serveBulletin } from '../support/mobile/testDevice';

const OPEN_METEO_RESPONSE = {
  daily: {
    time: ['2027-05-11', '2027-05-12', '2027-05-13'],
    temperature_2m_max: [14.2, 15, 16],
    temperature_2m_min: [2.1, 3, 4],
    precipitation_sum: [0.4, 0, 0],
    wind_gusts_10m_max: [18, 20, 22],
    relative_humidity_2m_mean: [71, 60, 55],
  },
};
const OPEN_METEO_VALUES = /Low 2°, high 14°, rain 0\.4 mm, gusts 18 km\/h, humidity 71%/;
const BULLETIN_VALUES = /Low 12°, high 23°/;
const BULLETIN_WITHOUT_FORECAST = createBulletinFixture({ forecast: [] });

/** Without `bulletin`, the bulletin request fails. */
async function openWeather({ bulletin, forecastStatus = 200, cachedBulletins } = {}) {
  const device = await createTestDevice({ cachedBulletins });
  if (bulletin) serveBulletin(device, bulletin);
  device.forecastServer.onGet('/v1/forecast').reply(forecastStatus, OPEN_METEO_RESPONSE);
  await renderApp(device);
  await pressControl('tab', 'Weather');
  return device;
}

function getFirstRow() {
  return screen.getByRole('button', { name: /^Tuesday 11 May/ });
}

describe('Open-Meteo fallback', () => {
  it('is not requested when the bulletin has a forecast', async () => {
    const device = await openWeather({ bulletin: createBulletinFixture() });

    expect(device.forecastServer.history).toHaveLength(0);
  });

  it('fills the 3-day tab when the bulletin has no forecast', async () => {
    await openWeather({ bulletin: BULLETIN_WITHOUT_FORECAST });

    expect(getFirstRow()).toHaveAccessibleName(OPEN_METEO_VALUES);
  });

  it('fills the 3-day tab when there is no bulletin', async () => {
    await openWeather();

    expect(getFirstRow()).toHaveAccessibleName(OPEN_METEO_VALUES);
    expect(screen.getByRole('alert')).toHaveTextContent(/hazards are not available/);
  });

  it('does not fill the 7-day tab', async () => {
    await openWeather();

    await pressControl('tab', '7 days');

    expect(screen.getByText('No bulletin yet – check connection')).toBeVisible();
  });

  it('is not requested again with each automatic retry of the bulletin', async () => {
    const device = await openWeather();

    await advanceTimers(130_000);

    expect(device.forecastServer.history).toHaveLength(1);
  });

  it('is replaced by the bulletin when the server recovers', async () => {
    const device = await openWeather();
    serveBulletin(device, createBulletinFixture());

    await pressControl('button', 'Retry');

    expect(getFirstRow()).toHaveAccessibleName(BULLETIN_VALUES);
  });
});

describe('Open-Meteo failure', () => {
  it('shows the days of an earlier cached bulletin', async () => {
    await openWeather({
      bulletin: BULLETIN_WITHOUT_FORECAST,
      forecastStatus: 503,
      cachedBulletins: [createBulletinFixture({ validDate: '2027-05-10' })],
    });

    expect(getFirstRow()).toHaveAccessibleName(BULLETIN_VALUES);
    expect(screen.getByRole('alert')).toHaveTextContent(/comes from an older bulletin/);
  });

  it('ignores the cached bulletin of another cell', async () => {
    await openWeather({
      bulletin: BULLETIN_WITHOUT_FORECAST,
      forecastStatus: 503,
      cachedBulletins: [createBulletinFixture({ cellId: '4100_1495' })],
    });

    expect(getFirstRow()).toHaveAccessibleName(/Low –, high –/);
  });

  it('shows the empty state when there is no bulletin', async () => {
    await openWeather({ forecastStatus: 503 });

    expect(screen.getByText('No bulletin yet – check connection')).toBeVisible();
  });

  it('repeats the request on Retry', async () => {
    const device = await openWeather({ bulletin: BULLETIN_WITHOUT_FORECAST, forecastStatus: 503 });
    device.forecastServer.onGet('/v1/forecast').reply(200, OPEN_METEO_RESPONSE);

    await pressControl('button', 'Retry');

    expect(getFirstRow()).toHaveAccessibleName(OPEN_METEO_VALUES);
  });
});
