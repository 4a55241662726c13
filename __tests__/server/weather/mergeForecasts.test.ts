import { mergeForecasts } from '@rugiada/server/weather/mergeForecasts';
import { createEmptyWeatherHour } from '@rugiada/server/weather/weatherHour';

function mergeOneHour({ icon = {}, aifs = {}, ifs = {} }) {
  const createHours = values => [{ ...createEmptyWeatherHour(0), ...values }];
  const [hour] = mergeForecasts({
    icon: createHours(icon),
    aifs: createHours(aifs),
    ifs: createHours(ifs),
  });
  return hour;
}

it('takes each variable from the first of ICON, AIFS and IFS that has it', () => {
  const hour = mergeOneHour({
    icon: { temperatureC: 0 },
    aifs: { temperatureC: 2, relativeHumidityPct: 70 },
    ifs: { temperatureC: 3, relativeHumidityPct: 80, windGustKmh: 25 },
  });

  expect(hour).toMatchObject({ temperatureC: 0, relativeHumidityPct: 70, windGustKmh: 25 });
});

it.each([
  ['numeric', 'ICON', { icon: { temperatureC: 0 }, aifs: { temperatureC: 2 } }],
  ['ai', 'AIFS', { aifs: { temperatureC: 0 }, ifs: { temperatureC: 3 } }],
  ['numeric', 'IFS', { ifs: { temperatureC: 3 } }],
])('sets source to %s when the temperature is from %s', (expectedSource, _model, forecasts) => {
  expect(mergeOneHour(forecasts)).toMatchObject({ source: expectedSource });
});

it("keeps IFS's temperature and rain beside the smoothed values of AIFS", () => {
  const hour = mergeOneHour({
    aifs: { temperatureC: 2.4, precipitationMm: 1 },
    ifs: { temperatureC: -0.5, precipitationMm: 6 },
  });

  expect(hour).toMatchObject({
    temperatureC: 2.4,
    precipitationMm: 1,
    numericTemperatureC: -0.5,
    numericPrecipitationMm: 6,
  });
});

it('leaves the numeric values null for a dry hour that only AIFS has', () => {
  const hour = mergeOneHour({ aifs: { temperatureC: 2.4, precipitationMm: 0 } });

  expect(hour).toMatchObject({ numericTemperatureC: null, numericPrecipitationMm: null });
});

it.each([96, 99])('keeps hail code %i from ICON', weatherCode => {
  expect(mergeOneHour({ icon: { weatherCode } })).toMatchObject({ weatherCode });
});

it.each([96, 99])('reads code %i from IFS as a thunderstorm without hail', weatherCode => {
  expect(mergeOneHour({ ifs: { weatherCode } })).toMatchObject({ weatherCode: 95 });
});

it('returns the hours of all models in time order', () => {
  const hours = mergeForecasts({
    icon: [],
    aifs: [createEmptyWeatherHour(10_800_000)],
    ifs: [createEmptyWeatherHour(7_200_000), createEmptyWeatherHour(10_800_000)],
  });

  expect(hours.map(hour => hour.timeMs)).toEqual([7_200_000, 10_800_000]);
});
