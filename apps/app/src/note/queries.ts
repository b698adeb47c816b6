import type { NoteDetails } from '@shn/core';
import { useLive } from '../core/hooks';

/** Null if this device has no such note. */
export function useNoteDetails(id: string): NoteDetails | null | undefined {
  return useLive(
    {
      key: ['note', id],
      topics: ['note', 'filing', 'notebook', 'tag', 'sync', 'account'],
      read: async (core) => (await core.notes.describe([id]))[0] ?? null,
    },
    { keepPrevious: true },
  );
}
