import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type Page, type Schema } from '@/lib/api';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';

type Notification = Schema<'Notification'>;

const UNREAD_COUNT_KEY = ['notifications', 'unread-count'];

export function useNotifications(isUnreadOnly: boolean): PagedList<Notification> {
  return usePagedList('/notifications', {
    query: { unread: isUnreadOnly || undefined },
    // The server writes the text in the account's language.
    meta: { dependsOn: ['me'] },
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/notifications/unread-count', { signal })).unreadCount,
  });
  return data ?? 0;
}

/** Shows one notification as read, or all of them without `id`, and returns the undo. */
async function markCachedAsRead(id?: string): Promise<() => void> {
  await queryClient.cancelQueries({
    queryKey: ['notifications'],
    predicate: ({ state }) => state.data !== undefined,
  });
  const previousData = queryClient.getQueriesData({ queryKey: ['notifications'] });
  const markItem = (item: Notification): Notification =>
    !id || item.id === id ? { ...item, readAt: item.readAt ?? new Date().toISOString() } : item;

  queryClient.setQueriesData<InfiniteData<Page<Notification>>>(
    { queryKey: ['notifications', 'pages'] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })),
      },
  );
  queryClient.setQueryData<number>(UNREAD_COUNT_KEY, (count) => count && (id ? count - 1 : 0));
  return () => previousData.forEach(([key, data]) => queryClient.setQueryData(key, data));
}

/** A failure only leaves the notification unread, so it is not reported. */
export function useMarkNotificationRead(): UseMutationResult<Notification, Error, string> {
  return useMutation({
    mutationFn: (id) => api.post('/notifications/{id}/read', { path: { id } }),
    onMutate: (id) => markCachedAsRead(id),
    onError: (_error, _id, undo) => undo?.(),
    onSettled: () => void invalidateResources('notifications'),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    onMutate: () => markCachedAsRead(),
    onError: (_error, _variables, undo) => undo?.(),
    onSettled: () => void invalidateResources('notifications'),
  });
}
