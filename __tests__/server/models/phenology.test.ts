import {
  createColdNight,
  createScenarioBulletin,
  type ScenarioOptions,
} from '../../support/modelFixtures';

function getPhenology(variety, date, options?: ScenarioOptions) {
  return createScenarioBulletin(date, options).phenology.find(entry => entry.variety === variety);
}

describe('phenology', () => {
  it('counts the days to 70 degree days from 1 February', () => {
    expect(getPhenology('aglianico', '2026-02-04')).toMatchObject({
      stage: 'dormant',
      stageDate: '2025-11-25',
      nextStageDate: '2026-02-14',
      daysToBudbreak: 10,
    });
  });

  it('replaces the countdown with the next stage at budbreak', () => {
    expect(getPhenology('aglianico', '2026-02-14')).toMatchObject({
      stage: 'budbreak',
      nextStage: 'leaves',
      nextStageDate: '2026-02-22',
      daysToBudbreak: null,
    });
  });

  it('targets the next spring with normal weather from 25 November', () => {
    // 28 × 0.28 + 31 × 1.05 + 9 × 3.29 = 70, and Merlot needs 75.
    expect(getPhenology('merlot', '2026-11-25')).toMatchObject({
      stage: 'dormant',
      stageDate: '2026-11-25',
      nextStageDate: '2027-04-11',
      daysToBudbreak: 137,
    });
  });

  it('is post-harvest 30 days after the ripening of Merlot', () => {
    // 3385 degree days at 20 °C take the 170 days from 1 March to 17 August.
    expect(getPhenology('merlot', '2026-10-01', { weather: { temperatureC: 20 } })).toMatchObject({
      stage: 'ripening',
      substage: 'post_harvest',
      stageDate: '2026-09-17',
    });
  });

  it('gives no date for a stage that a cold year does not reach', () => {
    expect(
      getPhenology('aglianico', '2026-11-15', { weather: { temperatureC: 13 } })
    ).toMatchObject({ stage: 'veraison', nextStageDate: null });
  });

  it.each([
    ['ravece', '2026-09-22'],
    ['ortice', '2026-10-02'],
  ])('dates the veraison of %s from pit hardening', (cultivar, nextStageDate) => {
    expect(getPhenology(cultivar, '2026-08-01')).toMatchObject({
      stage: 'fruit_set',
      substage: 'pit_hardening',
      stageDate: '2026-07-09',
      nextStageDate,
    });
  });
});

describe('seasonal advice', () => {
  it.each([
    [-3.9, 'Prune and feed the olive trees'],
    [-4, 'Wait before pruning the olive trees'],
  ])('before a night at %d °C gives olive growers "%s"', (temperatureC, expectedTitle) => {
    const { seasonalAdvice } = createScenarioBulletin('2026-01-20', {
      overrides: [createColdNight('2026-01-22', temperatureC)],
    });

    expect(seasonalAdvice.find(advice => advice.crop === 'olive')?.title).toBe(expectedTitle);
  });

  it('gives one task for each distinct stage of a crop', () => {
    expect(createScenarioBulletin('2026-02-14').seasonalAdvice).toMatchObject([
      { crop: 'vine', varieties: ['aglianico', 'falanghina'] },
      { crop: 'vine', varieties: ['merlot', 'syrah'], title: 'Time to prune the vines' },
      { crop: 'olive', varieties: ['ortice', 'racioppella', 'ortolana', 'ravece'] },
      { crop: 'garden', varieties: [], title: 'Start the seedbed' },
    ]);
  });
});
