import type { Keyring, KeyringResult, KeyringWrite } from '@shn/protocol';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { advanceFeed, checkCursor, formatCursor, readHead } from '../items/feed';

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
  const head = await transact(db, async (tx) => {
    const readUpTo = await checkCursor(tx, userId, cursor);
    if (readUpTo !== (await advanceFeed(tx, userId, 1)) - 1) {
      throw new ApiError('keys-changed', 'Read the newest changes before replacing the keyring');
    }
    await tx
      .updateTable('users')
      .set({ keyring: JSON.stringify(keyring), needs_scrub: 1 })
      .where('id', '=', userId)
      .execute();
    return readHead(tx, userId);
  });
  changes.announceChange([userId], caller);
  return { cursor: formatCursor(head.position, head) };
}
