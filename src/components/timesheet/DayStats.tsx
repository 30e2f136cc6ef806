import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, StatStrip } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import type { EntryValues, QueuedShift } from '@/types/sync';
import { sumWorkedSeconds } from '@/utils/clockSequence';
import { hasDeviation } from '@/utils/timesheet/deviation';
import { sumClockedHours, sumHours } from '@/utils/timesheet/hours';
import type { WorkDay } from '@/utils/workCalendar';

const POLL_INTERVAL_MS = 30_000;

type Props = {
  day: WorkDay;
  entries: EntryValues[];
  shifts: QueuedShift[];
  /** Until then, `shifts` holds only what the queue has. */
  areShiftsLoaded: boolean;
  isLocked: boolean;
};

/** The day's entered, clocked and target hours. The clocked hours include a running shift. */
export function DayStats({ day, entries, shifts, areShiftsLoaded, isLocked }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatHours } = useFormat();
  const clockedText = useCurrentTime(
    (now) => formatHours(sumWorkedSeconds(shifts, now) / 3600),
    POLL_INTERVAL_MS,
  );
  const excessHours = sumHours(entries) - sumClockedHours(shifts);
  const showsExcess =
    areShiftsLoaded && !isLocked && excessHours > 0 && hasDeviation(day.date, entries, shifts);

  return (
    <>
      <StatStrip
        stats={[
          { label: t('day.entered'), value: formatHours(sumHours(entries)) },
          {
            label: t('day.clocked'),
            value: areShiftsLoaded || shifts.length > 0 ? clockedText : '–',
          },
          { label: t('day.target'), value: formatHours(day.targetHours) },
        ]}
      />
      {showsExcess && (
        <Banner
          tone="warning"
          message={t('day.overClocked', { hours: formatHours(excessHours) })}
        />
      )}
    </>
  );
}
