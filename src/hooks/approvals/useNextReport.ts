import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePermission } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/hooks';
import { findNextReportId } from '@/utils/approvalInbox';

import { useWaitingReports } from './useInbox';
import { useReportReview } from './useReportReview';

const DOUBLE_TAP_INTERVAL_MS = 600;

type NextReport = {
  /** Call it once `reportId` is decided. It goes back when there is no next report. */
  openNextReport(): void;
  /** True while a tap can still be the second half of a double tap on the previous report. */
  hasJustOpened: boolean;
};

/** While `enabled`, finds the waiting report after `reportId` and loads it in advance. */
export function useNextReport(reportId: string, enabled: boolean): NextReport {
  const navigation = useAppNavigation();
  const canReadInbox = usePermission('decide_reports');
  const { items = [] } = useWaitingReports(canReadInbox && enabled);
  // The inbox still lists a decided report until its refetch has finished.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  const nextReportId = enabled ? findNextReportId(items, reportId, decidedIds) : undefined;
  useReportReview(nextReportId);

  return {
    openNextReport() {
      // The user may have left while the request was pending.
      if (!navigation.isFocused()) return;
      setDecidedIds([...decidedIds, reportId]);
      if (nextReportId) navigation.setParams({ reportId: nextReportId });
      else navigation.goBack();
    },
    hasJustOpened: useDebouncedValue(reportId, DOUBLE_TAP_INTERVAL_MS) !== reportId,
  };
}
