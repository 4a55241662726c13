import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';

interface ModalOverlayProps extends PropsWithChildren {
  placement: 'center' | 'bottom';
  /** Stays visible under `children` when they scroll. */
  footer?: ReactElement;
  onDismiss: () => void;
}

const PANEL_RADIUS = 20;
const PANEL_PADDING = 20;

/** A dialog or a bottom sheet over a backdrop. It is open for as long as it is mounted. */
export function ModalOverlay({
  placement,
  footer,
  onDismiss,
  children,
}: ModalOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const panelStyle =
    placement === 'bottom' ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, panelStyle]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.backdrop,
    },
    panel: { maxHeight: '85%', borderColor: colors.border, backgroundColor: colors.surface },
    dialog: { width: '88%', maxWidth: 380, borderWidth: 1, borderRadius: PANEL_RADIUS },
    sheet: {
      width: '100%',
      maxWidth: 480,
      marginTop: 'auto',
      borderTopLeftRadius: PANEL_RADIUS,
      borderTopRightRadius: PANEL_RADIUS,
    },
    content: { gap: 14, padding: PANEL_PADDING },
    footer: {
      paddingHorizontal: PANEL_PADDING,
      paddingVertical: 12,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
