import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Divider, Icon, IconButton, ProgressBar, Text } from '@/components/ui';
import { useDueLabel } from '@/hooks/tasks/useDueLabel';
import type { ProgressActions } from '@/hooks/tasks/useTaskMutations';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import type { Task } from '@/utils/tasks';

import { STATUS_APPEARANCES } from './statusAppearances';
import { StatusSwipe } from './StatusSwipe';

/** A mouse also reports the release of a swipe as a press. */
const PRESS_SUPPRESSION_MS = 400;

type Props = {
  task: Task;
  subtitle?: string;
  actions: ProgressActions;
  onPressStatus(task: Task): void;
};

export function TaskRow({ task, subtitle, actions, onPressStatus }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const percentText = useFormat().formatPercent(task.percent);
  const due = useDueLabel(task);
  const { icon, tone } = STATUS_APPEARANCES[task.status];
  const statusText = t(`status.${task.status}`);
  const canChange = actions.canChange(task);
  const swipeEndTime = useRef(0);

  function recordSwipeEnd(): void {
    swipeEndTime.current = Date.now();
  }

  function openTask(): void {
    if (Date.now() - swipeEndTime.current < PRESS_SUPPRESSION_MS) return;
    navigation.navigate('TaskDetail', { taskId: task.id });
  }

  return (
    <StatusSwipe
      task={task}
      enabled={canChange}
      onSwipeEnd={recordSwipeEnd}
      onChangeStatus={(status) => actions.changeStatus(task, status)}
    >
      <View className="bg-page">
        <View className="flex-row pl-1">
          <IconButton
            icon={icon}
            color={tone}
            size={22}
            label={t('row.changeStatus', { title: task.title })}
            disabled={!canChange}
            onPress={() => onPressStatus(task)}
          />
          <Pressable
            role="button"
            aria-label={[task.title, subtitle, statusText, due.text, percentText]
              .filter(Boolean)
              .join(', ')}
            onPress={openTask}
            className="flex-1 gap-1 rounded-l-xl py-3 pr-4 active:bg-card"
          >
            <Text
              variant="cardTitle"
              color={task.status === 'done' ? 'secondary' : 'foreground'}
              numberOfLines={2}
            >
              {task.title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            <View aria-hidden className="flex-row items-center gap-1.5">
              <Icon icon={Calendar03Icon} size={15} color={due.tone} />
              <Text variant="smallLabel" color={due.tone} className="flex-1">
                {task.status === 'blocked' ? `${statusText} · ${due.text}` : due.text}
              </Text>
              <ProgressBar
                label={t('fields.percent')}
                percent={task.percent}
                size="thin"
                className="w-[28%]"
              />
              <Text variant="secondary" className="min-w-9 text-right">
                {percentText}
              </Text>
            </View>
          </Pressable>
        </View>
        <Divider className="mx-4" />
      </View>
    </StatusSwipe>
  );
}
