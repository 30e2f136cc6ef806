import type { LocationService, PermissionState, Position } from '@/types/services';

const PERMISSION_STATES = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'undetermined',
} as const;

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATES[state];
}

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(({ coords: { latitude, longitude } }) => {
      resolve({ latitude, longitude, mocked: false });
    }, reject);
  });
}

export const location: LocationService = {
  getPermission,
  getPosition,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    await getPosition().catch(() => undefined);
    return (await getPermission()) === 'granted' ? 'granted' : 'denied';
  },
  isEnabled: async () => true,
  isPrecise: async () => true,
  openSettings: async () => console.info('A phone would open the system settings.'),
};
