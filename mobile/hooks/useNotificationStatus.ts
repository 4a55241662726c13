import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';

import { useStoredValue } from './useStoredValue';

/** The app can change `off`. Only the system settings can change `denied`. */
export type NotificationStatus = 'on' | 'off' | 'denied';

export function useNotificationStatus(): NotificationStatus {
  const permission = useStoredValue(useServices().alerts.permission);
  const { deviceToken } = useProfile();
  if (permission === 'denied') return 'denied';
  return deviceToken === null || permission === 'requestable' ? 'off' : 'on';
}
