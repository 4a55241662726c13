import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Pictogram } from '@/components/ui/Pictogram';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/contexts/PaletteContext';

/** Separates days 8 to 14 from the first week. */
export function SecondWeekHeading(): ReactElement {
  const { t } = useTranslation();
  const tone = useColors().info;
  return (
    <View>
      <Divider />
      <View style={styles.row}>
        <AppText variant="row" role="heading" style={styles.title}>
          {t('weather.estimate.title')}
        </AppText>
        <Tag
          label={t('terms.modelEstimate')}
          tone={tone}
          icon={<Pictogram name="approximately-equal" size={16} color={tone.foreground} />}
        />
      </View>
      <AppText variant="caption" style={styles.description}>
        {t('weather.estimate.description')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, marginTop: 14 },
  title: { flexGrow: 1 },
  description: { marginTop: 4, marginBottom: 12 },
});
