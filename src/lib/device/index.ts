import type { Services } from '@/types/services';

import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { openSocket } from './socket';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  return {
    server: { baseUrl: apiUrl },
    openSocket,
    tokenStorage,
    location,
    network,
    notifications,
    files,
    haptics,
    DateTimePicker,
  };
}
