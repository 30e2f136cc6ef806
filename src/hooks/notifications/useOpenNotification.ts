import { useCallback } from 'react';

import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import type { NotificationTarget } from '@/utils/notificationData';

/** Returns a function that opens the screen that a notification is about. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  return useCallback(
    ({ kind, subjectId, weekStart }) => {
      const id = subjectId ?? '';
      switch (kind) {
        case 'report_approved':
        case 'report_rejected':
        case 'report_missing':
          return openTab('Time', { tab: 'week', date: weekStart ?? undefined });
        case 'shift_overrun':
          return openTab('Time', { tab: 'clock' });
        case 'assignment_changed':
          return openTab('Time', { tab: 'schedule' });
        case 'reports_waiting':
          return openTab('Manage', { tab: 'approvals' });
        case 'report_submitted':
          return navigation.push('ReportDetail', { reportId: id });
        case 'leave_requested':
        case 'leave_approved':
        case 'leave_rejected':
        case 'leave_cancelled':
          return navigation.push('LeaveDetail', { leaveRequestId: id });
        case 'budget_warning':
        case 'budget_exceeded':
          return navigation.push('ProjectDetail', { projectId: id });
        case 'task_assigned':
        case 'task_commented':
          return navigation.push('TaskDetail', { taskId: id });
        case 'timesheet_signed':
        case 'timesheet_disputed':
          return navigation.push('ClientTimesheetDetail', { timesheetId: id });
        case 'deletion_requested':
          return navigation.push('DeletionRequestDetail', { requestId: id });
        default:
          // A kind from a newer server: its text is in the list.
          return navigation.navigate('Notifications');
      }
    },
    [navigation, openTab],
  );
}
