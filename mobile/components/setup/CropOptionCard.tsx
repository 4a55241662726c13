import type { Crop } from '@rugiada/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { Touchable } from '@/components/ui/Touchable';
import { CROP_PICTOGRAMS } from '@/config/pictograms';
import { useColors } from '@/contexts/PaletteContext';

interface CropOptionCardProps extends PropsWithChildren {
  crop: Crop;
  isSelected: boolean;
  onToggle: () => void;
}

/** `children` are the variety chips, shown while the crop is selected. */
export function CropOptionCard({
  crop,
  isSelected,
  onToggle,
  children,
}: CropOptionCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={[styles.card, isSelected && { borderColor: colors.primary }]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t(`terms.crop.${crop}`)}
        onPress={onToggle}
        style={styles.header}
      >
        <RoundIcon name={CROP_PICTOGRAMS[crop]} tone={colors.crop[crop]} />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{t(`terms.crop.${crop}`)}</AppText>
          <AppText variant="caption">{t(`setup.crops.description.${crop}`)}</AppText>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isSelected ? colors.primary : colors.controlOutline}
        />
      </Touchable>
      {isSelected && children && <View style={styles.chips}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 15 },
  texts: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 15,
    paddingBottom: 15,
  },
});
