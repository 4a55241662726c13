import { getFloodLevel } from '@rugiada/server/models/hazards/flood';

import {
  createColdNight,
  createRain,
  createScenarioBulletin,
  findHazard,
  MISSING_WEATHER,
  type ScenarioOptions,
} from '../../support/modelFixtures';

function getHazard(type, date, options: ScenarioOptions, hazardDate = date) {
  return findHazard(createScenarioBulletin(date, options), type, hazardDate);
}

describe('frost', () => {
  it.each([
    ['2026-04-15', 3.1, 0],
    ['2026-04-15', 3, 1],
    ['2026-04-15', 1, 2],
    ['2026-04-15', -1, 3],
    ['2026-01-15', 0.1, 0],
    ['2026-01-15', 0, 1],
    ['2026-01-15', -4, 2],
    ['2026-01-15', -7, 3],
  ])('on %s rates an overcast night at %d °C as level %d', (date, temperatureC, expectedLevel) => {
    expect(
      getHazard('frost', date, { overrides: [createColdNight(date, temperatureC)] }).level
    ).toBe(expectedLevel);
  });

  it('uses the spring thresholds after an early budbreak', () => {
    expect(
      getHazard('frost', '2026-03-01', { overrides: [createColdNight('2026-03-01', -1)] }).level
    ).toBe(3);
  });

  it.each([
    ['clear and calm', { cloudCoverPct: 0 }, 2],
    ['clear and windy', { cloudCoverPct: 0, windSpeedKmh: 15 }, 0],
    ['without cloud and wind data', { cloudCoverPct: null, windSpeedKmh: null }, 2],
  ])('rates 4 °C on a night that is %s', (_, weather, expectedLevel) => {
    expect(
      getHazard('frost', '2026-04-15', { weather, overrides: [createColdNight('2026-04-15', 4)] })
        .level
    ).toBe(expectedLevel);
  });

  it('assigns an evening frost to the next date and gives both days, both minima and the hours', () => {
    const overrides = [
      { start: '2026-04-15T21:00', hourCount: 2, temperatureC: 3.5, cloudCoverPct: 0 },
    ];

    expect(
      getHazard('frost', '2026-04-15', { overrides, language: 'it' }, '2026-04-16')
    ).toMatchObject({
      note: 'Tra mercoledì e giovedì minima di 3,5\u00a0°C, 0,5\u00a0°C nei fondovalle: la vegetazione tenera può gelare. Ore a rischio: 21–24.',
      startsAt: '2026-04-15T19:00:00.000Z',
      endsAt: '2026-04-15T22:00:00.000Z',
    });
  });

  it('takes the colder model on an AI day', () => {
    expect(
      getHazard('frost', '2026-04-15', { weather: { source: 'ai', numericTemperatureC: 1 } }).level
    ).toBe(2);
  });
});

describe('hail', () => {
  const getLevel = (values, date = '2026-07-10') =>
    getHazard(
      'hail',
      '2026-07-10',
      { overrides: [{ start: `${date}T15:00`, hourCount: 1, ...values }] },
      date
    )?.level;

  it.each([
    [{ capeJPerKg: 3000 }, 0],
    [{ weatherCode: 95 }, 1],
    [{ weatherCode: 97 }, 1],
    [{ precipitationMm: 1, capeJPerKg: 500 }, 1],
    [{ weatherCode: 96 }, 2],
    [{ precipitationMm: 1, capeJPerKg: 1000, freezingLevelM: 4000 }, 2],
    [{ precipitationMm: 1, capeJPerKg: 2500 }, 2],
    [{ precipitationMm: 1, capeJPerKg: 2500, freezingLevelM: 4200 }, 3],
    [{ weatherCode: 99, capeJPerKg: null }, 3],
  ])('rates an hour with %j as level %d', (values, expectedLevel) => {
    expect(getLevel(values)).toBe(expectedLevel);
  });

  it('has no entry for rain with an unknown CAPE', () => {
    expect(getLevel({ precipitationMm: 5, capeJPerKg: null })).toBeUndefined();
  });

  it('is at most level 1 from the fourth day', () => {
    expect(getLevel({ weatherCode: 99 }, '2026-07-13')).toBe(1);
  });
});

describe('flood', () => {
  it.each([
    [39.9, 900, 0],
    [40, 900, 1],
    [60, 900, 2],
    [100, 900, 3],
    [59, 1300, 0],
    [90, 1300, 2],
  ])(
    'rates %d mm in a day where the year has %d mm as level %d',
    (rainMm, annualRainMm, expectedLevel) => {
      expect(getFloodLevel(rainMm, 1, annualRainMm)).toBe(expectedLevel);
    }
  );

  it('is high after three days of 36 mm', () => {
    expect(
      getHazard('flood', '2026-11-10', { overrides: [createRain('2026-11-08T00:00', 72, 1.5)] })
        .level
    ).toBe(2);
  });
});

describe.each([
  ['wind', 'windGustKmh', [49, 50, 70, 89]],
  ['dust', 'dustUgPerM3', [44, 45, 120, 270]],
])('%s', (type, variable, values) => {
  it.each(values.map((value, level) => [value, level]))(
    'rates a peak of %d as level %d',
    (value, expectedLevel) => {
      const overrides = [{ start: '2026-05-11T14:00', hourCount: 1, [variable]: value }];

      expect(getHazard(type, '2026-05-11', { overrides }).level).toBe(expectedLevel);
    }
  );

  it('has no entry for a day below the thresholds that lacks 6 hours', () => {
    const overrides = [{ start: '2026-05-11T12:00', hourCount: 6, [variable]: null }];

    expect(getHazard(type, '2026-05-11', { overrides })).toBeUndefined();
  });
});

describe.each(['drought', 'wildfire'])('%s', type => {
  const aridYear: ScenarioOptions = {
    weather: { relativeHumidityPct: 25, windSpeedKmh: 20 },
    transformHours: hours =>
      hours.map((hour, index) => ({ ...hour, temperatureC: index % 24 < 8 ? 16 : 32 })),
  };

  it('is very high after months of heat without rain', () => {
    expect(getHazard(type, '2026-08-10', aridYear).level).toBe(3);
  });

  it('is low on the second day of a long rain', () => {
    const overrides = [{ ...createRain('2026-08-09T00:00', 48, 2.5), relativeHumidityPct: 95 }];

    expect(getHazard(type, '2026-08-10', { ...aridYear, overrides }).level).toBe(0);
  });

  it('has no entry when the preceding months are missing', () => {
    const overrides = [{ start: '2026-01-01T00:00', hourCount: 220 * 24, ...MISSING_WEATHER }];

    expect(getHazard(type, '2026-08-10', { overrides })).toBeUndefined();
  });

  it('gives 2 January the same entry before and after the new year', () => {
    expect(getHazard(type, '2026-12-28', aridYear, '2027-01-02').note).toBe(
      getHazard(type, '2027-01-02', aridYear).note
    );
  });
});
