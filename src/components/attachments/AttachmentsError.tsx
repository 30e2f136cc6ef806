import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getErrorMessage } from '@/lib/errors';

type Props = { error: Error; onRetry(): unknown };

/** Keeps a list that failed to load from looking like a week without files. */
export function AttachmentsError({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  return (
    <Banner
      tone="neutral"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: () => void onRetry() }}
    />
  );
}
