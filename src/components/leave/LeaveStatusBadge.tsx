import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { LeaveStatus } from '@/utils/leave';

const STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'info',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function LeaveStatusBadge({ status }: { status: LeaveStatus }): ReactElement {
  const { t } = useTranslation('leave');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
