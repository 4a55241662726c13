import {
  createDew,
  createRain,
  createScenarioBulletin,
  type ScenarioOptions,
} from '../../support/modelFixtures';

/** Returns the block from 09:00 to 12:00 of 11 May. */
function getBlock(options: ScenarioOptions) {
  return createScenarioBulletin('2026-05-11', options).treatmentWindows[1];
}

describe('copper windows', () => {
  it('covers 7 days in 5 blocks each', () => {
    const { treatmentWindows } = createScenarioBulletin('2026-05-11');

    expect(treatmentWindows).toHaveLength(35);
    expect(treatmentWindows.at(-1)).toMatchObject({
      date: '2026-05-17',
      startHour: 18,
      endHour: 21,
    });
  });

  it.each([
    [14.9, 'good'],
    [15, 'marginal'],
    [18, 'marginal'],
    [20, 'marginal'],
    [20.1, 'no'],
  ])('rates a dry block with gusts of %d km/h as %s', (windGustKmh, verdict) => {
    expect(getBlock({ weather: { windGustKmh } })).toMatchObject({ verdict, windGustKmh });
  });

  it.each([
    ['in the third hour before', '06:00', 5, 'good'],
    ['in the second hour before', '07:00', 0.1, 'no'],
    ['in the last hour of the block', '11:00', 0.1, 'no'],
    ['of 0.9 mm after the block', '12:00', 0.9, 'good'],
    ['of 1 mm in the sixth hour after', '17:00', 1, 'no'],
    ['in the seventh hour after', '18:00', 5, 'good'],
  ])('applies the rule to rain %s', (_, startTime, rainMm, expectedVerdict) => {
    expect(
      getBlock({ overrides: [createRain(`2026-05-11T${startTime}`, 1, rainMm)] })?.verdict
    ).toBe(expectedVerdict);
  });

  it.each([
    ['a gust in the block', { start: '2026-05-11T10:00', windGustKmh: null }],
    ['the rain of an hour after it', { start: '2026-05-11T15:00', precipitationMm: null }],
  ])('gives no when %s is missing', (_, gap) => {
    expect(getBlock({ overrides: [{ ...gap, hourCount: 1 }] })).toMatchObject({
      verdict: 'no',
      limitingFactor: 'missing_data',
    });
  });

  it('names the known rain when the gusts are missing', () => {
    expect(getBlock({ weather: { windGustKmh: null, precipitationMm: 1 } })).toMatchObject({
      limitingFactor: 'rain',
      rainMm: 3,
      windGustKmh: null,
    });
  });

  it('uses the rain of the numeric model on an AI day', () => {
    expect(
      getBlock({ weather: { source: 'ai', precipitationMm: 0, numericPrecipitationMm: 1 } })
        ?.limitingFactor
    ).toBe('rain');
  });

  it.each([
    ['can scorch', { weather: { temperatureC: 31 } }],
    ['can harm green growth', { weather: { temperatureC: 4 } }],
    ['leaves may be wet', { overrides: [createDew('2026-05-11T09:00', 1)] }],
  ])('keeps the verdict and warns "%s"', (expectedText, options) => {
    expect(getBlock(options)).toMatchObject({
      verdict: 'good',
      warningMessage: expect.stringContaining(expectedText),
    });
  });

  it.each([
    ['2026-06-21', null],
    ['2026-10-15', 'It is dark for much of this time.'],
  ])(
    'warns about darkness in the evening block of %s only after sunset',
    (date, expectedWarning) => {
      expect(createScenarioBulletin(date).treatmentWindows[4]?.warningMessage).toBe(
        expectedWarning
      );
    }
  );
});
