import type { ReactElement } from 'react';

import { AboutScreen } from '@/screens/AboutScreen';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { EditCropsScreen } from '@/screens/EditCropsScreen';
import { EditLocationScreen } from '@/screens/EditLocationScreen';
import { HazardDayScreen } from '@/screens/HazardDayScreen';
import { MapScreen } from '@/screens/MapScreen';
import { MunicipalityListScreen } from '@/screens/MunicipalityListScreen';
import { NewReportScreen } from '@/screens/NewReportScreen';
import { PestAlertSettingsScreen } from '@/screens/PestAlertSettingsScreen';
import { RiskDetailScreen } from '@/screens/RiskDetailScreen';

import { Stack, StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

export function MainNavigator(): ReactElement {
  return (
    <StackContainer>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RiskDetail" component={RiskDetailScreen} />
      <Stack.Screen name="HazardDay" component={HazardDayScreen} />
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="EditLocation" component={EditLocationScreen} />
      <Stack.Screen name="MunicipalityList" component={MunicipalityListScreen} />
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="EditCrops" component={EditCropsScreen} />
      <Stack.Screen name="PestAlertSettings" component={PestAlertSettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </StackContainer>
  );
}
