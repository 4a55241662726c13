import { bulletinSchema, GROWTH_STAGES } from '@rugiada/contract';
import { addCalendarDays } from '@rugiada/server/calendar';
import fc from 'fast-check';

import {
  createScenarioBulletin,
  findHazard,
  findRisk,
  type WeatherOverride,
} from '../../support/modelFixtures';

const SCENARIO_COUNT = 40;

const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(value => value / 10);
const periodArbitraries = {
  dayOffset: fc.integer({ min: -20, max: 6 }),
  hourCount: fc.integer({ min: 1, max: 96 }),
};

const scenarioArbitrary = fc.noBias(
  fc.record({
    date: fc.integer({ min: 0, max: 730 }).map(dayCount => addCalendarDays('2027-01-01', dayCount)),
    time: fc.constantFrom('00:10', '05:30', '15:00', '23:50'),
    language: fc.constantFrom('it', 'en'),
    // Two cells of the district, one in the Arctic and one in the southern hemisphere.
    cellId: fc.constantFrom('4110_1475', '4070_1510', '7820_1560', '-3395_1840'),
    temperatureC: createDecimalArbitrary(8, 22),
    episodes: fc.array(
      fc.record({
        ...periodArbitraries,
        temperatureC: createDecimalArbitrary(-10, 40),
        relativeHumidityPct: fc.oneof(
          createDecimalArbitrary(10, 100),
          createDecimalArbitrary(85, 100)
        ),
        precipitationMm: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 3)),
        windGustKmh: createDecimalArbitrary(0, 100),
        capeJPerKg: createDecimalArbitrary(0, 3000),
        dustUgPerM3: createDecimalArbitrary(0, 300),
      }),
      { minLength: 6, maxLength: 12 }
    ),
    gaps: fc.array(
      fc.record({
        ...periodArbitraries,
        variable: fc.constantFrom(
          'temperatureC',
          'relativeHumidityPct',
          'precipitationMm',
          'windGustKmh',
          'capeJPerKg'
        ),
      }),
      { minLength: 1, maxLength: 4 }
    ),
  })
);

const scenarios = fc
  .sample(scenarioArbitrary, { seed: 2027, numRuns: SCENARIO_COUNT })
  .map(scenario => {
    const { date, time, language, cellId, temperatureC, episodes, gaps } = scenario;
    const createOverride = ({ dayOffset, hourCount, ...values }): WeatherOverride => ({
      ...values,
      start: `${addCalendarDays(date, dayOffset)}T12:00`,
      hourCount,
    });
    const createBulletinFromPeriods = periods =>
      createScenarioBulletin(`${date}T${time}`, {
        language,
        cellId,
        weather: { temperatureC },
        overrides: periods.map(createOverride),
      });
    const nullPeriods = gaps.map(({ variable, ...gap }) => ({ ...gap, [variable]: null }));
    return {
      completeBulletin: createBulletinFromPeriods(episodes),
      incompleteBulletin: createBulletinFromPeriods([...episodes, ...nullPeriods]),
      hasTemperatureGap: gaps.some(gap => gap.variable === 'temperatureC'),
    };
  });
const bulletins = scenarios.flatMap(scenario => [
  scenario.completeBulletin,
  scenario.incompleteBulletin,
]);
const risks = bulletins.flatMap(bulletin => bulletin.risks);

describe('bulletins of random weather with gaps', () => {
  it('satisfy the contract, which excludes NaN and scores outside 0-100', () => {
    expect(
      bulletins.flatMap(bulletin => bulletinSchema.safeParse(bulletin).error?.issues ?? [])
    ).toEqual([]);
  });

  it('have no unfilled placeholder in their text', () => {
    expect(
      JSON.stringify(bulletins).match(/({{|NaN|∞|undefined|\s{2}|\(\s| [.,:]).{40}/g)
    ).toBeNull();
  });

  it('have the level of the band of each score', () => {
    expect(
      risks.filter(({ score, level }) => level !== Math.min(3, Math.floor(score / 25)))
    ).toEqual([]);
  });

  it('start each trend with the score', () => {
    expect(risks.filter(({ score, trend }) => trend[0] !== score)).toEqual([]);
  });

  it('have a headline exactly from level 2', () => {
    expect(risks.filter(({ level, headline }) => level >= 2 !== (headline !== null))).toEqual([]);
  });

  it('have factors whose value, threshold and met flag agree', () => {
    const isConsistent = ({ value, threshold, comparison, met }) =>
      met === (comparison === 'at_least' ? value >= threshold : value <= threshold);

    expect(risks.filter(risk => !risk.factors.every(isConsistent))).toEqual([]);
  });

  it('have downy mildew above 49 only with its three factors met', () => {
    const highRisks = risks.filter(({ code, score }) => code === 'downy_mildew' && score > 49);

    expect(highRisks).not.toEqual([]);
    expect(
      highRisks.filter(risk => risk.factors.filter(factor => factor.met).length !== 3)
    ).toEqual([]);
  });

  it('have consecutive stages on either side of their date', () => {
    for (const { phenology, validDate } of bulletins) {
      for (const { stage, stageDate, nextStage, nextStageDate } of phenology) {
        expect(nextStage).toBe(
          GROWTH_STAGES[(GROWTH_STAGES.indexOf(stage) + 1) % GROWTH_STAGES.length]
        );
        expect(stageDate !== null && stageDate <= validDate).toBe(true);
        expect(nextStageDate === null || nextStageDate > validDate).toBe(true);
      }
    }
  });

  it('advise no copper on ripening vines', () => {
    const ripeningRisks = bulletins.flatMap(bulletin =>
      bulletin.phenology
        .filter(({ crop, stage }) => crop === 'vine' && stage === 'ripening')
        .flatMap(({ variety }) => bulletin.risks.filter(risk => risk.variety === variety))
    );

    expect(ripeningRisks).not.toEqual([]);
    expect(ripeningRisks.filter(risk => risk.isCopperAdvised)).toEqual([]);
  });
});

describe('removing data', () => {
  it('never lowers a hazard to level 0', () => {
    const understatedHazards = scenarios.flatMap(({ completeBulletin, incompleteBulletin }) =>
      incompleteBulletin.hazards.filter(
        ({ type, date, level }) => level === 0 && findHazard(completeBulletin, type, date).level > 0
      )
    );

    expect(understatedHazards).toEqual([]);
  });

  // Normals fill a temperature gap in the degree-day sums, which can move a stage.
  // Olive knot is excluded because it counts hail only where the data shows it.
  it('other than temperature never lowers a risk to level 0', () => {
    const understatedRisks = scenarios
      .filter(scenario => !scenario.hasTemperatureGap)
      .flatMap(({ completeBulletin, incompleteBulletin }) =>
        incompleteBulletin.risks.filter(
          ({ code, variety, level }) =>
            level === 0 && findRisk(completeBulletin, code, variety).level > 0
        )
      );

    expect(understatedRisks.filter(risk => risk.code !== 'olive_knot')).toEqual([]);
  });

  it('never improves a copper window', () => {
    const improvedWindows = scenarios.flatMap(({ completeBulletin, incompleteBulletin }) =>
      incompleteBulletin.treatmentWindows.filter(
        ({ verdict }, index) =>
          verdict !== 'no' && verdict !== completeBulletin.treatmentWindows[index]?.verdict
      )
    );

    expect(improvedWindows).toEqual([]);
  });
});
