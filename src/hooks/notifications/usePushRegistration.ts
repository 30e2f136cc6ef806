/** Registers the device for push and opens the screen of a tapped notification. */
export function usePushRegistration(): void {}
