import { formatHazardTiming } from '@/utils/weather/hazardTiming';

import { createHazardFixture, FIXTURE_DATE } from '../support/mobile/bulletinFixtures';
import { formatters, t } from '../support/mobile/englishText';

describe('formatHazardTiming', () => {
  it.each([
    ['2027-05-10', '2027-05-11', 'This morning, until 8:00'],
    ['2027-05-11', '2027-05-12', 'Tonight, 22–8'],
    ['2027-05-12', '2027-05-13', 'Tomorrow night, 22–8'],
    ['2027-05-13', '2027-05-14', 'Thursday night to Friday, 22–8'],
  ])('formats a frost from %s to %s as "%s"', (startDate, date, expectedText) => {
    const frost = createHazardFixture({
      date,
      startsAt: `${startDate}T20:00:00Z`,
      endsAt: `${date}T06:00:00Z`,
    });

    expect(formatHazardTiming(frost, FIXTURE_DATE, t, formatters)).toBe(expectedText);
  });
});
