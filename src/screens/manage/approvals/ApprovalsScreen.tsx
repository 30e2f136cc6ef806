import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecidedList } from '@/components/approvals/DecidedList';
import { MissingList } from '@/components/approvals/MissingList';
import { WaitingList } from '@/components/approvals/WaitingList';
import { LeaveInbox } from '@/components/leave/LeaveInbox';
import { Chips } from '@/components/ui';
import { useApprovalSummary, useMissingReports } from '@/hooks/approvals/useInbox';
import { usePendingLeaveCount } from '@/hooks/leave/useLeaveRequests';
import { useToday } from '@/hooks/useToday';
import { countWaitingReports } from '@/utils/approvalInbox';
import { addDays, getWeekStart } from '@/utils/calendarDate';

type InboxView = 'waiting' | 'missing' | 'leave' | 'decided';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation('approvals');
  const [view, setView] = useState<InboxView>('waiting');
  const lastWeekStart = addDays(getWeekStart(useToday()), -7);
  const [chosenWeekStart, setChosenWeekStart] = useState<string>();
  const missingWeekStart = chosenWeekStart ?? lastWeekStart;

  const summary = useApprovalSummary().data;
  const missing = useMissingReports(missingWeekStart);
  const leaveCount = usePendingLeaveCount();
  const missingCountText = missing.items?.length
    ? ` · ${missing.items.length}${missing.hasMore ? '+' : ''}`
    : '';

  return (
    <>
      <View className="px-4 pb-0.5 pt-3">
        <Chips<InboxView>
          value={view}
          onChange={setView}
          options={[
            {
              value: 'waiting',
              label: t('views.waiting'),
              count: (summary && countWaitingReports(summary)) || undefined,
            },
            { value: 'missing', label: t('views.missing') + missingCountText },
            { value: 'leave', label: t('views.leave'), count: leaveCount || undefined },
            { value: 'decided', label: t('views.decided') },
          ]}
        />
      </View>
      {view === 'waiting' && <WaitingList />}
      {view === 'missing' && (
        <MissingList weekStart={missingWeekStart} onWeekChange={setChosenWeekStart} />
      )}
      {view === 'leave' && <LeaveInbox />}
      {view === 'decided' && <DecidedList />}
    </>
  );
}
