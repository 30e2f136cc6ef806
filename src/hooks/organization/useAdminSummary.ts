import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type Schema } from '@/lib/api';

const COUNTED_RESOURCES = [
  'employees',
  'client-companies',
  'work-locations',
  'work-periods',
  'holidays',
  'projects',
  'assignments',
  'deletion-requests',
];

export function useAdminSummary(): UseQueryResult<Schema<'AdminSummary'>> {
  return useQuery({
    queryKey: ['admin-summary'],
    queryFn: ({ signal }) => api.get('/admin-summary', { signal }),
    meta: { dependsOn: COUNTED_RESOURCES },
  });
}
