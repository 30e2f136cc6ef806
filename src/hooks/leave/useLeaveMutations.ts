import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, type BodyOf } from '@/lib/api';
import { isRefusal } from '@/lib/errors';
import { invalidateResources, queryClient } from '@/lib/query/queryClient';
import type { LeaveRequest } from '@/utils/leave';

type LeaveMutation<Variables> = UseMutationResult<LeaveRequest, Error, Variables>;

function useLeaveMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<LeaveRequest>,
): LeaveMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess(leave) {
      queryClient.setQueryData(['leave-requests', leave.id], leave);
      void invalidateResources('leave-requests');
    },
    onError(error) {
      // A refusal means that the cached leave may differ from the server's.
      if (isRefusal(error)) void invalidateResources('leave-requests');
    },
  });
}

export function useCreateLeave(): LeaveMutation<BodyOf<'post', '/leave-requests'>> {
  return useLeaveMutation((body) => api.post('/leave-requests', { body }));
}

export function useApproveLeave(id: string): LeaveMutation<void> {
  return useLeaveMutation(() => api.post('/leave-requests/{id}/approve', { path: { id } }));
}

export function useRejectLeave(id: string): LeaveMutation<string> {
  return useLeaveMutation((comment) =>
    api.post('/leave-requests/{id}/reject', { path: { id }, body: { comment } }),
  );
}

export function useCancelLeave(id: string): LeaveMutation<void> {
  return useLeaveMutation(() => api.post('/leave-requests/{id}/cancel', { path: { id } }));
}
