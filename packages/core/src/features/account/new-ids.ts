// An account that has ever been a member of a note cannot have a note of its own under that id.
import { toHex, type Primitives } from '@shn/crypto';
import { filingIdOf, idsOf } from '../../model';
import { editItems, loadVersions, sql, type Transaction } from '../../store';
import { forgetItems, storeVersions } from '../../store/edit';
import { enqueue } from '../../store/outbox';
import { addressOf, BORROWED_ITEMS, loadAccesses, itemsWithRole } from '../../trust';
import type { Connection, Owner } from '../../trust';
import { moveHistory } from '../history/version-rows';

/** Gives a new id to each of the owner's notes that may have been shared with `account`. */
export async function giveSharedNotesNewIds(
  tx: Transaction,
  crypto: Primitives,
  owner: Owner,
  account: Connection,
): Promise<void> {
  // A roster does not name former members, so any other account of the server may be one.
  const isNeighbour = owner.url === account.url && addressOf(owner) !== addressOf(account);
  for (const [id, { roster }] of await loadAccesses(tx, itemsWithRole('owner'))) {
    if (isNeighbour || roster?.members.some(({ userId }) => userId === account.userId))
      await moveNote(tx, id, idIn(crypto, account, id));
  }
}

/** Derived, so that two devices which add the same note add it once. */
function idIn(crypto: Primitives, { userId }: Connection, id: string): string {
  const hash = crypto.createSha256();
  hash.update(new TextEncoder().encode(`${userId} ${id}`));
  return toHex(hash.digest()).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Its filing, its history and what points to it go along. No tombstone stays under the former id. */
async function moveNote(tx: Transaction, from: string, to: string): Promise<void> {
  const before = await loadVersions(tx, [filingIdOf(from), from]);
  const moved = [...before.values()].map((it) => ({ ...it, id: it.id.replace(from, to) }));
  await storeVersions(tx, moved, await loadVersions(tx, [filingIdOf(to), to]));
  await enqueue(tx, idsOf(moved));
  await moveHistory(tx, from, to);
  await forgetItems(tx, before);

  const pointing = await tx.column<string>(sql`
    SELECT id FROM notes
    WHERE (conflict_of = ${from} OR row IN (SELECT note_row FROM links WHERE target = ${from}))
      AND id NOT IN ${BORROWED_ITEMS}`);
  await editItems(tx, 'note', pointing, (note) => {
    note.body = note.body.replaceAll(`:/${from}`, `:/${to}`);
    if (note.conflictOf === from) note.conflictOf = to;
  });
}
