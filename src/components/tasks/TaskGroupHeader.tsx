import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import type { TaskGroup } from '@/utils/tasks';

type Props = { group: TaskGroup; isCollapsed: boolean; onPress(): void };

export function TaskGroupHeader({ group, isCollapsed, onPress }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const count = group.tasks.length;
  return (
    <Pressable
      role="button"
      aria-label={`${group.projectName}, ${t('taskCount', { count })}`}
      aria-expanded={!isCollapsed}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2.5 pt-1.5 active:opacity-60"
    >
      <View className="h-5 w-1 rounded-full bg-brand" />
      <Text variant="section" className="shrink">
        {group.projectName}
      </Text>
      <Badge label={String(count)} />
      <View className="ml-auto">
        <Icon icon={isCollapsed ? ArrowRight01Icon : ArrowDown01Icon} />
      </View>
    </Pressable>
  );
}
