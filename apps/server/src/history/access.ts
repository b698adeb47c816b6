import type { VersionAudience } from '@shn/protocol';
import type { Db } from '../database/schema';
import { membersOf, rosterOf } from '../shares/members';
import { findAccess } from '../tables/items';
import type { NoteKey } from '../tables/versions';

/** What one user may do with one note's history. */
export interface HistoryAccess extends NoteKey {
  mayWrite: boolean;
  /** The space's present key. Someone who has been removed may hold any other. */
  epoch: string | undefined;
  /** Whether versions with this audience are theirs to see. */
  includes: (audience: VersionAudience | undefined) => boolean;
}

/**
 * The owner has every version. A member has those that name their share of the space which the note is
 * in now. Each invitation makes a new share, so no version from before it can name that.
 */
export async function findHistoryAccess(
  db: Db,
  userId: string,
  noteId: string,
): Promise<HistoryAccess | undefined> {
  const note = await findAccess(db, userId, noteId);
  const space = note?.space_id ? await findAccess(db, userId, note.space_id) : note;
  if (!note || !space) return undefined;
  const shareId = membersOf(space).find((member) => member.userId === userId)?.shareId ?? '';
  return {
    owner_id: note.owner_id,
    item_id: noteId,
    mayWrite: note.role !== 'read',
    epoch: rosterOf(space)?.seal?.epoch,
    includes: (audience) =>
      note.role === 'owner' ||
      (audience?.spaceId === space.id && audience.shareIds.includes(shareId)),
  };
}
