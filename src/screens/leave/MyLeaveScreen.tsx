import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { LeaveCard } from '@/components/leave/LeaveCard';
import { EmptyState, FloatingAddButton, Screen, ScreenHeader } from '@/components/ui';
import { useLeaveRequests } from '@/hooks/leave/useLeaveRequests';
import { useMe } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/hooks';

export function MyLeaveScreen(): ReactElement {
  const { t } = useTranslation('leave');
  const navigation = useAppNavigation();
  const list = useLeaveRequests({ employeeId: useMe().id });
  const action = { label: t('request.action'), onPress: () => navigation.navigate('LeaveEditor') };

  return (
    <Screen>
      <ScreenHeader title={t('mine.title')} />
      <QueryList
        list={list}
        hasAddButton
        getKey={(leave) => leave.id}
        renderItem={(leave) => <LeaveCard leave={leave} />}
        empty={
          <EmptyState
            icon={BeachIcon}
            title={t('mine.emptyTitle')}
            message={t('mine.emptyMessage')}
            action={action}
          />
        }
      />
      {Boolean(list.items?.length) && <FloatingAddButton {...action} />}
    </Screen>
  );
}
