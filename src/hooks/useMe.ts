import { useContext } from 'react';

import { MeContext } from '@/context/me';
import type { Me, Permission } from '@/store/session';

/** Returns the signed-in employee with `firm` and `permissions`. Available offline. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe was called outside the signed-in screens');
  return me;
}

export function usePermission(permission: Permission): boolean {
  return useMe().permissions.includes(permission);
}
