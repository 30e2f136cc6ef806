import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showStorageFailure } from '@/components/sync/showStorageFailure';
import { showToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { useMe } from '@/hooks/useMe';
import { createId } from '@/lib/ids';
import { enqueueClockEvents } from '@/lib/sync/actions';
import { useOpenTab } from '@/navigation/hooks';
import type { ClockEventChange, QueuedShift, ShiftProject } from '@/types/sync';
import { buildClockIn, buildLaterEvent, buildProjectSwitch } from '@/utils/clockTaps';
import { findProject } from '@/utils/eligibleProjects';
import { checkGeofence } from '@/utils/geofence';
import type { MySchedule } from '@/utils/workCalendar';

import { useTapPosition } from './useTapPosition';

/** The second tap of a double tap would otherwise hit the button that replaces the first one. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

export type ClockActions = {
  clockIn(project: ShiftProject): Promise<unknown>;
  toggleBreak(shift: QueuedShift): Promise<unknown>;
  clockOut(shift: QueuedShift): Promise<void>;
  switchProject(shift: QueuedShift, project: ShiftProject): Promise<void>;
  /** True for `DOUBLE_TAP_INTERVAL_MS` after a tap. */
  ignoresTaps: boolean;
  hasPositionFailed: boolean;
};

export function useClockActions(schedule: MySchedule): ClockActions {
  const { t } = useTranslation('clock');
  const me = useMe();
  const { haptics } = useServices();
  const openTab = useOpenTab();
  const isSaving = useRef(false);
  const [ignoresTaps, setIgnoresTaps] = useState(false);
  const { readTapPosition, hasPositionFailed } = useTapPosition();

  useEffect(() => {
    if (!ignoresTaps) return;
    const timer = setTimeout(() => setIgnoresTaps(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [ignoresTaps]);

  /** Resolves to whether the events are on the phone's disk. */
  async function recordTap(events: ClockEventChange[]): Promise<boolean> {
    if (isSaving.current) return false;
    isSaving.current = true;
    setIgnoresTaps(true);
    const positionRequest = readTapPosition();
    try {
      await enqueueClockEvents(me.id, events, async ({ project }) => {
        const position = await positionRequest;
        return position && checkGeofence(position, findProject(schedule, project.projectId));
      });
      haptics.tick();
      return true;
    } catch {
      showStorageFailure();
      return false;
    } finally {
      isSaving.current = false;
    }
  }

  return {
    ignoresTaps,
    hasPositionFailed,
    clockIn: (project) => recordTap([buildClockIn(createId(), project, Date.now())]),
    toggleBreak(shift) {
      const type = shift.breakStartedAt ? 'break_end' : 'break_start';
      return recordTap([buildLaterEvent(createId(), shift, type, Date.now())]);
    },
    async clockOut(shift) {
      if (await recordTap([buildLaterEvent(createId(), shift, 'out', Date.now())])) {
        openTab('Time', { tab: 'day', date: shift.workDate });
      }
    },
    async switchProject(shift, project) {
      if (await recordTap(buildProjectSwitch(createId, shift, project, Date.now()))) {
        const message = t('project.switched', { name: project.projectName });
        showToast({ message, tone: 'success' });
      }
    },
  };
}
