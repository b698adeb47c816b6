import { LIMITS } from '@shn/protocol';
import { DAY_MS } from '../../model';
import { anyOf, deleteItems, editItems, factOf, fieldOf, setOf, sql } from '../../store';
import type { Queries, Sql, Store, Transaction } from '../../store';
import { PENDING_ITEMS } from '../../store/outbox';
import { scrubDeletedText } from '../../store/scrub';
import { readSteadyTime, surelyDaysBefore } from '../../store/steady-time';
import { LENT_ITEMS, QUARANTINED_ITEMS, rightsIn } from '../../trust';
import { gatherContents, putInTrash } from '../notebooks/contents';
import { ancestryOf, arrange, loadLiveTree, loadNotebooks, subtreeOf } from '../notebooks/tree';
import type { NotebookRow, Selection } from '../notebooks/tree';

const TRASHED_ID = sql`trashed.id`;

export class Trash {
  constructor(private readonly store: Store) {}

  /** Trashed notebooks, without those that only went along with their parent. */
  listNotebooks(): Promise<NotebookRow[]> {
    return this.store.read(async (db) => {
      const tree = arrange(await loadNotebooks(db));
      const deletedAt = new Map(tree.map((notebook) => [notebook.id, notebook.deletedAt]));
      return tree.filter(
        (notebook) =>
          notebook.deletedAt && notebook.deletedAt !== deletedAt.get(notebook.parentId ?? ''),
      );
    });
  }

  /** A notebook takes everything in it along, all with the same time of deletion. */
  put(selection: Selection): Promise<void> {
    return this.store.write(async (tx) =>
      putInTrash(tx, await gatherContents(tx, await loadLiveTree(tx), selection)),
    );
  }

  /** Puts things back where they were, which brings back the notebooks above them too. */
  restore(selection: Selection): Promise<void> {
    return this.store.write(async (tx) => {
      const tree = arrange(await loadNotebooks(tx));
      const { noteIds, notebookIds } = await withCompanions(tx, tree, selection);
      const homes = await tx.column<string | null>(
        sql`SELECT DISTINCT notebook_id FROM notes WHERE id IN ${setOf(noteIds)}`,
      );
      const notebooks = ancestryOf(tree, [...homes, ...notebookIds]);
      await editItems(tx, 'notebook', notebooks, (notebook) => (notebook.deletedAt = null));
      await editItems(tx, 'note', noteIds, (note) => (note.deletedAt = null));
    });
  }

  /** Only what is in Trash can be deleted for good. */
  async deleteForever(selection: Selection): Promise<void> {
    await this.store.write(async (tx) => {
      await erase(tx, await withCompanions(tx, arrange(await loadNotebooks(tx)), selection));
    });
    await scrubDeletedText(this.store);
  }

  async empty(): Promise<void> {
    await this.store.write(async (tx) => erase(tx, await findTrashed(tx, sql`TRUE`)));
    await scrubDeletedText(this.store);
  }

  /** For a device with no server. It counts by steady time, so that a wrong clock purges nothing. */
  purgeByDeviceTime(): Promise<void> {
    return this.store.write(async (tx) => {
      const now = await readSteadyTime(tx);
      const trashed = sql`
        SELECT id, deleted_at FROM notes WHERE state = 'trashed'
        UNION ALL SELECT id, deleted_at FROM notebooks WHERE deleted_at IS NOT NULL`;
      await tx.run(sql`DELETE FROM trash_arrivals WHERE (item_id, deleted_at) NOT IN (${trashed})`);
      await tx.run(sql`INSERT OR IGNORE INTO trash_arrivals SELECT *, ${now} FROM (${trashed})`);
      const expired = sql`
        (SELECT seen_at FROM trash_arrivals WHERE item_id = trashed.id)
          < ${surelyDaysBefore(now, LIMITS.trashDays)}
        AND deleted_at IS NOT ${fieldOf(TRASHED_ID, 'heldSince')}`;
      await erase(tx, await findTrashed(tx, expired));
    });
  }

  /**
   * Counts from when the server stored the deletion, so that no device's clock has a say. A note
   * that is still shared waits for its owner, since an editor may have put it there.
   *
   * Nothing authenticates the server's dates. So where it is distrusted, the device's clock and the
   * item's own time of deletion must agree, and what a forged tombstone put in Trash never expires.
   */
  purgeByServerTime(serverTime: Date, distrustsServer: boolean): Promise<void> {
    return this.store.write(async (tx) => {
      const now = distrustsServer && tx.time < serverTime ? tx.time : serverTime;
      const cutoff = new Date(now.getTime() - LIMITS.trashDays * DAY_MS).toISOString();
      const itemAgrees = sql`deleted_at < ${cutoff} AND deleted_at IS NOT ${fieldOf(TRASHED_ID, 'heldSince')}`;
      const expired = sql`
        ${factOf(TRASHED_ID, 'storedAt')} < ${cutoff} AND ${distrustsServer ? itemAgrees : sql`TRUE`}
        AND id NOT IN ${PENDING_ITEMS} AND id NOT IN ${anyOf(QUARANTINED_ITEMS, LENT_ITEMS)}`;
      await erase(tx, await findTrashed(tx, expired));
    });
  }
}

/** Of this account's own items. What is in someone else's shared notebook is theirs to delete. */
async function findTrashed(db: Queries, wanted: Sql): Promise<Required<Selection>> {
  const condition = sql`${wanted} AND ${rightsIn(TRASHED_ID)} = 'owner'`;
  return {
    noteIds: await db.column(
      sql`SELECT id FROM notes AS trashed WHERE state = 'trashed' AND ${condition}`,
    ),
    notebookIds: await db.column(
      sql`SELECT id FROM notebooks AS trashed WHERE deleted_at IS NOT NULL AND ${condition}`,
    ),
  };
}

/** The trashed part of a selection, with whatever went to Trash along with its notebooks. */
async function withCompanions(
  db: Queries,
  tree: NotebookRow[],
  { noteIds = [], notebookIds = [] }: Selection,
): Promise<Required<Selection>> {
  const found = {
    noteIds: await db.column<string>(
      sql`SELECT id FROM notes WHERE id IN ${setOf(noteIds)} AND deleted_at IS NOT NULL`,
    ),
    notebookIds: [] as string[],
  };
  for (const { id, deletedAt } of tree) {
    if (!deletedAt || !notebookIds.includes(id)) continue;
    const together = tree.filter((notebook) => notebook.deletedAt === deletedAt);
    const notebooks = subtreeOf(together, id);
    const notes = await db.column<string>(sql`
      SELECT id FROM notes
      WHERE state = 'trashed' AND notebook_id IN ${setOf(notebooks)} AND deleted_at = ${deletedAt}`);
    found.notebookIds = found.notebookIds.concat(notebooks);
    found.noteIds = found.noteIds.concat(notes);
  }
  return found;
}

async function erase(tx: Transaction, { noteIds, notebookIds }: Required<Selection>) {
  await deleteItems(tx, 'note', [...new Set(noteIds)]);
  await deleteItems(tx, 'notebook', [...new Set(notebookIds)]);
}
