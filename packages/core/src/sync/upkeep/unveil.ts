// What must be done to this account's items before new people can read them.
import { noteIdOf } from '../../model';
import {
  editFilings,
  editItems,
  fieldOf,
  loadPayload,
  setOf,
  sql,
  type Sql,
  type Transaction,
} from '../../store';

/** Puts what stays the owner's own into their filing: a daily note's day, or where a notebook hangs. */
export async function prepareFirstShare(tx: Transaction, id: string): Promise<void> {
  const notebook = await loadPayload(tx, 'notebook', id);
  if (notebook) await editFilings(tx, [id], (filing) => (filing.notebookId = notebook.parentId));
  else await recordSharedDays(tx, setOf([id]));
}

/** Copies each daily note's day into its filing, which editors cannot write. Call when it is first shared. */
export async function recordSharedDays(tx: Transaction, ids: Sql): Promise<void> {
  const rows = await tx.all<{ id: string; day: string }>(
    sql`SELECT id, daily_date AS day FROM notes WHERE id IN ${ids} AND daily_date IS NOT NULL`,
  );
  const days = new Map(rows.map(({ id, day }) => [id, day]));
  await editFilings(
    tx,
    [...days.keys()],
    (filing, id) => (filing.sharedDay = days.get(noteIdOf(id))),
  );
}

/** Call when notes leave a shared notebook. A day that an editor gave one would draw the owner's diary into it. */
export async function dropOthersDays(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const noteIds = await tx.column<string>(sql`
    SELECT id FROM notes WHERE id IN ${setOf(ids)} AND daily_date IS NOT NULL
      AND daily_date IS NOT ${fieldOf(sql`'filing-' || notes.id`, 'sharedDay')}`);
  await editItems(tx, 'note', noteIds, (note) => (note.dailyDate = null));
}

/**
 * A document keeps traces of removed text. In a shared notebook, the next to type seeds a new one.
 * Resolves to whether there was any.
 */
export async function dropDocuments(tx: Transaction, ids: Sql): Promise<boolean> {
  const noteIds = await tx.column<string>(
    sql`SELECT id FROM ${ids} AS note WHERE ${fieldOf(sql`note.id`, 'live')} IS NOT NULL`,
  );
  await editItems(tx, 'note', noteIds, (note) => delete note.live);
  return noteIds.length > 0;
}
