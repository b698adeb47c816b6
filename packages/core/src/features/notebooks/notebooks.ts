import { LIMITS } from '@shn/protocol';
import { checkName, CoreError, idsOf, nameKey, newNotebook } from '../../model';
import { editItems, fieldOf, putItems, setOf, sql } from '../../store';
import type { Queries, Sql, Store, Transaction } from '../../store';
import { BORROWED_SPACES, readKeyState } from '../../trust';
import { moveItems } from './move';
import { describeMove, type MoveEffect } from './move-effect';
import { loadLiveTree, loadNotebooks, placeIn, requireNotebook, subtreeOf } from './tree';
import type { NotebookRow, PlacedNotebook, Selection } from './tree';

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
      const parent = await requireNotebook(tx, parentId);
      if (parentId) checkDepth(depthOf(await loadLiveTree(tx), [parentId]) + 1);
      return (await addNotebook(tx, title, parent)).id;
    });
  }

  /** The id of the notebook at this path of titles, with whatever is missing created. Null for no titles. */
  async ensurePath(path: string[]): Promise<string | null> {
    return (await this.store.write((tx) => ensureNotebookPath(tx, path)))?.id ?? null;
  }

  rename(id: string, title: string): Promise<void> {
    return this.store.write(async (tx) => {
      await requireNotebook(tx, id);
      await editItems(tx, 'notebook', [id], (notebook) => (notebook.title = checkName(title)));
    });
  }

  /** Who would gain or lose these notes and notebooks by a move. Null is the top level. */
  describeMove(selection: Selection, notebookId: string | null): Promise<MoveEffect> {
    return this.store.read((db) => describeMove(db, selection, notebookId));
  }

  /** A null parent is the top level. Resolves to its id, which is new if it passed to another owner. */
  async move(id: string, parentId: string | null): Promise<string> {
    return (await this.moveTree(id, parentId)).get(id) ?? id;
  }

  /** As `move`, but resolves to the new id of each notebook and note that passed to another owner. */
  moveTree(id: string, parentId: string | null): Promise<Map<string, string>> {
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
      return moveItems(tx, { notebookIds: [id] }, parentId);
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

type Parent = Pick<NotebookRow, 'id' | 'spaceId'> | null;

async function addNotebook(tx: Transaction, title: string, parent: Parent) {
  const [id, place] = [tx.newId(), placeIn(parent)];
  await putItems(tx, [newNotebook(id, title, place ? null : (parent?.id ?? null), tx.now, place)]);
  return { id, spaceId: parent?.spaceId ?? null };
}

/**
 * The notebook at this path of titles, with whatever is missing created. Of namesakes it takes a private
 * one first, so that nobody can draw notes to themselves by their choice of a title.
 */
export async function ensureNotebookPath(tx: Transaction, path: string[]): Promise<Parent> {
  checkDepth(path.length);
  const unasked = await listUnaskedSpaces(tx);
  const tree = (await loadLiveTree(tx))
    .filter(({ id }) => !unasked.includes(id))
    .sort((a, b) => exposureOf(a) - exposureOf(b));
  const childOf = (parent: Parent, title: string) =>
    tree.find((it) => it.parentId === (parent?.id ?? null) && nameKey(it.title) === nameKey(title));
  let parent: Parent = null;
  for (const title of path)
    parent = childOf(parent, title) ?? (await addNotebook(tx, title, parent));
  return parent;
}

/** A server could make up a plain notebook, and so draw the notes of an encrypted account into the clear. */
async function listUnaskedSpaces(db: Queries): Promise<string[]> {
  if (!(await readKeyState(db)).isRequired) return [];
  const isAccepted = fieldOf(sql`'filing-' || space.id`, 'isAccepted');
  return db.column(sql`SELECT id FROM ${BORROWED_SPACES} AS space WHERE ${isAccepted} IS NOT TRUE`);
}

const exposureOf = ({ spaceId, role }: NotebookRow) => (!spaceId ? 0 : role === 'owner' ? 1 : 2);

/** The ids of the private top-level notebooks of this name, for `IN`. Offline devices can each make one. */
export async function topNotebooksNamed(db: Queries, name: string): Promise<Sql> {
  const named = (await loadNotebooks(db)).filter(
    (it) => !it.parentId && !it.deletedAt && !it.spaceId && nameKey(it.title) === nameKey(name),
  );
  return setOf(idsOf(named));
}

/** The first of those, or a new one. */
export async function ensureTopNotebook(tx: Transaction, name: string): Promise<string> {
  const [id] = (await tx.ids(await topNotebooksNamed(tx, name))).sort();
  return id ?? (await addNotebook(tx, name, null)).id;
}
