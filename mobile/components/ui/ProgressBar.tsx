import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  /** Position of a threshold marker, from 0 to 1. */
  markerFraction?: number;
}

/** Decorative: the text beside the bar must state its value. */
export function ProgressBar({ fraction, color, markerFraction }: ProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: color }]}
      />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: PILL_RADIUS, backgroundColor: colors.border },
    fill: { height: 6, borderRadius: PILL_RADIUS },
    marker: { position: 'absolute', top: -4, width: 2, height: 14, backgroundColor: colors.text },
  });
