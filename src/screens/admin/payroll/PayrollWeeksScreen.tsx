import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { ReportStatusBadge } from '@/components/timesheet/ReportStatusBadge';
import {
  Card,
  EmptyState,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '@/components/ui';
import { usePayrollWeeks } from '@/hooks/payroll/usePayrollSummary';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { addDays } from '@/utils/calendarDate';

/** The weeks behind one row of the payroll summary. Each opens its report. */
export function PayrollWeeksScreen(): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatDateRange, formatHours, formatWeek } = useFormat();
  const navigation = useAppNavigation();
  const { employeeId, employeeName, from, to } = useRouteParams<'PayrollWeeks'>();
  const list = usePayrollWeeks(employeeId, { from, to });
  const hasPartialWeek = list.items?.some(
    ({ weekStart }) => weekStart < from || addDays(weekStart, 6) > to,
  );

  return (
    <Screen>
      <ScreenHeader title={employeeName} />
      <QueryList
        list={list}
        getKey={(report) => report.id}
        header={<SectionHeader title={formatDateRange(from, to)} />}
        renderItem={({ id, weekStart, totalHours, status }) => (
          <Card className="py-1.5">
            <ListRow
              title={formatWeek(weekStart, 'short')}
              subtitle={formatHours(totalHours)}
              right={<ReportStatusBadge status={status} />}
              onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
            />
          </Card>
        )}
        footer={hasPartialWeek && <Text variant="secondary">{t('weeks.edgeNotice')}</Text>}
        empty={<EmptyState icon={Calendar03Icon} title={t('summary.noHours')} />}
      />
    </Screen>
  );
}
