import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveFields } from '@/components/leave/LeaveFields';
import { Banner, FormScreen } from '@/components/ui';
import { useLeaveForm } from '@/hooks/leave/useLeaveForm';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useMe } from '@/hooks/useMe';
import { countWorkingDays, isLeaveTooLong } from '@/utils/leave';

/** The user's own request. */
export function LeaveEditorScreen(): ReactElement {
  const { t } = useTranslation('leave');
  const me = useMe();
  const form = useLeaveForm(me.id);
  const schedule = useMySchedule().data;
  const { startDate, endDate } = form.values;
  const hasDates = startDate !== '' && startDate <= endDate && !isLeaveTooLong(startDate, endDate);

  return (
    <FormScreen form={form} title={t('request.action')} submitLabel={t('request.submit')}>
      <LeaveFields noteHint={t('request.noteHint')} />
      {schedule && hasDates && (
        <Banner
          icon={Calendar03Icon}
          title={t('workingDayCount', { count: countWorkingDays(schedule, startDate, endDate) })}
          message={
            me.approverName
              ? t('request.goesToApprover', { name: me.approverName })
              : t('request.goesToManagers')
          }
        />
      )}
    </FormScreen>
  );
}
