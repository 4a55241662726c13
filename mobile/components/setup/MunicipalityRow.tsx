import type { Municipality } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';

const PROVINCE_NAMES: Record<string, string> = { AV: 'Avellino', BN: 'Benevento' };

interface MunicipalityRowProps {
  municipality: Municipality;
  onPress: () => void;
}

export function MunicipalityRow({ municipality, onPress }: MunicipalityRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { name, province, elevationM } = municipality;
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="row">{name}</AppText>
        <AppText variant="caption">
          {t('setup.town.details', { province: PROVINCE_NAMES[province], elevationM })}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textCaption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  texts: { flex: 1 },
});
