import UserQuestion01Icon from '@hugeicons/core-free-icons/UserQuestion01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, IconTile, ListRow, ProgressBar, Text } from '@/components/ui';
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
    <ListRow
      title={name}
      subtitle={counts.join(' · ')}
      accessibilityLabel={[name, ...counts, t('team.average', { percent: percentText })].join(', ')}
      left={
        assigneeName ? (
          <Avatar name={name} size={36} />
        ) : (
          <IconTile icon={UserQuestion01Icon} tone="neutral" />
        )
      }
      right={
        <View aria-hidden className="w-[32%] flex-row items-center gap-1">
          <ProgressBar label={name} percent={averagePercent} size="thin" className="flex-1" />
          <Text variant="cardTitle" className="min-w-10 text-right">
            {percentText}
          </Text>
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
