import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ShiftTimeline } from '@/components/clock/ShiftTimeline';
import { Badge, Banner, Divider, Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import type { ReviewDay } from '@/utils/reportReview';

function DayWarnings({ day }: { day: ReviewDay }): ReactElement {
  const { t } = useTranslation('approvals');
  const { formatHours } = useFormat();

  function describeDeviation(): string {
    if (day.shifts.length === 0) return t('day.notClocked');
    return t(day.enteredHours > day.clockedHours ? 'day.overClocked' : 'day.underClocked', {
      difference: formatHours(Math.abs(day.enteredHours - day.clockedHours)),
      clocked: formatHours(day.clockedHours),
    });
  }

  return (
    <>
      {day.deviationWarning && <Banner tone="warning" message={describeDeviation()} />}
      {day.hasOpenShift && (
        <Banner tone="warning" icon={Clock01Icon} message={t('day.openShift')} />
      )}
      {day.nonWorkingReason && (
        <Banner
          tone="warning"
          icon={Calendar03Icon}
          message={t(`day.nonWorking.${day.nonWorkingReason}`)}
        />
      )}
    </>
  );
}

function EntryRow({ entry }: { entry: Schema<'TimeEntry'> }): ReactElement {
  const { t } = useTranslation('approvals');
  const { formatHours } = useFormat();
  return (
    <View className="gap-0.5">
      <View className="flex-row gap-3">
        <Text variant="cardTitle" className="flex-1">
          {entry.projectName}
        </Text>
        <Text variant="cardTitle">{formatHours(entry.hours)}</Text>
      </View>
      <Text variant="secondary">{entry.description}</Text>
      {!entry.billable && <Badge label={t('day.notBillable')} className="mt-1 self-start" />}
    </View>
  );
}

type Props = { day: ReviewDay; isInitiallyExpanded: boolean };

export function ReportDayCard({ day, isInitiallyExpanded }: Props): ReactElement {
  const { t } = useTranslation('approvals');
  const { formatDate, formatHours } = useFormat();
  const [chosenExpansion, setChosenExpansion] = useState<boolean>();
  const isExpanded = chosenExpansion ?? isInitiallyExpanded;
  const projectCodes = [...new Set(day.entries.map((entry) => entry.projectCode))];

  return (
    <View className="rounded-2xl bg-card">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setChosenExpansion(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2.5 px-3.5 py-2 active:opacity-60"
      >
        <Text variant="cardTitle" className="shrink">
          {formatDate(day.date, 'weekdayDay')}
        </Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {isExpanded ? '' : projectCodes.join(', ')}
        </Text>
        <Text variant="secondary">{formatHours(day.enteredHours)}</Text>
        {day.hasWarning ? (
          <Icon icon={Alert02Icon} color="warning" label={t('sections.warnings')} />
        ) : (
          <Icon icon={Tick02Icon} color="success" label={t('sections.clean')} />
        )}
      </Pressable>
      {isExpanded && (
        <View className="gap-2.5 px-3.5 pb-3.5">
          <DayWarnings day={day} />
          {day.entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {day.shifts.map((shift) => (
            <View key={shift.id} className="gap-1.5">
              <Divider />
              <ShiftTimeline shift={shift} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
