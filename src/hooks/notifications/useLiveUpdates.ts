import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';
import { useIsOnline } from '@/hooks/useIsOnline';
import { connectLiveUpdates } from '@/lib/live/connection';
import { createRefetchListeners } from '@/lib/live/refetch';

function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Refetches the data that the server reports as changed, while the app is in the foreground. */
export function useLiveUpdates(): void {
  const { openSocket } = useServices();
  const isForeground = useIsForeground();
  // Only a hint: a change of it reconnects at once, and being offline stops nothing.
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground) return connectLiveUpdates(openSocket, createRefetchListeners());
  }, [openSocket, isForeground, isOnline]);
}
