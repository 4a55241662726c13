import { bulletinSchema } from '@rugiada/contract';
import { listDates } from '@rugiada/server/calendar';

import {
  createRain,
  createScenarioBulletin,
  type ScenarioOptions,
} from '../../support/modelFixtures';

describe('forecast days', () => {
  it.each<[ScenarioOptions['weather'], string | null]>([
    [{ cloudCoverPct: 10 }, 'clear'],
    [{ cloudCoverPct: 50 }, 'partly_cloudy'],
    [{ cloudCoverPct: 90 }, 'cloudy'],
    [{ cloudCoverPct: null }, null],
    [{ weatherCode: 45 }, 'fog'],
    [{ precipitationMm: 0.1 }, 'rain'],
    [{ precipitationMm: 1 }, 'heavy_rain'],
    [{ precipitationMm: 1, weatherCode: 73 }, 'snow'],
    [{ weatherCode: 95 }, 'thunderstorm'],
  ])('describes %j as %s', (weather, expectedCondition) => {
    expect(createScenarioBulletin('2026-01-15', { weather }).forecast[0]?.weatherCondition).toBe(
      expectedCondition
    );
  });

  it('takes the lower minimum of the two models on an AI day', () => {
    const { forecast } = createScenarioBulletin('2026-01-15', {
      weather: { source: 'ai', numericTemperatureC: 12.5 },
    });

    expect(forecast[5]).toMatchObject({ source: 'ai', tMin: 12.5, tMax: 15 });
  });

  it('assigns the rain of the hour before midnight to the day that ends', () => {
    const { forecast } = createScenarioBulletin('2026-05-11', {
      overrides: [createRain('2026-05-11T23:00', 1, 4)],
    });

    expect(forecast.slice(0, 2)).toMatchObject([{ rainMm: 4 }, { rainMm: 0 }]);
  });

  it('uses the local date just after midnight', () => {
    expect(createScenarioBulletin('2026-05-11T00:10')).toMatchObject({
      id: '4110_1475_2026-05-11',
      validDate: '2026-05-11',
    });
  });

  it('includes 29 February in a leap year', () => {
    const { forecast } = createScenarioBulletin('2028-02-28');

    expect(forecast.slice(0, 3).map(day => day.date)).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });
});

describe.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('the daylight-saving change of %s', (date, hourCount) => {
  it(`gives the day ${hourCount} hours`, () => {
    const { forecast } = createScenarioBulletin(date, { weather: { precipitationMm: 1 } });

    expect(forecast.slice(0, 2)).toMatchObject([{ rainMm: hourCount }, { rainMm: 24 }]);
  });

  it('keeps the copper blocks on local time', () => {
    const overrides = [{ start: `${date}T09:00`, hourCount: 3, windGustKmh: 40 }];
    const { treatmentWindows } = createScenarioBulletin(date, { overrides });

    expect(treatmentWindows.slice(0, 3).map(window => window.verdict)).toEqual([
      'good',
      'no',
      'good',
    ]);
  });
});

describe('the year boundary', () => {
  it.each(listDates('2026-12-20', '2027-01-05'))(
    'gives a complete bulletin with the same budbreak on %s',
    date => {
      const bulletin = bulletinSchema.parse(createScenarioBulletin(date));

      expect(bulletin.forecast).toHaveLength(14);
      expect(bulletin.weatherHistory).toHaveLength(21);
      expect(bulletin.hazards).toHaveLength(98);
      expect(bulletin.risks.filter(risk => !risk.trend.includes(null))).toHaveLength(29);
      expect(bulletin.phenology[2]).toMatchObject({
        variety: 'merlot',
        stageDate: '2026-11-25',
        nextStageDate: '2027-04-11',
      });
    }
  );
});
