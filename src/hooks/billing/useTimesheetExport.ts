import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api, type Schema } from '@/lib/api';
import { getDecimalMark } from '@/lib/i18n/decimalMark';
import type { DownloadedFile } from '@/types/services';
import type { ClientTimesheet } from '@/utils/billing';

export type ExportOptions = { format: Schema<'ClientTimesheetFormat'>; includeAmounts: boolean };

export function useTimesheetExport({
  id,
  number,
  from,
  to,
  status,
}: ClientTimesheet): UseMutationResult<DownloadedFile, Error, ExportOptions> {
  const { t } = useTranslation('billing');
  const suffix = status === 'void' ? `_${t('status.void')}` : '';
  return useMutation({
    mutationFn: (options) =>
      api.download('/client-timesheets/{id}/export', {
        path: { id },
        query: { ...options, decimalMark: getDecimalMark() },
        fileName: `${number}_${from}_${to}${suffix}.${options.format}`,
      }),
    gcTime: 0,
  });
}
