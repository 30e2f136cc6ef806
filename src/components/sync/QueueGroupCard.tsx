import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, IconTile, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { getCodeMessage } from '@/lib/errors';
import type { ShiftChange } from '@/types/sync';
import { isShiftChange, type ItemGroup } from '@/utils/queueItems';

function ShiftChangeLine({ change }: { change: ShiftChange }): ReactElement {
  const { t } = useTranslation('clock');
  const { formatTime, formatTimeRange } = useFormat();
  const toTime = (instant: string): string => formatTime(instant, change.project.timeZone);
  const [label, time] =
    change.kind === 'clockEvent'
      ? [t(`events.${change.type}`), toTime(change.at)]
      : [change.reason, formatTimeRange(toTime(change.startedAt), toTime(change.endedAt))];
  return (
    <View className="flex-row justify-between gap-3">
      <Text color="secondary" className="shrink">
        {label}
      </Text>
      <Text variant="cardTitle">{time}</Text>
    </View>
  );
}

type Props = { group: ItemGroup; children?: ReactNode };

/** Everything that is unsent of one shift or entry, with the reason if it was refused. */
export function QueueGroupCard({ group: { items, code }, children }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDate, formatHours } = useFormat();
  const [first] = items;
  const last = items.at(-1) ?? first;
  const isShift = isShiftChange(last);
  const { projectName } = isShift ? last.project : last.entry;
  const { workDate } = isShift ? last : last.entry;
  const isAddedShift = first.kind === 'correction' && first.id === first.shiftId;
  const kind = last.kind === 'entryDelete' ? last.kind : isAddedShift ? 'addedShift' : first.kind;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={isShift ? Clock01Icon : Note01Icon} tone={code ? 'danger' : 'warning'} />
        <View className="flex-1">
          <Text variant="cardTitle">{projectName}</Text>
          <Text variant="secondary">
            {t(`kinds.${kind}`)} · {formatDate(workDate, 'weekdayDate')}
          </Text>
        </View>
        {!isShift && <Text variant="section">{formatHours(last.entry.hours)}</Text>}
      </View>
      <View className="gap-1">
        {isShift ? (
          items.filter(isShiftChange).map((item) => <ShiftChangeLine key={item.id} change={item} />)
        ) : (
          <Text color="secondary" selectable>
            {last.entry.description}
          </Text>
        )}
      </View>
      {code && <Banner tone="danger" message={getCodeMessage(code, 'sync')} />}
      {children}
    </Card>
  );
}
