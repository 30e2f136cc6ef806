import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { readLocationAccess, type LocationAccess } from '@/lib/sync/position';

/** Reads the state again on foreground, since it changes in the system settings. */
export function useLocationAccess(): {
  access: LocationAccess | undefined;
  requestPermission(): Promise<void>;
} {
  const { location } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: () => readLocationAccess(location),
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
