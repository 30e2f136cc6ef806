import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/components/common';
import { useServices } from '@/context/services';
import { useToday } from '@/hooks/useToday';
import { api } from '@/lib/api';

/** Downloads everything held about the signed-in employee, and opens the share sheet with it. */
export function useDataDownload(): UseMutationResult<void, unknown, void> {
  const { files } = useServices();
  const fileName = `sitehour-data-${useToday()}.zip`;
  return useMutation({
    mutationFn: async () => files.share(await api.download('/me/data-export', { fileName })),
    onError: showErrorToast,
  });
}
