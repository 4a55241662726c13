import { useNavigation } from '@react-navigation/native';
import {
  listSuspectedRiskCodes,
  type PestCode,
  REPORT_CATEGORIES,
  type Variety,
} from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { getRiskCrop } from '@/utils/bulletin/risks';

import { SymptomIllustration } from './SymptomIllustration';

const SECTIONS = ['where', 'signs', 'similar'] as const;

interface SymptomGuideCardProps {
  code: PestCode;
  variety: Variety | null;
}

export function SymptomGuideCard({ code, variety }: SymptomGuideCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openNewReport(): void {
    const crop = getRiskCrop(code);
    const category = REPORT_CATEGORIES.find(candidate =>
      listSuspectedRiskCodes(crop, candidate).includes(code)
    );
    navigation.navigate('NewReport', { category, crop, variety, suspectedRiskCode: code });
  }

  // The title and the button label are per guide because Italian inflects them for gender.
  return (
    <Card title={t(`symptoms.guides.${code}.title`)}>
      <View style={styles.content}>
        <SymptomIllustration code={code} />
        {SECTIONS.map(section => (
          <View key={section} style={styles.section}>
            <AppText variant="label" role="heading">
              {t(`symptoms.headings.${section}`)}
            </AppText>
            <AppText>{t(`symptoms.guides.${code}.${section}`)}</AppText>
          </View>
        ))}
        <Button
          variant="secondary"
          icon="megaphone-outline"
          label={t(`symptoms.guides.${code}.report`)}
          onPress={openNewReport}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  section: { gap: 2 },
});
