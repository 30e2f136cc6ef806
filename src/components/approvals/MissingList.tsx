import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common';
import { ReportStatusBadge } from '@/components/timesheet/ReportStatusBadge';
import { Card, EmptyState, PeriodStepper } from '@/components/ui';
import { useMissingReports } from '@/hooks/approvals/useInbox';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';
import { addDays, getWeekStart } from '@/utils/calendarDate';

import { PersonRow } from './PersonRow';
import { RemindMissingAction } from './RemindMissingAction';

type Props = { weekStart: string; onWeekChange(weekStart: string): void };

function MissingCard({ missing }: { missing: Schema<'MissingReport'> }): ReactElement {
  const { t } = useTranslation('approvals');
  const { formatHours, formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const { reportId, isRejected } = missing;
  const status = isRejected ? 'rejected' : reportId ? 'draft' : 'missing';
  return (
    <Card onPress={reportId ? () => navigation.navigate('ReportDetail', { reportId }) : undefined}>
      <PersonRow
        name={missing.employeeName}
        subtitle={t('missing.progress', {
          entered: formatNumber(missing.totalHours),
          target: formatHours(missing.targetHours),
        })}
        right={
          <View className="max-w-[40%]">
            <ReportStatusBadge status={status} />
          </View>
        }
      />
    </Card>
  );
}

function MissingReports({ weekStart }: { weekStart: string }): ReactElement {
  const { t } = useTranslation('approvals');
  const list = useMissingReports(weekStart);
  return (
    <QueryList
      list={list}
      getKey={(missing) => missing.employeeId}
      renderItem={(missing) => <MissingCard missing={missing} />}
      header={Boolean(list.items?.length) && <RemindMissingAction weekStart={weekStart} />}
      empty={
        <EmptyState
          icon={CheckmarkCircle02Icon}
          tone="success"
          title={t('missing.emptyTitle')}
          message={t('missing.emptyMessage')}
        />
      }
    />
  );
}

export function MissingList({ weekStart, onWeekChange }: Props): ReactElement {
  const { formatWeek } = useFormat();
  const currentWeekStart = getWeekStart(useToday());
  return (
    <>
      <View className="px-4 pt-3">
        <PeriodStepper
          unit="week"
          title={formatWeek(weekStart)}
          onPrevious={() => onWeekChange(addDays(weekStart, -7))}
          onNext={() => onWeekChange(addDays(weekStart, 7))}
          nextDisabled={weekStart >= currentWeekStart}
        />
      </View>
      {/* Without the key, the previous week's result would stay under this title while it loads. */}
      <MissingReports key={weekStart} weekStart={weekStart} />
    </>
  );
}
