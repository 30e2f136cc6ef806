import { invalidateResources, queryClient } from '@/lib/query/queryClient';
import { updateQueue, useQueueStore, waitForQueue } from '@/store/queue';
import type { Change, Delivery, QueueItem } from '@/types/sync';
import {
  isEntryChange,
  isPending,
  isRefused,
  isShiftChange,
  listWeekStarts,
  pruneUploaded,
  removeRefused,
} from '@/utils/queueItems';

import { waitForPositionWrites } from './positionWrites';
import { sendNextRequest, type Outcomes } from './requests';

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
    waitUntilReady: waitForPositionWrites,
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
      const [first, ...later] = listPendingItems(accountId).filter(channel.includes);
      if (!first) return;
      const outcomes = await sendNextRequest(accountId, first, later);
      hasChangedServer = true;
      // A fetch in flight can lack these changes, and would still count as newer than their upload.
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
    // The queue was reopened meanwhile, possibly for another account.
    if (state.upload !== upload) return;
    const count = (state.failure?.count ?? 0) + 1;
    const failure = rejection ? { error: rejection.reason, count } : null;
    useQueueStore.setState({ upload: null, failure });
  });
  useQueueStore.setState({ upload });
  return upload;
}

type WeekUploadResult = 'uploaded' | 'refused' | 'pending';

/** Uploads the queue and returns the worst delivery status among the week's items. */
export async function uploadWeek(accountId: string, weekStart: string): Promise<WeekUploadResult> {
  await uploadQueue(accountId);
  const { items } = useQueueStore.getState();
  const weekItems = items.filter((item) => listWeekStarts(item).includes(weekStart));
  if (weekItems.some(isRefused)) return 'refused';
  return weekItems.some(isPending) ? 'pending' : 'uploaded';
}
