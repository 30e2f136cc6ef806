import type { ReactElement } from 'react';

import { EditorLoader } from '@/components/common';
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
  const query = useEditedRecord(resource, id);
  return query.data ? children(query.data) : <EditorLoader title={title} query={query} />;
}
