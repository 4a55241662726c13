import { createHash, randomBytes } from 'node:crypto';

import type { Position } from '@rugiada/contract';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { UsageError } from '../errors';

export interface StationSite extends Position {
  elevationM: number;
}

export interface Station extends StationSite {
  id: number;
  name: string;
  lastReadingAt: Date | null;
}

const TOKEN_BYTE_COUNT = 16;

class UnknownStationError extends UsageError {
  constructor(stationId: number) {
    super(`station ${stationId} does not exist; \`stations list\` shows the ids`);
  }
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** A token is 128 random bits, so it needs neither a salt nor a slow hash. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function addStation(
  database: Database,
  station: StationSite & { name: string }
): Promise<{ id: number; token: string }> {
  const token = generateToken();
  const { id } = await database
    .insertInto('stations')
    .values({ ...station, tokenHash: hashToken(token) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}

/** Returns a new token and invalidates the previous one. The station keeps its readings. */
export async function rotateStationToken(database: Database, stationId: number): Promise<string> {
  const token = generateToken();
  await database
    .updateTable('stations')
    .set({ tokenHash: hashToken(token) })
    .where('id', '=', stationId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new UnknownStationError(stationId));
  return token;
}

export function listStations(database: Database): Promise<Station[]> {
  return database
    .selectFrom('stations')
    .select(['id', 'name', 'lat', 'lon', 'elevationM', 'lastReadingAt'])
    .orderBy('id')
    .execute();
}

export async function findStationIdByToken(
  database: Database,
  token: string
): Promise<number | undefined> {
  const station = await database
    .selectFrom('stations')
    .select('id')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return station?.id;
}

/** Deletes the station with its readings. */
export async function removeStation(database: Database, stationId: number): Promise<void> {
  await database
    .deleteFrom('stations')
    .where('id', '=', stationId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new UnknownStationError(stationId));
}

/** The update locks the station's row, which serializes the transactions that write its hours. */
export async function advanceLastReadingTime(
  transaction: Database,
  stationId: number,
  timeMs: number
): Promise<void> {
  await transaction
    .updateTable('stations')
    .set({ lastReadingAt: sql`greatest(last_reading_at, ${new Date(timeMs)})` })
    .where('id', '=', stationId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new UnknownStationError(stationId));
}
