import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import Progress03Icon from '@hugeicons/core-free-icons/Progress03Icon';
import Timer02Icon from '@hugeicons/core-free-icons/Timer02Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, PropertyRow, RowGroup, Text } from '@/components/ui';
import { useDueLabel } from '@/hooks/tasks/useDueLabel';
import { useProgressActions } from '@/hooks/tasks/useTaskMutations';
import { useFormat } from '@/hooks/useFormat';
import type { Task } from '@/utils/tasks';

import { PercentControl } from './PercentControl';
import { STATUS_APPEARANCES } from './statusAppearances';
import { StatusSheet } from './StatusSheet';

export function TaskSummary({ task: savedTask }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatHours } = useFormat();
  const actions = useProgressActions();
  const task = actions.applyPendingChanges(savedTask);
  const due = useDueLabel(task);
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const canChange = actions.canChange(task);
  const canChangePercent = canChange && task.status !== 'done';

  return (
    <>
      <View className="gap-1.5">
        <Text role="heading" variant="screenTitle">
          {task.title}
        </Text>
        {task.description ? (
          <Text color="secondary" selectable>
            {task.description}
          </Text>
        ) : null}
      </View>
      <RowGroup>
        <PropertyRow
          icon={Progress03Icon}
          label={t('fields.status')}
          onPress={canChange ? () => setIsChoosingStatus(true) : undefined}
        >
          <Badge label={t(`status.${task.status}`)} {...STATUS_APPEARANCES[task.status]} />
        </PropertyRow>
        <PropertyRow icon={Folder01Icon} label={t('fields.project')} value={task.projectName} />
        <PropertyRow
          icon={UserIcon}
          label={t('fields.assignee')}
          value={task.assigneeName ?? t('unassigned')}
        />
        <PropertyRow
          icon={Calendar03Icon}
          label={t('fields.dueDate')}
          value={due.text}
          valueColor={due.tone === 'neutral' ? undefined : due.tone}
        />
        <PropertyRow
          icon={Timer02Icon}
          label={t('fields.estimate')}
          value={task.estimateHours === null ? undefined : formatHours(task.estimateHours)}
        />
      </RowGroup>
      <PercentControl
        percent={task.percent}
        onChange={canChangePercent ? (percent) => actions.changePercent(task, percent) : undefined}
      />
      <StatusSheet
        task={isChoosingStatus ? task : null}
        onChangeStatus={actions.changeStatus}
        onClose={() => setIsChoosingStatus(false)}
      />
    </>
  );
}
