import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { parseIds } from '../database/schema';
import { transact } from '../database/transaction';
import { listOwnShutNotes } from '../tables/items';
import { unshutNotes } from '../tables/shut-notes';
import { lockUsers } from '../tables/users';
import { updateFeeds } from './feeds';
import { endShares, shareIdsOf } from './members';

/** Opens those of these shut notes that are the caller's, and gives them to their members again. */
export async function reopenNotes(
  { db, changes }: Context,
  caller: Caller,
  noteIds: string[],
): Promise<void> {
  const { userId } = caller;
  const affectedUsers = await transact(db, async (tx) => {
    await lockUsers(tx, [userId]);
    const notes = await listOwnShutNotes(tx, userId, noteIds);
    await unshutNotes(tx, userId, noteIds);
    const opened = [];
    for (const note of notes) {
      // The owner's device still lists as editors some who were made readers. The server cannot
      // rewrite a signed roster, so it ends their shares.
      const demoted = shareIdsOf(note, 'edit').filter((id) =>
        parseIds(note.demoted_ids).includes(id),
      );
      opened.push(await endShares(tx, note, demoted));
    }
    return updateFeeds(tx, opened, { refills: true });
  });
  changes.announceChange(affectedUsers, caller);
}
