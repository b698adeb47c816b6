import { LIMITS } from '@shn/protocol';
import { CoreError, idsOf, type Place } from '../../model';
import { spaceOf, sql, type Queries } from '../../store';
import { isShared, rightsIn, ROOTS, type Rights } from '../../trust';

/** Notes and notebooks, by id. */
export interface Selection {
  noteIds?: string[];
  notebookIds?: string[];
}

interface TreeNode {
  id: string;
  title: string;
  parentId: string | null;
}

export interface NotebookRow extends TreeNode {
  deletedAt: string | null;
  /** The shared notebook that it is, or is in. */
  spaceId: string | null;
  /** What this account may do with it. */
  role: Rights;
}

export interface PlacedNotebook extends NotebookRow {
  /** Titles from the root down to this notebook's own. */
  path: string[];
}

const ID = sql`notebooks.id`;
/** Each person hangs a shared notebook where they like, so its parent is in their filing of it. */
export const NOTEBOOK_ROWS = sql`(
  SELECT id, title, deleted_at AS deletedAt, ${rightsIn(ID)} AS role,
    iif(${isShared(ID)}, coalesce(${spaceOf(ID)}, id), NULL) AS spaceId,
    iif(id IN ${ROOTS} AND ${spaceOf(ID)} IS NULL,
      (SELECT filed_in FROM notes WHERE notes.id = ${ID}), parent_id) AS parentId
  FROM notebooks)`;

export function loadNotebooks(db: Queries): Promise<NotebookRow[]> {
  return db.all(sql`SELECT * FROM ${NOTEBOOK_ROWS}`);
}

/** Null stands for no notebook. */
export async function requireNotebook(db: Queries, id: string | null): Promise<NotebookRow | null> {
  if (!id) return null;
  const [row] = await db.all<NotebookRow>(
    sql`SELECT * FROM ${NOTEBOOK_ROWS} WHERE id = ${id} AND deletedAt IS NULL`,
  );
  if (!row) throw new CoreError('notebook-not-found');
  return row;
}

/** The place of what is put in this notebook, if it is shared. */
export function placeIn(notebook: Pick<NotebookRow, 'id' | 'spaceId'> | null): Place | undefined {
  return notebook?.spaceId ? { spaceId: notebook.spaceId, notebookId: notebook.id } : undefined;
}

/** Someone else's shared notebook, as against one inside it. */
export const isBorrowedRoot = ({ id, spaceId, role }: NotebookRow): boolean =>
  id === spaceId && role !== 'owner';

export async function loadLiveTree(db: Queries): Promise<PlacedNotebook[]> {
  return arrange((await loadNotebooks(db)).filter(({ deletedAt }) => !deletedAt));
}

/**
 * Notebooks in reading order, each after its parent. Offline moves can leave a notebook with no
 * parent, in a cycle, or too deep; the orphan, the cycle's lowest id or the first that is too deep is
 * shown at the top level. Nothing is written, so devices never fight over a repair.
 */
export function arrange<Row extends TreeNode>(notebooks: Row[]): (Row & { path: string[] })[] {
  const parents = repairedParents(notebooks);
  const collator = new Intl.Collator(undefined, { numeric: true });
  const children = new Map<string | null, Row[]>();
  const sorted = [...notebooks].sort(
    (a, b) => collator.compare(a.title, b.title) || (a.id < b.id ? -1 : 1),
  );
  for (const notebook of sorted) {
    const parentId = parents.get(notebook.id) ?? null;
    const siblings = children.get(parentId) ?? [];
    siblings.push({ ...notebook, parentId });
    children.set(parentId, siblings);
  }

  const placed: (Row & { path: string[] })[] = [];
  const roots = children.get(null) ?? [];
  const place = (notebook: Row, above: string[]) => {
    const path = [...above, notebook.title];
    placed.push({ ...notebook, path });
    for (const child of children.get(notebook.id) ?? []) {
      if (path.length < LIMITS.notebookDepth) place(child, path);
      else roots.push({ ...child, parentId: null });
    }
  };
  for (const root of roots) place(root, []);
  return placed;
}

function repairedParents(notebooks: TreeNode[]): Map<string, string | null> {
  const ids = new Set(idsOf(notebooks));
  const parents = new Map(
    notebooks.map(({ id, parentId }) => [id, parentId && ids.has(parentId) ? parentId : null]),
  );
  const climbed = new Set<string>();
  for (const id of ids) {
    const trail: string[] = [];
    let at: string | null | undefined = id;
    for (; at && !climbed.has(at); at = parents.get(at)) {
      climbed.add(at);
      trail.push(at);
    }
    const [lowest] = at && trail.includes(at) ? trail.slice(trail.indexOf(at)).sort() : [];
    if (lowest) parents.set(lowest, null);
  }
  return parents;
}

/** The ids of a notebook and everything under it. `tree` comes from `arrange`. */
export function subtreeOf(tree: NotebookRow[], rootId: string): string[] {
  const ids = new Set<string>();
  for (const { id, parentId } of tree) {
    if (id === rootId || (parentId && ids.has(parentId))) ids.add(id);
  }
  return [...ids];
}

/** The ids of a notebook and everything above it. `tree` comes from `arrange`. */
export function ancestryOf(tree: NotebookRow[], leafIds: Iterable<string | null>): string[] {
  const wanted = new Set(leafIds);
  const ids: string[] = [];
  for (const { id, parentId } of [...tree].reverse()) {
    if (!wanted.has(id)) continue;
    ids.push(id);
    wanted.add(parentId);
  }
  return ids;
}
