import type { QueryFilters } from '@tanstack/react-query';

import { getResourceFilters, queryClient } from '@/lib/query/queryClient';

import type { LiveListeners } from './connection';

/**
 * A request in flight may predate the change, so its query is fetched again afterwards. It is not
 * cancelled, since restarting it on every change would show nothing on a slow network.
 */
async function refetchQueries(filters: QueryFilters): Promise<void> {
  const options = { cancelRefetch: false };
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries(filters, options);
  await queryClient.invalidateQueries(
    { predicate: (query) => fetchingQueries.includes(query) },
    options,
  );
}

/** Returns listeners that refetch what changed. Changes during a topic's refetch cause one more. */
export function createRefetchListeners(): LiveListeners {
  const refetchingTopics = new Set<string>();
  const changedAgainTopics = new Set<string>();

  async function refetchTopics(topics: string[]): Promise<void> {
    const idleTopics = topics.filter((topic) => !refetchingTopics.has(topic));
    for (const topic of topics) {
      (idleTopics.includes(topic) ? refetchingTopics : changedAgainTopics).add(topic);
    }
    if (idleTopics.length === 0) return;

    await refetchQueries(getResourceFilters(idleTopics));
    idleTopics.forEach((topic) => refetchingTopics.delete(topic));
    await refetchTopics(idleTopics.filter((topic) => changedAgainTopics.delete(topic)));
  }

  return {
    onReady: () => void refetchQueries({}),
    onChanged: (topics) => void refetchTopics(topics),
  };
}
