import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** `denied` can be asked again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Tokens = { accessToken: string; refreshToken: string };

export type TokenStorage = {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
};

export type Position = { latitude: number; longitude: number; mocked: boolean };

export type LocationService = {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** False when location is switched off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** False when the user granted only an approximate location, which `getPosition` rejects. */
  isPrecise(): Promise<boolean>;
  /** Never prompts and has no timeout of its own. Rejects when no precise position is available. */
  getPosition(): Promise<Position>;
  openSettings(): Promise<void>;
};

/** Reports the link only, and can be stale: a hint, never a reason to skip a sync. */
export type NetworkService = {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

/** `appId` is the iOS bundle identifier or the Android package name. */
export type DeviceToken = { platform: 'ios' | 'android'; token: string; appId: string };
export type NotificationData = Record<string, unknown>;
export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  at: Date;
  data?: NotificationData;
};

export type NotificationService = {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** The native APNs or FCM token; null where the build or device has no push transport. */
  getDeviceToken(): Promise<DeviceToken | null>;
  /** Also reports, once, the tap that started the app. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
  /** Replaces a scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes shown and scheduled notifications and gives up the device token. Never rejects. */
  reset(): Promise<void>;
  openSettings(): Promise<void>;
};

export type PickedFile = { uri: string; name: string; mimeType: string; size: number };
export type DownloadedFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type FileService = {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes?: string[]): Promise<PickedFile | null>;
  /** Opens the photo library. Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedFile | null>;
  /** Prompts only while the permission is `undetermined` or `denied`. */
  requestCameraPermission(): Promise<PermissionState>;
  /** Opens the camera, which must be permitted. Resolves to null when the user cancels. */
  takePhoto(): Promise<PickedFile | null>;
  openSettings(): Promise<void>;
  /** Returns a multipart body that has `file` as its part `fieldName` (default `file`). */
  createFormData(file: PickedFile, fieldName?: string): Promise<FormData>;
  share(file: DownloadedFile): Promise<void>;
};

export type HapticsService = {
  tick(): void;
};

/** Values are `2027-01-14` in date mode and `08:00` in time mode. Mounted while open. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
};

export type SocketListeners = {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open. */
  onClose(code: number): void;
};
export type Socket = { send(text: string): void; close(): void };

export type ServerConnection = {
  baseUrl: string;
  /** The HTTP transport; axios's own when absent. */
  adapter?: AxiosAdapter;
};

export type Services = {
  server: ServerConnection;
  /** Opens a WebSocket to a `ws:` or `wss:` URL. */
  openSocket(url: string, listeners: SocketListeners): Socket;
  tokenStorage: TokenStorage;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  files: FileService;
  haptics: HapticsService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
