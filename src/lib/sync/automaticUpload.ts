import { focusManager, onlineManager } from '@tanstack/react-query';

import { useQueueStore } from '@/store/queue';
import type { Unsubscribe } from '@/types/services';

import { uploadQueue } from './upload';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Doubles with each failure. The random part keeps a site's phones from retrying in step. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}

/** Uploads the queue now, on reconnect, on foreground, and with backoff after a failure. */
export function startAutomaticUpload(accountId: string): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const upload = (): void => void uploadQueue(accountId);

  const subscriptions = [
    onlineManager.subscribe((isOnline) => isOnline && upload()),
    focusManager.subscribe((isFocused) => isFocused && upload()),
    useQueueStore.subscribe(({ failure }, previous) => {
      if (failure === previous.failure) return;
      clearTimeout(retryTimer);
      if (failure) retryTimer = setTimeout(upload, getRetryDelayMs(failure.count));
    }),
  ];
  upload();

  return () => {
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
