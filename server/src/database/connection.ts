import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { ReportTables } from '../reports/tables';
import type { StationTables } from '../stations/tables';
import type { WeatherTables } from '../weather/tables';

/** Tables and columns are camelCase in TypeScript and snake_case in SQL. */
export type Database = Kysely<WeatherTables & ReportTables & StationTables>;

const CONNECTION_TIMEOUT_MS = 5_000;

// By default pg returns DATE as a Date at the process's local midnight, and counts as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled `error` event would end the process. The pool replaces the lost connection.
  pool.on('error', error => console.error(`PostgreSQL connection lost: ${error.message}`));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
