import type { EncryptionStatus } from '@shn/core';
import { useLive } from '../core/hooks';

export function useEncryptionStatus(): EncryptionStatus | undefined {
  return useLive({
    key: ['encryption'],
    topics: ['encryption', 'sync', 'files', 'account'],
    read: (core) => core.encryption.status(),
  });
}

/** Whether what the server holds of the notes is encrypted. */
export function useIsEncrypted(): boolean {
  return (useEncryptionStatus()?.mode ?? 'off') !== 'off';
}
