import type { ReactElement } from 'react';

import { QueryError } from '@/components/common';
import { FormSkeleton, Screen, ScreenContent, ScreenHeader } from '@/components/ui';
import {
  useEditedRecord,
  type RecordsByResource,
  type Resource,
} from '@/hooks/organization/records';

type Props<R extends Resource> = {
  resource: R;
  id: string;
  title: string;
  children(record: RecordsByResource[R]): ReactElement;
};

/** Shows an editor's loading and error states until its record is known. */
export function RecordLoader<R extends Resource>({
  resource,
  id,
  title,
  children,
}: Props<R>): ReactElement {
  const { data, error, isFetching, refetch } = useEditedRecord(resource, id);
  if (data) return children(data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenContent>
        {error && !isFetching ? (
          <QueryError error={error} onRetry={() => void refetch()} />
        ) : (
          <FormSkeleton />
        )}
      </ScreenContent>
    </Screen>
  );
}
