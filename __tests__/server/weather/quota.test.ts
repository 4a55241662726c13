import { releaseQuota, reserveQuota } from '@rugiada/server/weather/providers/quota';
import { range } from 'es-toolkit';

import { setUpTestDatabase } from '../../support/testDatabase';

const DAY_START_MS = Date.parse('2027-01-15T00:00Z');

const storage = setUpTestDatabase();

function createRequest(budget, callCount, minuteOfDay) {
  const currentTime = new Date(DAY_START_MS + minuteOfDay * 60_000);
  return { budget, callCount, limitFactor: 1, currentTime };
}

function reserveCalls(budget, callCount, minuteOfDay = 0) {
  return reserveQuota(storage.database, createRequest(budget, callCount, minuteOfDay));
}

/** Requests 100 calls at each of the minutes, and returns the number of calls granted. */
async function countGrantedCalls(budget, minutesOfDay) {
  let grantedCallCount = 0;
  for (const minuteOfDay of minutesOfDay) {
    const [result] = await Promise.allSettled([reserveCalls(budget, 100, minuteOfDay)]);
    grantedCallCount += result.status === 'fulfilled' ? 100 : 0;
  }
  return grantedCallCount;
}

it('grants 500 calls in a minute to concurrent requests', async () => {
  const results = await Promise.allSettled(
    range(8).map(() => reserveCalls('district_request', 100))
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(5);
});

it('names the counter and the time at which it resets', async () => {
  await reserveCalls('district_request', 500, 30.5);

  await expect(reserveCalls('district_request', 1, 30.9)).rejects.toThrow(
    'quota minute is exhausted until 2027-01-15T00:31:00.000Z'
  );
});

it('grants 4,500 calls in an hour', async () => {
  expect(await countGrantedCalls('scheduled_forecast', range(50))).toBe(4_500);
});

it.each([
  ['scheduled_forecast', 7_500],
  ['outside_request', 1_500],
])('grants %s %i calls in a day', async (budget, expectedCallCount) => {
  expect(await countGrantedCalls(budget, range(0, 800, 10))).toBe(expectedCallCount);
});

it.each([
  ['scheduled_history', 2_200],
  ['district_request', 2_100],
])('leaves the calls of two forecast runs after a day of %s', async (budget, expectedCallCount) => {
  await countGrantedCalls(budget, range(0, 600, 10));

  expect(await countGrantedCalls('scheduled_forecast', range(600, 900, 10))).toBe(
    expectedCallCount
  );
});

it("leaves part of each minute to growers' requests", async () => {
  await countGrantedCalls('scheduled_history', [0, 0, 0, 0, 0]);

  expect(await countGrantedCalls('district_request', [0, 0])).toBe(100);
});

it("does not count outside cells against the district's day", async () => {
  await countGrantedCalls('outside_request', range(15));

  expect(await countGrantedCalls('scheduled_forecast', range(60, 860, 10))).toBe(7_500);
});

it('resets the daily counter at midnight UTC', async () => {
  await countGrantedCalls('outside_request', range(15));

  expect(await countGrantedCalls('outside_request', [1_439, 1_440])).toBe(100);
});

it('grants released calls again', async () => {
  await reserveCalls('district_request', 500);

  await releaseQuota(storage.database, createRequest('district_request', 100, 0));

  expect(await countGrantedCalls('district_request', [0, 0])).toBe(100);
});
