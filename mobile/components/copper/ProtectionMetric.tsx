import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { LEVEL_COLORS } from '@/theme/colors';
import { MISSING_VALUE_TEXT } from '@/utils/formatters';

interface ProtectionMetricProps {
  label: string;
  /** Null for missing data. */
  value: number | null;
  limit: number;
  limitLabel: string;
}

export function ProtectionMetric({
  label,
  value,
  limit,
  limitLabel,
}: ProtectionMetricProps): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const fraction = (value ?? 0) / limit;
  return (
    <View accessible style={styles.metric}>
      <AppText variant="overline" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="numeral" color={value === null ? colors.textCaption : colors.text}>
          {value === null ? MISSING_VALUE_TEXT : formatNumber(value)}
        </AppText>
        <AppText variant="caption">{limitLabel}</AppText>
      </View>
      <ProgressBar fraction={fraction} color={fraction >= 1 ? LEVEL_COLORS[3] : colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { width: '100%', flexShrink: 1, gap: 2 },
  label: { flexGrow: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginBottom: 2,
  },
});
