import { LIMITS } from '@shn/protocol';
import { checkName, CoreError, idsOf, isPutAway, nameKey, newNotebook } from '../../model';
import { editItems, loadPayload, putItems, setOf, sql } from '../../store';
import type { Queries, Sql, Store, Transaction } from '../../store';
import { loadLiveTree, loadNotebooks, subtreeOf, type PlacedNotebook } from './tree';

export interface Notebook extends PlacedNotebook {
  /** Notes directly inside it. */
  noteCount: number;
}

export class Notebooks {
  constructor(private readonly store: Store) {}

  /** Every notebook outside Trash, each after its parent. */
  list(): Promise<Notebook[]> {
    return this.store.read(async (db) => {
      const rows = await db.all<{ id: string; count: number }>(
        sql`SELECT subject AS id, count FROM tallies WHERE kind = 'notebook'`,
      );
      const counts = new Map(rows.map(({ id, count }) => [id, count]));
      const tree = await loadLiveTree(db);
      return tree.map((notebook) => ({ ...notebook, noteCount: counts.get(notebook.id) ?? 0 }));
    });
  }

  create(title: string, parentId: string | null = null): Promise<string> {
    return this.store.write(async (tx) => {
      await requireNotebook(tx, parentId);
      if (parentId) checkDepth(depthOf(await loadLiveTree(tx), [parentId]) + 1);
      const notebook = newNotebook(tx.newId(), title, parentId, tx.now);
      await putItems(tx, [notebook]);
      return notebook.id;
    });
  }

  rename(id: string, title: string): Promise<void> {
    return this.store.write(async (tx) => {
      await requireNotebook(tx, id);
      await editItems(tx, 'notebook', [id], (notebook) => (notebook.title = checkName(title)));
    });
  }

  /** A null parent is the top level. */
  move(id: string, parentId: string | null): Promise<void> {
    return this.store.write(async (tx) => {
      await requireNotebook(tx, id);
      await requireNotebook(tx, parentId);
      if (parentId) {
        const tree = await loadLiveTree(tx);
        const moved = subtreeOf(tree, id);
        if (moved.includes(parentId)) throw new CoreError('notebook-cycle');
        const levels = depthOf(tree, moved) - depthOf(tree, [id]) + 1;
        checkDepth(depthOf(tree, [parentId]) + levels);
      }
      await editItems(tx, 'notebook', [id], (notebook) => (notebook.parentId = parentId));
    });
  }
}

/** Of the deepest of these notebooks. One at the top level has depth 1. */
function depthOf(tree: PlacedNotebook[], ids: string[]): number {
  const wanted = new Set(ids);
  return tree.reduce((most, { id, path }) => Math.max(most, wanted.has(id) ? path.length : 0), 0);
}

function checkDepth(depth: number): void {
  if (depth > LIMITS.notebookDepth) throw new CoreError('notebook-too-deep');
}

/** Null, which stands for no notebook, always passes. */
export async function requireNotebook(db: Queries, id: string | null): Promise<void> {
  if (id && isPutAway(await loadPayload(db, 'notebook', id)))
    throw new CoreError('notebook-not-found');
}

/** The notebook at this path of titles, with whatever is missing created. */
export async function ensureNotebookPath(tx: Transaction, path: string[]): Promise<string | null> {
  checkDepth(path.length);
  const tree = await loadLiveTree(tx);
  let parentId: string | null = null;
  for (const title of path) {
    const found = tree.find(
      (notebook) => notebook.parentId === parentId && nameKey(notebook.title) === nameKey(title),
    );
    const id = found?.id ?? tx.newId();
    if (!found) await putItems(tx, [newNotebook(id, title, parentId, tx.now)]);
    parentId = id;
  }
  return parentId;
}

/** The ids of the top-level notebooks of this name, for `IN`. Offline devices can each make one. */
export async function topNotebooksNamed(db: Queries, name: string): Promise<Sql> {
  const named = (await loadNotebooks(db)).filter(
    ({ title, parentId, deletedAt }) => !parentId && !deletedAt && nameKey(title) === nameKey(name),
  );
  return setOf(idsOf(named));
}
