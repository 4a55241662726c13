import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CIVIL_PROTECTION_URL, OPEN_METEO_URL } from '@/config/links';

const SOURCE_KEYS = ['forecast', 'history', 'dust', 'climate', 'models', 'map'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.title')}>
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={64} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="caption">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
          <AppText style={styles.centeredText}>{t('about.description')}</AppText>
        </View>
        <Card title={t('about.limits.title')}>
          <AppText>{t('about.limits.body')}</AppText>
        </Card>
        <Card title={t('about.officialWarnings.title')} style={styles.cardWithLink}>
          <AppText>{t('about.officialWarnings.body')}</AppText>
          <ExternalLink label={t('about.officialWarnings.link')} url={CIVIL_PROTECTION_URL} />
        </Card>
        <Card title={t('about.privacy.title')}>
          <AppText>{t('about.privacy.body')}</AppText>
        </Card>
        <Card title={t('about.sources.title')} style={styles.cardWithLink}>
          <View style={styles.sources}>
            {SOURCE_KEYS.map(key => (
              <View key={key}>
                <AppText variant="overline">{t(`about.sources.${key}.title`)}</AppText>
                <AppText>{t(`about.sources.${key}.body`)}</AppText>
              </View>
            ))}
          </View>
          <ExternalLink label="Open-Meteo.com" url={OPEN_METEO_URL} />
        </Card>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 6, paddingVertical: 8 },
  centeredText: { textAlign: 'center' },
  cardWithLink: { paddingBottom: 6 },
  sources: { gap: 12 },
});
