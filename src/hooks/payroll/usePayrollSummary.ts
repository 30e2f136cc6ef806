import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type Schema } from '@/lib/api';
import { getDecimalMark } from '@/lib/i18n/decimalMark';
import type { DownloadedFile } from '@/types/services';
import type { Period } from '@/utils/billing';

export type PayrollRow = Schema<'PayrollRow'>;
export type PayrollFormat = Schema<'PayrollFormat'>;

const PAGE_ROW_COUNT = 25;
const SOURCE_RESOURCES = [
  'time-entries',
  'time-reports',
  'leave-requests',
  'employees',
  'assignments',
  'holidays',
  'work-periods',
];

export function usePayrollSummary(period: Period, search?: string): PagedList<PayrollRow> {
  const list = usePagedList('/payroll-summary', {
    query: { ...period, search, limit: PAGE_ROW_COUNT },
    meta: { dependsOn: SOURCE_RESOURCES },
  });
  // The previous rows remain while new ones load, but must not stand under other dates.
  const isOfPeriod = list.firstPage?.from === period.from && list.firstPage.to === period.to;
  return isOfPeriod ? list : { ...list, items: undefined };
}

/** Loads the reports of `employeeId` that overlap `period`, newest first. */
export function usePayrollWeeks(
  employeeId: string,
  period: Period,
): PagedList<Schema<'TimeReport'>> {
  return usePagedList('/time-reports', {
    query: { employeeId, ...period },
    meta: { dependsOn: ['time-entries'] },
  });
}

export function usePayrollExport(
  period: Period,
): UseMutationResult<DownloadedFile, Error, PayrollFormat> {
  const { t } = useTranslation('payroll');
  return useMutation({
    mutationFn: (format) =>
      api.download('/payroll-summary/export', {
        query: { ...period, format, decimalMark: getDecimalMark() },
        fileName: `${t('export.fileName')}_${period.from}_${period.to}.${format}`,
      }),
  });
}
