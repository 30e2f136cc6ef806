import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isForbidden } from '@/lib/errors/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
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

/** Marks every query of each resource stale, and refetches those on screen. */
export async function invalidateResources(...resources: string[]): Promise<void> {
  await Promise.all(
    resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
  );
}

export function refetchStaleQueries(): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}
