import Comment01Icon from '@hugeicons/core-free-icons/Comment01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import type { TimeReport } from '@/utils/timesheet/entryRules';

/** The rejection's comment, or why a submitted or approved week is read-only. */
export function ReportNotice({ report }: { report: TimeReport | null }): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const { approverName } = useMe();
  const deciderName = report?.decidedByName ?? '';

  switch (report?.status) {
    case 'rejected':
      return (
        <Banner
          tone="danger"
          icon={Comment01Icon}
          title={deciderName}
          message={report.comment ?? t('status.rejected')}
        />
      );
    case 'submitted':
      return (
        <Banner
          tone="info"
          icon={SquareLock02Icon}
          message={
            approverName ? t('notice.waitingFor', { name: approverName }) : t('notice.waiting')
          }
        />
      );
    case 'approved':
      return (
        <Banner
          tone="success"
          icon={SquareLock02Icon}
          message={t('notice.approved', { name: deciderName })}
        />
      );
    default:
      return null;
  }
}
