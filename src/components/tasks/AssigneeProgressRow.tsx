import UserQuestion01Icon from '@hugeicons/core-free-icons/UserQuestion01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, IconTile, ProgressBar, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';

type Props = { assignee: Schema<'TaskAssigneeProgress'>; onPress(): void };

export function AssigneeProgressRow({ assignee, onPress }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const { assigneeName, taskCount, overdueCount, averagePercent } = assignee;
  const percentText = useFormat().formatPercent(Math.round(averagePercent));
  const name = assigneeName ?? t('unassigned');
  const counts = [t('taskCount', { count: taskCount })];
  if (overdueCount > 0) counts.push(t('counts.overdue', { count: overdueCount }));

  return (
    <Pressable
      role="button"
      aria-label={[name, ...counts, t('team.average', { percent: percentText })].join(', ')}
      onPress={() => onPress()}
      className="min-h-[54px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {assigneeName ? (
        <Avatar name={name} size={36} />
      ) : (
        <IconTile icon={UserQuestion01Icon} tone="neutral" />
      )}
      <View aria-hidden className="flex-1">
        <View className="flex-row items-end gap-3">
          <Text variant="cardTitle" className="flex-1">
            {name}
          </Text>
          <Text variant="cardTitle">{percentText}</Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Text variant="secondary" className="flex-1">
            {counts.join(' · ')}
          </Text>
          <ProgressBar label={name} percent={averagePercent} size="thin" className="w-[28%]" />
        </View>
      </View>
    </Pressable>
  );
}
