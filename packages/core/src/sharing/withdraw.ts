import { linkToFile } from '@shn/markdown/text';
import { buildsOn, type Withdrawal } from '@shn/protocol';
import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { findFiles, IS_LISTED, IS_ON_LOAN, IS_UNSENT, loadFiles } from '../attachments/file-rows';
import { readKeyState } from '../encryption/key-state';
import { filingIdOf, type Version } from '../model/items';
import type { NotePayload } from '../model/payloads';
import { sameText } from '../model/text';
import { UNFILED } from '../notes/filing';
import { loadPayload, loadPayloads, loadVersions } from '../store/item-rows';
import { setOf } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { loadPending, markSynced } from '../sync/outbox';
import { keepSerials } from './former-serials';
import { recordKept, type KeptReason } from './kept';
import { BORROWED_NOTES, findStandings, loadStanding } from './standing';

const LONG_AGO = new Date(0).toISOString();

/**
 * Removes other people's notes from this device. What it had yet to send stays, privately, and so
 * does what a restored server accepted from a former editor and the owner then refused.
 */
export async function withdraw(tx: Transaction, withdrawals: Withdrawal[]): Promise<void> {
  if (withdrawals.length === 0) return;
  const lastLineages = new Map(withdrawals.map(({ id, lineage }) => [id, lineage]));
  const noteIds = [...lastLineages.keys()];
  const standings = await findStandings(
    tx,
    sql`note_id IN ${setOf(noteIds)} AND note_id IN ${BORROWED_NOTES}`,
  );
  const ids = [...standings.keys()];
  const [versions, pending] = [await loadVersions(tx, ids), await loadPending(tx, ids)];
  const notes = [...versions.values()] as Version<'note'>[];

  const fileIds = notes.flatMap(({ payload }) => payload?.files.map(({ id }) => id) ?? []);
  await listInOwnNotes(tx, fileIds);
  // Files that had yet to come never will, so nothing that is kept may go on waiting for them.
  await tx.run(sql`
    DELETE FROM files WHERE id IN ${setOf(fileIds)} AND NOT is_local AND NOT EXISTS (
      SELECT 1 FROM note_files JOIN notes ON row = note_row
      WHERE file_id = files.id AND notes.id NOT IN ${setOf(ids)})`);

  for (const { id, payload, revision, lineage } of notes) {
    const isEditor = standings.get(id)?.role === 'edit';
    const bases = isEditor ? pending.get(id) : undefined;
    // With no revision, the server has been restored and may lack the base too.
    const base = (revision > 0 ? bases?.[0]?.payload : null) as NotePayload | null | undefined;
    if (!payload) continue;
    const isUnsent = bases && !(base && sameText(base, payload));
    const last = isEditor && lastLineages.get(id);
    const wasRefused = last && !buildsOn(last, bases?.[0]?.writeId ?? lineage[0]);
    if (isUnsent || wasRefused) await keepPrivately(tx, id, payload, 'ended');
    else await keepUnsentFiles(tx, id, payload, 'ended');
  }

  const gone = notes.map((note) => ({ ...note, payload: null }));
  await tx.replace(gone, versions);
  await markSynced(tx, ids);
  await tx.run(sql`DELETE FROM items WHERE id IN ${setOf(ids)}`);
  await tx.run(
    sql`UPDATE rosters SET role = 'revoked', note_key = NULL WHERE note_id IN ${setOf(ids)}`,
  );
  await tx.run(sql`DELETE FROM set_aside WHERE item_id IN ${setOf(noteIds)}`);
  // Their other files go at the next start.
  await tx.run(sql`
    UPDATE files SET unused_since = ${LONG_AGO} WHERE id IN ${setOf(fileIds)} AND NOT ${IS_LISTED}`);
  tx.announce('sync');
}

/** A copy that was made while a file was on loan links to it, and must list it now to keep it. */
async function listInOwnNotes(tx: Transaction, fileIds: string[]) {
  if (fileIds.length === 0) return;
  const ids = await tx.column<string>(sql`
    SELECT DISTINCT notes.id FROM links JOIN notes ON row = note_row
    WHERE kind = 'id' AND notes.id NOT IN ${BORROWED_NOTES}
      AND target IN (SELECT id FROM files WHERE id IN ${setOf(fileIds)} AND NOT ${IS_ON_LOAN})
      AND NOT EXISTS (SELECT 1 FROM note_files WHERE note_row = row AND file_id = target)`);
  const notes = await loadPayloads(tx, 'note', ids);
  await tx.put([...notes].map(([id, payload]) => ({ id, type: 'note', payload })));
}

/**
 * Text goes up before its files, so a file can be on this device alone. A note of links keeps it,
 * and uploads it to where the shared note's members look for it.
 */
export async function keepUnsentFiles(
  tx: Transaction,
  sharedId: string,
  note: NotePayload,
  reason: KeptReason,
): Promise<void> {
  const ids = setOf(note.files.map(({ id }) => id));
  const unsent = await findFiles(tx, sql`id IN ${ids} AND was_added_here AND ${IS_UNSENT}`);
  const files = unsent.map(({ file }) => file);
  if (files.length === 0) return;
  await keepPrivately(
    tx,
    sharedId,
    { ...note, body: files.map(linkToFile).join('\n\n'), files },
    reason,
  );
}

/** Makes a note of this account's own from text that can no longer go into someone else's. */
export async function keepPrivately(
  tx: Transaction,
  sharedId: string,
  { live, ...shared }: NotePayload,
  reason: KeptReason,
): Promise<{ id: string; note: NotePayload }> {
  const id = tx.newId();
  const known = await loadFiles(
    tx,
    shared.files.map((file) => file.id),
  );
  const files = shared.files.filter((file) => known.has(file.id));
  const note = { ...shared, files, deletedAt: null, dailyDate: null, conflictOf: null };
  const filing = (await loadPayload(tx, 'filing', filingIdOf(sharedId))) ?? UNFILED;
  await tx.put([
    { id: filingIdOf(id), type: 'filing', payload: filing },
    { id, type: 'note', payload: note },
  ]);
  const wasSealed = !!(await loadStanding(tx, sharedId))?.roster?.seal;
  await recordKept(tx, {
    id,
    reason,
    isWithheld: wasSealed && !(await readKeyState(tx)).isRequired,
  });
  return { id, note };
}

/** A device's notes follow it to another account, but not their members, nor other people's notes. */
export async function forgetFormerAccount(tx: Transaction): Promise<void> {
  const userId = (await connection.get(tx))?.userId;
  if (!userId) return;
  const former = sql`user_id != ${userId}`;
  const notes = await tx.all<Withdrawal>(sql`SELECT note_id AS id FROM rosters WHERE ${former}`);
  if (notes.length === 0) return;
  await withdraw(tx, notes);
  const owned = sql`${former} AND role = 'owner'`;
  await keepSerials(tx, await findStandings(tx, owned));
  await tx.run(sql`DELETE FROM rosters WHERE ${owned}`);
  await tx.run(sql`UPDATE rosters SET user_id = ${userId}, roster = 'null' WHERE ${former}`);
  tx.announce('note');
}
