import { range } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme/colors';

const MOUNTAINS_PATH = 'M0 62 46 40 84 50 132 26 186 52 232 46 290 68 344 54 390 64V130H0Z';
const OLIVE_HILL_PATH = 'M120 100C200 66 300 70 390 88V130H120Z';
const VILLAGE_PATH = 'M232 80V64l5-6 5 6v6h8l6-5 6 5h8v10Z';
const VINEYARD_HILL_PATH = 'M0 84C70 62 150 70 220 96S330 128 390 130H0Z';
const VINE_ROWS_PATH = range(10)
  .map(index => `M${index * 32 - 50} 134Q${index * 26 - 10} 92 ${index * 21 + 44} 66`)
  .join('');
const OLIVE_TREE_CENTERS = [
  { x: 296, y: 86 },
  { x: 326, y: 90 },
  { x: 356, y: 95 },
  { x: 312, y: 103 },
  { x: 346, y: 109 },
  { x: 376, y: 107 },
];

export function Landscape({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const clipPathId = useId();
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 390 129" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <ClipPath id={clipPathId}>
            <Path d={VINEYARD_HILL_PATH} />
          </ClipPath>
        </Defs>
        <Circle cx={300} cy={50} r={44} fill={BRAND_COLORS.sky} opacity={0.13} />
        <Circle cx={300} cy={50} r={26} fill={BRAND_COLORS.gold} />
        <Path d={MOUNTAINS_PATH} fill={BRAND_COLORS.mountain} />
        <Path d={OLIVE_HILL_PATH} fill={BRAND_COLORS.hill} />
        <Path d={VILLAGE_PATH} fill={BRAND_COLORS.hill} />
        {OLIVE_TREE_CENTERS.map(({ x, y }) => (
          <G key={x}>
            <Path d={`M${x} ${y}v10`} stroke={BRAND_COLORS.darkNavy} strokeWidth={2} />
            <Ellipse cx={x} cy={y} rx={8} ry={6} fill={BRAND_COLORS.oliveTree} />
          </G>
        ))}
        <Path d={VINEYARD_HILL_PATH} fill={BRAND_COLORS.darkNavy} />
        <Path
          d={VINE_ROWS_PATH}
          clipPath={`url(#${clipPathId})`}
          fill="none"
          stroke={BRAND_COLORS.gold}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="0.1 7"
          opacity={0.85}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 3 },
});
