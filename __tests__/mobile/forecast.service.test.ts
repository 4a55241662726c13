import { fetchFallbackForecast } from '@/services/forecast.service';

import { createTestDevice } from '../support/mobile/testDevice';

const POSITION = { lat: 40.95321, lon: 14.94876 };

const DAILY_VALUES = {
  time: ['2025-03-10'],
  temperature_2m_max: [14.2],
  temperature_2m_min: [2.1],
  precipitation_sum: [0.4],
  wind_gusts_10m_max: [18],
  relative_humidity_2m_mean: [71],
};

describe('fetchFallbackForecast', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
  });

  function fetchWithResponse(body) {
    device.forecastServer.onGet('/v1/forecast').reply(200, body);
    return fetchFallbackForecast(device.forecastClient, POSITION);
  }

  it('requests 3 days for the position rounded to two decimal places', async () => {
    await fetchWithResponse({ daily: DAILY_VALUES });

    expect(device.forecastServer.history[0].params).toEqual({
      latitude: 40.95,
      longitude: 14.95,
      daily:
        'temperature_2m_max,temperature_2m_min,precipitation_sum,wind_gusts_10m_max,relative_humidity_2m_mean',
      forecast_days: 3,
      timezone: 'auto',
    });
  });

  it('maps the daily arrays to forecast days', async () => {
    expect(await fetchWithResponse({ daily: DAILY_VALUES })).toEqual([
      {
        date: '2025-03-10',
        tMin: 2.1,
        tMax: 14.2,
        nightMinimumC: null,
        rainMm: 0.4,
        windGustKmh: 18,
        humidityPct: 71,
        weatherCondition: null,
        source: 'numeric',
      },
    ]);
  });

  it.each([
    ['null', [null]],
    ['an empty array', []],
    ['an absent variable', undefined],
  ])('maps %s to a null humidityPct', async (_, values) => {
    const [day] = await fetchWithResponse({
      daily: { ...DAILY_VALUES, relative_humidity_2m_mean: values },
    });

    expect(day.humidityPct).toBeNull();
  });

  it('rejects a response that is not a forecast', async () => {
    await expect(fetchWithResponse('<html>Sign in to Wi-Fi</html>')).rejects.toThrow(
      'expected object, received string'
    );
  });
});
