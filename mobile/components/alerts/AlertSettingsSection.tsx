import { useNavigation } from '@react-navigation/native';
import { HAZARD_TYPES } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';
import { useStoredValue } from '@/hooks/useStoredValue';
import { isTypeEnabled } from '@/services/alerts/notificationRules';
import { listPestCodes } from '@/utils/pests';

import { AlertTypeToggle } from './AlertTypeToggle';
import { LastCheckCaption } from './LastCheckCaption';
import { NotificationStatusBanner } from './NotificationStatusBanner';

export function AlertSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useNotificationStatus();
  const preferences = useStoredValue(useServices().alerts.notificationPreferences);
  const pestCodes = useProfile().crops.flatMap(listPestCodes);
  const enabledCount = pestCodes.filter(code => isTypeEnabled(code, preferences)).length;
  return (
    <>
      {status !== 'on' && <NotificationStatusBanner status={status} />}
      <ListSection title={t('alerts.settings.title')}>
        {HAZARD_TYPES.map(type => (
          <AlertTypeToggle key={type} type={type} />
        ))}
        {pestCodes.length > 0 && (
          <ListRow
            icon="bug"
            label={t('alerts.settings.pests')}
            value={t('alerts.settings.enabledCount', {
              enabledCount,
              totalCount: pestCodes.length,
            })}
            onPress={() => navigation.navigate('PestAlertSettings')}
          />
        )}
      </ListSection>
      <LastCheckCaption />
    </>
  );
}
