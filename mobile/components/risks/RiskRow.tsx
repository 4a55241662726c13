import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { LevelChip } from '@/components/ui/LevelChip';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';
import type { RiskEntry } from '@/utils/bulletin/risks';

interface RiskRowProps {
  entry: RiskEntry;
  /** Shown before the level chip. */
  accessory?: ReactNode;
  /** Shown under the action line. */
  footer?: ReactNode;
}

/** A risk's name, level and one-line action under a divider. Opens Risk detail. */
export function RiskRow({
  entry: { code, variety, risk },
  accessory,
  footer,
}: RiskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <>
      <Divider />
      <Touchable
        onPress={() => navigation.navigate('RiskDetail', { code, variety })}
        style={styles.container}
      >
        <View style={styles.row}>
          <View style={styles.content}>
            <View style={styles.heading}>
              <AppText variant="row" style={styles.name}>
                {t(`terms.alertType.${code}`)}
              </AppText>
              <View style={styles.row}>
                {accessory}
                <LevelChip level={risk?.level ?? null} />
              </View>
            </View>
            <AppText>{risk?.shortAction ?? t('risk.noData.shortAction')}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.textCaption} />
        </View>
        {footer}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flex: 1, gap: 3 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  name: { flexGrow: 1 },
});
