import { invalidateResources, queryClient } from '@/lib/query/queryClient';

import type { LiveListeners } from './connection';

/**
 * Returns listeners that refetch what changed. A topic that changes again during its refetch waits
 * for it, since restarting the request each time would show nothing on a slow network.
 */
export function createRefetchListeners(): LiveListeners {
  const refetchingTopics = new Set<string>();
  const changedAgainTopics = new Set<string>();

  async function refetchTopics(topics: string[]): Promise<void> {
    const idleTopics = topics.filter((topic) => !refetchingTopics.has(topic));
    for (const topic of topics) {
      (idleTopics.includes(topic) ? refetchingTopics : changedAgainTopics).add(topic);
    }
    if (idleTopics.length === 0) return;

    await invalidateResources(...idleTopics);
    idleTopics.forEach((topic) => refetchingTopics.delete(topic));
    await refetchTopics(idleTopics.filter((topic) => changedAgainTopics.delete(topic)));
  }

  return {
    onReady: () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    onChanged: (topics) => void refetchTopics(topics),
  };
}
