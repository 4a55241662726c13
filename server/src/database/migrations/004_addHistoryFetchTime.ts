import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`alter table weather_cells add column history_fetched_at timestamptz`.execute(database);
}
