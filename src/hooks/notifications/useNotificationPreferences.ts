import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showErrorToast } from '@/components/common';
import { api, type Schema } from '@/lib/api';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';

type Preference = Schema<'NotificationPreference'>;

const QUERY_KEY = ['notification-preferences'];

/** Available offline, where the clock-out reminder needs its switch. */
export function useNotificationPreferences(): UseQueryResult<Preference[]> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/notification-preferences', { signal })).preferences,
    meta: { persist: true, dependsOn: ['me'] },
  });
}

function setCachedPreference(preference: Preference): void {
  queryClient.setQueryData<Preference[]>(QUERY_KEY, (preferences) =>
    preferences?.map((cached) => (cached.kind === preference.kind ? preference : cached)),
  );
}

/** Moves the switch at once, and back with a message if the server cannot store it. */
export function useSetNotificationPreference(): UseMutationResult<Preference, Error, Preference> {
  return useMutation({
    mutationKey: QUERY_KEY,
    // One request at a time, so that the last tap wins.
    scope: { id: 'notification-preferences' },
    mutationFn: (body) => api.patch('/notification-preferences', { body }),
    async onMutate(preference) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      setCachedPreference(preference);
    },
    onError(error, preference) {
      setCachedPreference({ ...preference, enabled: !preference.enabled });
      showErrorToast(error);
    },
    onSettled() {
      const isLastChange = queryClient.isMutating({ mutationKey: QUERY_KEY }) === 1;
      if (isLastChange) void invalidateResources('notification-preferences');
    },
  });
}
