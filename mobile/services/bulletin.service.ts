import {
  type AlertsResponse,
  alertsResponseSchema,
  bulletinSchema,
  getCellId,
  type Position,
  roundPosition,
} from '@rugiada/contract';
import type { AxiosInstance } from 'axios';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Clock } from '@/device/adapters';
import { formatIsoDate } from '@/utils/dates';

import type { LocalizationService } from './localization.service';
import type { ProfileStore } from './profile.service';
import { createStoredListSchema, type StorageService, type StoredValue } from './storage.service';

const MAX_CACHED_BULLETIN_COUNT = 3;

const cachedBulletinSchema = bulletinSchema.extend({ fetchedAt: z.iso.datetime() });

export type CachedBulletin = z.infer<typeof cachedBulletinSchema>;

export interface BulletinService {
  /** The most recently fetched bulletin comes first. */
  cache: StoredValue<CachedBulletin[]>;
  /** Downloads the bulletin and caches it. */
  fetchBulletin(position: Position): Promise<CachedBulletin>;
  /** Returns the cached bulletin if it is still the server's latest, and otherwise fetches. */
  fetchBulletinIfOutdated(position: Position): Promise<CachedBulletin>;
  fetchAlerts(position: Position): Promise<AlertsResponse>;
}

interface BulletinServiceDependencies {
  apiClient: AxiosInstance;
  clock: Clock;
  storage: StorageService;
  profile: ProfileStore;
  localization: LocalizationService;
}

export function findCachedBulletin(
  cachedBulletins: CachedBulletin[],
  position: Position
): CachedBulletin | undefined {
  return cachedBulletins.find(bulletin => bulletin.cellId === getCellId(position));
}

export function createBulletinService({
  apiClient,
  clock,
  storage,
  profile,
  localization,
}: BulletinServiceDependencies): BulletinService {
  const cache = storage.defineValue({
    key: 'bulletins',
    schema: createStoredListSchema(cachedBulletinSchema),
    defaultValue: [],
  });

  async function requestJson(path: string, position: Position): Promise<unknown> {
    const params = { ...roundPosition(position), lang: localization.getLanguage() };
    return (await apiClient.get<unknown>(path, { params })).data;
  }

  async function fetchAlerts(position: Position): Promise<AlertsResponse> {
    return alertsResponseSchema.parse(await requestJson('/alerts', position));
  }

  function storeBulletin(bulletin: CachedBulletin): Promise<void> {
    return cache.update(bulletins => {
      // A slow response can arrive after a language change, or after all data was deleted.
      const isObsolete =
        profile.getValue() === null || bulletin.language !== localization.getLanguage();
      if (isObsolete) return bulletins;
      return uniqBy([bulletin, ...bulletins], ({ id }) => id).slice(0, MAX_CACHED_BULLETIN_COUNT);
    });
  }

  async function fetchBulletin(position: Position): Promise<CachedBulletin> {
    const bulletin = {
      ...bulletinSchema.parse(await requestJson('/bulletin', position)),
      fetchedAt: clock.getCurrentTime().toISOString(),
    };
    // A full disk must not hide a bulletin that was downloaded.
    await storeBulletin(bulletin).catch(error => console.warn('Bulletin was not cached', error));
    return bulletin;
  }

  async function isOutdated(bulletin: CachedBulletin, position: Position): Promise<boolean> {
    const currentDate = formatIsoDate(clock.getCurrentTime());
    const issueTime = new Date(bulletin.issuedAt);
    return (
      bulletin.language !== localization.getLanguage() ||
      formatIsoDate(issueTime) !== currentDate ||
      new Date((await fetchAlerts(position)).issuedAt) > issueTime
    );
  }

  async function fetchBulletinIfOutdated(position: Position): Promise<CachedBulletin> {
    const bulletin = findCachedBulletin(cache.getValue(), position);
    return !bulletin || (await isOutdated(bulletin, position)) ? fetchBulletin(position) : bulletin;
  }

  return { cache, fetchBulletin, fetchBulletinIfOutdated, fetchAlerts };
}
