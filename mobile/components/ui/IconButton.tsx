import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends PropsWithChildren {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isTinted?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isTinted = false,
  children,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isTinted && { backgroundColor: colors.info.background }]}
    >
      <Icon
        name={icon}
        size={24}
        color={isTinted ? colors.info.foreground : colors.textSecondary}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: PILL_RADIUS,
  },
});
