import { useIsFocused } from '@react-navigation/native';
import type { NearbyReport } from '@rugiada/contract';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';

import { useIsOnline } from './useIsOnline';

export type NearbyStatus = 'loading' | 'loaded' | 'offline' | 'error';

interface NearbyReports {
  /** The last response, which stays available when a later request fails. */
  nearbyReports: NearbyReport[];
  status: NearbyStatus;
  /** True during a request started by `refreshReports`. */
  isRefreshing: boolean;
  refreshReports: () => void;
}

export function useNearbyReports(): NearbyReports {
  const { reports } = useServices();
  const { lat, lon } = useProfile();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['nearbyReports', lat, lon],
    queryFn: () => reports.fetchNearbyReports({ lat, lon }),
    // A tab stays mounted, so this refetches on each return to it.
    enabled: useIsFocused(),
  });
  const refreshMutation = useMutation({ mutationFn: () => query.refetch() });

  function getStatus(): NearbyStatus {
    if (!isOnline) return 'offline';
    if (query.isPending) return 'loading';
    return query.isError ? 'error' : 'loaded';
  }

  return {
    nearbyReports: query.data ?? [],
    status: getStatus(),
    isRefreshing: refreshMutation.isPending,
    refreshReports: () => refreshMutation.mutate(),
  };
}
