import { LIMITS } from '@shn/protocol';
import { idsOf } from '../../model';
import { sql, type Queries } from '../../store';

export interface NotebookRow {
  id: string;
  title: string;
  parentId: string | null;
  deletedAt: string | null;
}

export interface PlacedNotebook extends NotebookRow {
  /** Titles from the root down to this notebook's own. */
  path: string[];
}

export function loadNotebooks(db: Queries): Promise<NotebookRow[]> {
  return db.all(
    sql`SELECT id, title, parent_id AS parentId, deleted_at AS deletedAt FROM notebooks`,
  );
}

export async function loadLiveTree(db: Queries): Promise<PlacedNotebook[]> {
  return arrange((await loadNotebooks(db)).filter(({ deletedAt }) => !deletedAt));
}

/**
 * Notebooks in reading order, each after its parent. Offline moves can leave a notebook with no
 * parent, in a cycle, or too deep; the orphan, the cycle's lowest id or the first that is too deep is
 * shown at the top level. Nothing is written, so devices never fight over a repair.
 */
export function arrange(notebooks: NotebookRow[]): PlacedNotebook[] {
  const parents = repairedParents(notebooks);
  const collator = new Intl.Collator(undefined, { numeric: true });
  const children = new Map<string | null, NotebookRow[]>();
  const sorted = [...notebooks].sort(
    (a, b) => collator.compare(a.title, b.title) || (a.id < b.id ? -1 : 1),
  );
  for (const notebook of sorted) {
    const parentId = parents.get(notebook.id) ?? null;
    const siblings = children.get(parentId) ?? [];
    siblings.push({ ...notebook, parentId });
    children.set(parentId, siblings);
  }

  const placed: PlacedNotebook[] = [];
  const roots = children.get(null) ?? [];
  const place = (notebook: NotebookRow, above: string[]) => {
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

function repairedParents(notebooks: NotebookRow[]): Map<string, string | null> {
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
