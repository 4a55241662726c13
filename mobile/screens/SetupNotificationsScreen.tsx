import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { SetupProgress } from '@/components/setup/SetupProgress';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { RowContent } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useServices } from '@/contexts/ServicesContext';
import { playSuccessHaptic } from '@/device/haptics';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/routes';

export function SetupNotificationsScreen({
  route,
}: ScreenProps<'SetupNotifications'>): ReactElement {
  const { t } = useTranslation();
  const { alerts, clock, generateUuid, profile } = useServices();
  const save = useSave();

  function createProfile(deviceToken: string | null): void {
    const { location, cropSelection } = route.params;
    const createdAt = clock.getCurrentTime().toISOString();
    const newProfile = {
      id: generateUuid(),
      ...location,
      ...cropSelection,
      createdAt,
      deviceToken,
    };
    save(
      profile.update(current => current ?? newProfile),
      playSuccessHaptic
    );
  }

  const registration = useMutation({
    mutationFn: () => alerts.register(),
    onSuccess: deviceToken => {
      if (deviceToken !== null) createProfile(deviceToken);
    },
  });
  const progress = <SetupProgress stepNumber={3} />;

  if (registration.data === null || registration.isError) {
    return (
      <StackScreen
        headerAccessory={progress}
        footer={
          <Button label={t('setup.notifications.finish')} onPress={() => createProfile(null)} />
        }
      >
        <ScreenScrollView>
          <EmptyView
            icon="bell-off-outline"
            title={t('setup.notifications.denied.title')}
            message={t('setup.notifications.denied.message')}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      headerAccessory={progress}
      footer={
        <>
          <Button
            label={t('setup.notifications.allow')}
            icon="notifications"
            isBusy={registration.isPending}
            onPress={() => registration.mutate()}
          />
          <Button
            label={t('setup.notifications.skip')}
            variant="secondary"
            onPress={() => createProfile(null)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyView
          icon="bell-ring-outline"
          title={t('setup.notifications.title')}
          message={t('setup.notifications.message')}
        />
        <ListSection>
          <RowContent icon="snowflake" label={t('setup.notifications.weather')} />
          <RowContent icon="bug" label={t('setup.notifications.pests')} />
          <RowContent icon="sleep" label={t('setup.notifications.limit')} />
        </ListSection>
      </ScreenScrollView>
    </StackScreen>
  );
}
