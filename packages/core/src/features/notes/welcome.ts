import { filingIdOf, type NoteText } from '../../model';
import {
  deleteItems,
  DeviceValue,
  editFilings,
  editItems,
  fieldOf,
  loadPayload,
  sql,
} from '../../store';
import type { Queries, Transaction } from '../../store';
import { PENDING_ITEMS } from '../../store/outbox';
import { ROSTERED_ITEMS } from '../../trust';
import { createNote } from './create';

/** Marks it in its filing. No export has such an id, so no import takes a note of its own for this one. */
const SOURCE_ID = 'welcome';

/** The welcome note that this device made. It is settled once a pull has followed its sending. */
const madeHere = new DeviceValue<{ id: string; isSettled: boolean }>('welcome note');

/** In Trash too. This reads every filing, so it is asked seldom. */
function findWelcomeNotes(db: Queries): Promise<string[]> {
  return db.column(sql`
    SELECT id FROM notes WHERE state != 'absent'
      AND ${fieldOf(sql`'filing-' || notes.id`, 'sourceId')} = ${SOURCE_ID} ORDER BY state, id`);
}

export async function openWelcome(tx: Transaction, text: NoteText): Promise<string> {
  const [found] = await findWelcomeNotes(tx);
  const id = found ?? (await createNote(tx, text));
  await editItems(tx, 'note', [id], (note) => (note.deletedAt = null));
  await editFilings(tx, [id], (filing) => {
    filing.sourceId = SOURCE_ID;
    delete filing.archived;
  });
  if (!found) await madeHere.set(tx, { id, isSettled: false });
  return id;
}

/**
 * Call between a pull and a push. If the account has a welcome note already, this device's goes, unless
 * the user has made something of it. Of two that were sent at once, the lower id stays.
 */
export async function dropSpareWelcome(tx: Transaction): Promise<void> {
  const own = await madeHere.get(tx);
  if (!own) return;
  const { id } = own;
  const isSent = !(await tx.has(PENDING_ITEMS, id));
  if (isSent && own.isSettled) return;
  if (!(await isUntouched(tx, id))) return madeHere.set(tx, null);

  const others = (await findWelcomeNotes(tx)).filter((other) => other !== id);
  const isSpare = others.some((other) => !isSent || other < id);
  if (isSpare) await deleteItems(tx, 'note', [id]);
  await madeHere.set(tx, isSpare ? null : { id, isSettled: isSent });
}

async function isUntouched(db: Queries, id: string): Promise<boolean> {
  const note = await loadPayload(db, 'note', id);
  const filing = await loadPayload(db, 'filing', filingIdOf(id));
  if (!note || !filing) return false;
  return ![
    ...[note.updatedAt !== note.createdAt, note.files.length, note.isTodo, note.place],
    ...[filing.notebookId, filing.tagIds.length, filing.reminderAt, filing.pinned],
    await db.has(ROSTERED_ITEMS, id),
  ].some(Boolean);
}
