import type { Schema } from '@/lib/api/types';

/** `missing` and `not_required` describe a week without hours, with and without a working day. */
export type WeekStatus = Schema<'TimeReportStatus'> | 'missing' | 'not_required';
