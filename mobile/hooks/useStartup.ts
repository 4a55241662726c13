import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/contexts/ServicesContext';
import { FONT_ASSETS } from '@/theme/typography';

/** Loads fonts and stored data behind the splash screen, and returns true once both are ready. */
export function useStartup(): boolean {
  const { storage } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const fonts = { ...FONT_ASSETS, ...Ionicons.font, ...MaterialCommunityIcons.font };
    // The bulletin is still readable in the system font, so a font error is only logged.
    void Promise.all([storage.loadAll(), loadFonts(fonts).catch(console.warn)])
      .then(() => setIsReady(true), showBoundary)
      .finally(SplashScreen.hide);
  }, [storage, showBoundary]);

  return isReady;
}
