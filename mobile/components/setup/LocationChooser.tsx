import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useColors } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocationSelection } from '@/hooks/useLocationSelection';
import {
  createFarmLocation,
  type PositionResult,
  requestRoundedPosition,
} from '@/services/location.service';

export function LocationChooser(): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const navigation = useNavigation();
  const colors = useColors();
  const selectLocation = useLocationSelection();
  const positionRequest = useMutation({ mutationFn: () => requestRoundedPosition(location) });
  const status = positionRequest.data?.status;
  const hasFailed = status === 'denied' || status === 'unavailable';

  function handlePositionResult(result: PositionResult): void {
    // A late fix must not override a town that the user has meanwhile gone on to choose.
    if (result.status === 'found' && navigation.isFocused()) {
      selectLocation(createFarmLocation(result.position));
    }
  }

  return (
    <View style={styles.container}>
      <AppText variant="headline" role="heading">
        {t('setup.location.title')}
      </AppText>
      {hasFailed ? (
        <Banner
          tone={colors.caution}
          icon="map-marker-off"
          title={t(`setup.location.${status}.title`)}
          message={t(`setup.location.${status}.message`)}
        />
      ) : (
        <AppText style={styles.privacyNote}>{t('setup.location.privacy')}</AppText>
      )}
      <Button
        label={t(positionRequest.isPending ? 'setup.location.locating' : 'setup.location.useGps')}
        icon="navigate"
        variant={hasFailed ? 'secondary' : 'primary'}
        isBusy={positionRequest.isPending}
        onPress={() => positionRequest.mutate(undefined, { onSuccess: handlePositionResult })}
      />
      <Button
        label={t('setup.location.chooseTown')}
        icon="list"
        variant={hasFailed ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('MunicipalityList')}
      />
      <Button
        label={t('setup.location.useMap')}
        icon="map-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Map')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  privacyNote: { marginBottom: 6 },
});
