import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/contexts/PaletteContext';
import { BRAND_COLORS } from '@/theme/colors';

const BAR_HEIGHT = 6;

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

interface TemperatureBarProps {
  /** Undefined for missing data. */
  range: TemperatureRange | undefined;
  /** The temperatures at the two ends of the track. */
  scale: TemperatureRange;
}

/** Decorative: the text beside the bar states both temperatures. */
export function TemperatureBar({ range, scale }: TemperatureBarProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const percentPerDegree = 100 / (scale.maxC - scale.minC);
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      {range && (
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={BRAND_COLORS.sky} />
              <Stop offset={1} stopColor={BRAND_COLORS.gold} />
            </LinearGradient>
          </Defs>
          <Rect
            x={`${(range.minC - scale.minC) * percentPerDegree}%`}
            width={`${(range.maxC - range.minC) * percentPerDegree}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
