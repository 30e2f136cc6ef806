import AsyncStorage from '@react-native-async-storage/async-storage';

import type { QueueItem } from '@/types/sync';

/** A new version converts the items of every earlier one in `readQueue`. */
const QUEUE_VERSION = 1;

type StoredQueue = { version: number; items: QueueItem[] };

/** The queue has its own key, so that a full query cache cannot cause the loss of an item. */
function getStorageKey(accountId: string): string {
  return `sync-queue:${accountId}`;
}

/** Rejects for a queue that it cannot read, which is then never overwritten. */
export async function readQueue(accountId: string): Promise<QueueItem[]> {
  const json = await AsyncStorage.getItem(getStorageKey(accountId));
  if (json === null) return [];
  const { version, items }: StoredQueue = JSON.parse(json);
  if (version !== QUEUE_VERSION) {
    throw new Error(`The stored queue has version ${version}, expected ${QUEUE_VERSION}`);
  }
  // A position that had not arrived when the app stopped never will.
  return items.map((item) => (item.kind === 'clockEvent' ? { ...item, isLocating: false } : item));
}

export function writeQueue(accountId: string, items: QueueItem[]): Promise<void> {
  const key = getStorageKey(accountId);
  if (items.length === 0) return AsyncStorage.removeItem(key);
  const queue: StoredQueue = { version: QUEUE_VERSION, items };
  return AsyncStorage.setItem(key, JSON.stringify(queue));
}
