import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Returns the row `id` from the newest loaded list of `resource`, to show until its own request answers. */
export function findListedItem<Item extends { id: string }>(
  resource: string,
  id: string | undefined,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource, 'pages', `/${resource}`] })
    .filter(({ state }) => !state.isInvalidated)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(
      ({ state }) => (state.data as InfiniteData<{ items: Item[] }> | undefined)?.pages ?? [],
    )
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
