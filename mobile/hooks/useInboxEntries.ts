import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { type InboxEntry, listVisibleEntries } from '@/services/alerts/inbox.service';

import { useStoredValue } from './useStoredValue';

export function useInboxEntries(): InboxEntry[] {
  const entries = useStoredValue(useServices().alerts.inbox.entries);
  return listVisibleEntries(entries, useProfile(), useCurrentTime());
}
