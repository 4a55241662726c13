import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertList } from '@/components/alerts/AlertList';
import { LastCheckCaption } from '@/components/alerts/LastCheckCaption';
import { NotificationStatusBanner } from '@/components/alerts/NotificationStatusBanner';
import { StackScreen } from '@/components/navigation/StackScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useServices } from '@/contexts/ServicesContext';
import { useInboxEntries } from '@/hooks/useInboxEntries';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';
import { useOpenAlert } from '@/hooks/useOpenAlert';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/routes';
import { INBOX_RETENTION_DAYS, type InboxEntry } from '@/services/alerts/inbox.service';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const { inbox } = useServices().alerts;
  const entries = useInboxEntries();
  const openAlert = useOpenAlert();
  const save = useSave();
  const status = useNotificationStatus();
  const banner = status === 'on' ? null : <NotificationStatusBanner status={status} />;

  // A row shows the whole alert, so leaving the list counts as having read it.
  useEffect(
    () => navigation.addListener('beforeRemove', () => save(inbox.markAllAsRead())),
    [inbox, navigation, save]
  );

  function openEntry(entry: InboxEntry): void {
    save(inbox.markAsRead(entry));
    openAlert(entry.alert);
  }

  return (
    <StackScreen title={t('alerts.title')}>
      {entries.length > 0 ? (
        <AlertList entries={entries} header={banner} onPressEntry={openEntry} />
      ) : (
        <ScreenScrollView>
          {banner}
          <EmptyView
            icon="bell-outline"
            title={t('alerts.empty.title')}
            message={t('alerts.empty.message', { dayCount: INBOX_RETENTION_DAYS })}
          >
            <LastCheckCaption />
          </EmptyView>
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
