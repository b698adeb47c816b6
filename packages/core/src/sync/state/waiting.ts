import type { Refusal } from '@shn/protocol';
import { CoreError } from '../../model';
import { among, anyOf, sql, type Queries } from '../../store';
import { HELD_ITEMS, PENDING_ITEMS, REFUSALS } from '../../store/outbox';
import { loadAccess, QUARANTINED_ITEMS, SPACES_TO_REISSUE, withContents } from '../../trust';
import { WITHHELD_NOTES } from './kept-notes';
import { NOTES_WITH_LINKS_TO_END } from './public-links';
import { AWAITING_OWNERS } from './shut-notes';

/**
 * Pending items that must not be sent yet: one whose version on the server cannot be read, so as not
 * to overwrite that, and a note that would reach someone who is not to have it.
 */
export const WAITING_ITEMS = anyOf(
  withContents(anyOf(QUARANTINED_ITEMS, SPACES_TO_REISSUE)),
  AWAITING_OWNERS,
  WITHHELD_NOTES,
  NOTES_WITH_LINKS_TO_END,
);

/** Pending items that wait for the user to decide something. */
export const UNDECIDED_ITEMS = anyOf(HELD_ITEMS, among(WITHHELD_NOTES, PENDING_ITEMS));

/** Throws if the note may not be sent until the user has decided something. */
export async function refuseIfWaiting(db: Queries, noteId: string): Promise<void> {
  if (await db.has(QUARANTINED_ITEMS, noteId)) throw new CoreError('note-quarantined');
  if (await db.has(UNDECIDED_ITEMS, noteId)) throw new CoreError('note-undecided');
}

/** Throws whatever keeps the server from holding this device's version of a note, or its shared notebook. */
export async function refuseIfStuck(db: Queries, noteId: string): Promise<void> {
  const spaceId = (await loadAccess(db, noteId))?.spaceId ?? noteId;
  for (const id of new Set([noteId, spaceId])) {
    await refuseIfWaiting(db, id);
    const [problem] = await db.column<Refusal>(
      sql`SELECT problem FROM ${REFUSALS} WHERE id = ${id}`,
    );
    if (problem) throw new CoreError(problem);
  }
}
