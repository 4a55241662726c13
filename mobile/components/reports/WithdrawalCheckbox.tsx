import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { CONTROL_RADIUS } from '@/theme/metrics';

interface WithdrawalCheckboxProps {
  reportCount: number;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function WithdrawalCheckbox({
  reportCount,
  isChecked,
  onChange,
}: WithdrawalCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { neutral, primary } = useColors();
  const isLargeText = useIsLargeText();
  const label = t('reports.deleteData.withdraw', { count: reportCount });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.checkbox,
        !isLargeText && [styles.panel, { backgroundColor: neutral.background }],
      ]}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color={primary} />
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color={neutral.foreground}>
          {t('reports.deleteData.withdrawHint')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  panel: { padding: 12, borderRadius: CONTROL_RADIUS },
  texts: { flex: 1 },
});
