import { randomUUID } from 'expo-crypto';

/** Returns a random UUID for a row or mutation that is created on the device. */
export function createId(): string {
  return randomUUID();
}
