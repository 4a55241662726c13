import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { maxBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { QuotaCounterRow } from '../tables';

import { QuotaExceededError } from './providerErrors';

export type QuotaBudget =
  'scheduled_forecast' | 'scheduled_history' | 'district_request' | 'outside_request';

const COUNTERS = [
  { name: 'minute', windowMs: millisecondsInMinute },
  { name: 'hour', windowMs: millisecondsInHour },
  { name: 'district_day', windowMs: millisecondsInDay },
  { name: 'outside_day', windowMs: millisecondsInDay },
] as const;

type CounterName = (typeof COUNTERS)[number]['name'];

/**
 * Open-Meteo's free tier allows 600 calls a minute, 5,000 an hour and 10,000 a day. Budgets share
 * the counters, so a lower limit leaves the remainder to more urgent requests: part of each minute
 * to growers, and 2,100 calls of each day to the two forecast runs.
 */
const CALL_LIMITS: Record<QuotaBudget, Partial<Record<CounterName, number>>> = {
  scheduled_forecast: { minute: 420, hour: 4_500, district_day: 7_500 },
  scheduled_history: { minute: 400, hour: 3_300, district_day: 5_300 },
  district_request: { minute: 500, hour: 4_500, district_day: 5_400 },
  outside_request: { minute: 500, hour: 4_500, outside_day: 1_500 },
};

/** While this counter exists, Open-Meteo has asked for no further requests. */
const PROVIDER_LIMIT_COUNTER = 'provider_limit';

interface QuotaRequest {
  budget: QuotaBudget;
  callCount: number;
  limitFactor: number;
  currentTime: Date;
}

/** Windows are aligned to UTC, as Open-Meteo's are. */
export function getWindowEnd(currentTime: Date, windowMs: number): Date {
  return new Date((Math.floor(currentTime.getTime() / windowMs) + 1) * windowMs);
}

async function incrementCounters(database: Database, increments: QuotaCounterRow[]): Promise<void> {
  await database
    .insertInto('quotaCounters')
    .values(increments)
    .onConflict(conflict =>
      conflict
        .columns(['name', 'expiresAt'])
        .doUpdateSet({ callCount: sql`quota_counters.call_count + excluded.call_count` })
    )
    .execute();
}

function listIncrements({ budget, callCount, currentTime }: QuotaRequest): QuotaCounterRow[] {
  return COUNTERS.filter(({ name }) => name in CALL_LIMITS[budget]).map(({ name, windowMs }) => ({
    name,
    callCount,
    expiresAt: getWindowEnd(currentTime, windowMs),
  }));
}

function isCounterExhausted(counter: QuotaCounterRow, request: QuotaRequest): boolean {
  const limits: Record<string, number> = {
    ...CALL_LIMITS[request.budget],
    [PROVIDER_LIMIT_COUNTER]: 0,
  };
  const limit = limits[counter.name] ?? Infinity;
  return counter.callCount + request.callCount > limit * request.limitFactor;
}

/** Counts the calls against every limit of the budget, or rejects with QuotaExceededError. */
export async function reserveQuota(database: Database, request: QuotaRequest): Promise<void> {
  await database.transaction().execute(async transaction => {
    await sql`lock table quota_counters in exclusive mode`.execute(transaction);
    const counters = await transaction
      .selectFrom('quotaCounters')
      .selectAll()
      .where('expiresAt', '>', request.currentTime)
      .execute();
    const exhaustedCounter = maxBy(
      counters.filter(counter => isCounterExhausted(counter, request)),
      counter => counter.expiresAt.getTime()
    );
    if (exhaustedCounter) {
      throw new QuotaExceededError(exhaustedCounter.name, exhaustedCounter.expiresAt);
    }
    await incrementCounters(transaction, listIncrements(request));
  });
}

/** Returns a failed request's calls, so that an outage does not use up the day's budget. */
export async function releaseQuota(database: Database, request: QuotaRequest): Promise<void> {
  await incrementCounters(database, listIncrements({ ...request, callCount: -request.callCount }));
}

/** Stops all servers' requests until `resetsAt`, and returns the error that they will get. */
export async function suspendRequests(
  database: Database,
  resetsAt: Date
): Promise<QuotaExceededError> {
  await incrementCounters(database, [
    { name: PROVIDER_LIMIT_COUNTER, callCount: 0, expiresAt: resetsAt },
  ]);
  return new QuotaExceededError(PROVIDER_LIMIT_COUNTER, resetsAt);
}
