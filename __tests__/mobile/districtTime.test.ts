import { createDistrictTime, getDistrictHour } from '@/utils/districtTime';

describe('getDistrictHour', () => {
  it.each([
    ['2027-03-28T00:00:00Z', 1],
    ['2027-03-28T01:00:00Z', 3],
    ['2027-10-31T00:00:00Z', 2],
    ['2027-10-31T01:00:00Z', 2],
  ])('converts %s, around a clock change, to hour %d', (timestamp, expectedHour) => {
    expect(getDistrictHour(timestamp)).toBe(expectedHour);
  });
});

describe('createDistrictTime', () => {
  it.each([
    ['2027-03-27', '2027-03-27T08:00:00.000Z'],
    ['2027-03-28', '2027-03-28T07:00:00.000Z'],
  ])('converts 09:00 on %s to %s', (date, expectedTimestamp) => {
    expect(createDistrictTime(date, 9).toISOString()).toBe(expectedTimestamp);
  });
});
