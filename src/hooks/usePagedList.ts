import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getPage, type UntypedOptions } from '@/lib/api/client';
import type {
  ItemOf,
  ListRoute,
  OptionsArgument,
  ParameterOptions,
  ResponseOf,
} from '@/lib/api/types';
import type { QueryMeta } from '@/lib/query/queryClient';

export type PagedList<Item, FirstPage = unknown> = {
  /** The rows of every loaded page; undefined until the first page has loaded. */
  items: Item[] | undefined;
  /** For members beside `items`, such as counts. */
  firstPage: FirstPage | undefined;
  error: Error | null;
  isFetching: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
};

type ListOptions = { enabled?: boolean; meta?: QueryMeta };

/**
 * Loads a `{ items, nextCursor }` route page by page. The query key starts with the route's first
 * segment. When the parameters change, the previous rows remain until the new ones arrive.
 */
export function usePagedList<R extends ListRoute>(
  route: R,
  ...[options]: OptionsArgument<ParameterOptions<'get', R> & ListOptions>
): PagedList<ItemOf<R>, ResponseOf<'get', R>> {
  const { path, query, enabled, meta }: UntypedOptions & ListOptions = options ?? {};
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [String(route).split('/')[1], 'pages', route, path, query],
      queryFn: ({ pageParam, signal }) =>
        getPage(route, { path, query, signal }, pageParam ?? undefined),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      enabled,
      meta,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    items,
    firstPage: data?.pages[0] as ResponseOf<'get', R> | undefined,
    error,
    isFetching,
    isLoadingMore: isFetchingNextPage,
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch,
  };
}
