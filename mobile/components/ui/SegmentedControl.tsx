import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Switches between views. The pills fill the row, and wrap when the text is enlarged. */
export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.row}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="tab"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  segment: { flexGrow: 1, minWidth: 80, paddingHorizontal: 8 },
});
