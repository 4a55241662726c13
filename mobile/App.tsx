import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogProvider } from '@/contexts/ConfirmDialogContext';
import { CurrentTimeProvider } from '@/contexts/CurrentTimeContext';
import { PaletteContext } from '@/contexts/PaletteContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';
import { usePreferredPalette } from '@/hooks/usePreferredPalette';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import type { Services } from '@/services/createServices';

export function App({ services }: { services: Services }): ReactElement {
  const palette = usePreferredPalette(services.preferences);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.localization.i18n}>
        <PaletteContext value={palette}>
          <SafeAreaProvider
            initialMetrics={initialWindowMetrics}
            style={{ backgroundColor: palette.background }}
          >
            <StatusBar style={palette.isDark ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <CurrentTimeProvider>
                <SnackbarProvider>
                  <ConfirmDialogProvider>
                    <RootNavigator />
                  </ConfirmDialogProvider>
                </SnackbarProvider>
              </CurrentTimeProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </PaletteContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
