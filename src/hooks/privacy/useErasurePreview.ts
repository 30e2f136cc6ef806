import { useQuery } from '@tanstack/react-query';

import { useEmployeeAttachments } from '@/hooks/attachments/useAttachments';
import { fetchDeactivationPreview, type DeactivationPreview } from '@/hooks/people/useEmployees';
import type { Schema } from '@/lib/api';

type ErasurePreview = {
  /** Undefined until both parts have loaded, and after either has failed. */
  data: { work: DeactivationPreview; attachments: Schema<'Attachment'>[] } | undefined;
  isError: boolean;
  retry(): void;
};

/** Loads the unfinished work and the uploaded files that an erasure of `employeeId` affects. */
export function useErasurePreview(employeeId: string): ErasurePreview {
  const work = useQuery({
    queryKey: ['employees', employeeId, 'deactivation-preview'],
    queryFn: ({ signal }) => fetchDeactivationPreview(employeeId, signal),
    meta: { dependsOn: ['time-entries', 'time-reports', 'shifts'] },
    gcTime: 0,
  });
  const attachments = useEmployeeAttachments(employeeId);
  const isLoaded = work.isSuccess && attachments.isSuccess;
  return {
    data: isLoaded ? { work: work.data, attachments: attachments.data } : undefined,
    isError: work.isError || attachments.isError,
    retry: () => void Promise.all([work.refetch(), attachments.refetch()]),
  };
}
