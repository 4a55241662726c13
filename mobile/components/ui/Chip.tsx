import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio' | 'tab';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, role, isSelected, onPress, style }: ChipProps): ReactElement {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const selectionState =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...selectionState}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {role === 'checkbox' && isSelected && (
        <Icon name="checkmark" size={16} color={colors.onPrimary} />
      )}
      <AppText
        variant="label"
        color={isSelected ? colors.onPrimary : colors.textSecondary}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderWidth: 1,
      borderRadius: PILL_RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1, textAlign: 'center' },
  });
