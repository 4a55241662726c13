import {
  isDatabaseUnavailableError,
  runWithDatabaseTimeout,
} from '@rugiada/server/database/availability';

afterEach(() => jest.useRealTimers());

it.each([
  ['a refused connection', 'ECONNREFUSED', true],
  ['a database that is starting', '57P03', true],
  ['too many connections', '53300', true],
  ['a unique violation', '23505', false],
  ['a syntax error', '42601', false],
])('classifies %s (%s) as unavailable: %s', (_description, code, expected) => {
  expect(isDatabaseUnavailableError(Object.assign(new Error(), { code }))).toBe(expected);
});

it('classifies a query without a response for 13 s as unavailable', async () => {
  jest.useFakeTimers();
  const isUnavailable = runWithDatabaseTimeout(() => new Promise(() => {})).catch(
    isDatabaseUnavailableError
  );

  await jest.advanceTimersByTimeAsync(13_000);

  expect(await isUnavailable).toBe(true);
});
