import type { Level } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LevelBars } from '@/components/ui/LevelBars';
import { useColors } from '@/contexts/PaletteContext';
import { getLevelChipTone } from '@/theme/colors';

interface HazardCellProps {
  /** Null for missing data. */
  level: Level | null;
  style: StyleProp<ViewStyle>;
}

/** A low level is an empty cell, so that the days that need attention stand out. */
export function HazardCell({ level, style }: HazardCellProps): ReactElement {
  const { foreground, background } = getLevelChipTone(useColors(), level);
  return (
    <View style={[styles.cell, { backgroundColor: background }, style]}>
      {level === null && <Icon name="remove" size={14} color={foreground} />}
      {level !== null && level > 0 && <LevelBars level={level} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
});
