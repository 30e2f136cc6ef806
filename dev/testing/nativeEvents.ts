import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, type AppStateStatus } from 'react-native';

type MockedEmitter = typeof AppState | typeof Linking;

/** Calls the listeners that were added to a module of React Native's Jest preset. */
async function emitEvent(emitter: MockedEmitter, eventName: string, event: unknown): Promise<void> {
  const { calls } = (emitter.addEventListener as jest.Mock).mock;
  const listeners = calls.filter(([name]) => name === eventName).map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(event)));
}

export function setAppState(state: AppStateStatus): Promise<void> {
  return emitEvent(AppState, 'change', state);
}

/** Opens a deep link, given without its scheme, in the running app. */
export function openLink(path: string): Promise<void> {
  return emitEvent(Linking, 'url', { url: `sitehour://${path}` });
}

/** Reaches `BackHandler` on Android only. An open `Modal` receives `requestClose` in its place. */
export async function pressBackButton(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
