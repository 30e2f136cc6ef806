import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import { isForbidden } from '@/lib/errors/ApiError';

export type QueryMeta = {
  /** Stores the query on the phone for offline use. */
  persist?: boolean;
  /** Other resources from which the server derives this query's data. */
  dependsOn?: string[];
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

const STALE_TIME_MS = 15_000;

/** A 403 means that the cached permissions may be out of date. */
function reloadPermissions(error: Error): void {
  if (isForbidden(error))
    void queryClient.invalidateQueries({ queryKey: ['me'] }, { cancelRefetch: false });
}

// networkMode `always`: nothing pauses while offline. A request fails at once with an `offline`
// ApiError, so that a decision is never sent later without the user.
export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, { queryKey }) {
      if (queryKey[0] !== 'me') reloadPermissions(error);
    },
  }),
  mutationCache: new MutationCache({ onError: reloadPermissions }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      // A garbage-collected query would also leave the persisted cache.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Matches every query that is of `resources` or depends on one. */
export function getResourceFilters(resources: string[]): QueryFilters {
  return {
    predicate: ({ queryKey, meta }) =>
      resources.some((resource) => resource === queryKey[0] || meta?.dependsOn?.includes(resource)),
  };
}

/** Marks stale the queries of `resources`, and refetches those on screen. */
export function invalidateResources(...resources: string[]): Promise<void> {
  return queryClient.invalidateQueries(getResourceFilters(resources));
}

export function refetchStaleQueries(): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}
