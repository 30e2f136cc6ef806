import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { api, type Schema } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';

/** `version` is the one that was on screen. The server refuses a decision on any other. */
type ReportVersion = { id: string; version: number };

type DecisionMutation<Decision> = UseMutationResult<unknown, Error, Decision>;

// Also after a failure: a conflict or a lost reply means that the cached report is out of date.
function refreshReports(): Promise<void> {
  return invalidateResources('time-reports', 'projects');
}

function useDecision<Decision>(
  mutationFn: (decision: Decision) => Promise<unknown>,
): DecisionMutation<Decision> {
  const { haptics } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: () => haptics.tick(),
    onSettled: () => void refreshReports(),
  });
}

export function useApproveReport(): DecisionMutation<ReportVersion> {
  return useDecision(({ id, version }) =>
    api.post('/time-reports/{id}/approve', { path: { id }, body: { version } }),
  );
}

export function useRejectReport(): DecisionMutation<ReportVersion & { comment: string }> {
  return useDecision(({ id, version, comment }) =>
    api.post('/time-reports/{id}/reject', { path: { id }, body: { version, comment } }),
  );
}

export function useApproveBatch(): UseMutationResult<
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
