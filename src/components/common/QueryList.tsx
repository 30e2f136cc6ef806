import type { ReactElement } from 'react';

import { List, ListSkeleton, type ListProps, type PagingProps } from '@/components/ui';
import type { PagedList } from '@/hooks/usePagedList';
import { isRefusal } from '@/lib/errors';

import { QueryError } from './QueryError';
import { StaleDataBanner } from './StaleDataBanner';

type Props<Item> = Omit<ListProps<Item>, 'items' | 'empty' | keyof PagingProps> & {
  /** From `usePagedList`. To show derived rows, pass `{ ...list, items: rows }`. */
  list: PagedList<Item>;
  /** Shown when the list has loaded and has no rows. */
  empty: ReactElement;
  skeleton?: ReactElement;
};

/** A virtualized list with paging, pull to refresh, and the loading and error states. */
export function QueryList<Item>({
  list,
  empty,
  skeleton = <ListSkeleton />,
  ...listProps
}: Props<Item>): ReactElement {
  const { error, isFetching, hasMore, loadMore, isLoadingMore } = list;
  // After a refusal the cached rows are no longer the user's to see.
  const items = isRefusal(error) ? undefined : list.items;
  const retry = (): unknown => list.refetch();

  function renderPlaceholder(): ReactElement {
    if (items) return empty;
    return error && !isFetching ? <QueryError error={error} onRetry={retry} /> : skeleton;
  }

  return (
    <>
      {items && <StaleDataBanner error={error} onRetry={retry} className="mx-4 mt-3" />}
      <List
        items={items ?? []}
        empty={renderPlaceholder()}
        onRefresh={retry}
        onLoadMore={hasMore ? loadMore : undefined}
        isLoadingMore={isLoadingMore}
        {...listProps}
      />
    </>
  );
}
