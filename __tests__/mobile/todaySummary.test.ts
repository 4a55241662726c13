import { getTodaySummary } from '@/utils/today/summary';
import { formatTodaySummary } from '@/utils/today/summaryText';

import {
  createBulletinFixture,
  createHazardFixture,
  createPhenologyFixture,
  createProfileFixture,
  createRiskFixture,
  FIXTURE_DATE,
  FIXTURE_TIME,
} from '../support/mobile/bulletinFixtures';
import { formatters, t } from '../support/mobile/englishText';

const DOWNY_MILDEW = createRiskFixture({
  score: 80,
  isCopperAdvised: true,
  headline: 'Protect the vineyard',
});
const BERRY_MOTH = createRiskFixture({
  code: 'berry_moth',
  score: 55,
  headline: 'Check the traps',
});
const FROST_TONIGHT = createHazardFixture({
  date: '2027-05-12',
  level: 2,
  action: 'Cover on Tuesday',
});

const FROST_THIS_MORNING = createHazardFixture({ level: 3, action: 'Cover on Monday' });
const PROTECTED_ADVICE = { kind: 'protected', endDate: '2027-05-17' };

function formatSummary(bulletinOverrides, { copperAdvice, time = FIXTURE_TIME } = {}) {
  const summary = getTodaySummary({
    bulletin: createBulletinFixture(bulletinOverrides),
    selection: createProfileFixture(),
    copperAdvice,
    currentTime: new Date(time),
  });
  return formatTodaySummary(summary, FIXTURE_DATE, t, formatters);
}

describe("Today's summary", () => {
  it('gives the seasonal advice on a quiet day', () => {
    expect(formatSummary({})).toEqual({
      overline: 'No treatment needed',
      title: 'Thin the shoots',
      detail: 'Remove suckers and double shoots.',
    });
  });

  it('gives the countdown in the month before budbreak', () => {
    const phenology = [createPhenologyFixture({ stage: 'dormant', daysToBudbreak: 19 })];

    expect(formatSummary({ phenology }).title).toBe('19 days to budbreak');
  });

  it('names a medium risk instead of saying that nothing is needed', () => {
    const changedRisks = [createRiskFixture({ score: 40, shortAction: 'Spots can spread' })];

    expect(formatSummary({ changedRisks }).title).toBe('Spots can spread');
  });

  it('ignores a crop that is not grown', () => {
    const changedRisks = [createRiskFixture({ code: 'olive_fly', score: 90 })];

    expect(formatSummary({ changedRisks }).overline).toBe('No treatment needed');
  });

  it('puts the higher of two risks first', () => {
    expect(formatSummary({ changedRisks: [BERRY_MOTH, DOWNY_MILDEW] }).title).toBe(
      'Protect the vineyard'
    );
  });

  it('puts frost before a higher risk', () => {
    expect(
      formatSummary({ changedRisks: [DOWNY_MILDEW], changedHazards: [FROST_TONIGHT] }).title
    ).toBe('Cover on Tuesday');
  });

  it("puts tonight's frost before a harder frost on the following night", () => {
    const laterFrost = createHazardFixture({
      date: '2027-05-13',
      level: 3,
      action: 'Cover on Wednesday',
    });

    expect(formatSummary({ changedHazards: [laterFrost, FROST_TONIGHT] }).title).toBe(
      'Cover on Tuesday'
    );
  });

  it('ignores a frost that has ended', () => {
    const endedFrost = createHazardFixture({ level: 3, endsAt: '2027-05-11T05:00:00Z' });

    expect(formatSummary({ changedHazards: [endedFrost] }).overline).toBe('No treatment needed');
  });

  it('puts a risk before a higher drought level', () => {
    const drought = createHazardFixture({ type: 'drought', level: 3, action: 'Irrigate' });

    expect(formatSummary({ changedRisks: [BERRY_MOTH], changedHazards: [drought] }).title).toBe(
      'Check the traps'
    );
  });

  it.each([
    ['04:59', 'Cover on Monday'],
    ['05:00', 'Cover on Tuesday'],
  ])('chooses between two frost nights at %s: "%s"', (localTime, expectedTitle) => {
    const changedHazards = [FROST_THIS_MORNING, FROST_TONIGHT];

    const { title } = formatSummary({ changedHazards }, { time: `2027-05-11T${localTime}` });

    expect(title).toBe(expectedTitle);
  });

  it.each(['frost', 'hail', 'wind'])("puts today's hail before worse %s in two days", type => {
    const changedHazards = [
      createHazardFixture({ type, date: '2027-05-13', level: 3 }),
      createHazardFixture({ type: 'hail', level: 2, action: 'Put up the nets' }),
    ];

    expect(formatSummary({ changedHazards }).title).toBe('Put up the nets');
  });

  it('puts a copper treatment before a higher risk that has no deadline', () => {
    const changedRisks = [
      { ...BERRY_MOTH, level: 3, score: 80 },
      { ...DOWNY_MILDEW, level: 2, score: 55 },
    ];

    expect(formatSummary({ changedRisks }).title).toBe('Protect the vineyard');
  });

  it.each(['protected', 'renew_after_rain'])(
    'puts another risk before the copper advice %s',
    kind => {
      const changedRisks = [BERRY_MOTH, DOWNY_MILDEW];

      const { title } = formatSummary({ changedRisks }, { copperAdvice: { kind } });

      expect(title).toBe('Check the traps');
    }
  );

  it('names the disease above copper advice at the medium level', () => {
    const changedRisks = [createRiskFixture({ score: 40, isCopperAdvised: true })];
    const copperAdvice = { kind: 'treat', rainDate: null };

    const { overline } = formatSummary({ changedRisks }, { copperAdvice });

    expect(overline).toBe('Downy mildew: medium risk');
  });

  it('warns of missing hazards although the vineyard is protected', () => {
    const { title } = formatSummary(
      { changedRisks: [DOWNY_MILDEW], hazards: [] },
      { copperAdvice: PROTECTED_ADVICE }
    );

    expect(title).toBe('Data is missing: check your field');
  });

  it.each(['risks', 'hazards'])('warns instead of reassuring when %s are missing', field => {
    expect(formatSummary({ [field]: [] }).title).toBe('Data is missing: check your field');
  });

  it('warns instead of reassuring when the bulletin is stale', () => {
    expect(formatSummary({ issuedAt: '2027-05-10T03:30:00Z' }).title).toBe(
      'Update the bulletin before you decide'
    );
  });
});
