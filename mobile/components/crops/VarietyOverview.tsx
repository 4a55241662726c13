import { type Bulletin, type Phenology, RISK_CODES_BY_CROP, type Variety } from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CultivarWarningBanner } from '@/components/olive/CultivarWarningBanner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/contexts/PaletteContext';
import { useProfile } from '@/contexts/ProfileContext';
import { listSelectedVarieties } from '@/services/profile.service';
import { CARD_PADDING } from '@/theme/metrics';
import { getRiskEntry } from '@/utils/bulletin/risks';

import { SeasonalAdviceCard } from './SeasonalAdviceCard';
import { StageProgress } from './StageProgress';
import { VarietyRisksCard } from './VarietyRisksCard';
import { VarietyTabs } from './VarietyTabs';

interface VarietyOverviewProps {
  bulletin: Bulletin;
  crop: Phenology['crop'];
}

/** The stage, warnings, risks and seasonal advice of one of the grower's varieties at a time. */
export function VarietyOverview({ bulletin, crop }: VarietyOverviewProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const varieties = listSelectedVarieties(useProfile(), crop);
  const [selectedVariety, setSelectedVariety] = useState<Variety>();

  // Settings can remove selectedVariety from the profile while this tab stays mounted.
  const variety = varieties.find(candidate => candidate === selectedVariety) ?? varieties[0];
  if (!variety) return null;

  const phenology = bulletin.phenology.find(entry => entry.variety === variety);
  const warnings = bulletin.cultivarWarnings.filter(warning => warning.variety === variety);
  const riskEntries = RISK_CODES_BY_CROP[crop].map(code => getRiskEntry(bulletin, code, variety));
  const advice = bulletin.seasonalAdvice.find(entry => entry.varieties.includes(variety));
  return (
    <>
      <Card style={styles.stageCard}>
        <VarietyTabs
          varieties={varieties}
          selectedVariety={variety}
          onSelect={setSelectedVariety}
        />
        <View style={styles.stage}>
          {phenology ? (
            <StageProgress phenology={phenology} />
          ) : (
            <Banner tone={colors.neutral} icon="minus" title={t('crops.stage.unknown')} />
          )}
        </View>
      </Card>
      {warnings.map(warning => (
        <CultivarWarningBanner key={warning.title} warning={warning} />
      ))}
      <VarietyRisksCard entries={riskEntries} />
      {advice && <SeasonalAdviceCard advice={advice} />}
    </>
  );
}

const styles = StyleSheet.create({
  stageCard: { padding: 0 },
  stage: { padding: CARD_PADDING },
});
