import { linkToFile } from '@shn/markdown/text';
import { filingIdOf, idsOf, sameText, UNFILED, type NotePayload, type NoteText } from '../../model';
import { loadPayload, putItems, setOf, sql, type Queries, type Transaction } from '../../store';
import { isShared } from '../../trust';
import { findUnsentFiles } from '../files/borrowed';
import { loadFiles } from '../files/file-rows';
import { listKept, mustWithhold, recordKept, type KeptReason } from '../state/kept-notes';
import { dismissLost } from '../state/lost-access';

/**
 * Text goes up before its files, so a file can be on this device alone. A note of links keeps it.
 */
export async function keepUnsentFiles(
  tx: Transaction,
  sharedId: string,
  note: NotePayload,
  reason: KeptReason,
): Promise<void> {
  const files = await findUnsentFiles(tx, setOf(idsOf(note.files)));
  if (files.length === 0) return;
  const body = files.map(linkToFile).join('\n\n');
  await keepPrivately(tx, sharedId, { ...note, body, files }, reason);
}

/** Makes a note of this account's own from text that can no longer go into someone else's. */
export async function keepPrivately(
  tx: Transaction,
  sharedId: string,
  { live, place, ...shared }: NotePayload,
  reason: KeptReason,
): Promise<{ id: string; note: NotePayload }> {
  const id = tx.newId();
  const known = await loadFiles(tx, idsOf(shared.files));
  const files = shared.files.filter((file) => known.has(file.id));
  const note = { ...shared, files, deletedAt: null, dailyDate: null, conflictOf: null };
  const filing = (await loadPayload(tx, 'filing', filingIdOf(sharedId))) ?? UNFILED;
  // In one of this account's shared notebooks, it would reach that notebook's members.
  const isExposed = await tx.count(sql`SELECT ${isShared(sql`${filing.notebookId}`)}`);
  await putItems(tx, [
    {
      id: filingIdOf(id),
      type: 'filing',
      payload: isExposed ? { ...filing, notebookId: null } : filing,
    },
    { id, type: 'note', payload: note },
  ]);
  await recordKept(tx, { id, reason, isWithheld: await mustWithhold(tx, sharedId) });
  // The kept note's notice says the same, and more.
  await dismissLost(tx, [sharedId]);
  return { id, note };
}

/** The kept note that holds this text of a shared note, if sync has made one. */
export async function findKeptHolding(
  db: Queries,
  sharedId: string,
  text: NoteText,
): Promise<{ id: string; note: NotePayload } | undefined> {
  const isSecret = await mustWithhold(db, sharedId);
  for (const { id, title, isWithheld } of await listKept(db)) {
    if (title !== text.title || (isSecret && !isWithheld)) continue;
    const note = await loadPayload(db, 'note', id);
    if (note && !note.deletedAt && sameText(note, text)) return { id, note };
  }
  return undefined;
}
