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
