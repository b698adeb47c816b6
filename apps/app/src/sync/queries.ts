import type { StuckFile, SyncStanding } from '@shn/core';
import { useSyncExternalStore } from 'react';
import { useLive, useSession } from '../core/hooks';

export function useSyncStanding(): SyncStanding | undefined {
  return useLive({
    key: ['sync'],
    topics: ['sync', 'files', 'encryption', 'account'],
    read: (core) => core.sync.standing(),
  });
}

export function useStuckFiles(): StuckFile[] {
  return (
    useLive({
      key: ['stuck files'],
      topics: ['files', 'note', 'account'],
      read: (core) => core.attachments.listProblems(),
    }) ?? []
  );
}

/** Whether an editor holds text that the database, and so each query, has yet to hear of. */
export function useHasUnsavedText(): boolean {
  const { hasUnsaved } = useSession().drafts;
  return useSyncExternalStore(hasUnsaved.subscribe, hasUnsaved.get);
}
