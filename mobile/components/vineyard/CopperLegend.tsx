import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pictogram } from '@/components/ui/Pictogram';
import { useColors } from '@/contexts/PaletteContext';

import { LIMITING_FACTOR_PICTOGRAMS } from './blockAppearances';
import { BlockStatusTag } from './BlockStatusTag';

export function CopperLegend(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.row}>
      <BlockStatusTag status="good" />
      <BlockStatusTag status="marginal" />
      <BlockStatusTag
        status="no"
        icons={[LIMITING_FACTOR_PICTOGRAMS.rain, LIMITING_FACTOR_PICTOGRAMS.wind]}
      />
      <View style={styles.row}>
        <Pictogram name="circle" size={8} color={colors.warning.foreground} />
        <AppText variant="caption">{t('crops.copper.hasWarning')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
