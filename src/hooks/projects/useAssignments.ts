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
import type { AssignmentUpdate } from '@/utils/assignmentForm';

export type Assignment = Schema<'Assignment'>;
export type AssignmentWarnings = Schema<'AssignmentWarnings'>;
export type AssignmentPlan = BodyOf<'post', '/assignments/check'>;

type AssignmentFilter = { projectId: string; search?: string; from?: string };

const meta = { dependsOn: ['employees', 'work-periods'] };

export function useAssignments(query: AssignmentFilter): PagedList<Assignment> {
  return usePagedList('/assignments', { query, meta });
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

export function useUpdateAssignment(): UseMutationResult<
  Assignment,
  Error,
  { id: string; body: AssignmentUpdate }
> {
  return useMutation({
    mutationFn: ({ id, body }) =>
      'effectiveDate' in body
        ? api.post('/assignments/{id}/change-rate', { path: { id }, body })
        : api.patch('/assignments/{id}', { path: { id }, body }),
    onSettled: refreshAssignments,
  });
}

export function useDeleteAssignment(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.delete('/assignments/{id}', { path: { id } }),
    onSettled: refreshAssignments,
  });
}
