import { useNavigation } from '@react-navigation/native';
import type { Bulletin, Crop, Variety } from '@rugiada/contract';
import { compact, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RiskRow } from '@/components/risks/RiskRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { Touchable } from '@/components/ui/Touchable';
import { CROP_PICTOGRAMS } from '@/config/pictograms';
import { useColors } from '@/contexts/PaletteContext';
import { useProfile } from '@/contexts/ProfileContext';
import { listSelectedVarieties } from '@/services/profile.service';
import { formatStageName, listPhenology } from '@/utils/bulletin/phenology';
import { listHighestRisks } from '@/utils/bulletin/risks';

import { GardenMonthSummary } from './GardenMonthSummary';

function formatVarietiesAndStages(bulletin: Bulletin, varieties: Variety[], t: TFunction): string {
  const varietyNames = varieties.map(variety => t(`terms.variety.${variety}`));
  const stageNames = listPhenology(bulletin, varieties).map(phenology =>
    formatStageName(phenology, t).toLowerCase()
  );
  return compact([varietyNames.join(', '), uniq(stageNames).join(', ')]).join(' · ');
}

export function CropCard({ bulletin, crop }: { bulletin: Bulletin; crop: Crop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const varieties = listSelectedVarieties(useProfile(), crop);
  const isGarden = crop === 'garden';
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Tabs', { screen: 'Crops', params: { crop } })}
        style={styles.header}
      >
        <RoundIcon name={CROP_PICTOGRAMS[crop]} tone={colors.crop[crop]} />
        <View style={styles.texts}>
          <AppText variant="cardTitle" role="heading">
            {t(`terms.crop.${crop}`)}
          </AppText>
          <AppText variant="caption">
            {isGarden
              ? t('setup.crops.description.garden')
              : formatVarietiesAndStages(bulletin, varieties, t)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textCaption} />
      </Touchable>
      {listHighestRisks(bulletin, crop, varieties).map(entry => (
        <RiskRow key={entry.code} entry={entry} />
      ))}
      {isGarden && <GardenMonthSummary items={bulletin.gardenAdvice} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  texts: { flex: 1 },
});
