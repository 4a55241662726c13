import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { MunicipalityRow } from '@/components/setup/MunicipalityRow';
import { SearchField } from '@/components/setup/SearchField';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyView } from '@/components/ui/EmptyView';
import { useLocationSelection } from '@/hooks/useLocationSelection';
import { createFarmLocation } from '@/services/location.service';
import { SCREEN_PADDING } from '@/theme/metrics';
import { filterMunicipalities } from '@/utils/municipalities';

export function MunicipalityListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectLocation = useLocationSelection();
  const [query, setQuery] = useState('');
  return (
    <StackScreen title={t('setup.location.chooseTown')}>
      <SearchField label={t('setup.town.search')} query={query} onChange={setQuery} />
      <FlatList
        data={filterMunicipalities(query)}
        keyExtractor={municipality => municipality.name}
        renderItem={({ item }) => (
          <MunicipalityRow
            municipality={item}
            onPress={() => selectLocation(createFarmLocation(item))}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyView
            icon="map-search-outline"
            title={t('setup.town.noMatch.title')}
            message={t('setup.town.noMatch.message')}
          >
            <Button
              label={t('setup.location.useMap')}
              icon="map-outline"
              onPress={() => navigation.navigate('Map')}
            />
          </EmptyView>
        }
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
});
