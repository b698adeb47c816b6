import { randomUUID } from 'node:crypto';
import type { Context } from '../context/context';
import { transact } from '../database/transaction';
import { handOverLentFiles } from '../resources/lent-files';
import { updateFeeds } from '../shares/feeds';
import { rosterTopic } from '../shares/members';
import { leaveAll } from '../shares/user-shares';
import { listSharedNotes, updateItem } from '../tables/items';
import { reassignRevoked } from '../tables/memberships';
import { lockUsers } from '../tables/users';

/** Takes an account out of other people's notes. What it wrote and attached there stays. */
export async function leaveShares(context: Context, userId: string): Promise<void> {
  await leaveAll(context, { userId, sessionId: 'admin' });
  await handOverLentFiles(context);
}

/**
 * Takes all members off an account's own notes. A feed can only tell of an item that exists, so each
 * note is emptied and given an owner id that is nobody's, under which it outlives the account.
 */
export async function endOwnShares({ db, bus, changes }: Context, userId: string): Promise<void> {
  const { affectedUsers, shared } = await transact(db, async (tx) => {
    await lockUsers(tx, [userId]);
    const shared = await listSharedNotes(tx, userId);
    const nobodyLeft = { roster: JSON.stringify({ members: [] }), left_share_ids: null, bytes: 0 };
    const affectedUsers = await updateFeeds(
      tx,
      shared.map((note) => ({ ...note, ...nobodyLeft })),
    );

    const owner_id = randomUUID();
    const emptied = { deleted: 1, content: null, cipher_text: null, file_ids: null, roster: null };
    for (const note of shared) await updateItem(tx, note, { ...emptied, owner_id });
    await reassignRevoked(tx, userId, owner_id);
    return { affectedUsers, shared };
  });
  for (const { id } of shared) bus.publish(rosterTopic(id), '');
  changes.announceChange(affectedUsers, { userId, sessionId: 'admin' });
}
