import { createProviderEnvironment } from '@rugiada/dev/weather/providerEnvironment';
import { createApp } from '@rugiada/server/app';
import { parseConfig } from '@rugiada/server/config';

/** `fetch` rejects port 1 without opening a connection. */
const UNREACHABLE_WEATHER_API_URL = 'http://127.0.0.1:1';

/** Returns settings for a server or CLI process that cannot reach a real weather provider. */
export function createTestEnvironment(databaseUrl, weatherApiUrl = UNREACHABLE_WEATHER_API_URL) {
  return {
    ...createProviderEnvironment(weatherApiUrl),
    DATABASE_URL: databaseUrl,
    WEATHER_RETRY_DELAY_MS: '1',
    MAX_REQUESTS_PER_MINUTE: '1000000',
  };
}

/**
 * Creates the real app; the caller closes it. `environment` overrides settings. Nothing is printed:
 * each JSON log line is appended to `logLines`.
 */
export function createTestApp({
  database,
  databaseUrl,
  clock,
  weatherApiUrl = UNREACHABLE_WEATHER_API_URL,
  environment = {},
  logLines = [] as string[],
}) {
  const config = parseConfig({
    ...createTestEnvironment(databaseUrl, weatherApiUrl),
    ...environment,
  });
  return createApp({ config, database, clock }, { write: line => logLines.push(line) });
}
