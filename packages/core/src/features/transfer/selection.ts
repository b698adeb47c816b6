import type { NoteHeading, PlainNotebook, PlainTag } from '@shn/formats';
import { CoreError, idsOf } from '../../model';
import { fieldOf, setOf, sql, type Queries, type Sql } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import { nameInTagId } from '../../store/tag-ids';
import { QUARANTINED_ITEMS, quarantinedFor } from '../../trust';
import { requireNotebook } from '../notebooks/tree';
import { arrange, loadLiveTree, loadNotebooks, subtreeOf } from '../notebooks/tree';
import type { NotebookRow } from '../notebooks/tree';
import { loadIdentities } from './identities';

export type ExportScope = { kind: 'all' } | { kind: 'notebook' | 'note'; id: string };

export interface SelectedNote {
  id: string;
  heading: NoteHeading;
}

/** What an export will hold, short of the notes' text. */
export interface Selected {
  notebooks: PlainNotebook[];
  tags: PlainTag[];
  notes: SelectedNote[];
  outward: Map<string, string>;
  unreadable: number;
}

export async function selectForExport(db: Queries, scope: ExportScope): Promise<Selected> {
  const unreadable = await countUnreadable(db, scope);
  const notebooks = await notebooksIn(db, scope);
  const notebookIds = new Set(idsOf(notebooks));
  const inScope =
    scope.kind === 'all'
      ? sql`state != 'absent'`
      : scope.kind === 'note'
        ? sql`state != 'absent' AND id = ${scope.id}`
        : sql`state = 'live' AND notebook_id IN ${setOf([...notebookIds])}`;
  const notes = await db.all<{
    id: string;
    title: string;
    name: string;
    notebookId: string | null;
    state: string;
  }>(
    sql`SELECT id, title, ${NOTE_NAME} AS name, notebook_id AS notebookId, state
      FROM notes WHERE ${inScope} ORDER BY row`,
  );
  if (scope.kind === 'note' && notes.length === 0) throw new CoreError('note-not-found');

  const isWanted =
    scope.kind === 'all'
      ? sql`TRUE`
      : sql`key IN (SELECT key FROM tags JOIN note_tags ON tag_id = id
                    WHERE note_row IN (SELECT row FROM notes WHERE ${inScope}))`;
  const tags = await db.all<{
    id: string;
    title: string;
    group: string | null;
    position: number | null;
  }>(
    sql`SELECT min(id) AS id, title, tag_group AS "group",
      ${fieldOf(sql`tags.id`, 'position')} AS position
      FROM tags WHERE ${isWanted} GROUP BY key`,
  );

  const searches =
    scope.kind === 'all'
      ? await db.all<PlainTag>(sql`SELECT DISTINCT title, query FROM saved_searches`)
      : [];

  const { outward } = await loadIdentities(db);
  const exported = (id: string) => outward.get(id) as string;
  const homeOf = (id: string | null) => (id && notebookIds.has(id) ? exported(id) : undefined);
  return {
    outward,
    unreadable,
    tags: [
      ...tags.map(({ id, title, group, position }) => ({
        title,
        isInText: !!nameInTagId(id),
        group: group ?? undefined,
        position: position ?? undefined,
      })),
      ...searches,
    ],
    notebooks: notebooks.map(({ id, title, parentId, deletedAt }) => ({
      id: exported(id),
      title,
      parentId: homeOf(parentId),
      trashed: !!deletedAt,
    })),
    notes: notes.map(({ id, title, name, notebookId, state }) => ({
      id,
      heading: {
        id: exported(id),
        title,
        name,
        notebookId: homeOf(notebookId),
        trashed: scope.kind === 'all' && state === 'trashed',
      },
    })),
  };
}

async function notebooksIn(db: Queries, scope: ExportScope): Promise<NotebookRow[]> {
  if (scope.kind === 'all') return arrange(await loadNotebooks(db));
  if (scope.kind === 'note') return [];
  await requireNotebook(db, scope.id);
  const tree = await loadLiveTree(db);
  const ids = new Set(subtreeOf(tree, scope.id));
  return tree.filter(({ id }) => ids.has(id));
}

/**
 * Locked items stop an export, since the user can open them. Others in quarantine, such as a
 * forged one, must not stand in the way of a backup, and are reported. Which notebook either kind
 * belongs to cannot be told.
 */
async function countUnreadable(db: Queries, scope: ExportScope): Promise<number> {
  const inScope = scope.kind === 'note' ? sql`id = ${scope.id}` : sql`TRUE`;
  const count = (set: Sql) => db.count(sql`SELECT count(*) FROM ${set} WHERE ${inScope}`);
  if (await count(quarantinedFor('locked'))) throw new CoreError('locked-notes');
  return count(QUARANTINED_ITEMS);
}
