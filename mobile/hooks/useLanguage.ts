import type { Language } from '@rugiada/contract';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useLanguage(): Language {
  const { preferences, localization } = useServices();
  return useSyncExternalStore(preferences.subscribe, localization.getLanguage);
}
