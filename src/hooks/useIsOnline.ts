import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToNetwork(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** For banners and hints. Do not skip a request because of it: the value can be stale. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}
