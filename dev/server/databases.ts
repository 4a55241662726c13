import { userInfo } from 'node:os';

import { connectDatabase } from '@rugiada/server/database/connection';
import { type RawBuilder, sql } from 'kysely';

function getAdminDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${username}@localhost:5432/postgres`;
}

async function executeAdminStatement(statement: RawBuilder<unknown>): Promise<void> {
  const database = connectDatabase(getAdminDatabaseUrl());
  try {
    await statement.execute(database);
  } finally {
    await database.destroy();
  }
}

/** Creates a database on the server of `DATABASE_URL` and returns its URL. */
export async function createDatabase(databaseName: string): Promise<string> {
  await executeAdminStatement(sql`create database ${sql.id(databaseName)}`);
  const databaseUrl = new URL(getAdminDatabaseUrl());
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeAdminStatement(sql`drop database if exists ${sql.id(databaseName)} with (force)`);
}
