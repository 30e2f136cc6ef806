import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type BodyOf, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';

export type Assignment = Schema<'Assignment'>;
export type AssignmentWarnings = Schema<'AssignmentWarnings'>;
export type AssignmentPlan = BodyOf<'post', '/assignments/check'>;
export type AssignmentUpdate = {
  id: string;
  changes: BodyOf<'patch', '/assignments/{id}'>;
  rateChange?: BodyOf<'post', '/assignments/{id}/change-rate'>;
};

type AssignmentFilter = { projectId: string; search?: string; from?: string };

const meta = { dependsOn: ['employees', 'work-periods'] };

export function useAssignments({ search, ...filter }: AssignmentFilter): PagedList<Assignment> {
  return usePagedList('/assignments', { query: { ...filter, search: search || undefined }, meta });
}

/** Loads nothing while `id` is empty. */
export function useAssignment(id: string | undefined): UseQueryResult<Assignment> {
  return useQuery({
    // Outside the key `assignments`, so that deleting or splitting it refetches nothing in an open
    // editor. Each editor loads it anew.
    queryKey: ['edited-assignment', id],
    queryFn: id
      ? ({ signal }) => api.get('/assignments/{id}', { path: { id }, signal })
      : skipToken,
    initialData: () => findListedItem<Assignment>('assignments', id),
    gcTime: 0,
  });
}

function getWarningsQuery(plan: AssignmentPlan | null): UseQueryOptions<AssignmentWarnings> {
  return queryOptions<AssignmentWarnings>({
    queryKey: ['assignment-warnings', plan],
    queryFn: plan
      ? ({ signal }) => api.post('/assignments/check', { body: plan, signal })
      : skipToken,
    gcTime: 0,
  });
}

/** Loads nothing while `plan` is null. */
export function useAssignmentWarnings(
  plan: AssignmentPlan | null,
): UseQueryResult<AssignmentWarnings> {
  return useQuery(getWarningsQuery(plan));
}

/** Resolves from the cache when the warnings of `plan` have just been loaded. */
export function fetchAssignmentWarnings(plan: AssignmentPlan): Promise<AssignmentWarnings> {
  return queryClient.fetchQuery(getWarningsQuery(plan));
}

function refreshAssignments(): void {
  void invalidateResources('assignments');
}

export function useCreateAssignments(): UseMutationResult<
  unknown,
  Error,
  BodyOf<'post', '/assignments/batch'>
> {
  return useMutation({
    mutationFn: (body) => api.post('/assignments/batch', { body }),
    onSettled: refreshAssignments,
  });
}

export function useUpdateAssignment(): UseMutationResult<void, Error, AssignmentUpdate> {
  return useMutation({
    async mutationFn({ id, changes, rateChange }) {
      const path = { id };
      // The changes go first, so that both parts of a split assignment have them.
      if (Object.keys(changes).length > 0)
        await api.patch('/assignments/{id}', { path, body: changes });
      if (rateChange) await api.post('/assignments/{id}/change-rate', { path, body: rateChange });
    },
    onSettled: refreshAssignments,
  });
}

export function useDeleteAssignment(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/assignments/{id}', { path: { id } }),
    onSettled: refreshAssignments,
  });
}
