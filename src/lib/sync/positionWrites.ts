// A clock event is stored at the tap, and its position by a second write. The upload awaits that.

const pendingWrites = new Set<Promise<unknown>>();

/** A failure of `write` is ignored: its events are then uploaded without a position. */
export function trackPositionWrite(write: Promise<void>): void {
  const settled: Promise<unknown> = write
    .catch(() => undefined)
    .then(() => pendingWrites.delete(settled));
  pendingWrites.add(settled);
}

export async function waitForPositionWrites(): Promise<void> {
  while (pendingWrites.size > 0) await Promise.all(pendingWrites);
}
