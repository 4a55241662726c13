import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { FarmProfile } from '@/services/profile.service';

export const ProfileContext = createContext<FarmProfile | null>(null);

/** Available on every screen after Setup. */
export function useProfile(): FarmProfile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
