import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showErrorToast } from '@/components/common';
import { useMe } from '@/hooks/useMe';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';

export type DeletionRequest = Schema<'DeletionRequest'>;

export function useDeletionRequests(status: DeletionRequest['status']): PagedList<DeletionRequest> {
  return usePagedList('/deletion-requests', { query: { status } });
}

export function useDeletionRequest(id: string): UseQueryResult<DeletionRequest> {
  return useQuery<DeletionRequest>({
    queryKey: ['deletion-requests', id],
    queryFn: ({ signal }) => api.get('/deletion-requests/{id}', { path: { id }, signal }),
    placeholderData: () => findListedItem<DeletionRequest>('deletion-requests', id),
    meta: { dependsOn: ['employees'] },
  });
}

/** The signed-in employee's latest request, or null. */
export function useOwnDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  const query = { employeeId: useMe().id, limit: 1 };
  return useQuery({
    queryKey: ['deletion-requests', 'own'],
    queryFn: async ({ signal }) =>
      (await api.get('/deletion-requests', { query, signal })).items[0] ?? null,
  });
}

export function useRequestDeletion(): UseMutationResult<DeletionRequest, unknown, void> {
  return useMutation({
    mutationFn: () => api.post('/deletion-requests'),
    onSuccess(request) {
      queryClient.setQueryData(['deletion-requests', 'own'], request);
      void invalidateResources('deletion-requests');
    },
    onError: showErrorToast,
  });
}

/** Opens a request on behalf of the employee whose id it is given. */
export function useRecordDeletionRequest(): (employeeId: string) => Promise<DeletionRequest> {
  return useMutation({
    mutationFn: (id: string) => api.post('/employees/{id}/deletion-requests', { path: { id } }),
    onSuccess: () => void invalidateResources('deletion-requests'),
  }).mutateAsync;
}

export function useDeletionDecision(
  id: string,
): UseMutationResult<DeletionRequest, unknown, 'approve' | 'decline'> {
  return useMutation({
    mutationFn: (decision) => api.post(`/deletion-requests/{id}/${decision}`, { path: { id } }),
    onSuccess: (request) => queryClient.setQueryData(['deletion-requests', id], request),
    onError: showErrorToast,
    // Any resource may show the erased person's name.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
