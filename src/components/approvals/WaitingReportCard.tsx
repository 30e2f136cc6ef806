import type { ReactElement } from 'react';

import { Card, SelectionMark } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { isClean } from '@/utils/approvalInbox';

import { PersonRow } from './PersonRow';
import { WarningBadges } from './WarningBadges';

type Props = {
  report: Schema<'WaitingReport'>;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen(): void;
  onToggle(): void;
};

export function WaitingReportCard({
  report,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}: Props): ReactElement {
  const { formatHours, formatWeek } = useFormat();
  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={isSelecting ? onToggle : onOpen}
      onLongPress={onToggle}
      className="gap-2.5"
    >
      <PersonRow
        name={report.employeeName}
        subtitle={formatWeek(report.weekStart, 'short')}
        figure={formatHours(report.totalHours)}
        right={isSelecting && <SelectionMark kind="checkbox" selected={isSelected} />}
      />
      {!isClean(report) && <WarningBadges report={report} />}
    </Card>
  );
}
