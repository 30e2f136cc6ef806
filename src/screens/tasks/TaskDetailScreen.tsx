import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, StaleDataBanner } from '@/components/common';
import { CommentBar } from '@/components/tasks/CommentBar';
import { CommentRow } from '@/components/tasks/CommentRow';
import { EditCommentSheet } from '@/components/tasks/EditCommentSheet';
import { TaskManagerButtons } from '@/components/tasks/TaskManagerButtons';
import { TaskSummary } from '@/components/tasks/TaskSummary';
import { List, ListSkeleton, Screen, ScreenHeader, SectionHeader, Text } from '@/components/ui';
import { useTaskComments, type TaskComment } from '@/hooks/tasks/useTaskComments';
import { useTask } from '@/hooks/tasks/useTasks';
import { usePermission } from '@/hooks/useMe';
import { isRefusal } from '@/lib/errors';
import { useRouteParams } from '@/navigation/hooks';
import type { Task } from '@/utils/tasks';

export function TaskDetailScreen(): ReactElement {
  const { taskId } = useRouteParams<'TaskDetail'>();
  // A notification can change the param of the open screen, whose draft belongs to one task.
  return <TaskDetail key={taskId} taskId={taskId} />;
}

function TaskDetail({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useTask(taskId);
  const comments = useTaskComments(taskId);
  const canManage = usePermission('manage_tasks') && !isRefusal(query.error);
  const [editedComment, setEditedComment] = useState<TaskComment | null>(null);
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), comments.refetch()]);

  function renderCommentsPlaceholder(): ReactElement {
    if (!comments.items && !comments.error) return <ListSkeleton count={2} />;
    return (
      <Text color="muted">{t(comments.items ? 'comments.empty' : 'comments.unavailable')}</Text>
    );
  }

  function renderTask(task: Task): ReactElement {
    return (
      <>
        <StaleDataBanner
          error={query.error ?? comments.error}
          onRetry={refetch}
          className="mx-4 mt-3"
        />
        <List
          header={
            <>
              <TaskSummary task={task} />
              <SectionHeader title={t('comments.title')} />
            </>
          }
          items={comments.items ?? []}
          getKey={(comment) => comment.id}
          renderItem={(comment) => (
            <CommentRow comment={comment} timeZone={task.timeZone} onEdit={setEditedComment} />
          )}
          empty={renderCommentsPlaceholder()}
          onRefresh={refetch}
          onLoadMore={comments.loadMore}
          isLoadingMore={comments.isLoadingMore}
        />
        <CommentBar taskId={taskId} comments={comments.items ?? []} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('detail.title')}
        right={canManage && query.data && <TaskManagerButtons task={query.data} />}
      />
      <QueryView query={{ ...query, refetch }} hideStaleBanner>
        {renderTask}
      </QueryView>
      <EditCommentSheet comment={editedComment} onClose={() => setEditedComment(null)} />
    </Screen>
  );
}
