import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request is attempted even when the phone reports no network, so Retry always does something.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Connects TanStack Query to the phone's network and foreground state. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const setOnline = (isOnline: boolean): void => onlineManager.setOnline(isOnline);
    const readNetworkState = (): void => void network.isOnline().then(setOnline, console.warn);

    readNetworkState();
    const unsubscribeFromNetwork = network.subscribe(setOnline);
    const appStateSubscription = AppState.addEventListener('change', status => {
      // A suspended app receives no network events.
      readNetworkState();
      focusManager.setFocused(status === 'active');
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
