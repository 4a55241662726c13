import { userInfo } from 'node:os';

import { loadEnvironment, parseConfig } from '@rugiada/server/config';
import { openDatabase } from '@rugiada/server/database/connection';
import { UsageError } from '@rugiada/server/errors';
import { type RawBuilder, sql } from 'kysely';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

function getAdminDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  const defaultUrl = `postgres://${username}@localhost:5432/postgres`;
  return parseConfig({ DATABASE_URL: loadEnvironment().DATABASE_URL || defaultUrl }).DATABASE_URL;
}

async function executeAdminStatement<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
  const database = await openDatabase(getAdminDatabaseUrl());
  try {
    return (await statement.execute(database)).rows;
  } catch (error) {
    const { code, message } = Object(error);
    throw code === INSUFFICIENT_PRIVILEGE_SQLSTATE
      ? new UsageError(`PostgreSQL: ${message}. The role in DATABASE_URL needs CREATEDB.`)
      : error;
  } finally {
    await database.destroy();
  }
}

/** Returns the URL of a database on the server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const databaseUrl = new URL(getAdminDatabaseUrl());
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export async function listDatabaseNames(): Promise<string[]> {
  const rows = await executeAdminStatement(sql<{ name: string }>`
    select datname as name from pg_database
  `);
  return rows.map(row => row.name);
}

/** Creates a database on the server of `DATABASE_URL` and returns its URL. */
export async function createDatabase(databaseName: string): Promise<string> {
  await executeAdminStatement(sql`create database ${sql.id(databaseName)}`);
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // `with (force)` fails for a role that is not a superuser while autovacuum is connected.
  await executeAdminStatement(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${databaseName} and usename = current_user
  `);
  await executeAdminStatement(sql`drop database if exists ${sql.id(databaseName)}`);
}
