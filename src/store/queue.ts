import { create } from 'zustand';

import { readQueue, writeQueue } from '@/lib/sync/storage';
import type { QueueItem } from '@/types/sync';
import { isUnsynced } from '@/utils/queueItems';

import { useSessionStore } from './session';

type QueueState = {
  /** The signed-in employee, whose queue this is. */
  accountId: string | null;
  status: 'loading' | 'loaded' | 'unreadable';
  /** Always what the phone's disk holds. */
  items: QueueItem[];
  /** The upload in progress. */
  upload: Promise<void> | null;
  /** Why the last upload stopped early, and how many did so in a row. */
  failure: { error: unknown; count: number } | null;
};

export const useQueueStore = create<QueueState>(() => ({
  accountId: null,
  status: 'loading',
  items: [],
  upload: null,
  failure: null,
}));

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that none overwrites another's change. */
function runExclusively(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function setAccountState(accountId: string, state: Partial<QueueState>): void {
  if (useQueueStore.getState().accountId === accountId) useQueueStore.setState(state);
}

/** Resolves once every change made so far is on disk and in the store. */
export async function waitForQueue(): Promise<void> {
  await lastOperation;
}

/** Stores the result of `update`, and only then shows it. A failed write changes nothing. */
export function updateQueue(
  accountId: string,
  update: (items: QueueItem[]) => QueueItem[],
): Promise<void> {
  return runExclusively(async () => {
    const state = useQueueStore.getState();
    const isInMemory = state.accountId === accountId && state.status === 'loaded';
    const items = update(isInMemory ? state.items : await readQueue(accountId));
    await writeQueue(accountId, items);
    setAccountState(accountId, { status: 'loaded', items });
  });
}

export function loadQueue(accountId: string): Promise<void> {
  return runExclusively(() =>
    readQueue(accountId).then(
      (items) => setAccountState(accountId, { status: 'loaded', items }),
      () => setAccountState(accountId, { status: 'unreadable' }),
    ),
  );
}

function openQueue(accountId: string | null): void {
  const previousId = useQueueStore.getState().accountId;
  if (previousId !== accountId) {
    useQueueStore.setState({ ...useQueueStore.getInitialState(), accountId });
    // Uploaded items are cache, which a sign-out clears. After a failure they expire by age.
    if (previousId) updateQueue(previousId, (items) => items.filter(isUnsynced)).catch(() => {});
  }
  useQueueStore.setState({ upload: null, failure: null });
  if (accountId) void loadQueue(accountId);
}

openQueue(useSessionStore.getState().me?.id ?? null);
useSessionStore.subscribe(({ me }, previous) => {
  if (me !== previous.me) openQueue(me?.id ?? null);
});
