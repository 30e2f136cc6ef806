import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { loadQueue } from '@/store/queue';

export function UnreadableQueue(): ReactElement {
  const { t } = useTranslation('sync');
  const { id } = useMe();
  return <ErrorState message={t('unreadable')} onRetry={() => loadQueue(id)} />;
}
