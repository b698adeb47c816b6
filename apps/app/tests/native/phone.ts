import type { NotificationRequestInput } from 'expo-notifications';
import { temporaryFolder } from '../../../../tests/support/folders';

/** The state behind the stand-ins for native modules. It outlives the app, as a phone does. */
export const phone = {
  folder: temporaryFolder(),
  keychain: new Map<string, string>(),
  isConnected: true,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  /** Every address that the app has called. */
  calls: [] as string[],
  /** The paths that the next picker gives; with none, the user cancels. */
  picked: [] as string[],
  allowsCamera: true,
  allowsFiles: true,
  allowsNotifications: true,
  /** Those that are waiting for their time. */
  notifications: [] as NotificationRequestInput[],
  /** The files handed to the share sheet. */
  shared: [] as { uri: string; mimeType?: string }[],
};

export function resetPhone(): void {
  Object.assign(phone, {
    folder: temporaryFolder(),
    keychain: new Map(),
    isConnected: true,
    calls: [],
    picked: [],
    allowsCamera: true,
    allowsNotifications: true,
    notifications: [],
    allowsFiles: true,
    shared: [],
  });
}

export function setAirplaneMode(isOn: boolean): void {
  phone.isConnected = !isOn;
  for (const listener of phone.networkListeners) listener({ isConnected: !isOn });
}
