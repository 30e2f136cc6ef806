import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import type { QueuedShift } from '@/types/sync';
import { countSeconds } from '@/utils/clockSequence';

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

/** A break's start and end share one row. */
function EventRow({ shift, event, showsProject }: EventRowProps): ReactElement {
  const { t } = useTranslation('clock');
  const { formatTime, formatTimeRange, formatNumber } = useFormat();
  const breakEnd = event.type === 'break_start' && shift.events[shift.events.indexOf(event) + 1];
  const events = breakEnd ? [event, breakEnd] : [event];
  const flags = new Set(events.flatMap((member) => member.flags));
  const startTime = formatTime(event.at, shift.timeZone);

  function describeLocation(): string | null {
    const distanceM = events.find((member) => member.flags.includes('outside_location'))?.distanceM;
    if (distanceM) {
      const location = shift.workLocationName ?? t('timeline.site');
      return distanceM < 1000
        ? t('timeline.distanceM', { distance: formatNumber(distanceM), location })
        : t('timeline.distanceKm', {
            distance: formatNumber(Math.round(distanceM / 100) / 10),
            location,
          });
    }
    if (flags.has('no_location')) return t('flags.no_location');
    return breakEnd || event.distanceM === null ? null : shift.workLocationName;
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
        showsProject && event.type === 'in' && shift.projectName,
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
  const firstProjectId = (shift.events[0] ?? shift.corrections[0])?.projectId;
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
        isLatest &&
          firstProjectId !== shift.projectId &&
          t('timeline.otherProject', { name: shift.projectName }),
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
