import { getCopperAdvice } from '@/utils/copper/advice';
import { formatCopperAdvice } from '@/utils/copper/adviceText';

import {
  createPhenologyFixture,
  createRiskFixture,
  createWindowFixture,
  FIXTURE_TIME,
} from '../support/mobile/bulletinFixtures';
import { formatters, t } from '../support/mobile/englishText';

const INFECTION_TOMORROW = createRiskFixture({
  score: 80,
  isCopperAdvised: true,
  peakDate: '2027-05-12',
  eventStartsAt: '2027-05-12T16:00:00Z',
});
const EVENING_WINDOW = createWindowFixture({ startHour: 18 });
const WINDOW_AFTER_RAIN = createWindowFixture({ date: '2027-05-13' });
const FRESH_DEPOSIT = {
  protectionStatus: 'expiring',
  treatmentDate: '2027-05-11',
  pastRainMm: 0,
  washOffDate: '2027-05-12',
  endDate: '2027-05-12',
};

function formatAdvice({
  stage = 'leaves',
  downyMildew = INFECTION_TOMORROW,
  windows = [EVENING_WINDOW, WINDOW_AFTER_RAIN],
  isForecastStale = false,
  ...protection
}) {
  const advice = getCopperAdvice({
    protection: { protectionStatus: 'none', washOffDate: null, ...protection },
    downyMildew,
    phenology: [createPhenologyFixture({ stage })],
    windows,
    isForecastStale,
    currentTime: new Date(FIXTURE_TIME),
  });
  return advice && formatCopperAdvice(advice, t, formatters);
}

describe('copper advice', () => {
  it('says still protected when protection outlasts the infection', () => {
    expect(formatAdvice({ protectionStatus: 'protected', endDate: '2027-05-15' })).toEqual({
      title: 'The vineyard is still protected',
      detail: 'The copper lasts through Friday 14',
    });
  });

  it.each(['expiring', 'washed_off', 'expired'])(
    'names a block for renewal when protection is %s',
    protectionStatus => {
      expect(formatAdvice({ protectionStatus, endDate: '2027-05-12' })).toEqual({
        title: 'Renew the copper before tomorrow’s rain',
        detail: 'Copper: good window today, 18:00–21:00',
      });
    }
  );

  it.each(['2027-05-11', '2027-05-09'])(
    'defers renewal of a treatment on %s until after the rain that washes it off',
    treatmentDate => {
      expect(formatAdvice({ ...FRESH_DEPOSIT, treatmentDate })).toEqual({
        title: 'You sprayed recently: renew the copper after tomorrow’s rain',
        detail: 'Copper: good window Thursday, 6:00–9:00',
      });
    }
  );

  it('does not ask for a second treatment on the day of the rain', () => {
    const advice = formatAdvice({
      ...FRESH_DEPOSIT,
      protectionStatus: 'washed_off',
      washOffDate: '2027-05-11',
    });

    expect(advice.title).toBe('You sprayed recently: renew the copper after today’s rain');
  });

  it.each([
    ['is four days old by then', { treatmentDate: '2027-05-08' }],
    ['has already received 18 mm', { treatmentDate: '2027-05-10', pastRainMm: 18 }],
  ])('asks for renewal before the rain when the deposit %s', (_, overrides) => {
    expect(formatAdvice({ ...FRESH_DEPOSIT, ...overrides }).title).toBe(
      'Renew the copper before tomorrow’s rain'
    );
  });

  it('does not claim protection when the status is unknown', () => {
    expect(formatAdvice({ protectionStatus: 'unknown' }).title).toBe(
      'Protection unknown: if in doubt, renew the copper'
    );
  });

  it('says that renewal can wait when no infection is forecast', () => {
    const advice = formatAdvice({ protectionStatus: 'expired', downyMildew: createRiskFixture() });

    expect(advice.title).toBe('You can wait before renewing the copper');
  });

  it('does not say that renewal can wait when the forecast is stale', () => {
    const advice = formatAdvice({
      protectionStatus: 'expired',
      downyMildew: createRiskFixture(),
      isForecastStale: true,
    });

    expect(advice).toBeUndefined();
  });

  it('does not say that expiring protection covers an infection of unknown date', () => {
    const downyMildew = createRiskFixture({ score: 80, peakDate: '2027-05-10' });

    const advice = formatAdvice({
      protectionStatus: 'expiring',
      endDate: '2027-05-12',
      downyMildew,
    });

    expect(advice).toBeUndefined();
  });

  it.each(['dormant', 'ripening'])('is absent at the %s stage', stage => {
    expect(formatAdvice({ protectionStatus: 'expired', stage })).toBeUndefined();
  });
});

describe('block choice', () => {
  it('says so when the only good block follows the rain', () => {
    expect(formatAdvice({ windows: [WINDOW_AFTER_RAIN] }).detail).toBe(
      'No copper window before the rain'
    );
  });

  it('falls back to the marginal block with the weakest gusts', () => {
    const windows = [
      createWindowFixture({ startHour: 9, verdict: 'marginal', windGustKmh: 19 }),
      createWindowFixture({ startHour: 12, verdict: 'marginal', windGustKmh: 16 }),
    ];

    expect(formatAdvice({ windows }).detail).toBe('Copper: marginal window today, 12:00–15:00');
  });

  it('accepts a morning block before evening rain', () => {
    const windows = [createWindowFixture({ date: '2027-05-12' })];

    expect(formatAdvice({ windows }).detail).toBe('Copper: good window tomorrow, 6:00–9:00');
  });

  it('names a later block once the rain has started', () => {
    const downyMildew = { ...INFECTION_TOMORROW, eventStartsAt: '2027-05-11T04:00:00Z' };

    expect(formatAdvice({ downyMildew, windows: [WINDOW_AFTER_RAIN] }).detail).toBe(
      'It is too late to spray before the rain. Copper: good window Thursday, 6:00–9:00'
    );
  });
});
