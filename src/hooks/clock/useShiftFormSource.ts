import { useState } from 'react';

import { useMySchedule } from '@/hooks/schedule/useMySchedule';
import { useQueueItems } from '@/hooks/sync/useQueueItems';
import { useMe } from '@/hooks/useMe';
import { i18n } from '@/lib/i18n';
import { useQueueStore } from '@/store/queue';
import type { QueuedShift, QueueItem } from '@/types/sync';
import { addDays, getWeekEnd, getWeekStart } from '@/utils/calendarDate';
import { isForgotten } from '@/utils/clockSequence';
import { listEligibleProjects } from '@/utils/eligibleProjects';
import { applyShiftChanges } from '@/utils/queuedShifts';
import { getSubjectId, isRefused } from '@/utils/queueItems';
import { toShiftFormValues, type ShiftFormValues } from '@/utils/shiftForm';
import { getWorkDay, type MySchedule } from '@/utils/workCalendar';

import type { ShiftFormSource } from './useShiftForm';
import { useShifts } from './useShifts';

/** Proposes the shift that is scheduled on `date`. */
function proposeValues(schedule: MySchedule, date: string): ShiftFormValues {
  const assignment =
    getWorkDay(schedule, date).shifts[0] ?? listEligibleProjects(schedule, date)[0];
  return {
    projectId: assignment?.projectId ?? '',
    date,
    startTime: assignment?.workPeriod.startTime ?? '',
    endTime: assignment?.workPeriod.endTime ?? '',
    breakMinutes: String(assignment?.workPeriod.breakMinutes ?? 0),
    reason: '',
  };
}

function buildInitialValues(edited: QueuedShift, refusedItems: QueueItem[]): ShiftFormValues {
  const values = toShiftFormValues(edited);
  const correction = refusedItems.filter((item) => item.kind === 'correction').at(-1);
  if (correction) return { ...values, reason: correction.reason };
  const isForgottenShift = refusedItems.length === 0 && isForgotten(edited, Date.now());
  return isForgottenShift ? { ...values, reason: i18n.t('clock:forgotten.reason') } : values;
}

type Result = {
  /** Null while loading, after a failure, and for a shift that does not exist. */
  source: ShiftFormSource | null;
  isLoading: boolean;
  error: Error | null;
  retry(): unknown;
};

/** Collects what the editor of the shift `shiftId`, or of a new shift on `date`, starts from. */
export function useShiftFormSource(date: string, shiftId: string | undefined): Result {
  const me = useMe();
  const scheduleQuery = useMySchedule();
  const { shifts, query } = useShifts(
    addDays(getWeekStart(date), -1),
    addDays(getWeekEnd(date), 1),
  );
  const items = useQueueItems();
  const isQueueLoading = useQueueStore((queue) => queue.status === 'loading');
  const isLoading = scheduleQuery.isPending || isQueueLoading || !query.isFetched;

  function buildSource(schedule: MySchedule): ShiftFormSource | null {
    const refusedItems = items.filter((item) => isRefused(item) && getSubjectId(item) === shiftId);
    const original = shifts.find(({ id }) => id === shiftId);
    const [edited] = applyShiftChanges(original ? [original] : [], refusedItems, me.id);
    if (shiftId && !edited) return null;
    const initialValues = edited
      ? buildInitialValues(edited, refusedItems)
      : proposeValues(schedule, date);
    const otherShifts = shifts.filter((shift) => shift !== original);
    return { schedule, initialValues, original, edited, otherShifts };
  }

  // Kept from its first value, since saving changes the queue while the form is still on screen.
  const [source, setSource] = useState<ShiftFormSource | null>(null);
  const firstSource =
    !source && !isLoading && scheduleQuery.data && buildSource(scheduleQuery.data);
  if (firstSource) setSource(firstSource);

  return {
    source,
    isLoading,
    error: scheduleQuery.error ?? query.error,
    retry: () => Promise.all([scheduleQuery.refetch(), query.refetch()]),
  };
}
