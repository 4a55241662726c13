import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useColors } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { NotificationStatus } from '@/hooks/useNotificationStatus';

interface NotificationStatusBannerProps {
  status: Exclude<NotificationStatus, 'on'>;
}

/** Says how to enable notifications. */
export function NotificationStatusBanner({ status }: NotificationStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { alerts, notifications } = useServices();
  const showSnackbar = useSnackbar();
  const { mutate } = useMutation({
    mutationFn: () =>
      status === 'denied' ? notifications.openSystemSettings() : alerts.enableNotifications(),
    onError: () => showSnackbar({ message: t('alerts.enableError'), isError: true }),
  });

  return (
    <Banner
      tone={colors.caution}
      icon="bell-off"
      title={t(`alerts.${status}.title`)}
      message={t(`alerts.${status}.message`)}
      action={{ label: t(`alerts.${status}.action`), onPress: () => mutate() }}
    />
  );
}
