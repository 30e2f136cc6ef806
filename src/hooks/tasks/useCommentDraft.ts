import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useMe } from '@/hooks/useMe';
import { createId } from '@/lib/ids';

import type { CommentText } from './useTaskComments';

type CommentDraft = { draft: CommentText | null; setText(text: string): void };

/** After a storage failure the draft still lasts as long as the screen. */
function ignoreStorageError(): void {}

/**
 * The user's unsent comment on a task, stored on the phone. It keeps its id until its text is
 * cleared, so that sending it again creates no second comment.
 */
export function useCommentDraft(taskId: string): CommentDraft {
  const storageKey = `task-comment-draft:${useMe().id}:${taskId}`;
  const [draft, setDraft] = useState<CommentText | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(storageKey)
      .then((json) => {
        const stored: CommentText | null = json && JSON.parse(json);
        if (stored) setDraft((typed) => typed ?? stored);
      })
      .catch(ignoreStorageError);
  }, [storageKey]);

  function setText(body: string): void {
    const nextDraft = body ? { id: draft?.id ?? createId(), body } : null;
    setDraft(nextDraft);
    const write = nextDraft
      ? AsyncStorage.setItem(storageKey, JSON.stringify(nextDraft))
      : AsyncStorage.removeItem(storageKey);
    write.catch(ignoreStorageError);
  }

  return { draft, setText };
}
