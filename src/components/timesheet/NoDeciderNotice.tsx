import UserQuestion01Icon from '@hugeicons/core-free-icons/UserQuestion01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useMyApprover } from '@/hooks/timesheet/useReports';
import { useMe, usePermission } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/hooks';

/** Shown when the user has no approver and the firm has no other manager. */
export function NoDeciderNotice(): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const navigation = useAppNavigation();
  const me = useMe();
  const canChooseApprover = usePermission('manage_people');
  const approver = useMyApprover().data;
  if (!approver || approver.hasDecider) return null;

  const chooseAction = {
    label: t('noDecider.action'),
    onPress: () => navigation.navigate('EmployeeEditor', { employeeId: me.id }),
  };
  return (
    <Banner
      tone="warning"
      icon={UserQuestion01Icon}
      title={t('noDecider.title')}
      message={t(canChooseApprover ? 'noDecider.choose' : 'noDecider.askHr')}
      action={canChooseApprover ? chooseAction : undefined}
    />
  );
}
