import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type QueryOf, type Schema } from '@/lib/api';
import { findListedItem } from '@/lib/query/findListedItem';
import type { LeaveRequest } from '@/utils/leave';

type LeaveList = PagedList<LeaveRequest, Schema<'LeaveRequestPage'>>;

export function useLeaveRequests(query: QueryOf<'/leave-requests'>): LeaveList {
  return usePagedList('/leave-requests', { query });
}

/** The pending requests that the caller may decide. */
export function useDecidableLeave(): LeaveList {
  return useLeaveRequests({ decidable: true });
}

export function usePendingLeaveCount(): number | undefined {
  return useDecidableLeave().firstPage?.totalCount;
}

export function useLeaveRequest(id: string): UseQueryResult<LeaveRequest> {
  return useQuery({
    queryKey: ['leave-requests', id],
    queryFn: ({ signal }) => api.get('/leave-requests/{id}', { path: { id }, signal }),
    initialData: () => findListedItem<LeaveRequest>('leave-requests', id),
    initialDataUpdatedAt: 0,
  });
}
