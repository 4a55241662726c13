import type { Position } from '@rugiada/contract';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapAttribution } from '@/components/map/MapAttribution';
import { isInMapBounds } from '@/components/map/mapBounds';
import { MapErrorView } from '@/components/map/MapErrorView';
import { MapViewport } from '@/components/map/MapViewport';
import { PinCard } from '@/components/map/PinCard';
import { useMapRecovery } from '@/components/map/useMapRecovery';
import { StackScreen } from '@/components/navigation/StackScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useLocationSelection } from '@/hooks/useLocationSelection';
import type { ScreenProps } from '@/navigation/routes';
import type { FarmProfile } from '@/services/profile.service';
import { SCREEN_PADDING } from '@/theme/metrics';

function getInitialPinPosition(profile: FarmProfile | null): Position | null {
  return profile && isInMapBounds(profile) ? { lat: profile.lat, lon: profile.lon } : null;
}

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useServices();
  const selectLocation = useLocationSelection();
  const { viewportKey, hasFailed, handleFailure, retryLoad } = useMapRecovery();
  const [pinPosition, setPinPosition] = useState(() => getInitialPinPosition(profile.getValue()));

  useLayoutEffect(() => {
    // The default 50 pt edge of the iOS swipe-back gesture would capture drags of the map.
    navigation.setOptions({ gestureResponseDistance: SCREEN_PADDING });
  }, [navigation]);

  function openMunicipalityList(): void {
    navigation.navigate('MunicipalityList', undefined, { pop: true });
  }

  if (hasFailed) {
    return (
      <StackScreen title={t('setup.location.useMap')}>
        <MapErrorView onRetry={retryLoad} onChooseTown={openMunicipalityList} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('setup.location.useMap')}
      headerAccessory={
        <IconButton
          icon="list"
          label={t('setup.location.chooseTown')}
          onPress={openMunicipalityList}
        />
      }
      footer={<PinCard pinPosition={pinPosition} onConfirm={selectLocation} />}
    >
      <MapViewport
        key={viewportKey}
        pinPosition={pinPosition}
        onPinMove={setPinPosition}
        onFailure={handleFailure}
      />
      <MapAttribution />
    </StackScreen>
  );
}
