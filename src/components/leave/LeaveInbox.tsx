import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { EmptyState } from '@/components/ui';
import { useDecidableLeave } from '@/hooks/leave/useLeaveRequests';

import { LeaveCard } from './LeaveCard';

/** The leave that waits for the user's decision. `header` scrolls with the list. */
export function LeaveInbox({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation('leave');
  return (
    <QueryList
      list={useDecidableLeave()}
      header={header}
      getKey={(leave) => leave.id}
      renderItem={(leave) => (
        <LeaveCard leave={leave} employeeName={leave.employeeName} hideStatus />
      )}
      empty={
        <EmptyState
          icon={BeachIcon}
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      }
    />
  );
}
