import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type RecordedProtection, WASH_OFF_RAIN_MM } from '@/utils/copper/protection';

import { ProtectionMetric } from './ProtectionMetric';

type DescriptionKey = 'willWashOff' | 'willExpire' | 'washed_off' | 'expired' | 'unknown';

function getDescriptionKey({ protectionStatus, washOffDate }: RecordedProtection): DescriptionKey {
  if (protectionStatus === 'protected' || protectionStatus === 'expiring') {
    return washOffDate ? 'willWashOff' : 'willExpire';
  }
  return protectionStatus;
}

export function ProtectionDetails({
  protection,
}: {
  protection: RecordedProtection;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isLargeText = useIsLargeText();
  const { elapsedDayCount, protectionDayCount, rainMm, endDate } = protection;
  return (
    <>
      <View style={isLargeText ? styles.metricColumn : styles.metricRow}>
        <ProtectionMetric
          label={t('copper.elapsedDays')}
          value={elapsedDayCount}
          limit={protectionDayCount}
          limitLabel={t('copper.dayLimit', { limit: protectionDayCount })}
        />
        <ProtectionMetric
          label={t('copper.rain')}
          value={rainMm}
          limit={WASH_OFF_RAIN_MM}
          limitLabel={t('copper.rainLimit', { limit: WASH_OFF_RAIN_MM })}
        />
      </View>
      <AppText>
        {t(`copper.description.${getDescriptionKey(protection)}`, {
          day: formatDate(endDate, 'EEEE d MMMM'),
          limit: WASH_OFF_RAIN_MM,
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  metricColumn: { gap: 20 },
  metricRow: { flexDirection: 'row', gap: 20 },
});
