import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/lib/api';
import type { MySchedule } from '@/utils/workCalendar';

/** The resources from which the server derives schedules. */
export const SCHEDULE_SOURCES = [
  'assignments',
  'projects',
  'client-companies',
  'work-locations',
  'work-periods',
  'holidays',
  'leave-requests',
  'employees',
  'me',
];

/** The caller's assignments, holidays and leave for every date. Available offline. */
export function useMySchedule(): UseQueryResult<MySchedule> {
  return useQuery({
    queryKey: ['schedule', 'mine'],
    queryFn: ({ signal }) => api.get('/me/schedule', { signal }),
    meta: { persist: true, dependsOn: SCHEDULE_SOURCES },
  });
}
