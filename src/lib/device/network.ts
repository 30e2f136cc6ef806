import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '@/types/services';

// isInternetReachable is ignored: a site network may reach the server but not the internet.
function hasLink(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkService = {
  isOnline: async () => hasLink(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasLink(state)));
    return () => subscription.remove();
  },
};
