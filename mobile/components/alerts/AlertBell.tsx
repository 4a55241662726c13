import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useStyles } from '@/contexts/PaletteContext';
import { useInboxEntries } from '@/hooks/useInboxEntries';
import { getLevelChipTone, type Palette } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '@/theme/typography';

const MAX_BADGE_COUNT = 9;

export function AlertBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const unreadCount = useInboxEntries().filter(entry => !entry.isRead).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('alerts.bell', { count: unreadCount })}
      onPress={() => navigation.navigate('Alerts')}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="small"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.count}
          >
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 2,
      right: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 22,
      minHeight: 22,
      paddingHorizontal: 4,
      borderWidth: 2,
      borderRadius: PILL_RADIUS,
      borderColor: colors.surface,
      backgroundColor: getLevelChipTone(colors, 3).background,
    },
    count: { fontFamily: FONTS.bold, color: getLevelChipTone(colors, 3).foreground },
  });
