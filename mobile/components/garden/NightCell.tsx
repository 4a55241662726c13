import { GARDEN_FROST_THRESHOLD_C } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/ui/CellText';
import { Pictogram } from '@/components/ui/Pictogram';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/utils/formatters';
import type { Night } from '@/utils/weather/gardenFrost';

const NIGHT_APPEARANCES = {
  safe: { icon: 'check', toneName: 'success' },
  frost: { icon: 'snowflake', toneName: 'warning' },
  unknown: { icon: 'help', toneName: 'neutral' },
} as const;

/** Keeps the decimal of a frost-free minimum, such as 2.4, that would round to the threshold. */
function formatMinimum(night: Night, { formatNumber, formatTemperature }: Formatters): string {
  if (night.status === 'safe' && Math.round(night.minTemperatureC) <= GARDEN_FROST_THRESHOLD_C) {
    return `${formatNumber(night.minTemperatureC)}°`;
  }
  return formatTemperature(night.minTemperatureC);
}

export function NightCell({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { icon, toneName } = NIGHT_APPEARANCES[night.status];
  const { foreground, background } = useColors()[toneName];
  const temperature = formatMinimum(night, formatters);
  const label = t(`crops.garden.night.${night.status}`, {
    day: formatters.formatDate(night.date, 'EEEE d'),
    temperature,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.cell, { backgroundColor: background }]}
    >
      <CellText color={foreground}>{formatters.formatDate(night.date, 'EEE')}</CellText>
      <Pictogram name={icon} size={16} color={foreground} />
      <CellText variant="tag" color={foreground}>
        {temperature}
      </CellText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 7, borderRadius: 10 },
});
