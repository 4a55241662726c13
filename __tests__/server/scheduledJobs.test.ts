import { deleteExpiredReportData } from '@rugiada/server/reports/retention';
import { startScheduledJobs } from '@rugiada/server/scheduledJobs';
import { deleteExpiredWeather } from '@rugiada/server/weather/retention';

import { createTestApp } from '../support/testApp';

jest.mock('@rugiada/server/reports/retention');
jest.mock('@rugiada/server/weather/retention');

const HOUR_MS = 3_600_000;

let dependencies;
let app;
let ingestCells;
let stopJobs;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({
    now: new Date('2027-07-15T04:45+02:00'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const clock = { getCurrentTime: () => new Date() };
  dependencies = { clock, database: undefined, databaseUrl: 'postgres://localhost/unused' };
  app = createTestApp(dependencies);
  ingestCells = jest.spyOn(app.ingestion, 'ingestCells').mockResolvedValue('complete');
});

afterEach(async () => {
  await stopJobs();
  jest.useRealTimers();
});

it('ingests at start-up, every hour and at 05:30 in the district', async () => {
  const utcTimes: string[] = [];
  ingestCells.mockImplementation(async () => utcTimes.push(new Date().toISOString().slice(11, 16)));
  stopJobs = startScheduledJobs(app, dependencies);

  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(utcTimes).toEqual(['02:45', '03:01', '03:30', '04:01']);
});

it('deletes expired weather and report data at start-up and every hour', async () => {
  stopJobs = startScheduledJobs(app, dependencies);

  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(deleteExpiredWeather).toHaveBeenCalledTimes(3);
  expect(deleteExpiredReportData).toHaveBeenCalledTimes(3);
});

it('keeps its schedule after a run fails', async () => {
  ingestCells.mockRejectedValue(new Error('Connection terminated'));
  stopJobs = startScheduledJobs(app, dependencies);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(ingestCells).toHaveBeenCalledTimes(3);
});

it('runs no job after it is stopped', async () => {
  stopJobs = startScheduledJobs(app, dependencies);

  await stopJobs();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(ingestCells).toHaveBeenCalledTimes(1);
});
