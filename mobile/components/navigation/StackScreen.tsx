import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { SCREEN_PADDING } from '@/theme/metrics';

import { HeaderBar } from './HeaderBar';

interface StackScreenProps extends PropsWithChildren {
  title?: string;
  /** Follows the title in the header. */
  headerAccessory?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactElement;
}

/** The frame of a pushed screen: header with a back button, safe areas and keyboard avoidance. */
export function StackScreen({
  title,
  headerAccessory,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, footer && styles.screenWithFooter, { paddingBottom: insets.bottom }]}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <HeaderBar>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          {title !== undefined && (
            <AppText variant="cardTitle" role="heading" style={styles.title}>
              {title}
            </AppText>
          )}
          {headerAccessory}
        </HeaderBar>
        <View style={styles.screen}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    screenWithFooter: { backgroundColor: colors.surface },
    title: { flex: 1, paddingVertical: 6 },
    footer: {
      gap: 10,
      paddingHorizontal: SCREEN_PADDING,
      paddingVertical: 12,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
