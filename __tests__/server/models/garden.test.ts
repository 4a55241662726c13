import { uniq } from 'es-toolkit';

import { createColdNight, createScenarioBulletin, findRisk } from '../../support/modelFixtures';

describe('garden frost', () => {
  const getRisk = (time, ...overrides) =>
    findRisk(createScenarioBulletin(time, { overrides }), 'garden_frost');

  it.each([
    ['2026-04-15', 2.1, 49],
    ['2026-04-15', 2, 50],
    ['2026-04-15', -3, 100],
    ['2026-01-15', 2, 25],
    ['2026-01-15', -4, 50],
  ])('on %s scores a minimum of %d °C as %d', (date, temperatureC, expectedScore) => {
    expect(getRisk(date, createColdNight(date, temperatureC)).score).toBe(expectedScore);
  });

  it('advises a cover at 2 °C in winter too', () => {
    expect(getRisk('2026-01-15', createColdNight('2026-01-16', 2)).shortAction).toBe(
      'Cover salads and seedbeds'
    );
  });

  it('advises a cover on low ground when the minimum is slightly above 2 °C', () => {
    expect(getRisk('2026-11-20', createColdNight('2026-11-21', 2.5))).toMatchObject({
      level: 0,
      shortAction: 'Cover only on low ground',
    });
  });

  // 15 April 2026 is a Wednesday.
  it.each([
    ['00:30', 'Cover up on Tuesday night'],
    ['05:30', 'Cover up on Wednesday night'],
  ])(
    'at %s names the first of two frost nights that can still be covered',
    (time, expectedAction) => {
      const risk = getRisk(
        `2026-04-15T${time}`,
        createColdNight('2026-04-15', -2),
        createColdNight('2026-04-16', 1)
      );

      expect(risk.shortAction).toBe(expectedAction);
    }
  );

  it('ignores the past night in the afternoon', () => {
    expect(getRisk('2026-04-15T15:00', createColdNight('2026-04-15', -2)).score).toBe(0);
  });

  it('names the first frost night when a later one is colder', () => {
    expect(
      getRisk(
        '2026-04-15T15:00',
        createColdNight('2026-04-16', 1),
        createColdNight('2026-04-17', -3)
      )
    ).toMatchObject({
      peakDate: '2026-04-17',
      shortAction: 'Cover up on Wednesday night',
    });
  });
});

describe('garden calendar', () => {
  const getSafeDate = (cropId, date, ...overrides) =>
    createScenarioBulletin(date, { overrides, cellId: '4185_1280' }).gardenAdvice.find(
      item =>
        item.cropId === cropId &&
        item.month === Number(date.slice(5, 7)) &&
        item.sowingMethod === 'open_ground'
    )?.safeFrom;

  const listProtectionMonths = (cropId, ...overrides) =>
    createScenarioBulletin('2026-05-11', { overrides })
      .gardenAdvice.filter(item => item.cropId === cropId && item.action === 'protect')
      .map(item => item.month);

  it('covers 45 crops and 12 months', () => {
    const { gardenAdvice } = createScenarioBulletin('2026-05-11');

    expect(uniq(gardenAdvice.map(item => item.cropId))).toHaveLength(45);
    expect(uniq(gardenAdvice.map(item => item.month))).toHaveLength(12);
  });

  it('is safe on the bulletin’s date when the next 7 nights are mild', () => {
    expect(getSafeDate('lettuce', '2026-04-02')).toBe('2026-04-02');
  });

  it('waits until after a night at the limit of the frost class', () => {
    expect(getSafeDate('lettuce', '2026-04-02', createColdNight('2026-04-05', -1))).toBe(
      '2026-04-06'
    );
  });

  it('does not count a night without temperatures as safe', () => {
    expect(getSafeDate('lettuce', '2026-04-02', createColdNight('2026-04-05', null))).toBe(
      '2026-04-06'
    );
  });

  it.each([
    ['2026-04-02', null],
    ['2026-04-22', '2026-04-26'],
    ['2026-04-25T15:00', '2026-04-26'],
    ['2026-04-26T15:00', '2026-04-26'],
  ])('on %s defers tender crops until the last frost date', (date, expectedDate) => {
    expect(getSafeDate('sweet_corn', date)).toBe(expectedDate);
  });

  it('lists tomatoes for protection only in the frost month in which they are outdoors', () => {
    expect(listProtectionMonths('tomato')).toEqual([10]);
  });

  it('adds the current month when a frost is forecast', () => {
    expect(listProtectionMonths('tomato', createColdNight('2026-05-12', 2))).toEqual([5, 10]);
  });
});
