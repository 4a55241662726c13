import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

/** Runs the report queue when the app opens, returns from the background or reconnects. */
export function useReportSynchronization(): void {
  const { network, reports } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    // A form leaves its photo behind if the app is killed while it is open.
    reports.deleteUnusedPhotos();
    void reports.sendPendingRequests();

    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      if (isOnline) void reports.sendDueRequests();
    });

    function handleForeground(): void {
      // Android is `background` behind the form's camera, gallery and permission prompts. Bypassing
      // the backoff on each return from them would use up the attempts of the queued reports.
      const isFormOpen = navigation.getState()?.routes.at(-1)?.name === 'NewReport';
      void (isFormOpen ? reports.sendDueRequests() : reports.sendPendingRequests());
    }

    let wasInBackground = AppState.currentState === 'background';
    const appStateSubscription = AppState.addEventListener('change', status => {
      // iOS is `inactive` behind a system dialog, which must not consume an upload attempt.
      if (status === 'inactive') return;
      if (status === 'active' && wasInBackground) handleForeground();
      wasInBackground = status === 'background';
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [navigation, network, reports]);
}
