import { useEffect } from 'react';

import { useMe } from '@/hooks/useMe';
import { startAutomaticUpload } from '@/lib/sync/automaticUpload';

/** Uploads the queue while an employee is signed in. */
export function useQueueSync(): void {
  const me = useMe();
  // A changed profile reopens the queue, which resets its backoff.
  useEffect(() => startAutomaticUpload(me.id), [me]);
}
