import type { SharePayload } from 'expo-sharing';
import { phone } from './phone';

export function shareAsync(uri: string, options: { mimeType?: string }): Promise<void> {
  phone.shared.push({ uri, ...options });
  return Promise.resolve();
}

export const getSharedPayloads = (): SharePayload[] => phone.received;

export function getResolvedSharedPayloadsAsync(): Promise<SharePayload[]> {
  for (const { shareType, value } of phone.received)
    if (shareType === 'url') phone.calls.push(value);
  return Promise.resolve(
    phone.received.map((payload) => ({ ...payload, contentUri: payload.value })),
  );
}

export function clearSharedPayloads(): void {
  phone.received = [];
}
