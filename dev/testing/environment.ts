import { onlineManager } from '@tanstack/react-query';

import { removeStoredProfile, storeProfile } from '@/lib/session/storedProfile';
import { startApp } from '@/lib/startApp';
import type { Me } from '@/store/session';
import { useSettingsStore } from '@/store/settings';
import type { Services } from '@/types/services';

import { createDevice, type TestDevice } from './device';
import { buildMe } from './fixtures';
import { createServer, type TestServer } from './server';

export type EnvironmentOptions = {
  /** Who is signed in: an employee by default, nobody if null. */
  me?: Me | null;
  server?: TestServer;
  device?: TestDevice;
};

export type Environment = { server: TestServer; device: TestDevice; services: Services };

/** Prepares the phone's storage as an earlier sign-in would have left it. */
export async function createEnvironment({
  me = buildMe(),
  server = createServer(),
  device = createDevice(),
}: EnvironmentOptions = {}): Promise<Environment> {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  onlineManager.setOnline(device.isOnline);
  if (me) {
    server.me = me;
    device.tokens = server.issueTokens();
    await storeProfile({ status: 'signedIn', me });
  } else {
    await removeStoredProfile();
  }
  return { server, device, services: device.createServices(server) };
}

/** Starts the session and the API client without rendering, for tests of stores and of `lib`. */
export async function startTestSession(options?: EnvironmentOptions): Promise<Environment> {
  const environment = await createEnvironment(options);
  await startApp(environment.services);
  return environment;
}
