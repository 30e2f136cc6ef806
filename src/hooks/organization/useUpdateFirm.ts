import { useMutation } from '@tanstack/react-query';

import { useMe } from '@/hooks/useMe';
import { api, type Schema } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';

export function useUpdateFirm(): (body: Schema<'FirmPatch'>) => Promise<unknown> {
  const { firm } = useMe();
  return useMutation({
    mutationFn: (body: Schema<'FirmPatch'>) =>
      api.patch('/firms/{id}', { path: { id: firm.id }, body }),
    onSuccess() {
      void invalidateResources('projects', 'assignments');
      return invalidateResources('me');
    },
  }).mutateAsync;
}
