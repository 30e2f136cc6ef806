import { ChangeHistoryScreen } from '@/screens/admin/privacy/ChangeHistoryScreen';
import { DeletionRequestDetailScreen } from '@/screens/admin/privacy/DeletionRequestDetailScreen';
import { DeletionRequestsScreen } from '@/screens/admin/privacy/DeletionRequestsScreen';
import { OwnDeletionRequestScreen } from '@/screens/profile/OwnDeletionRequestScreen';

import type { AreaRoutes } from '../areaRoutes';

export type PrivacyParamList = {
  OwnDeletionRequest: undefined;
  DeletionRequests: undefined;
  DeletionRequestDetail: { requestId: string };
  ChangeHistory: undefined;
};

export const privacyRoutes: AreaRoutes<PrivacyParamList> = {
  OwnDeletionRequest: { component: OwnDeletionRequestScreen, path: 'my-deletion-request' },
  DeletionRequests: { component: DeletionRequestsScreen, path: 'deletion-requests' },
  DeletionRequestDetail: {
    component: DeletionRequestDetailScreen,
    path: 'deletion-requests/:requestId',
  },
  ChangeHistory: { component: ChangeHistoryScreen, path: 'change-history' },
};
