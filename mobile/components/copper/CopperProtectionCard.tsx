import type { Bulletin } from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pictogram } from '@/components/ui/Pictogram';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/contexts/PaletteContext';
import { useCopperProtection } from '@/hooks/useCopperProtection';

import { CopperAdviceText } from './CopperAdviceText';
import { ProtectionDetails } from './ProtectionDetails';
import { TreatmentHistory } from './TreatmentHistory';
import { TreatmentSheet } from './TreatmentSheet';

const STATUS_APPEARANCES = {
  none: { icon: 'shield-outline', toneName: 'neutral' },
  protected: { icon: 'shield-check', toneName: 'success' },
  expiring: { icon: 'shield-alert', toneName: 'caution' },
  washed_off: { icon: 'weather-pouring', toneName: 'danger' },
  expired: { icon: 'shield-off', toneName: 'warning' },
  unknown: { icon: 'minus', toneName: 'neutral' },
} as const;

export function CopperProtectionCard({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const { t } = useTranslation();
  const { treatmentDates, protection, isInSeason, advice, uncuredInfectionDate } =
    useCopperProtection(bulletin);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { icon, toneName } = STATUS_APPEARANCES[protection.protectionStatus];
  const tone = useColors()[toneName];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading">
          {t('copper.title')}
        </AppText>
        <Tag
          label={t(`copper.status.${protection.protectionStatus}`)}
          tone={tone}
          icon={<Pictogram name={icon} size={15} color={tone.foreground} />}
        />
      </View>
      {protection.protectionStatus === 'none' ? (
        <AppText>
          {t(isInSeason ? 'copper.description.none' : 'copper.description.outOfSeason')}
        </AppText>
      ) : (
        <>
          <ProtectionDetails protection={protection} />
          <CopperAdviceText
            advice={advice?.kind === 'protected' ? undefined : advice}
            uncuredInfectionDate={uncuredInfectionDate}
          />
        </>
      )}
      <Button
        label={t('copper.record')}
        icon="add"
        variant={isInSeason ? 'primary' : 'secondary'}
        onPress={() => setIsFormOpen(true)}
      />
      {treatmentDates.length > 0 && <TreatmentHistory dates={treatmentDates} />}
      {isFormOpen && <TreatmentSheet onClose={() => setIsFormOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
