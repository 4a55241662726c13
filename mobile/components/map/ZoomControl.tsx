import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { CARD_SHADOW, CONTROL_RADIUS, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/theme/metrics';

interface ZoomControlProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom: (direction: 'zoomIn' | 'zoomOut') => void;
}

const ICONS = { zoomIn: 'add', zoomOut: 'remove' } as const;

export function ZoomControl({ canZoomIn, canZoomOut, onZoom }: ZoomControlProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);

  const renderButton = (direction: keyof typeof ICONS, isEnabled: boolean): ReactElement => (
    <Touchable
      aria-label={t(`map.${direction}`)}
      disabled={!isEnabled}
      onPress={() => onZoom(direction)}
      style={[styles.button, !isEnabled && styles.disabled]}
    >
      <Icon name={ICONS[direction]} size={26} color={colors.text} />
    </Touchable>
  );

  return (
    <View style={styles.control}>
      {renderButton('zoomIn', canZoomIn)}
      <Divider />
      {renderButton('zoomOut', canZoomOut)}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    control: {
      position: 'absolute',
      right: SCREEN_PADDING,
      bottom: SCREEN_PADDING,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.controlOutline,
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
    },
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
    },
    disabled: { opacity: 0.3 },
  });
