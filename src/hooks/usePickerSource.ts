import type { Option, PickerSource } from '@/components/ui';

import type { PagedList } from './usePagedList';
import { useSearchText } from './useSearchText';

/** Feeds a `PickerSheet` or `SelectField` from a paged list that the server searches. */
export function usePickerSource<Item>(
  useList: (search: string | undefined) => PagedList<Item>,
  toOption: (item: Item) => Option,
): PickerSource {
  const search = useSearchText();
  const list = useList(search.parameter);
  return {
    options: list.items?.map(toOption) ?? [],
    onSearchChange: search.setText,
    isLoading: !list.items && !list.error,
    isError: Boolean(list.error),
    onRetry: () => void list.refetch(),
    onLoadMore: list.hasMore ? list.loadMore : undefined,
    isLoadingMore: list.isLoadingMore,
  };
}
