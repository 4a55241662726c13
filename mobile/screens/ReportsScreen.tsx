import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NearbyReportList } from '@/components/reports/NearbyReportList';
import { OwnReportList } from '@/components/reports/OwnReportList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TabScreenProps } from '@/navigation/routes';

const LIST_NAMES = ['own', 'nearby'] as const;

export function ReportsScreen({ navigation, route }: TabScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const stackNavigation = useNavigation();
  const selectedList = route.params?.list ?? 'own';
  const openForm = (): void => stackNavigation.navigate('NewReport');

  const header = (
    <>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading">
          {t('reports.title')}
        </AppText>
        <Button label={t('reports.new')} icon="add" onPress={openForm} />
      </View>
      <SegmentedControl
        options={LIST_NAMES.map(value => ({ value, label: t(`reports.list.${value}`) }))}
        selectedValue={selectedList}
        onSelect={list => navigation.setParams({ list })}
      />
    </>
  );

  return selectedList === 'own' ? (
    <OwnReportList header={header} onCreateReport={openForm} />
  ) : (
    <NearbyReportList header={header} />
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
