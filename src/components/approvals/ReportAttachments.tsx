import type { ReactElement } from 'react';

import type { Schema } from '@/lib/api';

/** The files of a report, below its days in report detail. */
export function ReportAttachments(_props: { report: Schema<'TimeReport'> }): ReactElement | null {
  return null;
}
