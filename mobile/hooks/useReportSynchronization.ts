import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

/** Runs the report queue when the app opens, returns from the background or reconnects. */
export function useReportSynchronization(): void {
  const { network, reports } = useServices();

  useEffect(() => {
    // A form leaves its photo behind if the app is killed while it is open.
    reports.deleteUnusedPhotos();
    void reports.sendPendingRequests();

    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      if (isOnline) void reports.sendDueRequests();
    });

    let wasInBackground = AppState.currentState === 'background';
    const appStateSubscription = AppState.addEventListener('change', status => {
      // iOS is `inactive` behind a system dialog, which must not consume an upload attempt.
      if (status === 'inactive') return;
      if (status === 'active' && wasInBackground) void reports.sendPendingRequests();
      wasInBackground = status === 'background';
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network, reports]);
}
