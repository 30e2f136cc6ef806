import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { LocationService, Position } from '@/types/services';

const POSITION_TIMEOUT_MS = 15_000;

type Failure = 'denied' | 'blocked' | 'disabled' | 'unavailable';

type CurrentPosition = { locate(): void; isLocating: boolean; failure: Failure | undefined };

async function readPosition(location: LocationService): Promise<Position | Failure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await location.requestPermission();
    if (permission !== 'granted') return permission === 'blocked' ? 'blocked' : 'denied';
    if (!(await location.isEnabled())) return 'disabled';
    const timeout = new Promise<Failure>((resolve) => {
      timer = setTimeout(() => resolve('unavailable'), POSITION_TIMEOUT_MS);
    });
    return await Promise.race([location.getPosition(), timeout]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}

/** Reads the phone's position once per `locate`, and asks for the permission when needed. */
export function useCurrentPosition(onPosition: (position: Position) => void): CurrentPosition {
  const { location } = useServices();
  const { mutate, isPending, data } = useMutation({
    mutationFn: () => readPosition(location),
    onSuccess(result) {
      if (typeof result !== 'string') onPosition(result);
    },
  });
  return {
    locate: () => mutate(),
    isLocating: isPending,
    failure: typeof data === 'string' ? data : undefined,
  };
}
