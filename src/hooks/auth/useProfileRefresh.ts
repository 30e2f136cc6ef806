import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { reloadProfile } from '@/lib/session';
import type { Profile } from '@/lib/session/storedProfile';

/** Keeps the session store's profile current. Invalidate the resource `me` to reload it. */
export function useProfileRefresh(): UseQueryResult<Profile> {
  return useQuery({ queryKey: ['me'], queryFn: reloadProfile });
}
