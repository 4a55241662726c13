import * as Network from 'expo-network';

export interface NetworkAdapter {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** An unknown state counts as online, so that a request is at least attempted. */
function isOnlineState(state: Network.NetworkState): boolean {
  return state.type !== Network.NetworkStateType.NONE;
}

export const networkAdapter: NetworkAdapter = {
  isOnline: async () => isOnlineState(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener(state => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
