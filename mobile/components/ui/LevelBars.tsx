import type { Level } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BAR_HEIGHTS = [5, 8, 10, 13];

interface LevelBarsProps {
  level: Level;
  color: string;
}

/** Shows a level without relying on colour: one filled bar for low, four for very high. */
export function LevelBars({ level, color }: LevelBarsProps): ReactElement {
  return (
    <View style={styles.row}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height, backgroundColor: color }, index > level && styles.emptyBar]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1 },
  emptyBar: { opacity: 0.28 },
});
