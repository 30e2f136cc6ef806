import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

import type { AreaRoutes } from '../areaRoutes';

export type ProfileParamList = {
  Profile: undefined;
  ChangePassword: undefined;
};

export const profileRoutes: AreaRoutes<ProfileParamList> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  ChangePassword: { component: ChangePasswordScreen },
};
