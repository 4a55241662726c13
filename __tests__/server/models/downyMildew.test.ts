import {
  createDew,
  createRain,
  createScenarioBulletin,
  findRisk,
  MISSING_WEATHER,
} from '../../support/modelFixtures';

function getRisk(time, ...overrides) {
  return findRisk(createScenarioBulletin(time, { overrides }), 'downy_mildew');
}

// 11 May 2026 is a Monday.
describe('downy mildew', () => {
  it('is high when 10 mm fall on shoots of at least 10 cm', () => {
    // 50 + 50 × (5 h × 15 °C / 200) × 0.6
    expect(getRisk('2026-05-11', createRain('2026-05-11T12:00', 5, 2))).toMatchObject({
      score: 61,
      level: 2,
      isCopperAdvised: true,
    });
  });

  it('shows exactly the three inputs of the rule', () => {
    expect(getRisk('2026-05-11', createRain('2026-05-11T12:00', 5, 2)).factors).toMatchObject([
      { value: 10, unit: 'mm', threshold: 10, met: true },
      { value: 15, unit: '°C', threshold: 10, met: true },
      { value: 51, unit: 'cm', threshold: 10, met: true },
    ]);
  });

  it('sums rain across midnight', () => {
    expect(getRisk('2026-05-11', createRain('2026-05-11T22:00', 4, 2.5))).toMatchObject({
      level: 2,
      nextInfectionDate: '2026-05-12',
    });
  });

  it('does not display 9.96 mm as the threshold of 10 mm', () => {
    expect(getRisk('2026-05-11', createRain('2026-05-11T12:00', 1, 9.96)).factors[0]).toMatchObject(
      { value: 9.9, met: false }
    );
  });

  it('is low when the rain falls below 10 °C', () => {
    const coldDays = { start: '2026-05-10T00:00', hourCount: 96, temperatureC: 9.9 };

    expect(getRisk('2026-05-11', coldDays, createRain('2026-05-11T12:00', 5, 4)).level).toBe(0);
  });

  it('is low while the shoots are under 10 cm', () => {
    expect(getRisk('2026-02-16', createRain('2026-02-16T12:00', 5, 4)).level).toBe(0);
  });

  it('is medium without copper advice from veraison on', () => {
    expect(getRisk('2026-10-05', createRain('2026-10-05T12:00', 5, 4))).toMatchObject({
      level: 1,
      isCopperAdvised: false,
    });
  });

  it('rises two days before the rain', () => {
    expect(getRisk('2026-05-11', createRain('2026-05-14T12:00', 5, 2)).trend.slice(0, 4)).toEqual([
      0, 61, 61, 61,
    ]);
  });

  it('names the first infecting rain as the deadline when a later day scores higher', () => {
    const risk = getRisk(
      '2026-05-11',
      createRain('2026-05-11T22:00', 4, 3),
      createRain('2026-05-13T06:00', 14, 2)
    );

    expect(risk).toMatchObject({
      peakDate: '2026-05-13',
      eventStartsAt: '2026-05-11T20:00:00.000Z',
      headline: 'Protect the vineyard before Monday’s rain',
    });
  });

  it('advises renewing the protection once the rain has started', () => {
    expect(getRisk('2026-05-11T18:00', createRain('2026-05-11T12:00', 5, 2)).headline).toBe(
      'Renew the vineyard’s protection after the rain'
    );
  });

  it('advises protecting before the main rain when only a light shower has fallen', () => {
    const risk = getRisk(
      '2026-05-11',
      createRain('2026-05-11T02:00', 1, 0.5),
      createRain('2026-05-11T20:00', 4, 3)
    );

    expect(risk).toMatchObject({
      eventStartsAt: '2026-05-11T18:00:00.000Z',
      headline: 'Protect the vineyard before Monday’s rain',
    });
  });

  it('dates a steady drizzle from its first hour', () => {
    expect(getRisk('2026-05-11', createRain('2026-05-11T12:00', 24, 0.42)).eventStartsAt).toBe(
      '2026-05-11T10:00:00.000Z'
    );
  });

  it.each([
    ['2026-02-13', '2026-02-15', 'Shoots still short: wait'],
    ['2026-02-21', '2026-02-23', 'Nothing to do'],
  ])(
    'on %s gives the advice for the shoots of the peak day, %s',
    (date, peakDate, expectedAction) => {
      expect(getRisk(date, createDew(`${peakDate}T00:00`, 8)).shortAction).toBe(expectedAction);
    }
  );

  it('is medium during an incubation', () => {
    expect(getRisk('2026-05-11', createRain('2026-05-04T12:00', 5, 2)).score).toBe(25);
  });

  it('gives the date on which the spots appear', () => {
    // 7.6% a day reaches 100% on the 14th day.
    expect(getRisk('2026-05-11', createRain('2026-05-04T12:00', 5, 2)).explanation).toContain(
      'Monday 18 May'
    );
  });

  it('says that spots can spread on a secondary infection day', () => {
    const risk = getRisk(
      '2026-05-11',
      createRain('2026-04-01T12:00', 5, 2),
      createDew('2026-05-11T22:00', 8)
    );

    expect(risk).toMatchObject({ level: 1, nextInfectionDate: '2026-05-12' });
    expect(risk.action).toContain('Existing spots can spread');
  });

  it('has no secondary infection before the first incubation of the season', () => {
    expect(getRisk('2026-05-11', createDew('2026-05-11T22:00', 8))).toMatchObject({
      level: 0,
      nextInfectionDate: null,
    });
  });

  it('has no score while a gap may hide an incubation', () => {
    expect(
      getRisk('2026-05-11', { start: '2026-05-04T00:00', hourCount: 24, ...MISSING_WEATHER })
    ).toBeUndefined();
  });

  it('is low again once any incubation from a gap has ended', () => {
    expect(
      getRisk('2026-05-11', { start: '2026-04-04T00:00', hourCount: 24, ...MISSING_WEATHER }).level
    ).toBe(0);
  });
});
