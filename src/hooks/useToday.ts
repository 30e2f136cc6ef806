import { getDateInZone } from '@/utils/zonedTime';

import { useCurrentTime } from './useCurrentTime';
import { useMe } from './useMe';

const POLL_INTERVAL_MS = 30_000;

/** Returns today's date in `timeZone` (default: the firm's), and renders again after midnight. */
export function useToday(timeZone?: string | null): string {
  const { firm } = useMe();
  return useCurrentTime((now) => getDateInZone(now, timeZone ?? firm.timeZone), POLL_INTERVAL_MS);
}
