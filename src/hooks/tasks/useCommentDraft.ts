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
 * cleared, so that sending it again creates no second comment. It ends when `savedComments` has it,
 * as after a request whose answer was lost.
 */
export function useCommentDraft(taskId: string, savedComments: CommentText[]): CommentDraft {
  const storageKey = `task-comment-draft:${useMe().id}:${taskId}`;
  // Undefined until the stored draft has been read or the user types.
  const [draft, setDraft] = useState<CommentText | null>();
  if (draft && savedComments.some(({ id, body }) => id === draft.id && body === draft.body.trim()))
    setDraft(null);

  useEffect(() => {
    AsyncStorage.getItem(storageKey)
      .then((json) => {
        const stored: CommentText | null = json && JSON.parse(json);
        if (stored) setDraft((typed) => typed ?? stored);
      })
      .catch(ignoreStorageError);
  }, [storageKey]);

  useEffect(() => {
    if (draft) AsyncStorage.setItem(storageKey, JSON.stringify(draft)).catch(ignoreStorageError);
    else if (draft === null) AsyncStorage.removeItem(storageKey).catch(ignoreStorageError);
  }, [storageKey, draft]);

  return {
    draft: draft ?? null,
    setText: (body) => setDraft(body ? { id: draft?.id ?? createId(), body } : null),
  };
}
