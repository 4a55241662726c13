import { GROWTH_STAGES, type GrowthStage, type Phenology } from '@rugiada/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PictogramName } from '@/components/ui/Pictogram';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { CROP_PICTOGRAMS } from '@/config/pictograms';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';

const STEP_SIZE = 20;

/** From fruit set on, the current step shows the crop's fruit. */
const STAGE_PICTOGRAMS: Partial<Record<GrowthStage, PictogramName>> = {
  dormant: 'sleep',
  budbreak: 'sprout',
  leaves: 'leaf',
  flowering: 'flower',
};

export function StageStepper({ crop, stage }: Pick<Phenology, 'crop' | 'stage'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const cropTone = colors.crop[crop];
  const filledTone = { foreground: colors.surface, background: cropTone.foreground };
  const currentIndex = GROWTH_STAGES.indexOf(stage);
  const label = t('crops.stage.stepperLabel', {
    position: currentIndex + 1,
    total: GROWTH_STAGES.length,
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {GROWTH_STAGES.map((stepStage, index) => (
        <Fragment key={stepStage}>
          {index > 0 && (
            <View
              style={[
                styles.line,
                index <= currentIndex && { backgroundColor: cropTone.foreground },
              ]}
            />
          )}
          {index < currentIndex && (
            <RoundIcon name="check-bold" tone={filledTone} size={STEP_SIZE} />
          )}
          {index === currentIndex && (
            <View style={[styles.currentStep, { backgroundColor: cropTone.background }]}>
              <RoundIcon
                name={STAGE_PICTOGRAMS[stage] ?? CROP_PICTOGRAMS[crop]}
                tone={filledTone}
                size={32}
              />
            </View>
          )}
          {index > currentIndex && <View style={styles.futureStep} />}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    line: { flex: 1, height: 2, backgroundColor: colors.border },
    currentStep: { padding: 4, borderRadius: PILL_RADIUS },
    futureStep: {
      width: STEP_SIZE,
      height: STEP_SIZE,
      borderWidth: 2,
      borderRadius: PILL_RADIUS,
      borderColor: colors.border,
    },
  });
