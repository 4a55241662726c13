import cors from '@fastify/cors';
import { createApp } from '@rugiada/server/app';
import type { LocalDate } from '@rugiada/server/calendar';
import { systemClock } from '@rugiada/server/clock';
import { parseConfig } from '@rugiada/server/config';
import { type Database, openDatabase } from '@rugiada/server/database/connection';
import { migrateDatabase } from '@rugiada/server/database/migrate';
import { startScheduledJobs } from '@rugiada/server/scheduledJobs';
import type { DestinationStream } from 'pino';

import { insertSampleReports } from '../reports/sampleReports';
import { createFakeWeatherApi } from '../weather/fakeWeatherRoutes';
import { createProviderEnvironment } from '../weather/providerEnvironment';

import { registerDevRoutes } from './devRoutes';
import { addFaultInjection } from './faultInjection';
import { createSimulatedClock } from './simulatedClock';

const LOOPBACK_HOST = '127.0.0.1';

/** Browser tests and the dev entry's polling send all their requests from one address. */
const DEFAULT_ENVIRONMENT = { LOG_LEVEL: 'warn', MAX_REQUESTS_PER_MINUTE: '1000000' };

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  host?: string;
  /** Without it, the server uses the system clock. */
  date?: LocalDate;
  /** HH:mm in the district, 07:30 by default. */
  time?: string;
  /** Uses the real weather providers. */
  live?: boolean;
  /** Server settings. They cannot replace the fake weather API. */
  environment?: Record<string, string | undefined>;
  logDestination?: DestinationStream;
}

export interface DevServer {
  url: string;
  weatherApiUrl: string;
  /** Until this is called, the server fetches weather only for the cells that are requested. */
  startScheduledJobs(): void;
  close(): Promise<void>;
}

/** A restart with the same `date` sets the clock back, so a stored fetch can be in the future. */
async function resetFutureFetchTimes(database: Database, currentTime: Date): Promise<void> {
  await database
    .updateTable('weatherCells')
    .set({ forecastIssuedAt: null, dustFetchedAt: null })
    .where('forecastIssuedAt', '>', currentTime)
    .execute();
}

/** Starts the real server with sample reports, CORS, fault injection and the `/dev/` routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, host = LOOPBACK_HOST, date, time, live } = options;
  const clock = date ? createSimulatedClock(date, time) : systemClock;

  const database = await openDatabase(databaseUrl);
  await migrateDatabase(database);
  await resetFutureFetchTimes(database, clock.getCurrentTime());
  await insertSampleReports(database, clock.getCurrentTime());

  const weatherApi = createFakeWeatherApi(clock);
  const weatherApiUrl = await weatherApi.listen({ host: LOOPBACK_HOST, port: 0 });

  const config = parseConfig({
    ...DEFAULT_ENVIRONMENT,
    ...options.environment,
    ...(!live && createProviderEnvironment(weatherApiUrl)),
    DATABASE_URL: databaseUrl,
  });
  const dependencies = { config, database, clock };
  const app = createApp(dependencies, options.logDestination);
  app.register(cors, { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['retry-after'] });
  addFaultInjection(app);
  const liveForecastApiUrl = live ? config.OPEN_METEO_FORECAST_URL : undefined;
  app.register(registerDevRoutes, { clock, liveForecastApiUrl });
  const listenUrl = new URL(await app.listen({ host, port }));

  let stopScheduledJobs: (() => Promise<void>) | undefined;
  return {
    url: `http://${LOOPBACK_HOST}:${listenUrl.port}`,
    weatherApiUrl,
    startScheduledJobs() {
      stopScheduledJobs = startScheduledJobs(app, dependencies);
    },
    async close() {
      // A response that fault injection delays would otherwise delay closing.
      app.server.closeAllConnections();
      await Promise.all([app.close(), stopScheduledJobs?.()]);
      await Promise.all([weatherApi.close(), database.destroy()]);
    },
  };
}
