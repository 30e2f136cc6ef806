import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `select(Date.now())`, polled every `intervalMs`, and renders again only when that value
 * changes. A null interval pauses the polling.
 */
export function useCurrentTime<Value extends string | number | boolean>(
  select: (now: number) => Value,
  intervalMs: number | null,
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = intervalMs === null ? undefined : setInterval(onChange, intervalMs);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(Date.now()));
}
