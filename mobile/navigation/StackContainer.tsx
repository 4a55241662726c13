import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { PropsWithChildren, ReactElement } from 'react';

import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';

import type { StackParamList } from './routes';

export const Stack = createStackNavigator<StackParamList>();

function createNavigationTheme(colors: Palette): Theme {
  const { isDark, primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
  };
}

/** A themed root stack. `children` are its `Stack.Screen` elements, which draw their own headers. */
export function StackContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <NavigationContainer
      theme={useStyles(createNavigationTheme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
