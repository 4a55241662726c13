import { calculateBroomeLogit } from '@rugiada/server/models/vine/botrytis';
import { calculateGublerThomasIndex } from '@rugiada/server/models/vine/gublerThomasIndex';

import {
  createDew,
  createRain,
  createScenarioBulletin,
  findRisk,
  MISSING_WEATHER,
} from '../../support/modelFixtures';

describe('calculateGublerThomasIndex', () => {
  const favourable = { favourableHourCount: 6, hasLethalHeat: false };
  const unfavourable = { favourableHourCount: 5, hasLethalHeat: false };
  const onset = [favourable, favourable, favourable];

  it.each([
    ['reaches 60 after three favourable days', onset, 60],
    ['resets before the onset', [favourable, favourable, unfavourable], 0],
    ['subtracts 10 after the onset', [...onset, unfavourable], 50],
    [
      'adds 10 for a favourable day with lethal heat',
      [...onset, { ...favourable, hasLethalHeat: true }],
      70,
    ],
    ['is clamped to 100', [...onset, ...onset], 100],
  ])('%s', (_, dailyConditions, expectedIndex) => {
    expect(calculateGublerThomasIndex(dailyConditions)).toBe(expectedIndex);
  });
});

describe('powdery mildew', () => {
  const getRisk = (date, ...overrides) =>
    findRisk(createScenarioBulletin(date, { overrides }), 'powdery_mildew');

  it.each([
    ['early spring', '04', 49],
    ['the weeks around flowering', '06', 100],
    ['berry growth', '08', 70],
    ['veraison', '10', 30],
  ])('weights an index of 100 in %s', (_, month, expectedScore) => {
    const warmDays = { start: `2026-${month}-01T00:00`, hourCount: 120, temperatureC: 25 };

    expect(getRisk(`2026-${month}-05`, warmDays).score).toBe(expectedScore);
  });

  it('is medium when rain releases ascospores before flowering', () => {
    expect(getRisk('2026-04-05', createRain('2026-04-05T12:00', 1, 2.5)).score).toBe(25);
  });

  it('has no score when a gap may hide the onset of the epidemic', () => {
    expect(
      getRisk('2026-06-05', { start: '2026-06-01T00:00', hourCount: 96, ...MISSING_WEATHER })
    ).toBeUndefined();
  });
});

describe('botrytis', () => {
  const getRisk = (date, ...overrides) =>
    findRisk(createScenarioBulletin(date, { overrides }), 'botrytis');

  it('gives a logit of 0.384 for 12 wet hours at 20 °C', () => {
    expect(calculateBroomeLogit(12, 20)).toBeCloseTo(0.384, 3);
  });

  it('scores 12 wet hours at 20 °C during flowering', () => {
    expect(getRisk('2026-06-01', createDew('2026-06-01T06:00', 12, 20)).score).toBe(44);
  });

  it('scores 0 for 3 wet hours', () => {
    expect(getRisk('2026-06-01', createDew('2026-06-01T06:00', 3, 20)).score).toBe(0);
  });

  it.each([
    ['continues an event after 3 dry hours', '11:00', 14],
    ['ends an event on its fourth dry hour', '12:00', 8],
  ])('%s', (_, secondStartTime, expectedHourCount) => {
    const risk = getRisk(
      '2026-06-01',
      createDew('2026-06-01T00:00', 8),
      createDew(`2026-06-01T${secondStartTime}`, 6)
    );

    expect(risk.factors[0].value).toBe(expectedHourCount);
  });

  it.each([
    ['2026-06-01', 10, 20, 'almost long enough for an infection'],
    ['2026-06-01', 24, 8, 'makes up for the low temperature'],
    ['2026-10-05', 11, 20, 'the bunches are less susceptible'],
  ])(
    'on %s explains %d wet hours at %d °C with "%s"',
    (date, wetHourCount, temperatureC, expectedText) => {
      const risk = getRisk(date, createDew(`${date}T06:00`, wetHourCount, temperatureC));

      expect(risk.explanation).toContain(expectedText);
    }
  );

  it('advises an early harvest during ripening', () => {
    expect(getRisk('2026-11-18', createDew('2026-11-18T00:00', 20, 20))).toMatchObject({
      level: 3,
      shortAction: 'Consider picking early',
    });
  });

  it('has no score when a short event may have begun during a gap', () => {
    const gap = { start: '2026-05-31T12:00', hourCount: 12, relativeHumidityPct: null };

    expect(getRisk('2026-06-01', gap, createDew('2026-06-01T00:00', 5))).toBeUndefined();
  });
});

describe('berry moth', () => {
  it.each([
    ['medium between the first two flights', '2026-03-15', 1],
    ['high at 500 degree days', '2026-04-10', 2],
    ['medium 130 degree days later', '2026-05-06', 1],
    ['high at 950 degree days', '2026-07-09', 2],
    ['high from veraison', '2026-10-01', 2],
    ['medium during ripening', '2026-11-10', 1],
    ['low on dormant vines', '2026-11-25', 0],
  ])('is %s', (_, date, expectedLevel) => {
    expect(findRisk(createScenarioBulletin(date), 'berry_moth').level).toBe(expectedLevel);
  });

  it('advises against treating the first flight', () => {
    const risk = findRisk(
      createScenarioBulletin('2026-04-01', { weather: { temperatureC: 12 } }),
      'berry_moth'
    );

    expect(risk.level).toBe(1);
    expect(risk.action).toContain('is not treated');
  });
});
