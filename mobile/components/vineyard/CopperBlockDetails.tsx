import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Palette } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import {
  type CopperBlock,
  formatBlockTime,
  formatWindowValues,
  getBlockWarning,
} from '@/utils/copper/table';

import { BlockStatusTag } from './BlockStatusTag';

export function CopperBlockDetails({ block }: { block: CopperBlock }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const { status, window } = block;
  const warning = getBlockWarning(block);
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.time}>
          {upperFirst(formatBlockTime(block, t, formatters))}
        </AppText>
        <BlockStatusTag status={status} />
      </View>
      <AppText>{window?.reason ?? t('weather.day.noForecast')}</AppText>
      {warning !== null && (
        <AppText variant="label" color={colors.warning.foreground}>
          {warning}
        </AppText>
      )}
      {window && <AppText variant="caption">{formatWindowValues(window, t, formatters)}</AppText>}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      gap: 4,
      margin: 4,
      padding: 12,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.primary,
    },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
    time: { flexGrow: 1 },
  });
