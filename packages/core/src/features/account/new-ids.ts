// An account that has ever been a member of an item cannot have one of its own under that id.
import { toHex, type Primitives } from '@shn/crypto';
import { filingIdOf, hasFixedId, idsOf } from '../../model';
import {
  among,
  editFilings,
  editItems,
  except,
  itemsWhere,
  loadVersions,
  setOf,
  sql,
  type Transaction,
} from '../../store';
import { forgetItems, storeVersions } from '../../store/edit';
import { moveHistory } from '../../store/history';
import { enqueue } from '../../store/outbox';
import { addressOf, BORROWED_ITEMS, loadAccesses, itemsWithRole } from '../../trust';
import type { Connection, Owner } from '../../trust';
import { unplaceAll } from '../notebooks/places';

/** Gives a new id to each of the owner's notes and notebooks that may have been shared with `account`. */
export async function giveSharedItemsNewIds(
  tx: Transaction,
  crypto: Primitives,
  owner: Owner,
  account: Connection,
): Promise<void> {
  // A roster does not name former members, so any other account of the server may be one.
  const isNeighbour = owner.url === account.url && addressOf(owner) !== addressOf(account);
  const shared = [...(await loadAccesses(tx, itemsWithRole('owner')))]
    .filter(
      ([, { roster }]) => isNeighbour || roster?.members.some((it) => it.userId === account.userId),
    )
    .map(([id]) => id);
  // Nothing remembers what has been in a shared notebook and left it, so that may be anything.
  const hadNotebook = await tx.size(among(setOf(shared), itemsWhere(sql`type = 'notebook'`)));
  const everything = except(itemsWhere(sql`type IN ('note', 'notebook')`), BORROWED_ITEMS);
  const ids = hadNotebook ? await tx.ids(everything) : shared;
  await unplaceAll(tx);
  for (const id of ids) if (!hasFixedId(id)) await moveItem(tx, id, idIn(crypto, account, id));
}

/** Derived, so that two devices which add the same note add it once. */
function idIn(crypto: Primitives, { userId }: Connection, id: string): string {
  const hash = crypto.createSha256();
  hash.update(new TextEncoder().encode(`${userId} ${id}`));
  return toHex(hash.digest()).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Its filing, its history and what points to it go along. No tombstone stays under the former id. */
async function moveItem(tx: Transaction, from: string, to: string): Promise<void> {
  const before = await loadVersions(tx, [filingIdOf(from), from]);
  const moved = [...before.values()].map((it) => ({ ...it, id: it.id.replace(from, to) }));
  await storeVersions(tx, moved, await loadVersions(tx, [filingIdOf(to), to]));
  await enqueue(tx, idsOf(moved));
  await moveHistory(tx, from, to);
  await forgetItems(tx, before);

  if (before.get(from)?.type === 'notebook') {
    const filed = await tx.column<string>(sql`SELECT id FROM notes WHERE filed_in = ${from}`);
    await editFilings(tx, filed, (filing) => (filing.notebookId = to));
    const children = await tx.column<string>(
      sql`SELECT id FROM notebooks WHERE parent_id = ${from}`,
    );
    await editItems(tx, 'notebook', children, (notebook) => (notebook.parentId = to));
  }

  const pointing = await tx.column<string>(sql`
    SELECT id FROM notes
    WHERE (conflict_of = ${from} OR row IN (SELECT note_row FROM links WHERE target = ${from}))
      AND id NOT IN ${BORROWED_ITEMS}`);
  await editItems(tx, 'note', pointing, (note) => {
    note.body = note.body.replaceAll(`:/${from}`, `:/${to}`);
    if (note.conflictOf === from) note.conflictOf = to;
  });
}
