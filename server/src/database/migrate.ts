import { type Migration, Migrator } from 'kysely';

import { UsageError } from '../errors';

import type { Database } from './connection';
import * as createWeatherTables from './migrations/001_createWeatherTables';
import * as createReportTables from './migrations/002_createReportTables';
import * as createStationTables from './migrations/003_createStationTables';

const MIGRATIONS: Record<string, Migration> = {
  '001_create_weather_tables': createWeatherTables,
  '002_create_report_tables': createReportTables,
  '003_create_station_tables': createStationTables,
};

export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw new UsageError(
      `Cannot migrate the database: ${Object(error).message}\n` +
        'The role in DATABASE_URL must own the database, and no newer version may have migrated it.',
      { cause: error }
    );
  }
}
