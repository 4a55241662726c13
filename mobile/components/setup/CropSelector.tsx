import {
  type Crop,
  CROPS,
  GRAPE_VARIETIES,
  OLIVE_CULTIVARS,
  type Variety,
} from '@rugiada/contract';
import { xor } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import type { CropSelection } from '@/services/profile.service';

import { CropOptionCard } from './CropOptionCard';
import { CropOrderList } from './CropOrderList';

interface CropSelectorProps {
  selection: CropSelection;
  onChange: (selection: CropSelection) => void;
}

export function CropSelector({ selection, onChange }: CropSelectorProps): ReactElement {
  const { t } = useTranslation();

  function renderVarietyChips(
    field: 'grapeVarieties' | 'oliveCultivars',
    varieties: readonly Variety[]
  ): ReactNode {
    const selectedVarieties: Variety[] = selection[field];
    return varieties.map(variety => (
      <Chip
        key={variety}
        role="checkbox"
        label={t(`terms.variety.${variety}`)}
        isSelected={selectedVarieties.includes(variety)}
        onPress={() => onChange({ ...selection, [field]: xor(selectedVarieties, [variety]) })}
      />
    ));
  }

  const chipsByCrop: Record<Crop, ReactNode> = {
    vine: renderVarietyChips('grapeVarieties', GRAPE_VARIETIES),
    olive: renderVarietyChips('oliveCultivars', OLIVE_CULTIVARS),
    garden: null,
  };

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {t('setup.crops.title')}
        </AppText>
        <AppText>{t('setup.crops.order')}</AppText>
      </View>
      {CROPS.map(crop => (
        <CropOptionCard
          key={crop}
          crop={crop}
          isSelected={selection.crops.includes(crop)}
          onToggle={() => onChange({ ...selection, crops: xor(selection.crops, [crop]) })}
        >
          {chipsByCrop[crop]}
        </CropOptionCard>
      ))}
      {selection.crops.length > 1 && (
        <CropOrderList
          crops={selection.crops}
          onChange={crops => onChange({ ...selection, crops })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
});
