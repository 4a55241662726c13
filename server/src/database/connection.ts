import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { UsageError } from '../errors';
import type { ReportTables } from '../reports/tables';
import type { StationTables } from '../stations/tables';
import type { WeatherTables } from '../weather/tables';

import { formatConnectionFailure } from './connectionFailure';

/** Tables and columns are camelCase in TypeScript and snake_case in SQL. */
export type Database = Kysely<WeatherTables & ReportTables & StationTables>;

const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// By default pg returns DATE as a Date at the process's local midnight, and counts as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A lost connection emits `error`, which would end the process. Its query rejects as well, and
  // the pool replaces it, so the event needs no handling.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Connects at once, and rejects with a UsageError that names the address and the fix. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = connectDatabase(databaseUrl);
  try {
    await sql`select 1`.execute(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw new UsageError(formatConnectionFailure(databaseUrl, error));
  }
}
