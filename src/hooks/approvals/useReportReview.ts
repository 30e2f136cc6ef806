import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/lib/api';
import type { ReportReview } from '@/utils/reportReview';

import { REPORT_SOURCES } from './useInbox';

async function fetchReview(id: string, signal: AbortSignal): Promise<ReportReview> {
  const [report, { days }] = await Promise.all([
    api.get('/time-reports/{id}', { path: { id }, signal }),
    api.get('/time-reports/{id}/non-working-days', { path: { id }, signal }),
  ]);
  return { ...report, nonWorkingDays: days };
}

/** Loads a report with all that its warnings refer to. It waits while `reportId` is undefined. */
export function useReportReview(reportId: string | undefined): UseQueryResult<ReportReview> {
  return useQuery({
    queryKey: ['approvals', 'review', reportId],
    queryFn: ({ signal }) => fetchReview(reportId ?? '', signal),
    enabled: reportId !== undefined,
    meta: { dependsOn: REPORT_SOURCES },
  });
}
