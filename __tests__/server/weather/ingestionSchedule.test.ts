import { getHistoryPeriod } from '@rugiada/server/weather/historyPeriod';
import { isForecastOutdated, isIngestionDue } from '@rugiada/server/weather/ingestionSchedule';

it.each([
  ['2027-01-14T17:00+01:00', '2027-01-15T05:29+01:00', false],
  ['2027-01-14T17:00+01:00', '2027-01-15T05:30+01:00', true],
  ['2027-01-14T16:59+01:00', '2027-01-15T02:00+01:00', true],
  ['2027-07-15T05:30+02:00', '2027-07-15T16:59+02:00', false],
  ['2027-07-15T05:30+02:00', '2027-07-15T17:00+02:00', true],
  ['2027-03-27T17:00+01:00', '2027-03-28T05:30+02:00', true],
  ['2027-10-30T17:00+02:00', '2027-10-31T05:29+01:00', false],
])('after a fetch at %s, ingestion is due at %s: %s', (fetchTime, currentTime, expected) => {
  expect(isIngestionDue(new Date(fetchTime), new Date(currentTime))).toBe(expected);
});

it.each([
  ['2027-01-15T18:00Z', false],
  ['2027-01-15T18:01Z', true],
])('a forecast from midnight is outdated at %s: %s', (currentTime, expected) => {
  expect(isForecastOutdated(new Date('2027-01-15T00:00Z'), new Date(currentTime))).toBe(expected);
});

it.each([
  ['2027-12-31T23:59+01:00', '2026-11-30'],
  ['2028-01-01T00:00+01:00', '2027-11-30'],
])('at %s, history starts on %s in UTC', (currentTime, expectedDate) => {
  expect(getHistoryPeriod(new Date(currentTime)).startDate).toBe(expectedDate);
});
