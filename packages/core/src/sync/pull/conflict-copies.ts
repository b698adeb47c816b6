import {
  CONFLICTS_NOTEBOOK_ID,
  filingIdOf,
  isPutAway,
  localDate,
  nameKey,
  newNotebook,
  shortenTitle,
  UNFILED,
  withPlace,
} from '../../model';
import type { Content, NotePayload, NoteText } from '../../model';
import type { LosingVersion } from '../../model/plan/actions';
import { editItems, fieldOf, loadPayload, loadPayloads, putItems, sql } from '../../store';
import type { Queries, Sql, Transaction } from '../../store';
import { withholdCopy } from '../state/kept-notes';

interface Copy {
  id: string;
  note: NotePayload;
}

/** Keeps a version that lost a conflict as a note of its own, in the Conflicts notebook. */
export async function createConflictCopy(
  tx: Transaction,
  { copyId: id, noteId, note, base }: LosingVersion,
): Promise<Copy> {
  const title = await findFreeTitle(tx, note.title);
  const conflictBase = base && { title: base.title, body: base.body };
  const copy = {
    ...withPlace(note, undefined),
    title,
    conflictOf: noteId,
    conflictBase,
    // The note stays the day's page, and the thing to be done.
    dailyDate: null,
    isTodo: false,
    todoDone: false,
  };

  const items: Content[] = [
    {
      id: filingIdOf(id),
      type: 'filing',
      payload: { ...UNFILED, notebookId: CONFLICTS_NOTEBOOK_ID },
    },
    { id, type: 'note', payload: copy },
  ];
  if (isPutAway(await loadPayload(tx, 'notebook', CONFLICTS_NOTEBOOK_ID)))
    items.unshift(newNotebook(CONFLICTS_NOTEBOOK_ID, 'Conflicts', null, tx.now));
  await putItems(tx, items);
  await withholdCopy(tx, noteId, id);
  return { id, note: copy };
}

/** A day's second copy and those after it are numbered. */
async function findFreeTitle(tx: Transaction, stem: string): Promise<string> {
  for (let number = 1; ; number++) {
    const suffix = ` (conflict ${localDate(tx.time)}${number > 1 ? `, ${number}` : ''})`;
    const title = (shortenTitle(stem, suffix.length) + suffix).trimStart();
    if (!(await tx.first(sql`SELECT 1 FROM notes WHERE title_key = ${nameKey(title)}`)))
      return title;
  }
}

/** Call before a set of notes goes to its members: a copy's base may hold text that was removed since. */
export async function forgetConflictBases(tx: Transaction, noteIds: Sql): Promise<void> {
  const ids = await tx.column<string>(
    sql`SELECT id FROM ${noteIds} AS note WHERE ${fieldOf(sql`note.id`, 'conflictBase')} IS NOT NULL`,
  );
  await editItems(tx, 'note', ids, (note) => (note.conflictBase = null));
}

/** Takes the suffix off a copy's title. What had to be cut to fit it comes back from the note's. */
export function titleBeforeCopying(title: string, noteTitle: string): string {
  const stem = title.replace(/ ?\(conflict \d{4}-\d\d-\d\d(?:, \d+)?\)$/, '');
  return stem === shortenTitle(noteTitle, title.length - stem.length) ? noteTitle : stem;
}

/** A conflict copy of the note that still holds exactly this body. */
export async function findCopyHolding(
  db: Queries,
  noteId: string,
  text: NoteText,
): Promise<Copy | undefined> {
  const ids = await db.column<string>(sql`SELECT id FROM notes WHERE conflict_of = ${noteId}`);
  return [...(await loadPayloads(db, 'note', ids))]
    .map(([id, note]) => ({ id, note }))
    .find(({ note }) => note.body === text.body && note.title.startsWith(text.title.trim()));
}
