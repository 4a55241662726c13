import { useNavigation } from '@react-navigation/native';
import type { Bulletin, Risk } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CopperAdviceText } from '@/components/copper/CopperAdviceText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import { useCopperProtection } from '@/hooks/useCopperProtection';
import type { Palette } from '@/theme/colors';
import { createTreatmentAdvice, isTreatmentSufficient } from '@/utils/copper/advice';

interface ActionProps {
  bulletin: Bulletin;
  risk: Risk;
}

function DownyMildewAction({ bulletin, risk }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { advice, uncuredInfectionDate } = useCopperProtection(bulletin, risk.variety);
  const isActionDone =
    risk.isCopperAdvised && advice !== undefined && isTreatmentSufficient(advice);

  function openCopperWindows(): void {
    const params = { crop: 'vine', section: 'copper_windows' } as const;
    navigation.navigate('Tabs', { screen: 'Crops', params }, { pop: true });
  }

  return (
    <>
      {!isActionDone && <AppText variant="row">{risk.action}</AppText>}
      <CopperAdviceText advice={advice} uncuredInfectionDate={uncuredInfectionDate} />
      {advice && <Button label={t('risk.openCopperWindows')} onPress={openCopperWindows} />}
    </>
  );
}

function DefaultAction({ bulletin, risk }: ActionProps): ReactElement {
  const advice = createTreatmentAdvice('treat', bulletin.treatmentWindows, risk, useCurrentTime());
  return (
    <>
      <AppText variant="row">{risk.action}</AppText>
      {risk.isCopperAdvised && <CopperAdviceText advice={advice} />}
    </>
  );
}

export function ActionCard(props: ActionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <AppText variant="overline" role="heading" color={colors.info.foreground}>
        {t('risk.actionTitle')}
      </AppText>
      {props.risk.code === 'downy_mildew' ? (
        <DownyMildewAction {...props} />
      ) : (
        <DefaultAction {...props} />
      )}
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { gap: 10, borderColor: colors.info.background, backgroundColor: colors.info.background },
  });
