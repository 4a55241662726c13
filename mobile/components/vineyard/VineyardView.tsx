import type { Bulletin } from '@rugiada/contract';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CopperProtectionCard } from '@/components/copper/CopperProtectionCard';
import { VarietyOverview } from '@/components/crops/VarietyOverview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useProfile } from '@/contexts/ProfileContext';
import { listSelectedVarieties } from '@/services/profile.service';
import { listPhenology } from '@/utils/bulletin/phenology';

import { CopperLegend } from './CopperLegend';
import { CopperTable } from './CopperTable';
import { CopperTableNotice } from './CopperTableNotice';

interface VineyardViewProps {
  bulletin: Bulletin;
  /** Rendered directly above the copper table's card. */
  copperTableAnchor: ReactNode;
}

export function VineyardView({ bulletin, copperTableAnchor }: VineyardViewProps): ReactElement {
  const { t } = useTranslation();
  const varieties = listSelectedVarieties(useProfile(), 'vine');
  const phenology = listPhenology(bulletin, varieties);
  const hasGrowingVariety = phenology.some(({ stage }) => stage !== 'dormant');
  // The table starts below the screen, so the first frame omits it unless it is a scroll target.
  const isTableRendered = useDeferredValue(true, Boolean(copperTableAnchor));
  return (
    <>
      <VarietyOverview bulletin={bulletin} crop="vine" />
      {hasGrowingVariety && <CopperProtectionCard bulletin={bulletin} />}
      {copperTableAnchor}
      <Card style={styles.copperCard}>
        <AppText variant="cardTitle" role="heading">
          {t('crops.copper.title')}
        </AppText>
        <CopperTableNotice windows={bulletin.treatmentWindows} phenology={phenology} />
        <AppText>{t('crops.copper.description')}</AppText>
        {isTableRendered && <CopperTable windows={bulletin.treatmentWindows} />}
        <CopperLegend />
        <AppText variant="caption">{t('crops.copper.productLabel')}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  copperCard: { gap: 10 },
});
