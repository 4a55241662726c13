import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Pictogram } from '@/components/ui/Pictogram';
import { useColors } from '@/contexts/PaletteContext';

const SIZE = 80;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** Decorative. `fraction` is the elapsed part of dormancy, from 0 to 1. */
export function DormancyRing({ fraction }: { fraction: number }): ReactElement {
  const tone = useColors().crop.vine;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={tone.background} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={tone.foreground}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Pictogram name="sprout" size={36} color={tone.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
});
