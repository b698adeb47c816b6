import type { EncryptionStatus, KeyNotices } from '@shn/core';
import { useLive } from '../core/hooks';

export function useEncryptionStatus(): EncryptionStatus | undefined {
  return useLive({
    key: ['encryption'],
    topics: ['encryption', 'sync', 'files', 'account'],
    read: (core) => core.encryption.status(),
  });
}

export function useKeyNotices(): KeyNotices | undefined {
  return useLive({
    key: ['key notices'],
    topics: ['encryption'],
    read: (core) => core.encryption.notices(),
  });
}

/** Whether what the server holds of the notes is encrypted. */
export function useIsEncrypted(): boolean {
  return (useEncryptionStatus()?.mode ?? 'off') !== 'off';
}
