import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkService, Unsubscribe } from '@/types/services';

/** Feeds the network and foreground state to TanStack Query, which refetches on both. */
export function watchConnectivity(network: NetworkService): Unsubscribe {
  function readNetworkState(): void {
    network.isOnline().then(
      (isOnline) => onlineManager.setOnline(isOnline),
      () => onlineManager.setOnline(true),
    );
  }

  readNetworkState();
  const unsubscribeFromNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // Android misses network changes while the app is in the background.
    if (state === 'active') readNetworkState();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
