import type { SharePayload } from 'expo-sharing';
import { existsSync } from 'node:fs';
import { pathOf } from './documents';
import { phone } from './phone';
import { present } from './view-controllers';

// There is nothing here for resolving payloads, which calls a link's host and copies every file.

export const shareAsync = (uri: string, options: { mimeType?: string }): Promise<void> =>
  present(() => {
    if (!uri.startsWith('file:') || !existsSync(pathOf(uri)))
      return Promise.reject(new Error('Not allowed to read file under given URL'));
    phone.shared.push({ uri, ...options });
    return Promise.resolve();
  });

export const getSharedPayloads = (): SharePayload[] => phone.received;

export function clearSharedPayloads(): void {
  phone.received = [];
}
