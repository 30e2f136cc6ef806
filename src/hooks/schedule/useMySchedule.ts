import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/lib/api';
import type { MySchedule } from '@/utils/workCalendar';

/** The caller's assignments, holidays and leave for every date. Available offline. */
export function useMySchedule(): UseQueryResult<MySchedule> {
  return useQuery({
    queryKey: ['schedule', 'mine'],
    queryFn: ({ signal }) => api.get('/me/schedule', { signal }),
    meta: { persist: true },
  });
}
