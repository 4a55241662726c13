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

const DOWNY_MILDEW = createRiskFixture({ score: 80, headline: 'Protect the vineyard' });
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

function formatSummary(bulletinOverrides, copperAdvice) {
  const summary = getTodaySummary({
    bulletin: createBulletinFixture(bulletinOverrides),
    selection: createProfileFixture(),
    copperAdvice,
    currentTime: new Date(FIXTURE_TIME),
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

  it('puts another risk before downy mildew when the vineyard is protected', () => {
    const copperAdvice = { kind: 'protected', endDate: '2027-05-17' };

    expect(formatSummary({ changedRisks: [BERRY_MOTH, DOWNY_MILDEW] }, copperAdvice).title).toBe(
      'Check the traps'
    );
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
