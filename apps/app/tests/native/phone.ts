import { temporaryFolder } from '../../../../tests/support/folders';

/** The state behind the stand-ins for native modules. It outlives the app, as a phone does. */
export const phone = {
  folder: temporaryFolder(),
  keychain: new Map<string, string>(),
  isConnected: true,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  /** Every address that the app has called. */
  calls: [] as string[],
};

export function resetPhone(): void {
  Object.assign(phone, {
    folder: temporaryFolder(),
    keychain: new Map(),
    isConnected: true,
    calls: [],
  });
}

export function setAirplaneMode(isOn: boolean): void {
  phone.isConnected = !isOn;
  for (const listener of phone.networkListeners) listener({ isConnected: !isOn });
}
