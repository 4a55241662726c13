import { systemClock } from '../clock';
import { loadEnvironment, parseConfig } from '../config';
import { openDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import type { ServerDependencies } from '../http/routePlugin';

/** Runs `action` on the migrated database of `DATABASE_URL`, then closes the connection. */
export async function runWithDependencies(
  action: (dependencies: ServerDependencies) => Promise<void>
): Promise<void> {
  const config = parseConfig(loadEnvironment());
  const database = await openDatabase(config.DATABASE_URL);
  try {
    await migrateDatabase(database);
    await action({ config, database, clock: systemClock });
  } finally {
    await database.destroy();
  }
}
