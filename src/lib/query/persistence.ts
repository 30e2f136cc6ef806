import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState, Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { isRefusal } from '@/lib/errors/ApiError';

import { queryClient } from './queryClient';

const STORAGE_KEY = 'query-cache';

/** Increase it when the data of a persisted query changes shape incompatibly. */
const CACHE_VERSION = 1;

// Android reads at most 2 MB from one key. A character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 600_000;

type StoredQuery = DehydratedState['queries'][number];

/** Returns the most recently fetched queries that fit the size limit, without fetch errors. */
function selectQueriesToStore(queries: StoredQuery[]): StoredQuery[] {
  const selectedQueries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += queryLength;
    selectedQueries.push({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        // However recent, it misses the live updates sent while the app is closed.
        isInvalidated: true,
      },
    });
  }
  return selectedQueries;
}

const persister: Persister = {
  persistClient(client) {
    const clientState = {
      mutations: [],
      queries: selectQueriesToStore(client.clientState.queries),
    };
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...client, clientState }));
  },
  async restoreClient() {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json ? JSON.parse(json) : undefined;
  },
  removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};

/** A query keeps its data after a failed refetch, unless the server refused it. */
function shouldPersist(query: Query): boolean {
  return (
    query.meta?.persist === true && query.state.data !== undefined && !isRefusal(query.state.error)
  );
}

/** Names the account that owns the cache; a cache stored under another buster is discarded. */
let buster: string | null = null;

/** Writes the persisted queries now. Failure is ignored: the server has the same data. */
export async function saveQueryCache(): Promise<void> {
  if (buster === null) return;
  await persistQueryClientSave({
    queryClient,
    persister,
    buster,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersist },
  }).catch(() => undefined);
}

function changesStoredData(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  const { action } = event;
  return action.type === 'success' || (action.type === 'error' && isRefusal(action.error));
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.query.meta?.persist && changesStoredData(event)) void saveQueryCache();
});

/** Loads the stored queries of `accountId`, however old, and stores changes from then on. */
export async function openQueryCache(accountId: string): Promise<void> {
  const accountBuster = `${CACHE_VERSION}:${accountId}`;
  if (buster === accountBuster) return;
  buster = accountBuster;
  // An unreadable cache is removed by the library, and the app starts without it.
  await persistQueryClientRestore({ queryClient, persister, buster, maxAge: Infinity }).catch(
    () => undefined,
  );
}

/** Empties the cache in memory and leaves the stored one unchanged. */
export function closeQueryCache(): void {
  buster = null;
  queryClient.clear();
}

export async function clearQueryCache(): Promise<void> {
  closeQueryCache();
  await persister.removeClient();
}
