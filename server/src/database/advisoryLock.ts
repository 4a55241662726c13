import { sql } from 'kysely';

import type { Database } from './connection';

/**
 * Runs `action` unless another session holds the lock, and returns whether it ran. `action` gets
 * the connection that holds the lock, so its next query fails if the lock is lost.
 */
export async function runWithAdvisoryLock(
  database: Database,
  lockName: string,
  action: (connection: Database) => Promise<void>
): Promise<boolean> {
  return database.connection().execute(async connection => {
    const { rows } = await sql<{ isAcquired: boolean }>`
      select pg_try_advisory_lock(hashtext(${lockName})) as is_acquired
    `.execute(connection);
    if (!rows[0]?.isAcquired) {
      return false;
    }
    try {
      await action(connection);
      return true;
    } finally {
      await sql`select pg_advisory_unlock(hashtext(${lockName}))`.execute(connection);
    }
  });
}
