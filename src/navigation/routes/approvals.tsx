import { ReportDetailScreen } from '@/screens/manage/approvals/ReportDetailScreen';

import type { AreaRoutes } from '../areaRoutes';

export type ApprovalsParamList = {
  /** Without `goBackAfterDecision`, a decision opens the next waiting report. */
  ReportDetail: { reportId: string; goBackAfterDecision?: boolean };
};

export const approvalsRoutes: AreaRoutes<ApprovalsParamList> = {
  ReportDetail: { component: ReportDetailScreen, path: 'reports/:reportId' },
};
