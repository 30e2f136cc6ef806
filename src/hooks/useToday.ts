import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/utils/zonedTime';

import { useMe } from './useMe';

const POLL_INTERVAL_MS = 30_000;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns today's date in `timeZone` (default: the firm's), and renders again after midnight. */
export function useToday(timeZone?: string | null): string {
  const { firm } = useMe();
  return useSyncExternalStore(subscribeToTime, () => getToday(timeZone ?? firm.timeZone));
}
