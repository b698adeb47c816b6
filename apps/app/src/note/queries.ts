import { hasCode, type Core, type NoteDetails, type NoteText } from '@shn/core';
import { useLive } from '../core/hooks';

/** Null if this device has no such note. */
export function useNoteDetails(id: string): NoteDetails | null | undefined {
  return useLive(
    {
      key: ['note', id],
      topics: ['note', 'filing', 'notebook', 'tag', 'sync', 'files', 'account'],
      read: async (core) => (await core.notes.describe([id]))[0] ?? null,
    },
    { keepPrevious: true },
  );
}

/** A note's stored text. Null if this device has no such note. */
export function useNoteText(id: string): NoteText | null | undefined {
  const read = ({ notes }: Core) =>
    notes.read(id).catch((error: unknown) => {
      if (hasCode(error, 'note-not-found')) return null;
      throw error;
    });
  return useLive({ key: ['text', id], topics: ['note'], read });
}
