import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services';

/**
 * Invalidates the phone's push token at mount, on reconnect and on foreground. Call it while signed
 * out: after an offline sign-out the server still has the token, and FCM could not delete it.
 */
export function usePushReset(): void {
  const { notifications } = useServices();
  useEffect(() => {
    const resetPush = (): void => void notifications.reset();
    const subscriptions = [
      onlineManager.subscribe((isOnline) => isOnline && resetPush()),
      focusManager.subscribe((isFocused) => isFocused && resetPush()),
    ];
    resetPush();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications]);
}
