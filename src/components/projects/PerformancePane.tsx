import Analytics01Icon from '@hugeicons/core-free-icons/Analytics01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common';
import {
  Card,
  EmptyState,
  List,
  Skeleton,
  SkeletonGroup,
  StatStrip,
  type Action,
} from '@/components/ui';
import {
  useProjectPerformance,
  type Project,
  type ProjectPerformance,
} from '@/hooks/projects/useProjects';
import { useFormat } from '@/hooks/useFormat';

import { BudgetCard } from './BudgetCard';
import { EmployeeHoursRow } from './EmployeeHoursRow';
import { WeeklyHoursCard } from './WeeklyHoursCard';

const SKELETON_BAR_HEIGHTS = ['h-20', 'h-28', 'h-32', 'h-36', 'h-24', 'h-14'];

function PerformanceStats({ performance }: { performance: ProjectPerformance }): ReactElement {
  const { t } = useTranslation('projects');
  const { formatHours, formatPercent } = useFormat();
  const { billablePercent, billableHours, forecast } = performance;
  const stats = [
    {
      label: t('performance.billableShare'),
      value: billablePercent === null ? '–' : formatPercent(Math.floor(billablePercent)),
    },
    { label: t('performance.billableHours'), value: formatHours(billableHours) },
  ];
  if (forecast.weeklyHours !== null)
    stats.push({
      label: t('performance.pace'),
      value: formatHours(Math.round(forecast.weeklyHours)),
    });
  return <StatStrip stats={stats} />;
}

type Props = { project: Project; emptyAction: Action };

export function PerformancePane({ project, emptyAction }: Props): ReactElement {
  const { t } = useTranslation('projects');
  const query = useProjectPerformance(project.id);

  function renderPerformance(performance: ProjectPerformance): ReactElement {
    const { employees, weeks, forecast } = performance;
    const maximumHours = Math.max(...employees.map((row) => row.usedHours + row.pendingHours));
    return (
      <List
        items={employees}
        getKey={(employee) => employee.employeeId}
        gap={0}
        onRefresh={query.refetch}
        header={
          <>
            <BudgetCard usage={performance} forecast={forecast} />
            <WeeklyHoursCard weeks={weeks} />
            {weeks.length > 0 && <PerformanceStats performance={performance} />}
          </>
        }
        renderItem={(employee, index) => (
          <EmployeeHoursRow
            employee={employee}
            maximumHours={maximumHours}
            isFirst={index === 0}
            isLast={index === employees.length - 1}
          />
        )}
        empty={
          <EmptyState
            icon={Analytics01Icon}
            title={t('performance.emptyTitle')}
            message={t('performance.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    );
  }

  const skeleton = (
    <>
      {project.usageLevel && <BudgetCard usage={project} />}
      <SkeletonGroup>
        <Card className="gap-6">
          <Skeleton className="h-4 w-32 rounded-full" />
          <View className="flex-row items-end justify-around">
            {SKELETON_BAR_HEIGHTS.map((height) => (
              <Skeleton key={height} className={`w-6 rounded-md ${height}`} />
            ))}
          </View>
          <Skeleton className="h-14 rounded-xl" />
        </Card>
      </SkeletonGroup>
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {renderPerformance}
    </QueryView>
  );
}
