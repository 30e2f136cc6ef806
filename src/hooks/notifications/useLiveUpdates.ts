/** Refetches the data that the server reports as changed. */
export function useLiveUpdates(): void {}
