import dotenv from 'dotenv';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import { UsageError } from './errors';

export const DEFAULT_PORT = 3000;

type Environment = Record<string, string | undefined>;

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform(url => url.replace(/\/+$/, ''));

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  { error: 'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal' }
);

const positiveNumberSchema = z.coerce.number({ error: 'must be a positive number' }).positive();
const positiveIntegerSchema = z.coerce
  .number({ error: 'must be a positive integer' })
  .int()
  .positive();

const portSchema = z.coerce
  .number({ error: 'must be an integer between 0 and 65535' })
  .int()
  .min(0)
  .max(65_535);

/** `.env.example` describes each variable. */
const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@localhost:5432/rugiada',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(DEFAULT_PORT),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default(['loopback']),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], { error: 'must be silent, error, warn or info' })
    .default('info'),
  MAX_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  MAX_DAILY_PHOTO_MB: positiveNumberSchema.default(500),
  OPEN_METEO_FORECAST_URL: baseUrlSchema.default('https://api.open-meteo.com'),
  OPEN_METEO_HISTORY_URL: baseUrlSchema.default('https://historical-forecast-api.open-meteo.com'),
  OPEN_METEO_AIR_QUALITY_URL: baseUrlSchema.default('https://air-quality-api.open-meteo.com'),
  OPEN_METEO_QUOTA_FACTOR: z.coerce.number({ error: 'must be at least 1' }).min(1).default(1),
  NASA_POWER_URL: baseUrlSchema.default('https://power.larc.nasa.gov'),
  WEATHER_TIMEOUT_MS: positiveIntegerSchema.default(30_000),
  WEATHER_RETRY_DELAY_MS: positiveIntegerSchema.default(1_000),
});

export type Config = z.infer<typeof configSchema>;

/** Returns the process environment, completed from `.env` in the working directory. */
export function loadEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}

function formatConfigIssue(issue: z.core.$ZodIssue, environment: Environment): string {
  const name = String(issue.path[0]);
  // DATABASE_URL can contain a password.
  const received = name === 'DATABASE_URL' ? '' : `, received "${environment[name]}"`;
  return `  ${name} ${issue.message}${received}`;
}

/** An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(omitBy(environment, value => value === ''));
  if (!result.success) {
    const issues = result.error.issues.map(issue => formatConfigIssue(issue, environment));
    throw new UsageError(`Invalid configuration in the environment or .env:\n${issues.join('\n')}`);
  }
  return result.data;
}
