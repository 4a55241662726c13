import type { AlertsResponse, Bulletin } from '@rugiada/contract';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../clock';
import { isDatabaseUnavailableError } from '../database/availability';
import { type CompressedJson, compressJson } from '../http/compressedJson';

import { listAlerts } from './alerts';

/** About 13 KB each. The district has 514: 257 cells in two languages. */
const MAX_ENTRY_COUNT = 2_000;
const MAX_TTL_MS = 5 * millisecondsInMinute;
const DATABASE_RETRY_INTERVAL_MS = 10_000;

interface BulletinResponses {
  bulletin: CompressedJson;
  alerts: CompressedJson;
}

/** The fetch context is the function that loads the key's bulletin. */
type BulletinCache = LRUCache<string, BulletinResponses, () => Promise<Bulletin>>;

/** The date changes, and hazards start and end, on the hour, so no entry outlives its hour. */
function getExpiryTimeMs(loadTime: Date): number {
  const timeToNextHourMs = millisecondsInHour - (loadTime.getTime() % millisecondsInHour);
  return loadTime.getTime() + Math.min(MAX_TTL_MS, timeToNextHourMs - 1);
}

async function createResponses(bulletin: Bulletin, currentTime: Date): Promise<BulletinResponses> {
  const alerts: AlertsResponse = {
    issuedAt: bulletin.issuedAt,
    alerts: listAlerts(bulletin, currentTime),
  };
  return { bulletin: await compressJson(bulletin), alerts: await compressJson(alerts) };
}

/** Concurrent fetches of a key share one load. While PostgreSQL is down, expired entries remain. */
export function createBulletinCache(clock: Clock): BulletinCache {
  const getTimeMs = (): number => clock.getCurrentTime().getTime();
  return new LRUCache({
    max: MAX_ENTRY_COUNT,
    ttl: MAX_TTL_MS,
    ttlResolution: 0,
    perf: { now: getTimeMs },
    ignoreFetchAbort: true,
    async fetchMethod(_key, expiredResponses, { context: loadBulletin, options }) {
      const expiryTimeMs = getExpiryTimeMs(clock.getCurrentTime());
      try {
        const responses = await createResponses(await loadBulletin(), clock.getCurrentTime());
        // lru-cache reads a TTL of 0 as unlimited.
        options.ttl = Math.max(1, expiryTimeMs - getTimeMs());
        return responses;
      } catch (error) {
        if (!expiredResponses || !isDatabaseUnavailableError(error)) {
          throw error;
        }
        options.ttl = DATABASE_RETRY_INTERVAL_MS;
        return expiredResponses;
      }
    },
  });
}
