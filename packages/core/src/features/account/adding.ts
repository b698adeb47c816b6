import type { Primitives } from '@shn/crypto';
import type { Keyring } from '@shn/protocol';
import { among, type Transaction } from '../../store';
import { forgetNoteKeys } from '../../store/items';
import { markSynced, PENDING_ITEMS } from '../../store/outbox';
import { copyToShelf } from '../../store/shelves';
import { disownFiles, findUnsentFiles } from '../../sync/files/borrowed';
import { filesOf } from '../../sync/files/file-rows';
import { forgetDeletions } from '../../sync/pull/deletion-guard';
import { forgetLinks } from '../../sync/state/public-links';
import { startOver } from '../../sync/upkeep/start-over';
import {
  addressOf,
  BORROWED_ITEMS,
  clearIncidents,
  NEVER_ENCRYPTED,
  readKeyState,
  writeKeyState,
  type Connection,
} from '../../trust';
import { forAccount } from '../../trust/judge-keyring';
import { giveSharedItemsNewIds } from './new-ids';
import { describeNotesInUse } from './ownership';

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
    await giveSharedItemsNewIds(tx, crypto, notes.owner, destination);
  }
  const { account, isRequired } = state;
  const kept = hasKeysToLeave ? { ...NEVER_ENCRYPTED, account, isRequired } : state;
  await writeKeyState(tx, { ...kept, offered: keyring ?? null });
  tx.announce('encryption');
}

/** Only the account that the notes were shared with may send it, so it must wait for that one. */
async function hasUnsentWorkForOthers(tx: Transaction): Promise<boolean> {
  const edits = await tx.size(among(BORROWED_ITEMS, PENDING_ITEMS));
  return edits > 0 || (await findUnsentFiles(tx, filesOf(BORROWED_ITEMS))).length > 0;
}

async function leaveOwner(tx: Transaction): Promise<void> {
  await startOver(tx);
  // Other people's notes are withdrawn next, and whatever of them is unsent would be kept as a copy.
  await markSynced(tx, await tx.ids(BORROWED_ITEMS));
  await disownFiles(tx, filesOf(BORROWED_ITEMS));
  await forgetNoteKeys(tx);
  await forgetDeletions(tx);
  await forgetLinks(tx);
  await clearIncidents(tx);
}
