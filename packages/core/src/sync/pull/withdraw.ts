import { buildsOn, type Withdrawal } from '@shn/protocol';
import { idsOf, sameText, type NotePayload } from '../../model';
import { authorOf } from '../../model/past-text';
import { loadVersions, setOf, sql, type Sql, type Transaction } from '../../store';
import { forgetItems } from '../../store/edit';
import { loadPending } from '../../store/outbox';
import {
  connection,
  dropQuarantined,
  forgetFormerRosters,
  isBorrowing,
  loadAccesses,
  markRevoked,
  readOwner,
  withContents,
  spacesOfFormerAccounts,
} from '../../trust';
import { expireUnlisted, keepCopiedFiles } from '../files/borrowed';
import { keepPrivately, keepUnsentFiles } from './private-copies';

/**
 * Removes other people's items from this device, a shared notebook with its contents. What it had yet
 * to send stays, privately, and so does what a restored server accepted from a former editor and the
 * owner then refused.
 */
export async function withdraw(
  tx: Transaction,
  withdrawals: Withdrawal[],
  { keepsContents = false } = {},
): Promise<void> {
  if (withdrawals.length === 0) return;
  const lastLineages = new Map(withdrawals.map(({ id, lineage }) => [id, lineage]));
  const named = setOf(idsOf(withdrawals));
  const accesses = await loadAccesses(tx, keepsContents ? named : withContents(named));
  const ids = [...accesses.keys()].filter((id) => isBorrowing(accesses.get(id)));
  const [versions, pending] = [await loadVersions(tx, ids), await loadPending(tx, ids)];
  const notes = [...versions.values()].filter((version) => version.type === 'note');
  const fileIds = setOf(notes.flatMap(({ payload }) => idsOf(payload?.files ?? [])));
  await keepCopiedFiles(tx, setOf(ids), fileIds);
  const email = (await readOwner(tx))?.email.toLowerCase();

  for (const { id, payload, revision, lineage, spaceId, isMadeHere } of notes) {
    if (!payload) continue;
    const isEditor = accesses.get(id)?.role === 'edit';
    const bases = isEditor ? pending.get(id)?.bases : undefined;
    // With no revision, the server has been restored and may lack the base too.
    const base = (revision > 0 ? bases?.[0]?.payload : null) as NotePayload | null | undefined;
    // Of a whole notebook, each member keeps only what they were the last to write.
    const isMine = !spaceId || isMadeHere || authorOf(payload)?.email === email;
    const isUnsent = bases && !(base && sameText(base, payload)) && isMine;
    const last = isEditor && !spaceId && lastLineages.get(id);
    const wasRefused = last && !buildsOn(last, bases?.[0]?.writeId ?? lineage[0]);
    await (isUnsent || wasRefused ? keepPrivately : keepUnsentFiles)(tx, id, payload, 'ended');
  }

  await markRevoked(tx, ids);
  await forgetItems(tx, versions);
  await dropQuarantined(tx, setOf(idsOf(withdrawals)));
  await expireUnlisted(tx, fileIds);
}

/** The same for a set. */
export async function withdrawAll(tx: Transaction, ids: Sql): Promise<void> {
  await withdraw(tx, await tx.all(sql`SELECT id FROM ${ids}`));
}

/** A device's notes follow it to another account, but not their members, nor other people's notes. */
export async function forgetFormerAccount(tx: Transaction): Promise<void> {
  const userId = (await connection.get(tx))?.userId;
  if (!userId) return;
  const notes = await tx.all<Withdrawal>(sql`SELECT id FROM ${spacesOfFormerAccounts(userId)}`);
  if (notes.length === 0) return;
  await withdraw(tx, notes);
  await forgetFormerRosters(tx, userId);
  tx.announce('note');
}
