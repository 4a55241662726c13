import { type Bulletin, getCellId } from '@rugiada/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { compact, maxBy } from 'es-toolkit';
import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useLanguage } from '@/hooks/useLanguage';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useStoredValue } from '@/hooks/useStoredValue';
import { type CachedBulletin, findCachedBulletin } from '@/services/bulletin.service';
import { advanceBulletin } from '@/utils/bulletin/advanceBulletin';

import { useProfile } from './ProfileContext';
import { useServices } from './ServicesContext';

const RETRY_INTERVAL_MS = 60_000;

interface BulletinState {
  /** The farm's latest bulletin, advanced to the phone's date. */
  bulletin: Bulletin | undefined;
  /** True from a failed request until the next one starts. */
  hasRequestFailed: boolean;
  /** True during a request started by `refreshBulletin`. */
  isRefreshing: boolean;
  refreshBulletin: () => void;
}

const BulletinContext = createContext<BulletinState | null>(null);

/** The cache is newer after a background fetch, and older when the cache write failed. */
function selectLatestBulletin(
  cached: CachedBulletin | undefined,
  queried: CachedBulletin | undefined
): CachedBulletin | undefined {
  return maxBy(compact([cached, queried]), bulletin => Date.parse(bulletin.fetchedAt));
}

export function BulletinProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { bulletins } = useServices();
  const profile = useProfile();
  const currentDate = useCurrentDate();
  const queryClient = useQueryClient();
  const queryKey = ['bulletin', getCellId(profile), useLanguage(), currentDate];

  const query = useQuery({
    queryKey,
    queryFn: () => bulletins.fetchBulletinIfOutdated(profile),
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });
  const refreshMutation = useMutation({
    mutationFn: async () => {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.query({ queryKey, queryFn: () => bulletins.fetchBulletin(profile) });
    },
  });

  const cachedBulletin = findCachedBulletin(useStoredValue(bulletins.cache), profile);
  const latestBulletin = selectLatestBulletin(cachedBulletin, query.data);
  const bulletin = useMemo(
    () => latestBulletin && advanceBulletin(latestBulletin, currentDate, t),
    [latestBulletin, currentDate, t]
  );

  const hasRequestFailed = query.isError && !query.isFetching;
  const { isPending: isRefreshing, mutate } = refreshMutation;
  const state = useMemo(
    () => ({ bulletin, hasRequestFailed, isRefreshing, refreshBulletin: () => mutate() }),
    [bulletin, hasRequestFailed, isRefreshing, mutate]
  );
  return <BulletinContext value={state}>{children}</BulletinContext>;
}

export function useBulletin(): BulletinState {
  return useRequiredContext(BulletinContext, 'BulletinContext');
}
