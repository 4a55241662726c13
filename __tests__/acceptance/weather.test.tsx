import { screen } from '@testing-library/react-native';

import {
  createBulletinFixture,
  createForecastDayFixture,
  createHazardFixture,
} from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

async function openWeather(bulletinOverrides) {
  await renderAppWithBulletin(createBulletinFixture(bulletinOverrides));
  await pressControl('tab', 'Weather');
}

describe('Weather', () => {
  it.each([3, 7, 14])('shows the forecast and hazards of %i days', async dayCount => {
    await openWeather();

    await pressControl('tab', `${dayCount} days`);

    expect(screen.getAllByRole('button', { name: /Low 12°, high 23°/ })).toHaveLength(dayCount);
    expect(screen.getAllByRole('button', { name: /^Hazards on .* All low$/ })).toHaveLength(
      dayCount
    );
  });

  it('shows the temperatures, rain, gusts and humidity of a day', async () => {
    await openWeather({ forecast: [createForecastDayFixture({ rainMm: 0.4 })] });

    expect(screen.getByRole('button', { name: /^Tuesday 11 May/ })).toHaveTextContent(
      /12°.*23°.*0\.4 mm.*19 km\/h.*64%/
    );
  });

  it('shows dashes for a day without a forecast', async () => {
    await openWeather({ forecast: [createForecastDayFixture()] });

    expect(screen.getByRole('button', { name: /^Wednesday 12 May/ })).toHaveAccessibleName(
      'Wednesday 12 May. Low –, high –, rain –, gusts –, humidity –'
    );
  });

  it('marks days 8 to 14 as a model estimate', async () => {
    await openWeather();

    await pressControl('tab', '14 days');

    const estimatedRows = screen.getAllByRole('button', { name: /Model estimate/ });
    expect(estimatedRows).toHaveLength(7);
    expect(estimatedRows[0]).toHaveAccessibleName(/^Tuesday 18 May/);
    expect(screen.getAllByText('model estimate')).toHaveLength(2);
  });

  it('lists the hazards of a grid column by severity', async () => {
    await openWeather({
      changedHazards: [
        createHazardFixture({ type: 'hail', level: 1 }),
        createHazardFixture({ type: 'wind', level: 3 }),
      ],
    });

    expect(screen.getByRole('button', { name: /^Hazards on Tuesday/ })).toHaveAccessibleName(
      'Hazards on Tuesday 11 May. Strong wind: Very high. Hail: Medium'
    );
  });

  it('does not report a hazard without a forecast as low', async () => {
    const hazards = createBulletinFixture().hazards.filter(({ type }) => type !== 'dust');
    await openWeather({ hazards });

    expect(screen.getByRole('button', { name: /^Hazards on Tuesday/ })).toHaveAccessibleName(
      'Hazards on Tuesday 11 May. Saharan dust: No data'
    );
  });

  it('credits Open-Meteo and Copernicus', async () => {
    await openWeather();

    expect(screen.getByRole('link', { name: 'Open-Meteo.com' })).toBeVisible();
    expect(screen.getByText(/Copernicus CAMS/)).toBeVisible();
  });
});
