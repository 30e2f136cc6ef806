import { configureTransport } from '@/lib/api/transport';
import { restoreSession } from '@/lib/session';
import { useSettingsStore } from '@/store/settings';
import type { Services } from '@/types/services';

/** Reads what the first screen needs from the phone's storage. It awaits no request. */
export async function startApp({ server, tokenStorage }: Services): Promise<void> {
  configureTransport(server);
  await Promise.all([useSettingsStore.persist.rehydrate(), restoreSession(tokenStorage)]);
}
