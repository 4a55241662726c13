import { DISTRICT_CELLS } from '@rugiada/contract';
import { Cron } from 'croner';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';

import { DISTRICT_TIME_ZONE } from './calendar';
import type { ServerDependencies } from './http/routePlugin';
import { deleteExpiredReportData } from './reports/retention';
import { INGESTION_TIMES } from './weather/ingestionSchedule';
import { deleteExpiredWeather } from './weather/retention';

/** A minute past the hour, when a new hourly quota window has certainly begun. */
const HOURLY_PATTERN = '1 * * * *';

const INGESTION_PATTERNS = INGESTION_TIMES.map(({ hours, minutes }) => `${minutes} ${hours} * * *`);

interface Job {
  name: string;
  cronPatterns: string[];
  /** A resolved string is logged as the result. */
  run(): Promise<string | void>;
}

type StopFunction = () => Promise<void>;

function scheduleJob(app: FastifyInstance, job: Job): StopFunction {
  // A run that falls due during another one starts after it.
  const queue = new PQueue({ concurrency: 1 });

  async function runJob(): Promise<void> {
    try {
      app.log.info({ job: job.name, result: await job.run() }, 'Job finished');
    } catch (error) {
      if (!app.ingestion.isStopped) {
        app.log.error({ job: job.name, err: error }, 'Job failed');
      }
    }
  }

  const enqueueRun = (): void => void queue.add(runJob);
  const timers = job.cronPatterns.map(
    pattern => new Cron(pattern, { timezone: DISTRICT_TIME_ZONE }, enqueueRun)
  );
  enqueueRun();

  return () => {
    timers.forEach(timer => timer.stop());
    queue.clear();
    return queue.onIdle();
  };
}

/** Runs each job now and on its schedule. The returned function aborts and awaits them. */
export function startScheduledJobs(
  app: FastifyInstance,
  { clock, database }: ServerDependencies
): StopFunction {
  const jobs: Job[] = [
    {
      name: 'weather_ingestion',
      // The hourly run fetches nothing unless an earlier run failed or was interrupted.
      cronPatterns: [...INGESTION_PATTERNS, HOURLY_PATTERN],
      run: () => app.ingestion.ingestCells(DISTRICT_CELLS),
    },
    {
      name: 'weather_retention',
      cronPatterns: [HOURLY_PATTERN],
      run: () => deleteExpiredWeather(database, clock.getCurrentTime()),
    },
    {
      name: 'report_retention',
      cronPatterns: [HOURLY_PATTERN],
      run: () => deleteExpiredReportData(database, clock.getCurrentTime()),
    },
  ];
  const stopFunctions = jobs.map(job => scheduleJob(app, job));
  return async () => {
    await Promise.all([app.ingestion.stop(), ...stopFunctions.map(stopJob => stopJob())]);
  };
}
