import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { PermissionState } from '@/types/services';

/** `disabled` is a granted permission on a phone whose location is switched off. */
export type LocationAccess = PermissionState | 'disabled';

/** Reads the state again on foreground, since it changes in the system settings. */
export function useLocationAccess(): {
  access: LocationAccess | undefined;
  requestPermission(): Promise<void>;
} {
  const { location } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['location-access'],
    async queryFn(): Promise<LocationAccess> {
      const permission = await location.getPermission();
      return permission === 'granted' && !(await location.isEnabled()) ? 'disabled' : permission;
    },
    staleTime: 0,
  });
  return {
    access: data,
    async requestPermission() {
      await location.requestPermission();
      await refetch();
    },
  };
}
