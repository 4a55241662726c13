import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { findCachedBulletin } from '@/services/bulletin.service';

import { useLanguage } from './useLanguage';
import { useNotificationStatus } from './useNotificationStatus';
import { useOpenAlert } from './useOpenAlert';
import { useStoredValue } from './useStoredValue';

const CHECK_INTERVAL_MS = 15 * millisecondsInMinute;

/**
 * A query runs at start, on return to the foreground, on reconnection and when its key changes.
 * The results are stored by the service, so these two resolve with null.
 */
function useAlertChecks(): void {
  const { alerts, bulletins } = useServices();
  const profile = useProfile();
  const checkInputs = {
    profile,
    language: useLanguage(),
    status: useNotificationStatus(),
    preferences: useStoredValue(alerts.notificationPreferences),
    bulletinFetchedAt: findCachedBulletin(useStoredValue(bulletins.cache), profile)?.fetchedAt,
  };

  useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => alerts.refreshPermission().then(() => null),
    notifyOnChangeProps: [],
  });
  useQuery({
    queryKey: ['alertCheck', checkInputs],
    queryFn: () => alerts.checkAlerts().then(() => null),
    refetchInterval: CHECK_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

function useNotificationTaps(): void {
  const { alerts, notifications } = useServices();
  const openAlert = useEffectEvent(useOpenAlert());

  useEffect(
    () =>
      notifications.subscribeToTaps(notificationId => {
        alerts
          .openNotification(notificationId)
          .then(alert => alert && openAlert(alert), console.warn);
      }),
    [alerts, notifications]
  );
}

/** Checks for alerts while the app is open, and opens tapped notifications. Mount it once. */
export function useAlertLifecycle(): void {
  useAlertChecks();
  useNotificationTaps();
}
