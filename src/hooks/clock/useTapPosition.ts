import { useState } from 'react';

import { useServices } from '@/context/services';
import { readLocationAccess, readPosition } from '@/lib/sync/position';
import type { Position } from '@/types/services';

type TapPosition = {
  readTapPosition(): Promise<Position | null>;
  /** The last read gave no position although location access was granted. */
  hasPositionFailed: boolean;
};

export function useTapPosition(): TapPosition {
  const { location } = useServices();
  const [hasPositionFailed, setHasPositionFailed] = useState(false);

  async function readTapPosition(): Promise<Position | null> {
    const position = await readPosition(location);
    // Not awaited: only the position is covered by a timeout.
    readLocationAccess(location).then(
      (access) => setHasPositionFailed(!position && access === 'granted'),
      () => setHasPositionFailed(!position),
    );
    return position;
  }

  return { readTapPosition, hasPositionFailed };
}
