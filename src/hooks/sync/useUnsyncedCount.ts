import { useUnsyncedGroups } from './useQueueItems';

/** How many shifts and entries are pending or need attention. */
export function useUnsyncedCount(): number {
  const { pending, refused } = useUnsyncedGroups();
  return pending.length + refused.length;
}
