import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import type { PictogramName } from '@/components/ui/Pictogram';
import type { Option } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';

interface PreferenceRowProps<Value> {
  icon: PictogramName;
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows a preference and opens its options in a bottom sheet. */
export function PreferenceRow<Value extends string>({
  icon,
  label,
  options,
  selectedValue,
  onSelect,
}: PreferenceRowProps<Value>): ReactElement {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === selectedValue);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalOverlay placement="bottom" onDismiss={() => setIsOpen(false)}>
          <AppText variant="headline" role="heading">
            {label}
          </AppText>
          <View role="radiogroup">
            {options.map(option => {
              const isSelected = option === selectedOption;
              return (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={isSelected}
                  onPress={() => selectValue(option.value)}
                  style={styles.option}
                >
                  <AppText variant="row" style={styles.optionLabel}>
                    {option.label}
                  </AppText>
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    size={24}
                    color={isSelected ? colors.primary : colors.controlOutline}
                  />
                </Touchable>
              );
            })}
          </View>
        </ModalOverlay>
      )}
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 54,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    optionLabel: { flex: 1 },
  });
