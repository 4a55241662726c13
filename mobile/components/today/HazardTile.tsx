import type { HazardType, Level } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LevelChip } from '@/components/ui/LevelChip';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';
import { useColors } from '@/contexts/PaletteContext';
import { getLevelBannerTone } from '@/theme/colors';

interface HazardTileProps {
  type: HazardType;
  /** Null for missing data. */
  level: Level | null;
  caption: string;
  /** A lone tile fills the row, which leaves room for the chip beside its text. */
  isFullWidth: boolean;
  onPress: () => void;
}

export function HazardTile({
  type,
  level,
  caption,
  isFullWidth,
  onPress,
}: HazardTileProps): ReactElement {
  const { t } = useTranslation();
  const tone = getLevelBannerTone(useColors(), level);
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
        <View style={styles.header}>
          <RoundIcon name={ALERT_TYPE_PICTOGRAMS[type]} tone={tone} size={36} />
          <View style={styles.texts}>
            <AppText variant="label">{t(`terms.alertType.${type}`)}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </View>
        <LevelChip level={level} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { alignItems: 'flex-start', gap: 10, padding: 12 },
  fullWidthCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
  texts: { flexShrink: 1 },
});
