import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoredValue } from '@/hooks/useStoredValue';

export function LastCheckCaption(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const checkedAt = useStoredValue(useServices().alerts.lastCheckedAt);
  return (
    <AppText variant="caption" style={styles.caption}>
      {checkedAt === null
        ? t('alerts.neverChecked')
        : t('alerts.lastCheck', { day: formatRelativeDay(checkedAt), time: formatTime(checkedAt) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
