import { advanceBulletin } from '@/utils/bulletin/advanceBulletin';

import {
  createBulletinFixture,
  createPhenologyFixture,
  createRiskFixture,
} from '../support/mobile/bulletinFixtures';
import { t } from '../support/mobile/englishText';

function advanceByTwoDays(overrides) {
  return advanceBulletin(createBulletinFixture(overrides), '2027-05-13', t);
}

function advanceLowRiskTo(score) {
  const trend = [10, 10, score, ...Array(11).fill(0)];
  return advanceByTwoDays({ risks: [createRiskFixture({ score: 10, trend })] }).risks[0];
}

describe('advanceBulletin', () => {
  it.each(['forecast', 'hazards', 'treatmentWindows'])('drops elapsed days from %s', field => {
    expect(advanceByTwoDays()[field][0].date).toBe('2027-05-13');
  });

  it("takes a risk's level from the trend of the current day", () => {
    expect(advanceLowRiskTo(80)).toMatchObject({ score: 80, level: 3 });
  });

  it('replaces advice that was written for another level', () => {
    expect(advanceLowRiskTo(80).shortAction).toBe('Old estimate: update the bulletin');
  });

  it.each([
    ['rain', { eventStartsAt: '2027-05-12T16:00:00Z' }],
    ['frost night', { code: 'garden_frost' }],
  ])('replaces advice about an elapsed %s when the level is unchanged', (_, overrides) => {
    const risks = [createRiskFixture({ score: 60, peakDate: '2027-05-12', ...overrides })];

    expect(advanceByTwoDays({ risks }).risks[0].shortAction).toBe(
      'Old estimate: update the bulletin'
    );
  });

  it('keeps advice that names no day when the level is unchanged', () => {
    const risks = [
      createRiskFixture({ code: 'olive_fly', score: 60, shortAction: 'Check 100 olives' }),
    ];

    expect(advanceByTwoDays({ risks }).risks[0].shortAction).toBe('Check 100 olives');
  });

  it.each([
    ['2027-05-13', 1],
    ['2027-05-14', 0],
  ])('on %s keeps %d of one cultivar warning of 11 May', (currentDate, expectedCount) => {
    const bulletin = createBulletinFixture({ cultivarWarnings: [{ variety: 'ravece' }] });

    expect(advanceBulletin(bulletin, currentDate, t).cultivarWarnings).toHaveLength(expectedCount);
  });

  it('drops a risk whose trend has no score for the current day', () => {
    expect(advanceLowRiskTo(null)).toBeUndefined();
  });

  it('counts the days to budbreak from the current day', () => {
    const phenology = [
      createPhenologyFixture({ stage: 'dormant', nextStageDate: '2027-05-20', daysToBudbreak: 9 }),
    ];

    expect(advanceByTwoDays({ phenology }).phenology[0].daysToBudbreak).toBe(7);
  });
});
