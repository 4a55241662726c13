import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/SegmentedControl';

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | null | undefined;
  onSelect: (value: Value) => void;
  /** Makes the choice optional: pressing the selected chip calls it. */
  onClear?: () => void;
}

/** A single choice. The chips of a required choice fill their row. */
export function ChipGroup<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  onClear,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => (isSelected ? onClear?.() : onSelect(option.value))}
            style={!onClear && styles.requiredChip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  requiredChip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 8 },
});
