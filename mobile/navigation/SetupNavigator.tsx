import type { ReactElement } from 'react';

import { MapScreen } from '@/screens/MapScreen';
import { MunicipalityListScreen } from '@/screens/MunicipalityListScreen';
import { SetupCropsScreen } from '@/screens/SetupCropsScreen';
import { SetupLocationScreen } from '@/screens/SetupLocationScreen';
import { SetupNotificationsScreen } from '@/screens/SetupNotificationsScreen';

import { Stack, StackContainer } from './StackContainer';

export function SetupNavigator(): ReactElement {
  return (
    <StackContainer>
      <Stack.Screen name="SetupLocation" component={SetupLocationScreen} />
      <Stack.Screen name="MunicipalityList" component={MunicipalityListScreen} />
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="SetupCrops" component={SetupCropsScreen} />
      <Stack.Screen name="SetupNotifications" component={SetupNotificationsScreen} />
    </StackContainer>
  );
}
