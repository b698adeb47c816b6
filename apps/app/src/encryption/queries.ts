import type { EncryptionStatus } from '@shn/core';
import { useLive } from '../core/hooks';

export function useEncryptionStatus(): EncryptionStatus | undefined {
  return useLive({
    key: ['encryption'],
    topics: ['encryption', 'sync', 'files', 'account'],
    read: (core) => core.encryption.status(),
  });
}
