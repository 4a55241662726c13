import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase } from '@rugiada/dev/server/databases';
import { connectDatabase } from '@rugiada/server/database/connection';
import { migrateDatabase } from '@rugiada/server/database/migrate';
import { sql } from 'kysely';

/**
 * Gives the calling test file its own migrated database, emptied before each test.
 * `database` and `databaseUrl` of the returned object are set once the tests start.
 */
export function setUpTestDatabase() {
  const databaseName = `rugiada_test_${randomBytes(6).toString('hex')}`;
  const context = { database: undefined, databaseUrl: undefined };

  beforeAll(async () => {
    context.databaseUrl = await createDatabase(databaseName);
    context.database = connectDatabase(context.databaseUrl);
    await migrateDatabase(context.database);
  });

  beforeEach(async () => {
    const tables = await context.database.introspection.getTables();
    const tableNames = sql.join(tables.map(table => sql.table(table.name)));
    await sql`truncate ${tableNames} restart identity`.execute(context.database);
  });

  afterAll(async () => {
    await context.database?.destroy();
    await dropDatabase(databaseName);
  });

  return context;
}
