import type { ReactElement } from 'react';

import type { TimeReport } from '@/utils/timesheet/entryRules';

type Props = { report: TimeReport };

/** The Week screen's place for a report's files, in the row of "Copy last week". */
export function WeekAttachments(_props: Props): ReactElement | null {
  return null;
}
