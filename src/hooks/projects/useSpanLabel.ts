import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { DateSpan } from '@/utils/projectDates';

/** Returns a function that formats a span: `4 Jan – 30 Jun 2027`, or `From 4 Jan 2027`. */
export function useSpanLabel(): (span: DateSpan) => string {
  const { t } = useTranslation('projects');
  const { formatDate, formatDateRange } = useFormat();
  return ({ startDate, endDate }) =>
    endDate ? formatDateRange(startDate, endDate) : t('fromDate', { date: formatDate(startDate) });
}
