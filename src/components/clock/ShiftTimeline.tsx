import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import type { QueuedShift } from '@/types/sync';
import { countSeconds } from '@/utils/clockSequence';
import { findShiftProject } from '@/utils/shiftProjects';
import { getDateInZone } from '@/utils/zonedTime';

import { EVENT_ICONS } from './eventIcons';
import { TimelineRow } from './TimelineRow';

const EVENT_TONES = {
  in: 'success',
  break_start: 'info',
  break_end: 'info',
  out: 'neutral',
} as const;

type ClockEvent = Schema<'ClockEvent'>;
type EventRowProps = { shift: QueuedShift; event: ClockEvent; showsProject: boolean };

/** Returns the date of `startedAt`, or null when the shift still starts on that date. */
function useReplacedDate(shift: QueuedShift, startedAt: string): string | null {
  const { formatDate } = useFormat();
  const date = getDateInZone(startedAt, shift.timeZone);
  const isReplaced = date !== getDateInZone(shift.startedAt, shift.timeZone);
  return isReplaced ? formatDate(date, 'weekdayDate') : null;
}

/** A break's start and end share one row. */
function EventRow({ shift, event, showsProject }: EventRowProps): ReactElement {
  const { t } = useTranslation('clock');
  const { formatTime, formatTimeRange, formatNumber } = useFormat();
  const breakEnd = event.type === 'break_start' && shift.events[shift.events.indexOf(event) + 1];
  const events = breakEnd ? [event, breakEnd] : [event];
  const flags = new Set(events.flatMap((member) => member.flags));
  const startTime = formatTime(event.at, shift.timeZone);
  const replacedDate = useReplacedDate(shift, event.at);
  const project = findShiftProject(shift, event.projectId);
  const isMoved = event.projectId !== shift.projectId;

  function describeLocation(): string | null {
    const distanceM = events.find((member) => member.flags.includes('outside_location'))?.distanceM;
    if (distanceM) {
      const location = project?.workLocationName ?? t('timeline.site');
      return distanceM < 1000
        ? t('timeline.distanceM', { distance: formatNumber(distanceM), location })
        : t('timeline.distanceKm', {
            distance: formatNumber(Math.round(distanceM / 100) / 10),
            location,
          });
    }
    if (flags.has('no_location')) return t('flags.no_location');
    return breakEnd || event.distanceM === null ? null : (project?.workLocationName ?? null);
  }

  return (
    <TimelineRow
      icon={EVENT_ICONS[event.type]}
      tone={EVENT_TONES[event.type]}
      title={t(`events.${event.type}`)}
      time={
        breakEnd ? formatTimeRange(startTime, formatTime(breakEnd.at, shift.timeZone)) : startTime
      }
      details={[
        event.type === 'in' && replacedDate,
        event.type === 'in' && (showsProject || isMoved) && project?.projectName,
        breakEnd &&
          t('timeline.minutes', { minutes: Math.round(countSeconds(event.at, breakEnd.at) / 60) }),
        describeLocation(),
      ]}
      flags={[...flags].filter((flag) => flag !== 'no_location' && flag !== 'corrected')}
      isPending={events.some(({ id }) => shift.pendingIds?.includes(id))}
      isSuperseded={shift.corrections.length > 0}
    />
  );
}

type CorrectionRowProps = { shift: QueuedShift; correction: Schema<'ShiftCorrection'> };

function CorrectionRow({ shift, correction }: CorrectionRowProps): ReactElement {
  const { t } = useTranslation('clock');
  const { formatTime, formatTimeRange } = useFormat();
  const { id, startedAt, endedAt, breakMinutes, reason } = correction;
  const isLatest = correction === shift.corrections.at(-1);
  const replacedDate = useReplacedDate(shift, startedAt);
  const project = findShiftProject(shift, correction.projectId);
  const previous = shift.corrections[shift.corrections.indexOf(correction) - 1] ?? shift.events[0];

  function describeProject(): string | null {
    if (!project) return null;
    if (previous && previous.projectId !== project.projectId) {
      return t('timeline.otherProject', { name: project.projectName });
    }
    return project.projectId === shift.projectId ? null : project.projectName;
  }

  return (
    <TimelineRow
      icon={PencilEdit02Icon}
      tone="warning"
      title={t(id === shift.id ? 'timeline.added' : 'timeline.corrected')}
      time={formatTimeRange(
        formatTime(startedAt, shift.timeZone),
        formatTime(endedAt, shift.timeZone),
      )}
      details={[
        replacedDate,
        describeProject(),
        breakMinutes > 0 && t('timeline.correctionBreak', { minutes: breakMinutes }),
        reason,
      ]}
      isPending={shift.pendingIds?.includes(id) ?? false}
      isSuperseded={!isLatest}
    />
  );
}

type Props = { shift: QueuedShift; showsProject?: boolean };

/** What was recorded of a shift, with its flags, followed by its corrections. */
export function ShiftTimeline({ shift, showsProject = false }: Props): ReactElement {
  return (
    <View>
      {shift.events
        .filter(({ type }) => type !== 'break_end')
        .map((event) => (
          <EventRow key={event.id} shift={shift} event={event} showsProject={showsProject} />
        ))}
      {shift.corrections.map((correction) => (
        <CorrectionRow key={correction.id} shift={shift} correction={correction} />
      ))}
    </View>
  );
}
