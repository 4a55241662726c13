import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Palette } from '@/theme/colors';
import { BUTTON_HEIGHT, CONTROL_RADIUS, SCREEN_PADDING } from '@/theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      {!isLargeText && <Icon name="search" color={colors.textCaption} />}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textCaption}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      margin: SCREEN_PADDING,
      marginBottom: 6,
      paddingLeft: 14,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.controlOutline,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: 6,
      fontFamily: FONTS.regular,
      fontSize: 16,
      color: colors.text,
    },
  });
