import { hasCode, type NoteSharing } from '@shn/core';
import type { TFunction } from 'i18next';
import { useLive } from '../core/hooks';
import { describeError } from '../i18n/describe-error';

export function useSharing(id: string): NoteSharing | undefined {
  return useLive({
    key: ['sharing', id],
    topics: ['note', 'notebook', 'sync'],
    read: (core) => core.sharing.describe(id),
  });
}

/** Unlike a note, a share is not kept for later while the device is offline. */
export function describeSharingError(t: TFunction, error: unknown): string {
  return hasCode(error, 'offline') ? t('sharing.offline') : describeError(t, error);
}
