import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/artwork/Landscape';
import { Logo } from '@/components/artwork/Logo';
import { AppText } from '@/components/ui/AppText';
import { BRAND_COLORS } from '@/theme/colors';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[BRAND_COLORS.darkNavy, BRAND_COLORS.navy]} style={styles.hero}>
      <View style={styles.texts}>
        <View style={styles.brand}>
          <Logo size={44} />
          <AppText variant="title" color={BRAND_COLORS.text}>
            {t('common.appName')}
          </AppText>
        </View>
        <AppText variant="numeral" role="heading" color={BRAND_COLORS.text} style={styles.tagline}>
          {t('setup.welcome.tagline')}
        </AppText>
        <AppText color={BRAND_COLORS.textSecondary}>{t('setup.welcome.description')}</AppText>
      </View>
      <Landscape />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  texts: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingHorizontal: 24, paddingTop: 20 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 8 },
  tagline: { fontSize: 30, lineHeight: 37 },
});
