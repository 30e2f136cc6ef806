import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryError } from '@/components/common';
import { Banner, ListRow, ListSkeleton } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';

import { PeopleSection } from './PeopleSection';
import { RowSection } from './RowSection';
import { TotalsStrip } from './TotalsStrip';

export function TimesheetPreview({
  query,
}: {
  query: UseQueryResult<Schema<'ClientTimesheetPreview'>>;
}): ReactElement {
  const { t } = useTranslation('billing');
  const { formatHours, formatWeek } = useFormat();
  const navigation = useAppNavigation();
  const { data: preview, error, isFetching, refetch } = query;

  if (error && !isFetching) return <QueryError error={error} onRetry={() => refetch()} />;
  if (!preview) return <ListSkeleton count={3} />;

  return (
    <>
      {preview.lineCount === 0 ? (
        <Banner tone="warning" message={t('errors.timesheet_no_hours')} />
      ) : (
        <TotalsStrip
          totals={preview}
          showsAmount={preview.people.some(({ amount }) => amount !== null)}
        />
      )}
      {preview.billedHours > 0 && (
        <Banner
          tone="info"
          message={t('preview.billed', { hours: formatHours(preview.billedHours) })}
        />
      )}
      <RowSection
        title={t('preview.unapproved')}
        explanation={t('preview.unapprovedExplanation')}
        items={preview.unapproved}
        renderRow={({ reportId, employeeName, weekStart, reportStatus, hours }) => (
          <ListRow
            key={reportId}
            icon={Clock01Icon}
            tone="warning"
            title={employeeName}
            subtitle={`${formatWeek(weekStart, 'short')} · ${t(`preview.reportStatus.${reportStatus}`)}`}
            value={formatHours(hours)}
            onPress={() =>
              navigation.navigate('ReportDetail', { reportId, goBackAfterDecision: true })
            }
          />
        )}
      />
      <RowSection
        title={t('preview.missingRate')}
        explanation={t('preview.missingRateExplanation')}
        items={preview.missingRates}
        renderRow={({ employeeId, employeeName, projectId, projectName, hours }) => (
          <ListRow
            key={`${employeeId} ${projectId}`}
            icon={Alert02Icon}
            tone="warning"
            title={employeeName}
            subtitle={projectName}
            value={formatHours(hours)}
            onPress={() => navigation.navigate('ProjectDetail', { projectId, tab: 'assignments' })}
          />
        )}
      />
      <PeopleSection people={preview.people} currency={preview.currency} />
    </>
  );
}
