import {
  getRiskLevel,
  GRAPE_VARIETIES,
  HAZARD_TYPES,
  OLIVE_CULTIVARS,
  OLIVE_RISK_CODES,
  VINE_RISK_CODES,
} from '@rugiada/contract';
import { range, unionBy } from 'es-toolkit';

import { getRiskCrop } from '@/utils/bulletin/risks';
import { addCalendarDays } from '@/utils/dates';

/** A Tuesday. */
export const FIXTURE_DATE = '2027-05-11';

/** 07:30 in Europe/Rome, two hours after the fixture bulletin was issued. */
export const FIXTURE_TIME = '2027-05-11T05:30:00.000Z';

const BLOCK_START_HOURS = [6, 9, 12, 15, 18];

export function createProfileFixture(overrides = {}) {
  return {
    id: 'profile-1',
    lat: 41.26,
    lon: 14.6,
    placeName: 'Guardia Sanframondi',
    crops: ['vine'],
    grapeVarieties: ['aglianico'],
    oliveCultivars: ['ravece'],
    createdAt: '2027-01-01T08:00:00.000Z',
    deviceToken: null,
    ...overrides,
  };
}

export function createRiskFixture({ code = 'downy_mildew', score = 10, ...overrides } = {}) {
  const crop = getRiskCrop(code);
  return {
    code,
    crop,
    variety: { vine: 'aglianico', olive: 'ravece', garden: null }[crop],
    level: getRiskLevel(score),
    score,
    isInSeason: true,
    peakDate: FIXTURE_DATE,
    factors: [
      {
        name: 'Rain in 24 hours',
        value: 2,
        unit: 'mm',
        threshold: 10,
        comparison: 'at_least',
        met: false,
      },
    ],
    explanation: 'The weather is dry.',
    action: 'No treatment is needed.',
    shortAction: 'Nothing to do',
    headline: null,
    isCopperAdvised: false,
    trend: Array(14).fill(score),
    eventStartsAt: null,
    lastInfectionDate: null,
    nextInfectionDate: null,
    susceptibility:
      crop === 'olive' ? { factor: 0.9, note: 'Less susceptible than average' } : null,
    reportAdjustment: null,
    ...overrides,
  };
}

export function createHazardFixture(overrides = {}) {
  return {
    date: FIXTURE_DATE,
    type: 'frost',
    level: 0,
    note: 'No danger.',
    action: null,
    startsAt: null,
    endsAt: null,
    ...overrides,
  };
}

export function createForecastDayFixture(overrides = {}) {
  return {
    date: FIXTURE_DATE,
    tMin: 12,
    tMax: 23,
    nightMinimumC: null,
    rainMm: 0,
    windGustKmh: 19,
    humidityPct: 64,
    weatherCondition: 'clear',
    source: 'numeric',
    ...overrides,
  };
}

export function createWindowFixture({ startHour = 6, ...overrides } = {}) {
  return {
    date: FIXTURE_DATE,
    startHour,
    endHour: startHour + 3,
    verdict: 'good',
    limitingFactor: null,
    reason: 'Dry and calm.',
    rainMm: 0,
    windGustKmh: 8,
    warningMessage: null,
    ...overrides,
  };
}

export function createPhenologyFixture({ variety = 'aglianico', ...overrides } = {}) {
  return {
    crop: GRAPE_VARIETIES.includes(variety) ? 'vine' : 'olive',
    variety,
    stage: 'leaves',
    substage: null,
    stageDate: '2027-04-25',
    nextStage: 'flowering',
    nextStageDate: '2027-06-09',
    daysToBudbreak: null,
    ...overrides,
  };
}

function createLowRisks(peakDate) {
  const createRisks = (codes, varieties) =>
    codes.flatMap(code => varieties.map(variety => createRiskFixture({ code, variety, peakDate })));
  return [
    ...createRisks(VINE_RISK_CODES, GRAPE_VARIETIES),
    ...createRisks(OLIVE_RISK_CODES, OLIVE_CULTIVARS),
    ...createRisks(['garden_frost'], [null]),
  ];
}

/**
 * Returns a complete English bulletin in which everything is dry and low. `changedRisks` and
 * `changedHazards` replace single entries; any other override replaces the whole field.
 */
export function createBulletinFixture({
  validDate = FIXTURE_DATE,
  cellId = '4125_1460',
  changedRisks = [],
  changedHazards = [],
  ...overrides
} = {}) {
  const listDates = (startOffset, endOffset) =>
    range(startOffset, endOffset).map(offset => addCalendarDays(validDate, offset));
  const lowHazards = listDates(0, 14).flatMap(date =>
    HAZARD_TYPES.map(type => createHazardFixture({ date, type }))
  );
  return {
    id: `${cellId}_${validDate}`,
    cellId,
    validDate,
    issuedAt: `${validDate}T03:30:00.000Z`,
    language: 'en',
    isInDistrict: true,
    elevationM: 430,
    hazards: unionBy(changedHazards, lowHazards, ({ date, type }) => `${date} ${type}`),
    risks: unionBy(
      changedRisks,
      createLowRisks(validDate),
      ({ code, variety }) => `${code} ${variety}`
    ),
    gardenAdvice: [],
    forecast: listDates(0, 14).map(date => createForecastDayFixture({ date })),
    weatherHistory: listDates(-21, 0).map(date => createForecastDayFixture({ date })),
    phenology: [...GRAPE_VARIETIES, ...OLIVE_CULTIVARS].map(variety =>
      createPhenologyFixture({ variety })
    ),
    treatmentWindows: listDates(0, 7).flatMap(date =>
      BLOCK_START_HOURS.map(startHour => createWindowFixture({ date, startHour }))
    ),
    seasonalAdvice: [
      {
        crop: 'vine',
        varieties: GRAPE_VARIETIES,
        title: 'Thin the shoots',
        body: 'Remove suckers and double shoots.',
      },
    ],
    cultivarWarnings: [],
    ...overrides,
  };
}
