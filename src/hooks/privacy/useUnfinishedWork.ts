import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type ResponseOf } from '@/lib/api';

/** The unsubmitted hours and open shift that the employee can't finish once deactivated. */
export function useUnfinishedWork(
  id: string,
): UseQueryResult<ResponseOf<'get', '/employees/{id}/deactivation-preview'>> {
  return useQuery({
    queryKey: ['employees', id, 'deactivation-preview'],
    queryFn: ({ signal }) =>
      api.get('/employees/{id}/deactivation-preview', { path: { id }, signal }),
    meta: { dependsOn: ['time-reports'] },
    gcTime: 0,
  });
}
