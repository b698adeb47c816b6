import type { Owner, SetAsideNotes } from '@shn/core';
import { useLive } from '../core/hooks';

/** Whose the notes on this device are. Null if they have never been in an account. */
export function useOwner(): Owner | null | undefined {
  return useLive({ key: ['owner'], topics: ['account'], read: (core) => core.account.owner() });
}

export function useSetAsideNotes(): SetAsideNotes[] | undefined {
  return useLive({
    key: ['set-aside notes'],
    topics: ['account'],
    read: (core) => core.account.listSetAside(),
  });
}
