import type { Primitives } from '@shn/crypto';
import type { Keyring } from '@shn/protocol';
import sql from 'sql-template-tag';
import { IS_UNSENT } from '../attachments/file-rows';
import { clearIncidents } from '../encryption/incidents';
import { NEVER_ENCRYPTED, readKeyState, writeKeyState } from '../encryption/key-state';
import { forAccount } from '../encryption/review';
import { BORROWED_NOTES } from '../sharing/standing';
import { copyToShelf } from '../store/shelves';
import type { Transaction } from '../store/transaction';
import { startOver } from '../sync/cursor';
import { markSynced } from '../sync/outbox';
import { addressOf, type Connection } from './connection';
import { giveSharedNotesNewIds } from './new-ids';
import { describeNotesInUse } from './ownership';

const BORROWED_FILES = sql`(
  SELECT file_id FROM note_files JOIN notes ON row = note_row WHERE id IN ${BORROWED_NOTES})`;

/**
 * Readies the notes in use to be sent to `destination`, which is not their account. `keyring` is
 * that account's, if both are encrypted: the device then locks until it is given that password.
 */
export async function prepareToAdd(
  tx: Transaction,
  crypto: Primitives,
  destination: Connection,
  keyring: Keyring | undefined,
): Promise<void> {
  const notes = await describeNotesInUse(tx);
  // It has made no promises about the keys, even if it has the address of an account that did.
  const state = forAccount({ ...(await readKeyState(tx)), account: null }, addressOf(destination));
  const hasKeysToLeave = notes.owner && (notes.encryption === 'off' || keyring);
  if (notes.owner) {
    if (await hasUnsentWorkForOthers(tx)) await copyToShelf(tx, notes);
    await leaveOwner(tx);
    await giveSharedNotesNewIds(tx, crypto, notes.owner, destination);
  }
  const { account, isRequired } = state;
  const kept = hasKeysToLeave ? { ...NEVER_ENCRYPTED, account, isRequired } : state;
  await writeKeyState(tx, { ...kept, offered: keyring ?? null });
  tx.announce('encryption');
}

/** Only the account that the notes were shared with may send it, so it must wait for that one. */
async function hasUnsentWorkForOthers(tx: Transaction): Promise<boolean> {
  return !!(await tx.count(sql`
    SELECT EXISTS (SELECT 1 FROM outbox WHERE item_id IN ${BORROWED_NOTES})
      OR EXISTS (SELECT 1 FROM files WHERE id IN ${BORROWED_FILES} AND was_added_here AND ${IS_UNSENT})`));
}

async function leaveOwner(tx: Transaction): Promise<void> {
  await startOver(tx);
  // Other people's notes are withdrawn next, and whatever of them is unsent would be kept as a copy.
  await markSynced(tx, await tx.column<string>(sql`SELECT * FROM ${BORROWED_NOTES}`));
  await tx.run(sql`UPDATE files SET was_added_here = 0 WHERE id IN ${BORROWED_FILES}`);
  await tx.run(sql`UPDATE items SET note_key = NULL WHERE note_key IS NOT NULL`);
  await tx.run(sql`DELETE FROM recent_deletions`);
  await tx.run(sql`DELETE FROM public_links`);
  await clearIncidents(tx);
}
