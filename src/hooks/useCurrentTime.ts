import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `select(Date.now())`, polled every `intervalMs` and on foreground, and renders again only
 * when that value changes. A null interval pauses the polling.
 */
export function useCurrentTime<Value extends string | number | boolean>(
  select: (now: number) => Value,
  intervalMs: number | null,
): Value {
  // eslint-disable-next-line react-hooks/purity -- useSyncExternalStore needs two equal readings
  const value = select(Date.now());
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const renderIfChanged = useEffectEvent(() => {
    if (select(Date.now()) !== value) forceRender();
  });

  useEffect(() => {
    const timer =
      intervalMs === null ? undefined : setInterval(() => renderIfChanged(), intervalMs);
    const subscription = AppState.addEventListener('change', () => renderIfChanged());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return value;
}
