import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

import type { AssignmentWarnings } from './useAssignments';

const MAX_LISTED_WARNING_COUNT = 5;

/** Returns a function that formats an assignment's warnings, one sentence each. */
export function useWarningMessages(): (warnings: AssignmentWarnings) => string[] {
  const { t } = useTranslation('projects');
  const { formatDate, formatDateRange, formatHours } = useFormat();

  return ({ overlaps, leave, uncoveredHours }) => {
    const messages = [
      ...(uncoveredHours > 0
        ? [t('warnings.uncoveredHours', { hours: formatHours(uncoveredHours) })]
        : []),
      ...overlaps.map(({ employeeName, projectName, firstDate }) =>
        t('warnings.overlap', {
          name: employeeName,
          project: projectName,
          date: formatDate(firstDate),
        }),
      ),
      ...leave.map(({ employeeName, startDate, endDate, approved }) =>
        t(approved ? 'warnings.leave' : 'warnings.pendingLeave', {
          name: employeeName,
          dates: formatDateRange(startDate, endDate),
        }),
      ),
    ];
    const hiddenCount = messages.length - MAX_LISTED_WARNING_COUNT;
    if (hiddenCount <= 0) return messages;
    return [
      ...messages.slice(0, MAX_LISTED_WARNING_COUNT),
      t('warnings.more', { count: hiddenCount }),
    ];
  };
}
