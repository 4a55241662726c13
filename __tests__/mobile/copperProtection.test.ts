import { calculateCopperProtection } from '@/utils/copper/protection';

import {
  createBulletinFixture,
  createPhenologyFixture,
  FIXTURE_TIME,
} from '../support/mobile/bulletinFixtures';

function calculateOnMay11({
  treatmentDate,
  rainByDate = {},
  issuedAt = FIXTURE_TIME,
  ...phenology
}) {
  const bulletin = createBulletinFixture({ issuedAt });
  const applyRain = day =>
    day.date in rainByDate ? { ...day, rainMm: rainByDate[day.date] } : day;
  return calculateCopperProtection({
    treatmentDate,
    currentDate: '2027-05-11',
    bulletin: {
      ...bulletin,
      weatherHistory: bulletin.weatherHistory.map(applyRain),
      forecast: bulletin.forecast.map(applyRain),
    },
    phenology: [createPhenologyFixture(phenology)],
  });
}

describe('protectionStatus', () => {
  it.each([
    ['none', 'without a treatment', undefined, {}],
    ['protected', 'after 19.9 mm', '2027-05-09', { '2027-05-10': 19.9 }],
    ['protected', 'when the rain preceded the treatment', '2027-05-09', { '2027-05-08': 30 }],
    ['expiring', 'two days before the deposit expires', '2027-05-06', {}],
    ['expiring', 'when rain will reach 20 mm in two days', '2027-05-09', { '2027-05-13': 20 }],
    [
      'washed_off',
      'after 20 mm over two days',
      '2027-05-08',
      { '2027-05-09': 8, '2027-05-10': 12 },
    ],
    ['washed_off', 'after 20 mm on the treatment day', '2027-05-09', { '2027-05-09': 20 }],
    [
      'washed_off',
      'after 20 mm despite a gap',
      '2027-05-09',
      { '2027-05-09': null, '2027-05-10': 20 },
    ],
    ['expired', 'on the seventh day', '2027-05-04', {}],
    ['expired', 'when the treatment predates the weather history', '2027-03-01', {}],
    ['unknown', 'when past rain is missing', '2027-05-09', { '2027-05-10': null }],
    ['unknown', 'when forecast rain is missing', '2027-05-09', { '2027-05-12': null }],
  ])('is %s %s', (expectedStatus, _, treatmentDate, rainByDate) => {
    expect(calculateOnMay11({ treatmentDate, rainByDate }).protectionStatus).toBe(expectedStatus);
  });

  it('is unknown when the forecast was issued two days ago', () => {
    const protection = calculateOnMay11({
      treatmentDate: '2027-05-09',
      issuedAt: '2027-05-09T15:00:00Z',
    });

    expect(protection.protectionStatus).toBe('unknown');
  });
});

describe('washOffDate', () => {
  it('is the day on which fallen and forecast rain reach 20 mm', () => {
    const rainByDate = { '2027-05-10': 12, '2027-05-13': 5, '2027-05-15': 3 };

    expect(calculateOnMay11({ treatmentDate: '2027-05-10', rainByDate }).washOffDate).toBe(
      '2027-05-15'
    );
  });
});

describe('pastRainMm', () => {
  it.each([
    ['2027-05-10', 4],
    ['2027-05-11', 0],
  ])('excludes the current day after a treatment on %s', (treatmentDate, expectedRainMm) => {
    const rainByDate = { '2027-05-10': 4, '2027-05-11': 9 };

    expect(calculateOnMay11({ treatmentDate, rainByDate }).pastRainMm).toBe(expectedRainMm);
  });
});

describe('protectionDayCount', () => {
  it.each([
    [7, 'at leaves', { stage: 'leaves' }],
    [7, 'at flowering', { stage: 'flowering' }],
    [7, 'when leaves start within the period', { stage: 'budbreak', nextStageDate: '2027-05-14' }],
    [
      7,
      'when fruit set began after the treatment',
      { stage: 'fruit_set', stageDate: '2027-05-11' },
    ],
    [
      12,
      'when fruit set began before the treatment',
      { stage: 'fruit_set', stageDate: '2027-05-01' },
    ],
    [12, 'at veraison', { stage: 'veraison' }],
  ])('is %d %s', (expectedDayCount, _, phenology) => {
    expect(calculateOnMay11({ treatmentDate: '2027-05-10', ...phenology }).protectionDayCount).toBe(
      expectedDayCount
    );
  });
});
