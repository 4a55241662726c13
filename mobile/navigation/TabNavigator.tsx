import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '@/components/navigation/AppHeader';
import { TabBar } from '@/components/navigation/TabBar';
import { Icon } from '@/components/ui/Icon';
import { useAlertLifecycle } from '@/hooks/useAlertLifecycle';
import { useReportSynchronization } from '@/hooks/useReportSynchronization';
import { CropsScreen } from '@/screens/CropsScreen';
import { ReportsScreen } from '@/screens/ReportsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { WeatherScreen } from '@/screens/WeatherScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Today: 'today',
  Crops: 'leaf',
  Weather: 'partly-sunny',
  Reports: 'megaphone',
  Settings: 'settings',
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  useAlertLifecycle();
  useReportSynchronization();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const icon = TAB_ICONS[name];
    return {
      title: t(`common.tabs.${name}`),
      header: () => <AppHeader />,
      tabBarIcon: ({ focused, color, size }) => (
        <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
      ),
    };
  }

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Crops" component={CropsScreen} />
      <Tab.Screen name="Weather" component={WeatherScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
