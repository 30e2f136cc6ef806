import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { WeekStatus } from '@/types/timesheet';

const TONES: Record<WeekStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  approved: 'success',
  rejected: 'danger',
  missing: 'warning',
  not_required: 'neutral',
};

export function ReportStatusBadge({ status }: { status: WeekStatus }): ReactElement {
  const { t } = useTranslation('timesheet');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}
