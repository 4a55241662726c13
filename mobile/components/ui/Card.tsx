import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { CARD_PADDING, CARD_RADIUS, CARD_SHADOW } from '@/theme/metrics';

import { AppText } from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title row. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, caption, style, children }: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        </View>
      )}
      {children}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      padding: CARD_PADDING,
      borderWidth: 1,
      borderRadius: CARD_RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
    },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 12,
      marginBottom: 10,
    },
  });
