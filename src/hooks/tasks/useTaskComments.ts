import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { api, type Schema } from '@/lib/api';
import { invalidateResources } from '@/lib/query/queryClient';
import { MAX_COMMENT_LENGTH, requiredText } from '@/lib/validation';

export type TaskComment = Schema<'TaskComment'>;
export type CommentText = Pick<TaskComment, 'id' | 'body'>;

export const commentBodySchema = requiredText({ max: MAX_COMMENT_LENGTH });

function refreshComments(): void {
  void invalidateResources('task-comments');
}

function patchComment({ id, body }: CommentText): Promise<TaskComment> {
  return api.patch('/task-comments/{id}', { path: { id }, body: { body } });
}

export function useTaskComments(taskId: string): PagedList<TaskComment> {
  return usePagedList('/task-comments', { query: { taskId } });
}

export function useSendComment(taskId: string): UseMutationResult<void, Error, CommentText> {
  return useMutation({
    async mutationFn(comment) {
      const stored = await api.post('/task-comments', { body: { ...comment, taskId } });
      // An earlier attempt was stored without an answer, and its text has been corrected since.
      if (stored.body !== comment.body) await patchComment(comment);
    },
    onSuccess: refreshComments,
  });
}

export function useEditComment(): UseMutationResult<TaskComment, Error, CommentText> {
  return useMutation({ mutationFn: patchComment, onSuccess: refreshComments });
}
