import { randomUUID } from 'expo-crypto';

/**
 * Returns a UUID for a row or mutation that is created on the device. It has version 7, which
 * starts with the time, so that the server's inserts share a few index pages.
 */
export function createId(): string {
  const timestamp = Date.now().toString(16).padStart(12, '0');
  const randomPart = randomUUID().slice('00000000-0000-4'.length);
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomPart}`;
}
