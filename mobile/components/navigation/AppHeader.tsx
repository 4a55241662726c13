import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertBell } from '@/components/alerts/AlertBell';
import { Logo } from '@/components/artwork/Logo';
import { AppText } from '@/components/ui/AppText';
import { FONTS } from '@/theme/typography';

import { HeaderBar } from './HeaderBar';

export function AppHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View style={styles.brand}>
        <Logo size={32} />
        <AppText variant="cardTitle" style={styles.name}>
          {t('common.appName')}
        </AppText>
      </View>
      <AlertBell />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 10 },
  name: { fontFamily: FONTS.extraBold },
});
