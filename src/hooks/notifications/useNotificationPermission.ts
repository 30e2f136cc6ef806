import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/services';
import type { PermissionState } from '@/types/services';

const QUERY_KEY = ['notification-permission'];

type NotificationPermission = {
  /** Undefined until it has been read. */
  permission: PermissionState | undefined;
  requestPermission(): Promise<void>;
};

/** The phone's permission to show alerts. It is read again on return from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
  }, [notifications, queryClient]);
  return { permission, requestPermission };
}
