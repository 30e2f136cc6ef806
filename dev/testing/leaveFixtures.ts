import type { Schema } from '@/lib/api';
import type { LeaveRequest } from '@/utils/leave';

/** A colleague's pending vacation, as its decider reads it. */
export function buildLeaveRequest(overrides: Partial<LeaveRequest> = {}): LeaveRequest {
  return {
    id: 'leave-1',
    employeeId: 'employee-jonas',
    employeeName: 'Jonas Okafor',
    kind: 'vacation',
    startDate: '2027-02-01',
    endDate: '2027-02-05',
    workingDayCount: 5,
    note: 'Family trip',
    status: 'pending',
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    comment: null,
    createdAt: '2027-01-14T10:00:00Z',
    hasDecider: true,
    canDecide: true,
    canCancel: false,
    ...overrides,
  };
}

export function buildLeavePage(items: LeaveRequest[]): Schema<'LeaveRequestPage'> {
  return { items, nextCursor: null, totalCount: items.length };
}
