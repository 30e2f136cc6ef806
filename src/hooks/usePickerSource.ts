import { useState } from 'react';

import type { Option, PickerSource } from '@/components/ui';

import { useDebouncedValue } from './useDebouncedValue';
import type { PagedList } from './usePagedList';

/** Feeds a `PickerSheet` or `SelectField` from a paged list that the server searches. */
export function usePickerSource<Item>(
  useList: (search: string | undefined) => PagedList<Item>,
  toOption: (item: Item) => Option,
): PickerSource {
  const [searchText, setSearchText] = useState('');
  const list = useList(useDebouncedValue(searchText.trim()) || undefined);
  return {
    options: list.items?.map(toOption) ?? [],
    onSearchChange: setSearchText,
    isLoading: !list.items && !list.error,
    isError: Boolean(list.error),
    onRetry: () => void list.refetch(),
    onLoadMore: list.hasMore ? list.loadMore : undefined,
    isLoadingMore: list.isLoadingMore,
  };
}
