import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';
import { useServices } from '@/contexts/ServicesContext';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { NotificationType } from '@/services/alerts/alertTypes';
import { isTypeEnabled } from '@/services/alerts/notificationRules';

import { ToggleRow } from './ToggleRow';

export function AlertTypeToggle({ type }: { type: NotificationType }): ReactElement {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const preferences = useStoredValue(alerts.notificationPreferences);
  const save = useSave();
  return (
    <ToggleRow
      icon={ALERT_TYPE_PICTOGRAMS[type]}
      label={t(`terms.alertType.${type}`)}
      isOn={isTypeEnabled(type, preferences)}
      onChange={enabled => save(alerts.setNotificationPreference({ hazardType: type, enabled }))}
    />
  );
}
