import type { KeyringResult, KeyringWrite } from '@shn/protocol';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { updateFeeds } from '../shares/feeds';
import { advanceFeed, checkCursor, formatCursor, readHead } from '../tables/feed-marks';
import { listSharedNotes } from '../tables/items';
import { readActiveKeyId, updateUser } from '../tables/users';

/**
 * Replaces the keyring for a device that has read the whole feed. Of two devices that turn
 * encryption on at once only one succeeds, and it has seen every item that is still in the clear.
 */
export async function writeKeyring(
  { db, changes }: Context,
  caller: Caller,
  { cursor, keyring }: KeyringWrite,
): Promise<KeyringResult> {
  const { userId } = caller;
  const { head, affectedUsers } = await transact(db, async (tx) => {
    const readUpTo = await checkCursor(tx, userId, cursor);
    if (readUpTo !== (await advanceFeed(tx, userId, 1)) - 1) {
      throw new ApiError('keys-changed', 'Read the newest changes before replacing the keyring');
    }
    // An account with an empty feed has no rows, though it may have had some before a restore.
    const remains = readUpTo === 0 ? 'copies' : 'everywhere';
    const formerKeyId = await readActiveKeyId(tx, userId);
    await updateUser(tx, userId, { keyring: JSON.stringify(keyring), remains });
    const head = await readHead(tx, userId);
    const keyId = await readActiveKeyId(tx, userId);
    return {
      head,
      affectedUsers: keyId === formerKeyId ? [] : await reopenShares(tx, userId, keyId),
    };
  });
  changes.announceChange(new Set([userId, ...affectedUsers]), caller);
  return { cursor: formatCursor(head.position, head) };
}

/**
 * Members' edits are refused while a share is not in the form that its owner's keyring asks for. A
 * share that is in that form again needs no conversion, so nothing else would prompt a retry.
 */
async function reopenShares(tx: Db, userId: string, keyId: string | undefined): Promise<string[]> {
  const shares = await listSharedNotes(tx, userId);
  return updateFeeds(
    tx,
    shares.filter(({ key_id }) => key_id === (keyId ?? null)),
  );
}
