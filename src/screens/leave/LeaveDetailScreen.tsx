import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { CancelLeaveButton } from '@/components/leave/CancelLeaveButton';
import { LeaveDecision } from '@/components/leave/LeaveDecision';
import { LeaveStatusBadge } from '@/components/leave/LeaveStatusBadge';
import { LeaveSummary } from '@/components/leave/LeaveSummary';
import { Footer, Screen, ScreenContent, ScreenHeader } from '@/components/ui';
import { useLeaveRequest } from '@/hooks/leave/useLeaveRequests';
import { useRouteParams } from '@/navigation/hooks';

export function LeaveDetailScreen(): ReactElement {
  const { t } = useTranslation('leave');
  const { leaveRequestId } = useRouteParams<'LeaveDetail'>();
  const query = useLeaveRequest(leaveRequestId);

  return (
    <Screen>
      <ScreenHeader
        title={t('detailTitle')}
        right={query.data && <LeaveStatusBadge status={query.data.status} />}
      />
      <QueryView query={query}>
        {(leave) => (
          <>
            <ScreenContent onRefresh={query.refetch}>
              <LeaveSummary leave={leave} />
            </ScreenContent>
            <LeaveDecision leave={leave} />
            {leave.canCancel && !leave.canDecide && (
              <Footer>
                <CancelLeaveButton leave={leave} />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
