import { checkTitle, filingIdOf, payloadSchemas, UNFILED, withUnixLineEnds } from '../../model';
import { putItems, type Transaction } from '../../store';
import { ensureNotebookPath } from '../notebooks/notebooks';
import { placeIn, requireNotebook } from '../notebooks/tree';
import { ensureTags } from '../tags/tag-items';
import { checkSchedule } from '../todos/todos';

export interface NewNote {
  title?: string;
  body?: string;
  notebookId?: string | null;
  /** In place of `notebookId`: titles from the top level down. Missing notebooks are created. */
  notebookPath?: string[];
  /** By name; new ones are created. */
  tags?: string[];
  isTodo?: boolean;
  dueAt?: string | null;
  /** An RRULE. The series starts at `dueAt`, or now. */
  recurrence?: string | null;
  dailyDate?: string;
}

/** Returns the new note's id. */
export async function createNote(tx: Transaction, given: NewNote): Promise<string> {
  const { title = '', body = '', notebookId = null, notebookPath, tags = [], ...todo } = given;
  const notebook = await (notebookPath
    ? ensureNotebookPath(tx, notebookPath)
    : requireNotebook(tx, notebookId));
  const place = placeIn(notebook);
  const note = payloadSchemas.note.parse({
    ...todo,
    ...(place && { place }),
    ...checkSchedule({ dueAt: todo.dueAt ?? null, recurrence: todo.recurrence ?? null }, tx.now),
    title: checkTitle(title),
    body: withUnixLineEnds(body),
    createdAt: tx.now,
    updatedAt: tx.now,
  });
  const filing = {
    ...UNFILED,
    notebookId: place ? null : (notebook?.id ?? null),
    ...(place && todo.dailyDate && { sharedDay: todo.dailyDate }),
    tagIds: await ensureTags(tx, tags),
  };

  const id = tx.newId();
  await putItems(tx, [
    // The filing goes first, so that no device shows the note unfiled for a moment.
    { id: filingIdOf(id), type: 'filing', payload: filing },
    { id, type: 'note', payload: note },
  ]);
  return id;
}
