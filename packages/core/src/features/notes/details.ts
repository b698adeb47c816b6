import type { NoteFile } from '../../model';
import { fieldOf, setOf, sql, type Queries } from '../../store';
import { arrange, loadNotebooks } from '../notebooks/tree';
import { tagsOfNotes, type Tag } from '../tags/tags';
import { summariseNotes, type NoteSummary } from './list';
import { noteTitled } from './titles';

export interface NoteDetails extends NoteSummary {
  /** Null for an unfiled note. In Trash, the notebook that it will return to. */
  notebook: { id: string; path: string[] } | null;
  tags: Tag[];
  /** Those of `tags` that were given to it, and do not merely stand in its text. */
  filedTags: Tag[];
  /** The notes that it links to. */
  linkIds: string[];
  files: NoteFile[];
  conflictCopyIds: string[];
}

interface RelationsRow {
  id: string;
  notebookId: string | null;
  linkIds: string;
  files: string | null;
  conflictCopyIds: string;
}

export async function describeNotes(db: Queries, ids: string[]): Promise<NoteDetails[]> {
  const notebooks = await loadNotebooks(db);
  const byId = <Row extends { id: string }>(rows: Row[]) =>
    new Map(rows.map((row) => [row.id, row]));
  const everyNotebook = byId(arrange(notebooks));
  const liveNotebooks = byId(arrange(notebooks.filter(({ deletedAt }) => !deletedAt)));
  const relations = byId(await loadRelations(db, ids));

  const tagsByNote = async (which: 'all' | 'filed') => {
    const tags = new Map<string, Tag[]>();
    for (const { noteId, ...tag } of await tagsOfNotes(db, ids, which))
      tags.set(noteId, [...(tags.get(noteId) ?? []), tag]);
    return tags;
  };
  const tags = await tagsByNote('all');
  const filedTags = tags.size > 0 ? await tagsByNote('filed') : tags;

  return (await summariseNotes(db, ids)).map((summary) => {
    const row = relations.get(summary.id) as RelationsRow;
    const notebook = (summary.deletedAt ? everyNotebook : liveNotebooks).get(row.notebookId ?? '');
    return {
      ...summary,
      notebook: notebook ? { id: notebook.id, path: notebook.path } : null,
      tags: tags.get(summary.id) ?? [],
      filedTags: filedTags.get(summary.id) ?? [],
      linkIds: JSON.parse(row.linkIds) as string[],
      files: JSON.parse(row.files ?? '[]') as NoteFile[],
      conflictCopyIds: JSON.parse(row.conflictCopyIds) as string[],
    };
  });
}

function loadRelations(db: Queries, ids: string[]): Promise<RelationsRow[]> {
  return db.all(sql`
    SELECT id, notebook_id AS notebookId,
      (SELECT json_group_array(DISTINCT linked) FROM (
        SELECT iif(kind = 'id',
          (SELECT id FROM notes WHERE id = target AND state != 'absent'),
          ${noteTitled(sql`target`, sql`note.id`)}) AS linked
        FROM links WHERE note_row = note.row
      ) WHERE linked IS NOT NULL) AS linkIds,
      iif(EXISTS (SELECT 1 FROM note_files WHERE note_row = note.row),
        ${fieldOf(sql`note.id`, 'files')}, NULL) AS files,
      (SELECT json_group_array(id) FROM notes
        WHERE conflict_of = note.id AND +state = 'live') AS conflictCopyIds
    FROM notes AS note WHERE id IN ${setOf(ids)}`);
}
