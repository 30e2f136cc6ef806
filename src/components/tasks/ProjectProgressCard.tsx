import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, Divider, Text, useThemeColors } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ProjectProgress } from '@/hooks/tasks/useTasks';
import { useAppNavigation } from '@/navigation/hooks';
import type { TasksParamList } from '@/navigation/routes/tasks';
import { TASK_STATUSES } from '@/utils/tasks';

import { AssigneeProgressRow } from './AssigneeProgressRow';
import { STATUS_APPEARANCES } from './statusAppearances';

type CountButtonProps = { label: string; tone: Tone; onPress(): void };

function CountButton({ label, tone, onPress }: CountButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      <Badge label={label} tone={tone} />
    </Pressable>
  );
}

export function ProjectProgressCard({ progress }: { progress: ProjectProgress }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const { projectId, projectName, statusCounts, overdueCount, assignees } = progress;
  const statuses = TASK_STATUSES.filter((status) => statusCounts[status] > 0);

  function openTasks(selection: TasksParamList['TaskList']): void {
    navigation.navigate('TaskList', { projectId, projectName, ...selection });
  }

  return (
    <Card>
      <View className="-mt-2 flex-row items-center gap-3">
        <Pressable
          role="button"
          onPress={() => openTasks({})}
          className="min-h-11 flex-1 justify-center py-2.5 active:opacity-60"
        >
          <Text variant="section">{projectName}</Text>
        </Pressable>
        {overdueCount > 0 && (
          <CountButton
            label={t('counts.overdue', { count: overdueCount })}
            tone="danger"
            onPress={() => openTasks({ filter: 'overdue' })}
          />
        )}
      </View>
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {statuses.map((status) => (
          <View
            key={status}
            style={{
              flex: statusCounts[status],
              backgroundColor: colors[`${STATUS_APPEARANCES[status].tone}-bar`],
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-1">
        {statuses.map((status) => (
          <CountButton
            key={status}
            label={t(`counts.${status}`, { count: statusCounts[status] })}
            tone={STATUS_APPEARANCES[status].tone}
            onPress={() => openTasks({ filter: status })}
          />
        ))}
      </View>
      <Divider />
      <View className="-mb-2 pt-1">
        {assignees.map((assignee) => (
          <AssigneeProgressRow
            key={assignee.assigneeId}
            assignee={assignee}
            onPress={() =>
              openTasks({
                assigneeId: assignee.assigneeId,
                assigneeName: assignee.assigneeName ?? t('unassigned'),
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}
