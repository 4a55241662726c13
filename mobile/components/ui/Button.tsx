import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import { getLevelChipTone, type Palette, type Tone } from '@/theme/colors';
import { BUTTON_HEIGHT, CONTROL_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'secondaryDestructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(colors: Palette, variant: ButtonVariant): Tone & { border?: string } {
  const outlined = { background: colors.surface, border: colors.border };
  const colorsByVariant = {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    secondary: { ...outlined, foreground: colors.primary },
    destructive: getLevelChipTone(colors, 3),
    secondaryDestructive: { ...outlined, foreground: colors.danger.foreground },
  };
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background, border = background } = getButtonColors(useColors(), variant);
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
