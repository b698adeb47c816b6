import type { Keyring, KeyringResult, KeyringWrite } from '@shn/protocol';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { itemsVisibleTo } from '../items/access';
import { advanceFeed, checkCursor, formatCursor, readHead } from '../items/feed';
import { tellMembers } from '../shares/members';

export async function readKeyring(db: Db, userId: string): Promise<Keyring | undefined> {
  const { keyring } = await db
    .selectFrom('users')
    .select('keyring')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return keyring === null ? undefined : (JSON.parse(keyring) as Keyring);
}

/** The key that every write must be under, if encryption is on. */
export async function readActiveKeyId(db: Db, userId: string): Promise<string | undefined> {
  const keyring = await readKeyring(db, userId);
  return keyring?.isOn ? keyring.keyId : undefined;
}

export function keysChanged(): ApiError {
  return new ApiError('keys-changed', "This write does not match the account's encryption");
}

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
  const { head, told } = await transact(db, async (tx) => {
    const readUpTo = await checkCursor(tx, userId, cursor);
    if (readUpTo !== (await advanceFeed(tx, userId, 1)) - 1) {
      throw new ApiError('keys-changed', 'Read the newest changes before replacing the keyring');
    }
    // An account with an empty feed has no rows, though it may have had some before a restore.
    const remains = readUpTo === 0 ? 'copies' : 'everywhere';
    await tx
      .updateTable('users')
      .set({ keyring: JSON.stringify(keyring), remains })
      .where('id', '=', userId)
      .execute();
    const head = await readHead(tx, userId);
    return { head, told: keyring.isOn ? [] : await reopenPlainShares(tx, userId) };
  });
  changes.announceChange(new Set([userId, ...told]), caller);
  return { cursor: formatCursor(head.position, head) };
}

/** Edits to a share that was never converted were refused meanwhile. Its members are to try again. */
async function reopenPlainShares(tx: Db, userId: string): Promise<string[]> {
  const shares = await itemsVisibleTo(tx, userId)
    .select(['id', 'items.owner_id', 'roster', 'left_share_ids', 'bytes'])
    .where('role', '=', 'owner')
    .where('roster', 'is not', null)
    .where('key_id', 'is', null)
    .execute();
  return tellMembers(
    tx,
    shares.map((row) => ({ row, bytes: row.bytes })),
  );
}
