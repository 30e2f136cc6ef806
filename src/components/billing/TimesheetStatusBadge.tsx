import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { TimesheetStatus } from '@/utils/billing';

import { statusAppearances } from './timesheetAppearance';

export function TimesheetStatusBadge({ status }: { status: TimesheetStatus }): ReactElement {
  const { t } = useTranslation('billing');
  return <Badge label={t(`status.${status}`)} tone={statusAppearances[status].tone} />;
}
