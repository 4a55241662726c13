import type { Factor } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { LEVEL_COLORS, type Palette } from '@/theme/colors';

const THRESHOLD_FRACTION = 0.5;

/** Half the bar, in the factor's unit, where the scale cannot start at 0 (upper temperature limits). */
const DEFAULT_SPAN = 15;

/** The bar passes the threshold marker exactly when the factor is met. */
function getBarFraction({ value, threshold, comparison }: Factor): number {
  const isProportional = comparison === 'at_least' && threshold > 0;
  const span = isProportional ? threshold : DEFAULT_SPAN;
  const excess = comparison === 'at_least' ? value - threshold : threshold - value;
  return THRESHOLD_FRACTION * (1 + excess / span);
}

export function FactorRow({ factor }: { factor: Factor }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { formatQuantity } = useFormatters();
  const isLargeText = useIsLargeText();
  const statusColor = factor.met ? colors.warning.foreground : colors.textCaption;
  return (
    <View accessible style={styles.factor}>
      <View style={styles.row}>
        <AppText variant="row" style={!isLargeText && styles.name}>
          {factor.name}
        </AppText>
        <AppText variant="cardTitle">{formatQuantity(factor.value, factor.unit)}</AppText>
      </View>
      <ProgressBar
        fraction={getBarFraction(factor)}
        markerFraction={THRESHOLD_FRACTION}
        color={factor.met ? LEVEL_COLORS[2] : colors.controlOutline}
      />
      <View style={styles.row}>
        <AppText variant="caption">
          {t(`risk.factor.${factor.comparison}`, {
            threshold: formatQuantity(factor.threshold, factor.unit),
          })}
        </AppText>
        <View style={styles.status}>
          <Icon
            name={factor.met ? 'alert-circle' : 'ellipse-outline'}
            size={16}
            color={statusColor}
          />
          <AppText variant="tag" color={statusColor}>
            {t(factor.met ? 'risk.factor.met' : 'risk.factor.notMet')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    factor: {
      gap: 9,
      marginTop: 12,
      paddingTop: 12,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 12,
    },
    name: { flex: 1 },
    status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  });
