import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type Schema } from '@/lib/api';
import type { QueryMeta } from '@/lib/query/queryClient';

/** What warnings and missing reports are derived from, beside the reports themselves. */
export const REPORT_SOURCES = [
  'time-reports',
  'shifts',
  'leave-requests',
  'holidays',
  'assignments',
  'work-periods',
  'employees',
];

const meta: QueryMeta = { dependsOn: REPORT_SOURCES };

export function useWaitingReports(enabled = true): PagedList<Schema<'WaitingReport'>> {
  return usePagedList('/approvals/waiting', { meta, enabled });
}

export function useApprovalSummary(): UseQueryResult<Schema<'ApprovalSummary'>> {
  return useQuery({
    queryKey: ['approvals', 'summary'],
    queryFn: ({ signal }) => api.get('/approvals/summary', { signal }),
    meta,
  });
}

export function useMissingReports(weekStart: string): PagedList<Schema<'MissingReport'>> {
  return usePagedList('/approvals/missing', { query: { weekStart }, meta });
}

export function useDecidedReports(search: string | undefined): PagedList<Schema<'TimeReport'>> {
  return usePagedList('/approvals/decided', {
    query: { search },
    meta: { dependsOn: ['time-reports', 'employees'] },
  });
}
