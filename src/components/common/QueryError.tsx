import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui';
import { getErrorMessage, isForbidden, isOffline } from '@/lib/errors';

type Props = { error: unknown; onRetry(): unknown };

/** The offline, not-allowed or failure state for a query that has no data to show. */
export function QueryError({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  if (isForbidden(error)) return <ErrorState kind="forbidden" />;
  if (isOffline(error)) return <ErrorState kind="offline" onRetry={onRetry} />;
  return (
    <ErrorState title={t('states.loadFailed')} message={getErrorMessage(error)} onRetry={onRetry} />
  );
}
