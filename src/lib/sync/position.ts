import type { LocationService, PermissionState, Position } from '@/types/services';

export const POSITION_TIMEOUT_MS = 5000;

/** `disabled` is a phone whose location is switched off; `approximate` is a coarse grant. */
export type LocationAccess = PermissionState | 'disabled' | 'approximate';

export async function readLocationAccess(location: LocationService): Promise<LocationAccess> {
  if (!(await location.isEnabled())) return 'disabled';
  const permission = await location.getPermission();
  return permission === 'granted' && !(await location.isPrecise()) ? 'approximate' : permission;
}

/** Returns the position, or null when it is not permitted, not available or too late. */
export function readPosition(location: LocationService): Promise<Position | null> {
  const deadline = Date.now() + POSITION_TIMEOUT_MS;
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    readLocationAccess(location)
      .then((access) => (access === 'granted' ? location.getPosition() : null))
      .catch(() => null)
      .then((position) => {
        clearTimeout(timer);
        // Timers stop in the background, so a later position can arrive before the timeout.
        resolve(Date.now() <= deadline ? position : null);
      });
  });
}
