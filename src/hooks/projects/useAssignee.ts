import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';

export type Assignee = Schema<'Employee'>;

/** The employee whose name and usual work period prefill an assignment. Loads nothing while `id` is empty. */
export function useAssignee(id: string | undefined): UseQueryResult<Assignee> {
  return useQuery({
    queryKey: ['employees', id],
    queryFn: id ? ({ signal }) => api.get('/employees/{id}', { path: { id }, signal }) : skipToken,
    initialData: () => findListedItem<Assignee>('employees', id),
  });
}
