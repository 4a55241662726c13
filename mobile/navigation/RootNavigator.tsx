import type { ReactElement } from 'react';

import { BulletinProvider } from '@/contexts/BulletinContext';
import { ProfileContext } from '@/contexts/ProfileContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { useServices } from '@/contexts/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import { useStoredValue } from '@/hooks/useStoredValue';

import { MainNavigator } from './MainNavigator';
import { SetupNavigator } from './SetupNavigator';

export function RootNavigator(): ReactElement | null {
  const isReady = useStartup();
  const profile = useStoredValue(useServices().profile);
  if (!isReady) return null;

  // The key discards the query cache when the profile is deleted.
  return (
    <QueryProvider key={profile?.id}>
      {profile ? (
        <ProfileContext value={profile}>
          <BulletinProvider>
            <MainNavigator />
          </BulletinProvider>
        </ProfileContext>
      ) : (
        <SetupNavigator />
      )}
    </QueryProvider>
  );
}
