/** Uploads the queue while an employee is signed in. */
export function useQueueSync(): void {}
