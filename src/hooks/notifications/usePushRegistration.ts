import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useMe } from '@/hooks/useMe';
import { api } from '@/lib/api';
import { useSessionStore } from '@/store/session';

import { useNotificationPermission } from './useNotificationPermission';

const REGISTRATION_LIFETIME_MS = 3_600_000;

/** Registers the phone for the account's pushes, and withdraws it when the account signs out. */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const { id: accountId } = useMe();
  const { permission, requestPermission } = useNotificationPermission();

  // A query, so that a failed or outdated registration is repeated on reconnect and on foreground.
  useQuery({
    queryKey: ['push-tokens'],
    async queryFn() {
      const deviceToken = await notifications.getDeviceToken();
      if (deviceToken) await api.post('/push-tokens', { body: deviceToken, accountId });
      return deviceToken !== null;
    },
    staleTime: REGISTRATION_LIFETIME_MS,
  });

  useEffect(() => {
    if (permission === 'undetermined') void requestPermission();
  }, [permission, requestPermission]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is closed, and then the alerts must stay.
      if (useSessionStore.getState().me?.id !== accountId) void notifications.reset();
    },
    [notifications, accountId],
  );
}
