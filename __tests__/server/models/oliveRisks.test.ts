import {
  createColdNight,
  createDew,
  createRain,
  createScenarioBulletin,
  findRisk,
} from '../../support/modelFixtures';

describe('olive fly', () => {
  const getRisk = (temperatureC, cultivar) => {
    const overrides = [{ start: '2026-08-08T00:00', hourCount: 7 * 24, temperatureC }];
    return findRisk(createScenarioBulletin('2026-08-14', { overrides }), 'olive_fly', cultivar);
  };

  // 100 × (0.45 + 0.2 × (29 × 6.01 + 7 × 15.01) / 379) = 59.7
  it.each([
    ['ravece', 72],
    ['ortice', 66],
    ['racioppella', 51],
  ])('applies the factor of %s once', (cultivar, expectedScore) => {
    expect(getRisk(24, cultivar).score).toBe(expectedScore);
  });

  it.each([12, 31])('scores 0 after a week at %d °C', temperatureC => {
    expect(getRisk(temperatureC, 'ravece').score).toBe(0);
  });

  it.each([
    [13, 'lays few eggs or none'],
    [15.5, 'still lays in the mild hours'],
    [24, 'the fly is active and laying'],
    [29.2, 'slows the fly but does not stop it'],
    [31, 'Heat holds the fly back'],
  ])('explains a week at %d °C with "%s"', (temperatureC, expectedText) => {
    expect(getRisk(temperatureC, 'ravece').explanation).toContain(expectedText);
  });

  it('is out of season before fruit set', () => {
    expect(findRisk(createScenarioBulletin('2026-03-20'), 'olive_fly')).toMatchObject({
      score: 0,
      isInSeason: false,
    });
  });
});

describe('peacock spot', () => {
  const createInfectionBulletin = (date, wetHourCount) =>
    createScenarioBulletin(date, {
      overrides: [
        createDew(`${date}T08:00`, wetHourCount, 15.5),
        createRain(`${date}T08:00`, 1, 1),
      ],
    });
  const getRisk = (date, wetHourCount) =>
    findRisk(createInfectionBulletin(date, wetHourCount), 'peacock_spot');

  it.each([
    [11, 0],
    [15, 1],
    [16, 2],
    [27, 2],
    [28, 3],
  ])('rates %d wet hours at 15.5 °C as level %d', (wetHourCount, expectedLevel) => {
    expect(getRisk('2026-05-11', wetHourCount).level).toBe(expectedLevel);
  });

  it('scores 0 for dew without rain', () => {
    const bulletin = createScenarioBulletin('2026-05-11', {
      overrides: [createDew('2026-05-11T08:00', 30)],
    });

    expect(findRisk(bulletin, 'peacock_spot').score).toBe(0);
  });

  it.each([
    ['2026-07-15', 23],
    ['2026-12-15', 45],
  ])('reduces a score of 75 on %s to %d', (date, expectedScore) => {
    expect(getRisk(date, 28).score).toBe(expectedScore);
  });

  it('defers copper from veraison', () => {
    expect(getRisk('2026-10-10', 20)).toMatchObject({
      isCopperAdvised: false,
      shortAction: 'Spray only after picking',
    });
  });

  it('defers copper on the last day of harvest for a rain that follows it', () => {
    const bulletin = createScenarioBulletin('2026-11-30', {
      overrides: [createRain('2026-12-01T00:00', 48, 1)],
    });

    expect(findRisk(bulletin, 'peacock_spot')).toMatchObject({ level: 2, isCopperAdvised: false });
  });

  it('warns only the cultivars whose adjusted level is high', () => {
    const { cultivarWarnings } = createInfectionBulletin('2026-05-11', 15);

    expect(cultivarWarnings).toMatchObject([
      { variety: 'ortice', level: 2, title: 'Ortice: watch for peacock spot' },
    ]);
  });

  it('says that the susceptibility of Ortolana is not documented', () => {
    expect(getRisk('2026-05-11', 1).susceptibility).toEqual({
      factor: 1,
      note: 'Susceptibility not documented',
    });
  });
});

describe('olive knot', () => {
  const getScore = (date, ...overrides) =>
    findRisk(
      createScenarioBulletin(date, {
        overrides: [createRain(`${date}T12:00`, 5, 2), ...overrides],
      }),
      'olive_knot'
    )?.score;

  it('is medium with 10 mm of rain in the pruning season', () => {
    expect(getScore('2026-04-15')).toBe(41);
  });

  it('shows the rain factor as not met when 2 mm leave the level low', () => {
    const bulletin = createScenarioBulletin('2026-04-15', {
      overrides: [createRain('2026-04-15T12:00', 1, 2)],
    });

    expect(findRisk(bulletin, 'olive_knot')).toMatchObject({
      level: 0,
      factors: [
        { value: 2, met: false },
        { value: 45, met: true },
      ],
    });
  });

  it('advises no cuts during flowering, like the seasonal task', () => {
    const bulletin = createScenarioBulletin('2026-03-20', {
      overrides: [createRain('2026-03-20T12:00', 5, 2)],
    });

    expect(findRisk(bulletin, 'olive_knot')).toMatchObject({
      level: 1,
      shortAction: 'Avoid cuts and wounds',
    });
  });

  it('halves the wounds of a hard frost in 7 days', () => {
    expect(getScore('2026-01-17', createColdNight('2026-01-10', -7))).toBe(45);
  });

  it('is high after hail', () => {
    expect(
      getScore('2026-08-10', { start: '2026-08-10T12:00', hourCount: 1, weatherCode: 96 })
    ).toBe(54);
  });

  it('has no score when rain follows a night without temperatures', () => {
    expect(getScore('2026-01-17', createColdNight('2026-01-14', null))).toBeUndefined();
  });
});

it('warns Ravece of a hard frost', () => {
  const bulletin = createScenarioBulletin('2026-01-12', {
    overrides: [createColdNight('2026-01-14', -5)],
  });

  expect(bulletin.cultivarWarnings).toMatchObject([
    { variety: 'ravece', level: 2, title: 'Ravece: sensitive to hard frost' },
  ]);
});
