import type { Variety } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '@/theme/metrics';

interface VarietyTabsProps {
  varieties: Variety[];
  selectedVariety: Variety;
  onSelect: (variety: Variety) => void;
}

/** The tabs wrap instead of scrolling, so that no variety is out of sight. */
export function VarietyTabs({
  varieties,
  selectedVariety,
  onSelect,
}: VarietyTabsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.row}>
      {varieties.map(variety => {
        const isSelected = variety === selectedVariety;
        return (
          <Touchable
            key={variety}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(variety)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText variant="label" color={isSelected ? colors.primary : colors.textCaption}>
              {t(`terms.variety.${variety}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 18,
      paddingHorizontal: CARD_PADDING,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    tab: {
      justifyContent: 'center',
      minWidth: MIN_TOUCH_SIZE,
      minHeight: 48,
      marginBottom: -1,
      borderBottomWidth: 2,
      borderColor: 'transparent',
    },
    selectedTab: { borderColor: colors.primary },
  });
