import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryError } from '@/components/common';
import { Banner, EmptyState, ListSkeleton } from '@/components/ui';
import { getErrorMessage, isRefusal } from '@/lib/errors';

type Props = { proposal: UseQueryResult<unknown>; year: number; isFile: boolean };

/** Stands where the proposed days will be: what to do first, loading, a refusal or no days. */
export function HolidayProposalPlaceholder({ proposal, year, isFile }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const { data, error, isFetching, refetch } = proposal;

  if (isFetching) return <ListSkeleton count={3} />;
  if (isRefusal(error)) {
    return <Banner tone="danger" message={getErrorMessage(error, 'organization')} />;
  }
  if (error) return <QueryError error={error} onRetry={() => void refetch()} />;
  if (data) {
    return (
      <EmptyState
        icon={Calendar03Icon}
        title={t('import.noDaysTitle', { year })}
        message={t('import.noDaysMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={isFile ? FileImportIcon : Globe02Icon}
      title={t(isFile ? 'import.chooseFileTitle' : 'import.chooseCountryTitle')}
      message={t(isFile ? 'import.chooseFileMessage' : 'import.chooseCountryMessage')}
    />
  );
}
