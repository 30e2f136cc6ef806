import { openSocket } from '@/lib/device/socket';
import type { Services } from '@/types/services';

import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { tokenStorage } from './tokenStorage';

const { protocol, hostname, port } = window.location;

export const previewServices: Services = {
  // The development server listens on the port before the preview's.
  server: { baseUrl: `${protocol}//${hostname}:${Number(port) - 1}` },
  openSocket,
  tokenStorage,
  location,
  network,
  notifications,
  files,
  haptics: { tick: () => undefined },
  DateTimePicker,
};
