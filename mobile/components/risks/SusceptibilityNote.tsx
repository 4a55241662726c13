import type { Risk } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pictogram } from '@/components/ui/Pictogram';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';

interface SusceptibilityNoteProps {
  susceptibility: NonNullable<Risk['susceptibility']>;
}

export function SusceptibilityNote({
  susceptibility: { factor, note },
}: SusceptibilityNoteProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.note}>
      <Pictogram name="olive" size={18} color={colors.crop.olive.foreground} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.text}>
        {factor === 1 ? note : t('risk.susceptibility.noteWithFactor', { note, factor })}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 10,
      borderRadius: 10,
      backgroundColor: colors.background,
    },
    text: { flex: 1 },
  });
