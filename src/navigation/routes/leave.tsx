import { LeaveDetailScreen } from '@/screens/leave/LeaveDetailScreen';
import { LeaveEditorScreen } from '@/screens/leave/LeaveEditorScreen';
import { LeaveRecordEditorScreen } from '@/screens/leave/LeaveRecordEditorScreen';
import { LeaveRecordsScreen } from '@/screens/leave/LeaveRecordsScreen';
import { MyLeaveScreen } from '@/screens/leave/MyLeaveScreen';

import type { AreaRoutes } from '../areaRoutes';

export type LeaveParamList = {
  MyLeave: undefined;
  LeaveDetail: { leaveRequestId: string };
  LeaveEditor: undefined;
  LeaveRecords: undefined;
  LeaveRecordEditor: undefined;
};

export const leaveRoutes: AreaRoutes<LeaveParamList> = {
  MyLeave: { component: MyLeaveScreen, path: 'my-leave' },
  LeaveDetail: { component: LeaveDetailScreen, path: 'leave-requests/:leaveRequestId' },
  LeaveEditor: { component: LeaveEditorScreen },
  LeaveRecords: { component: LeaveRecordsScreen, path: 'leave-requests' },
  LeaveRecordEditor: { component: LeaveRecordEditorScreen },
};
