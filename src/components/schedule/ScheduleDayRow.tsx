import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLeaveAppearance } from '@/components/leave/leaveAppearance';
import { Badge, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import {
  findLeave,
  isOvernight,
  type MySchedule,
  type ScheduleAssignment,
  type WorkDay,
} from '@/utils/workCalendar';
import { getTimeZoneCity } from '@/utils/zonedTime';

import { getProjectTone } from './projectTone';

type ShiftProps = { shift: ScheduleAssignment; firmTimeZone: string };

function ShiftSummary({ shift, firmTimeZone }: ShiftProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimeRange } = useFormat();
  const { workPeriod, timeZone } = shift;

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="cardTitle">{formatTimeRange(workPeriod.startTime, workPeriod.endTime)}</Text>
        <Badge label={shift.projectCode} tone={getProjectTone(shift.projectCode)} />
      </View>
      <Text variant="smallLabel">{shift.projectName}</Text>
      <Text variant="secondary">
        {[shift.clientCompanyName, shift.workLocationName].filter(Boolean).join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {isOvernight(workPeriod) && (
          <Badge icon={Moon02Icon} label={t('mine.overnight')} className="mt-1" />
        )}
        {timeZone !== firmTimeZone && (
          <Badge
            icon={Globe02Icon}
            label={t('mine.timeZone', { city: getTimeZoneCity(timeZone) })}
            className="mt-1"
          />
        )}
      </View>
    </View>
  );
}

function DayWithoutShifts({ day }: { day: WorkDay }): ReactElement {
  const { t } = useTranslation(['schedule', 'leave']);
  if (day.nonWorkingReason === 'leave' && day.leave) {
    const { kind } = day.leave;
    return (
      <Badge
        {...getLeaveAppearance(kind)}
        label={t(`leave:kinds.${kind}`)}
        className="self-start"
      />
    );
  }
  const key = day.nonWorkingReason === 'not_employed' ? 'notEmployed' : 'dayOff';
  return <Text color="muted">{t(day.nonWorkingReason ? key : 'noAssignment')}</Text>;
}

type Props = { schedule: MySchedule; day: WorkDay; isToday: boolean };

export function ScheduleDayRow({ schedule, day, isToday }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();
  const hasPendingLeave =
    !day.nonWorkingReason && findLeave(schedule, day.date, 'pending') !== null;
  const fullDate = formatDate(day.date, 'full');

  return (
    <View className="flex-row gap-3 py-2.5">
      <View
        accessible
        role="heading"
        aria-label={isToday ? `${t('today')}, ${fullDate}` : fullDate}
        className={`w-12 items-center self-start rounded-xl py-1 ${isToday ? 'bg-primary' : 'bg-raised'}`}
      >
        <Text
          variant="caption"
          color={isToday ? 'on-primary' : 'muted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(day.date, 'shortWeekday')}
        </Text>
        <Text
          variant="section"
          color={isToday ? 'on-primary' : 'foreground'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(day.date, 'day')}
        </Text>
      </View>
      <View className="flex-1 justify-center gap-2">
        {day.shifts.map((shift) => (
          <ShiftSummary key={shift.id} shift={shift} firmTimeZone={schedule.timeZone} />
        ))}
        {day.holiday && (
          <Badge
            icon={Calendar03Icon}
            tone="success"
            label={`${t('holiday')} · ${day.holiday.name}`}
            className="self-start"
          />
        )}
        {day.shifts.length === 0 && day.nonWorkingReason !== 'holiday' && (
          <DayWithoutShifts day={day} />
        )}
        {hasPendingLeave && (
          <Badge tone="info" label={t('mine.leaveRequested')} className="self-start" />
        )}
      </View>
    </View>
  );
}
