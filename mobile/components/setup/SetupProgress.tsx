import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useColors } from '@/contexts/PaletteContext';

const STEP_COUNT = 3;

export function SetupProgress({ stepNumber }: { stepNumber: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar fraction={stepNumber / STEP_COUNT} color={colors.accent} />
      </View>
      <AppText variant="caption">
        {t('setup.progress', { stepNumber, stepCount: STEP_COUNT })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 10 },
  bar: { flex: 1 },
});
