import { REPORT_CATEGORIES, type ReportCategory } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pictogram } from '@/components/ui/Pictogram';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';

import { CATEGORY_PICTOGRAMS } from '../categoryPictograms';

/** Three tiles fit a 320 pt screen. Enlarged text gives fewer columns. */
const MIN_TILE_WIDTH = 88;

interface CategoryGridProps {
  selectedCategory: ReportCategory | undefined;
  onSelect: (category: ReportCategory) => void;
}

export function CategoryGrid({ selectedCategory, onSelect }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" style={styles.grid}>
      {REPORT_CATEGORIES.map(category => {
        const label = t(`reports.form.category.${category}`);
        const isSelected = category === selectedCategory;
        const color = isSelected ? colors.info.foreground : colors.textSecondary;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onSelect(category)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
          >
            <Pictogram name={CATEGORY_PICTOGRAMS[category]} size={28} color={color} />
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      minWidth: '30%',
      paddingVertical: 11,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedTile: {
      paddingVertical: 10,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.info.background,
    },
  });
