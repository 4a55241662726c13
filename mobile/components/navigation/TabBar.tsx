import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '@/theme/typography';

const ICON_SIZE = 23;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isActive = index === state.index;
        const color = isActive ? colors.primary : colors.textCaption;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              {tabBarIcon?.({ focused: isActive, color, size: ICON_SIZE })}
            </View>
            <AppText
              variant="small"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={isActive && styles.activeLabel}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 52,
      height: 32,
      borderRadius: 16,
      backgroundColor: colors.surface,
    },
    activePill: { backgroundColor: colors.info.background },
    activeLabel: { fontFamily: FONTS.bold },
  });
