import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import type { SharePayload } from 'expo-sharing';
import { temporaryFolder } from '../../../../tests/support/folders';

function newPhone() {
  return {
    folder: temporaryFolder(),
    cache: temporaryFolder(),
    keychain: new Map<string, string>(),
    isConnected: true,
    /** Every address that the app has called. */
    calls: [] as string[],
    /** The paths that the next picker gives; with none, the user cancels. */
    picked: [] as string[],
    /** The paths behind the `content:` addresses that Android has given out. */
    documents: [] as string[],
    /** The names of those that the app has copied. */
    copiedDocuments: [] as string[],
    /** One that streams from a cloud may not. */
    providerKnowsSizes: true,
    allowsCamera: true,
    allowsFiles: true,
    allowsNotifications: true,
    /** Android 14 starts with this off. */
    allowsExactAlarms: false,
    /** Those that the module lists as waiting for their time. */
    notifications: [] as NotificationRequestInput[],
    /** Those that the system will really fire, by identifier. */
    alarms: new Map<string, 'exact' | 'inexact'>(),
    /** Those that have fired, and are still on show. */
    presented: [] as NotificationRequestInput[],
    /** The last press on one, which the system repeats to an app that starts. */
    lastPress: null as NotificationResponse | null,
    /** The files handed to the share sheet, or straight to a viewer. */
    shared: [] as { uri: string; mimeType?: string; isViewed?: true }[],
    hasViewer: true,
    /** What another app has shared to this one. */
    received: [] as SharePayload[],
    /** On the menu of the app's icon. */
    shortcuts: [] as { id: string; title: string }[],
    backgroundTasks: new Set<string>(),
    locale: 'en-US',
    /** Whether the phone has one, and whether whoever holds it knows it. */
    passcode: 'known' as 'known' | 'unknown' | 'none',
    isHiddenFromSwitcher: false,
  };
}

/** The state behind the stand-ins for native modules. It outlives the app, as a phone does. */
export const phone = {
  ...newPhone(),
  networkListeners: new Set<(state: { type: string }) => void>(),
};

export function resetPhone(): void {
  Object.assign(phone, newPhone());
}

export function setAirplaneMode(isOn: boolean): void {
  phone.isConnected = !isOn;
  for (const listener of phone.networkListeners) listener({ type: isOn ? 'NONE' : 'WIFI' });
}
