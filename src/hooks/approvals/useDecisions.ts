import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { api, type Schema } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';

/** `version` is the one that was on screen. A `comment` makes the decision a rejection. */
export type Decision = { id: string; version: number; comment?: string };

// Also after a failure: a conflict or a lost reply means that the report has moved on.
function refreshReports(): Promise<void> {
  return invalidateResources('time-reports', 'projects');
}

function sendDecision({ id, version, comment }: Decision): Promise<Schema<'TimeReport'>> {
  return comment === undefined
    ? api.post('/time-reports/{id}/approve', { path: { id }, body: { version } })
    : api.post('/time-reports/{id}/reject', { path: { id }, body: { version, comment } });
}

export function useDecideReport(): UseMutationResult<Schema<'TimeReport'>, Error, Decision> {
  const { haptics } = useServices();
  return useMutation({
    mutationFn: sendDecision,
    onSuccess: () => haptics.tick(),
    onSettled: () => void refreshReports(),
  });
}

export function useApproveReports(): UseMutationResult<
  { results: Schema<'BulkApprovalResult'>[] },
  Error,
  Schema<'BulkApprovalItem'>[]
> {
  const { haptics } = useServices();
  return useMutation({
    mutationFn: (reports) => api.post('/approvals/bulk', { body: { reports } }),
    onSuccess() {
      haptics.tick();
      // Pending until the inbox has reloaded, so that its button never offers the same batch again.
      return refreshReports();
    },
    onError: () => void refreshReports(),
  });
}
