import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type BodyOf, type Schema } from '@/lib/api';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';
import type { ClientTimesheet, Period, TimesheetStatus } from '@/utils/billing';

const RESOURCE = 'client-timesheets';
const UNBILLED_META = {
  dependsOn: [
    RESOURCE,
    'time-reports',
    'time-entries',
    'assignments',
    'projects',
    'client-companies',
  ],
};

export type Selection = Period & { clientCompanyId: string; projectId?: string };
type TimesheetMutation<Body> = UseMutationResult<ClientTimesheet, Error, Body>;

export function useUnbilledHours(): PagedList<
  Schema<'UnbilledHours'>,
  Schema<'UnbilledHoursPage'>
> {
  return usePagedList('/unbilled-hours', { meta: UNBILLED_META });
}

export function useTimesheets(query: {
  search?: string;
  status?: TimesheetStatus;
}): PagedList<Schema<'ClientTimesheetSummary'>> {
  return usePagedList('/client-timesheets', { query });
}

export function useTimesheetPreview(
  selection: Selection,
  enabled: boolean,
): UseQueryResult<Schema<'ClientTimesheetPreview'>> {
  return useQuery({
    queryKey: [RESOURCE, 'preview', selection],
    queryFn: ({ signal }) => api.get('/client-timesheets/preview', { query: selection, signal }),
    meta: UNBILLED_META,
    enabled,
    // A cached preview would offer Create beside totals that no longer apply.
    gcTime: 0,
  });
}

export function useTimesheet(id: string): UseQueryResult<ClientTimesheet> {
  return useQuery({
    queryKey: [RESOURCE, id],
    queryFn: ({ signal }) => api.get('/client-timesheets/{id}', { path: { id }, signal }),
  });
}

export function useTimesheetLines(id: string): PagedList<Schema<'ClientTimesheetLine'>> {
  return usePagedList('/client-timesheets/{id}/lines', { path: { id } });
}

/** Shows the answer at once. A refusal refetches too, since it means that the screen is stale. */
function useTimesheetMutation<Body>(
  mutationFn: (body: Body) => Promise<ClientTimesheet>,
): TimesheetMutation<Body> {
  return useMutation({
    mutationFn,
    onSuccess: (timesheet) => void queryClient.setQueryData([RESOURCE, timesheet.id], timesheet),
    onSettled: () => void invalidateResources(RESOURCE),
  });
}

export function useCreateTimesheet(): TimesheetMutation<Selection> {
  return useTimesheetMutation((body) => api.post('/client-timesheets', { body }));
}

export function useSendTimesheet(
  id: string,
): TimesheetMutation<BodyOf<'post', '/client-timesheets/{id}/send'>> {
  return useTimesheetMutation((body) =>
    api.post('/client-timesheets/{id}/send', { path: { id }, body }),
  );
}

export function useInvoiceTimesheet(id: string): TimesheetMutation<{ invoiceNumber: string }> {
  return useTimesheetMutation((body) =>
    api.post('/client-timesheets/{id}/invoice', { path: { id }, body }),
  );
}

export function useVoidTimesheet(id: string): TimesheetMutation<void> {
  return useTimesheetMutation(() => api.post('/client-timesheets/{id}/void', { path: { id } }));
}
