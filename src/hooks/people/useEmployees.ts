import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type QueryOf, type ResponseOf, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';
import { invalidateResources } from '@/lib/query/queryClient';

export type Employee = Schema<'Employee'>;
export type DeactivationPreview = ResponseOf<'get', '/employees/{id}/deactivation-preview'>;

/** A name, role, approver or deactivation shows in each of these resources. */
export function invalidateEmployees(): void {
  void invalidateResources(
    'employees',
    'me',
    'assignments',
    'tasks',
    'time-reports',
    'leave-requests',
  );
}

export function useEmployees(query: QueryOf<'/employees'>): PagedList<Employee> {
  return usePagedList('/employees', { query });
}

/** Is dropped with its editor, so that a form never starts from values older than its last save. */
export function useEditedEmployee(id: string | undefined): UseQueryResult<Employee> {
  return useQuery({
    queryKey: ['employees', id, 'edited'],
    queryFn: id ? ({ signal }) => api.get('/employees/{id}', { path: { id }, signal }) : skipToken,
    initialData: () => findListedItem<Employee>('employees', id),
    gcTime: 0,
  });
}

export function fetchDeactivationPreview(
  id: string,
  signal?: AbortSignal,
): Promise<DeactivationPreview> {
  return api.get('/employees/{id}/deactivation-preview', { path: { id }, signal });
}

export function useCreateEmployee(): (body: Schema<'EmployeeInput'>) => Promise<Employee> {
  return useMutation({
    mutationFn: (body: Schema<'EmployeeInput'>) => api.post('/employees', { body }),
    onSuccess: invalidateEmployees,
  }).mutateAsync;
}

export function useResendInvite(): UseMutationResult<Employee, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.post('/employees/{id}/resend-invite', { path: { id } }),
    onSettled: () => void invalidateResources('employees'),
  });
}
