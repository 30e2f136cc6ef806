import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton, Input, showToast, Spinner, Text, useBottomInset } from '@/components/ui';
import { GAP } from '@/constants/theme';
import { useCommentDraft } from '@/hooks/tasks/useCommentDraft';
import { useSendComment, type TaskComment } from '@/hooks/tasks/useTaskComments';
import { useFormat } from '@/hooks/useFormat';
import { getErrorMessage } from '@/lib/errors';
import { MAX_COMMENT_LENGTH } from '@/lib/validation';
import { countCharacters } from '@/utils/text';

type Props = { taskId: string; comments: TaskComment[] };

/** The text stays in the bar until the server has stored it. */
export function CommentBar({ taskId, comments }: Props): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatNumber } = useFormat();
  const paddingBottom = useBottomInset() + GAP;
  const { draft, setText } = useCommentDraft(taskId, comments);
  const { mutateAsync, variables, error, isPending } = useSendComment(taskId);
  const body = draft?.body.trim() ?? '';
  const isTooLong = countCharacters(body) > MAX_COMMENT_LENGTH;
  const hasFailed = error !== null && variables?.id === draft?.id;
  const errorMessage = isTooLong
    ? t('common:validation.maxCharacters', { max: formatNumber(MAX_COMMENT_LENGTH) })
    : hasFailed && describeFailure(error);

  function describeFailure(cause: unknown): string {
    return t('comments.failed', { reason: getErrorMessage(cause) });
  }

  async function sendDraft(): Promise<void> {
    if (!draft) return;
    try {
      await mutateAsync({ id: draft.id, body });
      setText('');
      showToast({ message: t('comments.sent') });
    } catch (sendError) {
      // Screen readers do not announce the message that appears above the field.
      AccessibilityInfo.announceForAccessibility(describeFailure(sendError));
    }
  }

  return (
    <View className="gap-2 border-t border-border bg-page px-4 pt-3" style={{ paddingBottom }}>
      {errorMessage ? (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          value={draft?.body ?? ''}
          readOnly={isPending}
          onChangeText={setText}
          className="max-h-32 min-h-[52px] flex-1 rounded-2xl bg-card px-4 py-[15px] web:h-[52px]"
        />
        {isPending ? (
          <View className="h-[52px] w-[52px] items-center justify-center">
            <Spinner />
          </View>
        ) : (
          <IconButton
            filled
            icon={SentIcon}
            color="brand"
            label={t('comments.send')}
            disabled={!body || isTooLong}
            onPress={() => void sendDraft()}
          />
        )}
      </View>
    </View>
  );
}
