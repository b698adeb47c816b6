// An account that has ever been a member of a note cannot have a note of its own under that id.
import { toHex, type Primitives } from '@shn/crypto';
import sql from 'sql-template-tag';
import { filingIdOf, type Version } from '../model/items';
import { BORROWED_NOTES, findStandings } from '../sharing/standing';
import { editItems } from '../store/edit';
import { loadVersions } from '../store/item-rows';
import { setOf } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { markSynced } from '../sync/outbox';
import { addressOf, type Connection } from './connection';
import type { Owner } from './ownership';

/** Gives a new id to each of the owner's notes that may have been shared with `account`. */
export async function giveSharedNotesNewIds(
  tx: Transaction,
  crypto: Primitives,
  owner: Owner,
  account: Connection,
): Promise<void> {
  // A roster does not name former members, so any other account of the server may be one.
  const isNeighbour = owner.url === account.url && addressOf(owner) !== addressOf(account);
  for (const [id, { roster }] of await findStandings(tx, sql`role = 'owner'`)) {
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
  const ids = [filingIdOf(from), from];
  const before = await loadVersions(tx, ids);
  const moved = [...before.values()].map((it) => ({ ...it, id: it.id.replace(from, to) }));
  await tx.replace(moved, await loadVersions(tx, [filingIdOf(to), to]));
  await tx.enqueue(moved.map(({ id }) => id));
  await tx.run(sql`UPDATE history SET note_id = ${to} WHERE note_id = ${from}`);

  const gone = [...before.values()].map((it): Version => ({ ...it, payload: null }));
  await tx.replace(gone, before);
  await markSynced(tx, ids);
  await tx.run(sql`DELETE FROM items WHERE id IN ${setOf(ids)}`);

  const pointing = await tx.column<string>(sql`
    SELECT id FROM notes
    WHERE (conflict_of = ${from} OR row IN (SELECT note_row FROM links WHERE target = ${from}))
      AND id NOT IN ${BORROWED_NOTES}`);
  await editItems(tx, 'note', pointing, (note) => {
    note.body = note.body.replaceAll(`:/${from}`, `:/${to}`);
    if (note.conflictOf === from) note.conflictOf = to;
  });
}
