import { MAX_SCORE, type RiskCode } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LevelChip } from '@/components/ui/LevelChip';
import { useColors } from '@/contexts/PaletteContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { FONTS } from '@/theme/typography';
import type { RiskEntry } from '@/utils/bulletin/risks';

const SCIENTIFIC_NAMES: Partial<Record<RiskCode, string>> = {
  downy_mildew: 'Plasmopara viticola',
  powdery_mildew: 'Erysiphe necator',
  botrytis: 'Botrytis cinerea',
  berry_moth: 'Lobesia botrana',
  olive_fly: 'Bactrocera oleae',
  peacock_spot: 'Venturia oleaginea',
  olive_knot: 'Pseudomonas savastanoi',
};

export function RiskHeading({ entry: { code, risk } }: { entry: RiskEntry }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const scientificName = SCIENTIFIC_NAMES[code];
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <AppText variant="title" role="heading">
          {t(`terms.alertType.${code}`)}
        </AppText>
        {scientificName && (
          <AppText variant="caption" style={styles.scientificName}>
            {scientificName}
          </AppText>
        )}
      </View>
      <View accessible style={isLargeText ? styles.scoreRow : styles.scoreColumn}>
        {risk && (
          <AppText variant="numeral">
            {risk.score}
            <AppText variant="row" color={colors.textCaption} style={styles.maxScore}>
              /{MAX_SCORE}
            </AppText>
          </AppText>
        )}
        <LevelChip level={risk?.level ?? null} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  names: { flexGrow: 1, flexBasis: '55%' },
  scientificName: { fontFamily: FONTS.italic },
  scoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, width: '100%' },
  scoreColumn: { alignItems: 'flex-end' },
  maxScore: { letterSpacing: 0 },
});
