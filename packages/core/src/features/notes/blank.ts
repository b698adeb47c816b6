import { filingIdOf, UNFILED } from '../../model';
import { anyOf, deleteItems, DeviceValue, loadPayload } from '../../store';
import type { Queries, Transaction } from '../../store';
import { PUBLISHED_NOTES } from '../../sync/state/public-links';
import { BORROWED_ITEMS, LENT_SPACES } from '../../trust';
import { putInTrash } from '../notebooks/contents';
import { drawingIn } from './drawings';

/** The notes that were started empty on this device and have yet to be left. No other is discarded. */
const started = new DeviceValue<string[]>('started notes');

export async function listStarted(db: Queries): Promise<string[]> {
  return (await started.get(db)) ?? [];
}

export async function markStarted(tx: Transaction, id: string): Promise<void> {
  await started.set(tx, [...(await listStarted(tx)), id]);
}

/** Resolves to whether it was marked. */
export async function unmarkStarted(tx: Transaction, id: string): Promise<boolean> {
  const ids = await listStarted(tx);
  if (!ids.includes(id)) return false;
  await started.set(
    tx,
    ids.filter((other) => other !== id),
  );
  return true;
}

export async function discardIfBlank(tx: Transaction, id: string): Promise<void> {
  if (!(await unmarkStarted(tx, id)) || !(await isBlank(tx, id))) return;
  // Only its owner deletes from a shared notebook for good.
  if (await tx.has(BORROWED_ITEMS, id)) await putInTrash(tx, { noteIds: [id], notebookIds: [] });
  else await deleteItems(tx, 'note', [id]);
}

/** Whether it has nothing but its kind and its notebook, and was never written in. */
async function isBlank(db: Queries, id: string): Promise<boolean> {
  const note = await loadPayload(db, 'note', id);
  if (!note) return false;
  const filing = (await loadPayload(db, 'filing', filingIdOf(id))) ?? UNFILED;
  return ![
    ...[note.title, note.body, note.files.length, note.updatedAt !== note.createdAt],
    ...[note.dueAt, note.recurrence, note.todoDone],
    ...[filing.tagIds.length, filing.reminderAt, filing.pinned, filing.archived],
    await drawingIn(id).get(db),
    await db.has(anyOf(LENT_SPACES, PUBLISHED_NOTES), id),
  ].some(Boolean);
}
