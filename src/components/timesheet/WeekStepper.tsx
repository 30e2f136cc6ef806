import type { ReactElement, ReactNode } from 'react';

import { PeriodStepper } from '@/components/ui';
import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useSelectedDate } from '@/navigation/hooks';
import { addDays } from '@/utils/calendarDate';
import { getLatestEntryDate } from '@/utils/timesheet/entryRules';

/** Moves the selected date by a week, up to the last week that takes entries. */
export function WeekStepper({ title, badge }: { title: string; badge?: ReactNode }): ReactElement {
  const [date, setDate] = useSelectedDate();
  const schedule = useMySchedule().data;
  return (
    <PeriodStepper
      unit="week"
      title={title}
      badge={badge}
      onPrevious={() => setDate(addDays(date, -7))}
      onNext={() => setDate(addDays(date, 7))}
      nextDisabled={schedule && addDays(date, 7) > getLatestEntryDate(schedule)}
    />
  );
}
