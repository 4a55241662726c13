import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link';
  variant?: TextVariant;
  color?: string;
}

export function TextButton({
  label,
  onPress,
  role = 'button',
  variant = 'label',
  color,
}: TextButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable role={role} onPress={onPress} style={styles.button}>
      <AppText variant={variant} color={color ?? colors.primary} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  label: { textDecorationLine: 'underline' },
});
