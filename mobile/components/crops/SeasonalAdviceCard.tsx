import type { SeasonalAdvice } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/contexts/PaletteContext';

export function SeasonalAdviceCard({ advice }: { advice: SeasonalAdvice }): ReactElement {
  const { t } = useTranslation();
  const { foreground, background } = useColors().crop[advice.crop];
  return (
    <Card style={[styles.card, { borderColor: background, backgroundColor: background }]}>
      <AppText variant="overline" role="heading" color={foreground}>
        {t('crops.seasonalAdvice')}
      </AppText>
      <AppText variant="row">{advice.title}</AppText>
      <AppText>{advice.body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
