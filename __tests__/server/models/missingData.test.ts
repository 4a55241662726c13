import { bulletinSchema } from '@rugiada/contract';

import {
  createRain,
  createScenarioBulletin,
  findHazard,
  findRisk,
  MISSING_WEATHER,
} from '../../support/modelFixtures';

const MISSING_DAY = { start: '2026-05-12T00:00', hourCount: 24, ...MISSING_WEATHER };

describe('a bulletin with missing weather', () => {
  it('has no level, forecast or usable window without any hour', () => {
    const bulletin = bulletinSchema.parse(
      createScenarioBulletin('2026-01-15', { transformHours: () => [] })
    );

    expect(bulletin).toMatchObject({ risks: [], hazards: [], forecast: [], weatherHistory: [] });
    expect(bulletin.treatmentWindows.filter(window => window.verdict !== 'no')).toEqual([]);
  });

  it.each(['downy_mildew', 'botrytis', 'peacock_spot', 'olive_knot', 'garden_frost'])(
    'has no low %s when a day of the look-ahead is missing',
    code => {
      expect(
        findRisk(createScenarioBulletin('2026-05-11', { overrides: [MISSING_DAY] }), code)
      ).toBeUndefined();
    }
  );

  it('keeps a high risk that the other days prove, and says that data is missing', () => {
    const overrides = [MISSING_DAY, createRain('2026-05-13T12:00', 5, 2)];

    expect(
      findRisk(createScenarioBulletin('2026-05-11', { overrides }), 'downy_mildew')
    ).toMatchObject({
      level: 2,
      explanation: expect.stringContaining('the level may be higher'),
    });
  });

  it('keeps a hazard that one known hour proves', () => {
    const bulletin = createScenarioBulletin('2026-05-11', {
      weather: { windGustKmh: null },
      overrides: [{ start: '2026-05-11T12:00', hourCount: 1, windGustKmh: 75 }],
    });

    expect(findHazard(bulletin, 'wind').level).toBe(2);
  });

  it('has a null trend value on the missing day', () => {
    const risk = findRisk(
      createScenarioBulletin('2026-05-11', { overrides: [MISSING_DAY] }),
      'berry_moth'
    );

    expect(risk.trend.slice(0, 3)).toEqual([30, null, 30]);
  });

  it('keeps dormant vines out of season when the next day is missing', () => {
    const overrides = [{ ...MISSING_DAY, start: '2026-12-11T00:00' }];

    expect(findRisk(createScenarioBulletin('2026-12-10', { overrides }), 'botrytis')).toMatchObject(
      { score: 0, isInSeason: false }
    );
  });

  it.each([
    [2, 15],
    [3, null],
  ])('after a temperature gap of %d hours gives a minimum of %s', (hourCount, expectedMinimum) => {
    const overrides = [{ start: '2026-05-11T03:00', hourCount, temperatureC: null }];

    expect(createScenarioBulletin('2026-05-11', { overrides }).forecast[0]?.tMin).toBe(
      expectedMinimum
    );
  });

  it('gives no rain total for a day with an absent hour', () => {
    const transformHours = hours =>
      hours.filter(hour => hour.timeMs !== Date.parse('2026-05-11T12:00'));

    expect(createScenarioBulletin('2026-05-11', { transformHours }).forecast[0]).toMatchObject({
      tMax: 15,
      rainMm: null,
      weatherCondition: null,
    });
  });
});
