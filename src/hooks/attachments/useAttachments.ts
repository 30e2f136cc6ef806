import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { api, type Schema } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';
import type { DownloadedFile } from '@/types/services';

export type Attachment = Schema<'Attachment'>;

function useAttachments(
  query: { reportId: string } | { employeeId: string },
): UseQueryResult<Attachment[]> {
  return useQuery({
    queryKey: ['attachments', query],
    queryFn: ({ signal }) => api.getAll('/attachments', { query, signal }),
  });
}

export function useReportAttachments(reportId: string): UseQueryResult<Attachment[]> {
  return useAttachments({ reportId });
}

export function useEmployeeAttachments(employeeId: string): UseQueryResult<Attachment[]> {
  return useAttachments({ employeeId });
}

function downloadAttachment({ id, fileName }: Attachment): Promise<DownloadedFile> {
  return api.download('/attachments/{id}/file', { path: { id }, fileName });
}

export function useDownloadAttachment(): UseMutationResult<DownloadedFile, Error, Attachment> {
  return useMutation({ mutationFn: downloadAttachment });
}

export function useShareAttachment(): UseMutationResult<void, Error, Attachment> {
  const { files } = useServices();
  return useMutation({
    mutationFn: async (attachment) => files.share(await downloadAttachment(attachment)),
  });
}

export function useDeleteAttachment(): UseMutationResult<unknown, Error, Attachment> {
  return useMutation({
    mutationFn: ({ id }) => api.delete('/attachments/{id}', { path: { id } }),
    onSuccess: () => invalidateResources('attachments'),
  });
}
