import { ReportDetailScreen } from '@/screens/manage/approvals/ReportDetailScreen';

import type { AreaRoutes } from '../areaRoutes';

export type ApprovalsParamList = { ReportDetail: { reportId: string } };

export const approvalsRoutes: AreaRoutes<ApprovalsParamList> = {
  ReportDetail: { component: ReportDetailScreen, path: 'reports/:reportId' },
};
