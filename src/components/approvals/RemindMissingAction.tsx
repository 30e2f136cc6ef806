import type { ReactElement } from 'react';

/** The action above the people who have not submitted the week of `weekStart`. */
export function RemindMissingAction(_props: { weekStart: string }): ReactElement | null {
  return null;
}
