import { useState } from 'react';

import { usePermission } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/hooks';
import { findNextReportId } from '@/utils/approvalInbox';

import { useWaitingReports } from './useInbox';
import { useReportReview } from './useReportReview';

/**
 * Returns the function to call once `reportId` is decided. It shows the next waiting report, which
 * is loaded in advance, or goes back after the last one.
 */
export function useNextReport(reportId: string, isWaiting: boolean): () => void {
  const navigation = useAppNavigation();
  const canDecide = usePermission('decide_reports');
  const { items = [] } = useWaitingReports(canDecide && isWaiting);
  // The inbox still lists a decided report until its refetch has finished.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  const nextReportId = isWaiting ? findNextReportId(items, reportId, decidedIds) : undefined;
  useReportReview(nextReportId);

  return function openNextReport() {
    // The user may have left while the decision was on its way.
    if (!navigation.isFocused()) return;
    setDecidedIds([...decidedIds, reportId]);
    if (nextReportId) navigation.setParams({ reportId: nextReportId });
    else navigation.goBack();
  };
}
