import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, IconButton, Text } from '@/components/ui';
import type { TaskComment } from '@/hooks/tasks/useTaskComments';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

type Props = { comment: TaskComment; timeZone: string; onEdit(comment: TaskComment): void };

export function CommentRow({ comment, timeZone, onEdit }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  const time = useFormat().formatInstant(comment.createdAt, timeZone);
  const isOwn = comment.authorId === useMe().id;
  return (
    <View className="flex-row gap-3">
      <Avatar name={comment.authorName} size={36} />
      <View className="flex-1 gap-1">
        <View className="flex-row">
          <View className="flex-1">
            <Text variant="cardTitle">{comment.authorName}</Text>
            <Text variant="caption">
              {comment.editedAt ? t('comments.editedTime', { time }) : time}
            </Text>
          </View>
          {isOwn && (
            <IconButton
              icon={PencilEdit02Icon}
              size={18}
              color="muted"
              label={t('comments.edit')}
              onPress={() => onEdit(comment)}
              className="-my-1 -mr-2"
            />
          )}
        </View>
        <Text selectable>{comment.body}</Text>
      </View>
    </View>
  );
}
