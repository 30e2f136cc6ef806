import type {
  DeviceToken,
  DownloadedFile,
  LocalNotification,
  NotificationData,
  PermissionState,
  PickedFile,
  Position,
  Services,
  SocketListeners,
  Tokens,
} from '@/types/services';

import { DateTimePicker } from './DateTimePicker';
import { throwNetworkError } from './replies';
import type { TestServer } from './server';

/** The test plays the server's side by calling the listeners. */
export type TestSocket = SocketListeners & { url: string; sent: string[]; isClosed: boolean };

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A phone whose state a test sets and reads through public fields. */
export class TestDevice {
  tokens: Tokens | null = null;
  /** While false, every request fails before it reaches the server. */
  isOnline = true;
  /** What the user answers to the next permission prompt. */
  promptAnswer: PermissionState = 'granted';
  locationPermission: PermissionState = 'granted';
  isLocationEnabled = true;
  isLocationPrecise = true;
  /** A promise simulates a slow fix. */
  position: Position | Promise<Position> = { latitude: 52.52, longitude: 13.405, mocked: false };
  notificationPermission: PermissionState = 'undetermined';
  deviceToken: DeviceToken | null = {
    platform: 'ios',
    token: 'device-token',
    appId: 'com.example',
  };
  /** The notification whose tap started the app. */
  launchNotification: NotificationData | null = null;
  /** What a picker or the camera returns; null is a cancelled picker. */
  pickedFile: PickedFile | null = null;

  readonly scheduledNotifications = new Map<string, LocalNotification>();
  readonly sharedFiles: DownloadedFile[] = [];
  readonly sockets: TestSocket[] = [];
  hapticTickCount = 0;
  notificationResetCount = 0;
  openedSettingsCount = 0;

  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private readonly tapListeners = new Set<(data: NotificationData) => void>();

  /** Wrap it in `act` while a screen is rendered. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener(isOnline));
  }

  tapNotification(data: NotificationData): void {
    this.tapListeners.forEach((listener) => listener(data));
  }

  createServices(server: TestServer): Services {
    const openSettings = async (): Promise<void> => void (this.openedSettingsCount += 1);
    return {
      server: {
        baseUrl: 'http://127.0.0.1',
        adapter: async (config) => (this.isOnline ? server.handle(config) : throwNetworkError()),
      },
      openSocket: (url, listeners) => {
        const socket: TestSocket = { ...listeners, url, sent: [], isClosed: false };
        this.sockets.push(socket);
        return { send: (text) => socket.sent.push(text), close: () => (socket.isClosed = true) };
      },
      tokenStorage: {
        load: async () => this.tokens,
        save: async (tokens) => void (this.tokens = tokens),
        clear: async () => void (this.tokens = null),
      },
      network: {
        isOnline: async () => this.isOnline,
        subscribe: (listener) => subscribe(this.networkListeners, listener),
      },
      location: {
        getPermission: async () => this.locationPermission,
        requestPermission: async () => (this.locationPermission = this.promptAnswer),
        isEnabled: async () => this.isLocationEnabled,
        isPrecise: async () => this.isLocationPrecise,
        getPosition: async () => {
          if (!this.isLocationPrecise) throw new Error('Location is approximate');
          if (this.locationPermission === 'granted' && this.isLocationEnabled) return this.position;
          throw new Error('Location is denied or switched off');
        },
        openSettings,
      },
      notifications: {
        getPermission: async () => this.notificationPermission,
        requestPermission: async () => (this.notificationPermission = this.promptAnswer),
        getDeviceToken: async () => this.deviceToken,
        subscribeToTaps: (listener) => {
          if (this.launchNotification) listener(this.launchNotification);
          this.launchNotification = null;
          return subscribe(this.tapListeners, listener);
        },
        schedule: async (notification) =>
          void this.scheduledNotifications.set(notification.id, notification),
        cancel: async (id) => void this.scheduledNotifications.delete(id),
        reset: async () => {
          this.scheduledNotifications.clear();
          this.notificationResetCount += 1;
        },
        openSettings,
      },
      files: {
        pickDocument: async () => this.pickedFile,
        pickPhoto: async () => this.pickedFile,
        requestCameraPermission: async () => this.promptAnswer,
        takePhoto: async () => this.pickedFile,
        openSettings,
        createFormData: async ({ name }, fieldName = 'file') => {
          const form = new FormData();
          form.append(fieldName, name);
          return form;
        },
        share: async (file) => void this.sharedFiles.push(file),
      },
      haptics: { tick: () => void (this.hapticTickCount += 1) },
      DateTimePicker,
    };
  }
}

export function createDevice(state: Partial<TestDevice> = {}): TestDevice {
  return Object.assign(new TestDevice(), state);
}
