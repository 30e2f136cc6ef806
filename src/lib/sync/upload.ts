import { invalidateResources, queryClient } from '@/lib/query/queryClient';
import { updateQueue, useQueueStore, waitForQueue } from '@/store/queue';
import type { Change, Delivery, QueueItem } from '@/types/sync';
import {
  isEntryChange,
  isPending,
  isShiftChange,
  pruneUploaded,
  removeRefused,
} from '@/utils/queueItems';

import { waitForPositions } from './position';
import { selectBatch, sendBatch, type Outcomes } from './requests';

/** Changes that reach the server in their order, and the resources that they change. */
type Channel = {
  includes(change: Change): boolean;
  resources: string[];
  waitUntilReady?(): Promise<void>;
};

const CHANNELS: Channel[] = [
  {
    includes: isShiftChange,
    resources: ['shifts', 'time-reports'],
    waitUntilReady: waitForPositions,
  },
  { includes: isEntryChange, resources: ['time-entries', 'time-reports'] },
];

function applyOutcomes(items: QueueItem[], outcomes: Outcomes, now: number): QueueItem[] {
  let decidedItems: QueueItem[] = [];
  for (const item of items) {
    const code = isPending(item) ? outcomes.get(item.id) : undefined;
    if (code === undefined) {
      decidedItems.push(item);
      continue;
    }
    // The user has deleted the entry, so its earlier refused changes need no attention.
    if (!code && item.kind === 'entryDelete') {
      decidedItems = removeRefused(decidedItems, item.entry.id);
    }
    const delivery: Delivery = code
      ? { status: 'refused', code }
      : { status: 'uploaded', uploadedAt: now };
    decidedItems.push({ ...item, delivery });
  }
  return pruneUploaded(decidedItems, now);
}

function listPendingItems(accountId: string): QueueItem[] {
  const state = useQueueStore.getState();
  return state.accountId === accountId ? state.items.filter(isPending) : [];
}

async function uploadChannel(accountId: string, channel: Channel): Promise<void> {
  let hasChangedServer = false;
  try {
    for (;;) {
      await waitForQueue();
      await channel.waitUntilReady?.();
      const batch = selectBatch(listPendingItems(accountId).filter(channel.includes));
      if (batch.length === 0) return;
      const outcomes = await sendBatch(accountId, batch);
      hasChangedServer = true;
      // A fetch in flight can lack the batch, and would still count as newer than its upload.
      await queryClient.cancelQueries({
        predicate: ({ queryKey }) => channel.resources.includes(String(queryKey[0])),
      });
      await updateQueue(accountId, (items) => applyOutcomes(items, outcomes, Date.now()));
    }
  } finally {
    if (hasChangedServer) void invalidateResources(...channel.resources);
  }
}

/** Returns the failure of either channel. A failure of one does not stop the other. */
async function uploadChannels(accountId: string): Promise<PromiseRejectedResult | undefined> {
  const results = await Promise.allSettled(
    CHANNELS.map((channel) => uploadChannel(accountId, channel)),
  );
  return results.find((result) => result.status === 'rejected');
}

/**
 * Uploads the account's pending items, after the upload in progress if there is one. It never
 * rejects: what could not be sent stays pending, and the store's `failure` says why.
 */
export async function uploadQueue(accountId: string): Promise<void> {
  await useQueueStore.getState().upload;
  await waitForQueue();
  // Another caller that waited has already started the next upload.
  const { upload: nextUpload } = useQueueStore.getState();
  if (nextUpload) return nextUpload;
  if (listPendingItems(accountId).length === 0) return;

  const upload: Promise<void> = uploadChannels(accountId).then((rejection) => {
    const state = useQueueStore.getState();
    if (state.upload !== upload) return;
    const count = (state.failure?.count ?? 0) + 1;
    const failure = rejection ? { error: rejection.reason, count } : null;
    useQueueStore.setState({ upload: null, failure });
  });
  useQueueStore.setState({ upload });
  return upload;
}
