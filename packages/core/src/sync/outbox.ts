import { buildsOn, LIMITS, type Refusal, type WriteId } from '@shn/protocol';
import sql from 'sql-template-tag';
import { forgetConflictBases } from '../conflicts/copies';
import type { Version } from '../model/items';
import type { Payload } from '../model/payloads';
import { WITHHELD_NOTES } from '../sharing/kept';
import { AWAITING_OWNERS } from '../sharing/shut-notes';
import { loadVersions, parsePayload, printPayload } from '../store/item-rows';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';

/** Why the server will not take an item. Editing the item, or a restart, tries it again. */
export type SendProblem = Refusal;

/** In place of a problem, on an item that the deletion guard keeps until the user decides. */
export const HELD = 'held';

/** Whether a row of the outbox waits for the user's decision. */
export const IS_HELD_BACK = sql`(problem = ${HELD} OR item_id IN ${WITHHELD_NOTES})`;

/** An earlier version that the server has or may have. */
export interface Base {
  writeId: WriteId;
  payload: Payload | null;
}

/** What the server holds of an item. */
export type Receipt = Pick<Version, 'id' | 'revision' | 'storedAt' | 'keyId' | 'noteKey'>;

/** Roughly what an item takes on the wire besides its payload. */
const ENVELOPE_BYTES = 250;

/**
 * An item whose newer version cannot be read waits, so as not to overwrite it. So does a note that
 * would reach someone who is no longer to have it.
 */
const SENDABLE = sql`problem IS NULL AND item_id NOT IN (SELECT item_id FROM set_aside)
  AND item_id NOT IN (SELECT note_id FROM rosters WHERE is_stale) AND item_id NOT IN ${AWAITING_OWNERS}
  AND item_id NOT IN ${WITHHELD_NOTES}
  AND item_id NOT IN (SELECT note_id FROM public_links WHERE state = 'revoking')`;

export function countUnsent(db: Queries): Promise<number> {
  return db.count(sql`SELECT count(*) FROM outbox`);
}

export function countSendable(db: Queries): Promise<number> {
  return db.count(sql`SELECT count(*) FROM outbox WHERE ${SENDABLE}`);
}

/** The oldest unsent versions, up to `maxBytes` but at least one, marked as having left. */
export async function takeBatch(tx: Transaction, maxBytes: number): Promise<Version[]> {
  // This device may have written to a note before it heard that another had shared it.
  await forgetConflictBases(
    tx,
    sql`(SELECT note_id FROM rosters CROSS JOIN outbox ON item_id = note_id WHERE ${SENDABLE})`,
  );
  const queue = await tx.all<{ id: string; bytes: number | null }>(sql`
    SELECT id, octet_length(payload) AS bytes FROM outbox CROSS JOIN items ON id = item_id
    WHERE ${SENDABLE} ORDER BY outbox.rowid LIMIT ${LIMITS.batchItems}`);
  const ids: string[] = [];
  let total = 0;
  for (const { id, bytes } of queue) {
    total += (bytes ?? 0) + ENVELOPE_BYTES;
    if (total > maxBytes && ids.length > 0) break;
    ids.push(id);
  }
  if (ids.length === 0) return [];
  await tx.run(sql`UPDATE outbox SET was_sent = 1 WHERE item_id IN ${setOf(ids)}`);
  const versions = await loadVersions(tx, ids);
  return ids.map((id) => versions.get(id) as Version);
}

/** For each of `ids` that is in the outbox, its bases, oldest first. */
export async function loadPending(db: Queries, ids: string[]): Promise<Map<string, Base[]>> {
  const rows = await db.all<{ id: string; writeId: string | null; payload: string | null }>(sql`
    SELECT item_id AS id, write_id AS writeId, payload FROM outbox LEFT JOIN bases USING (item_id)
    WHERE item_id IN ${setOf(ids)} ORDER BY bases.rowid`);
  const pending = new Map<string, Base[]>();
  for (const { id, writeId, payload } of rows) {
    const base = writeId ? [{ writeId, payload: parsePayload(payload) }] : [];
    pending.set(id, [...(pending.get(id) ?? []), ...base]);
  }
  return pending;
}

/** The server has exactly what the device has: nothing is left to send. */
export async function markSynced(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(sql`DELETE FROM outbox WHERE item_id IN ${setOf(ids)}`);
  await tx.run(sql`DELETE FROM bases WHERE item_id IN ${setOf(ids)}`);
  await tx.run(sql`DELETE FROM origins WHERE note_id IN ${setOf(ids)}`);
  tx.announce('sync');
}

/** The server has these versions, and the device has something newer to send on top of each. */
export async function rebase(tx: Transaction, onServer: Version[]): Promise<void> {
  if (onServer.length === 0) return;
  const ids = onServer.map(({ id }) => id);
  await recordReceipts(tx, onServer);
  await tx.run(sql`DELETE FROM bases WHERE item_id IN ${setOf(ids)}`);
  await addBases(
    tx,
    onServer.map(({ id, lineage, payload }) => ({ id, writeId: lineage[0], payload })),
  );
}

/** Call after `rebase`. A restored server has lost later versions that other devices still build on. */
export function keepLaterBases(
  tx: Transaction,
  onServer: Version[],
  pending: Map<string, Base[]>,
): Promise<void> {
  const later = onServer.flatMap(({ id, lineage }) =>
    (pending.get(id) ?? [])
      .filter(({ writeId }) => !buildsOn(lineage, writeId))
      .map((base) => ({ id, ...base })),
  );
  return addBases(tx, later);
}

function addBases(tx: Transaction, bases: (Base & { id: string })[]): Promise<void> {
  return tx.runBulk(
    bases.map(({ id, writeId, payload }) => [id, writeId, printPayload(payload)]),
    (values) => sql`INSERT INTO bases VALUES ${values}`,
  );
}

export function recordReceipts(tx: Transaction, receipts: Receipt[]): Promise<void> {
  return tx.runBulk(
    receipts.map(({ id, revision, storedAt, keyId, noteKey }) => [
      id,
      revision,
      storedAt,
      keyId,
      noteKey,
    ]),
    (values) => sql`
      UPDATE items SET revision = column2, stored_at = column3, key_id = column4, note_key = column5
      FROM (VALUES ${values}) WHERE id = column1`,
  );
}

/** Leaves alone an item that was edited after it was sent: the new version may pass. */
export async function markRefused(
  tx: Transaction,
  id: string,
  problem: SendProblem,
): Promise<void> {
  await tx.run(sql`UPDATE outbox SET problem = ${problem} WHERE item_id = ${id} AND was_sent`);
  tx.announce('sync');
}

export function retryRefused(tx: Transaction): Promise<void> {
  return tx.run(sql`UPDATE outbox SET problem = NULL WHERE problem != ${HELD}`);
}

/** Queues versions that came from the server but that it no longer has, or has in another form. */
export async function offerAgain(tx: Transaction, ids: string[] | 'everything'): Promise<void> {
  if (ids.length === 0) return;
  const filter = ids === 'everything' ? sql`TRUE` : sql`id IN ${setOf(ids)}`;
  await tx.run(sql`
    INSERT OR IGNORE INTO outbox (item_id, was_sent) SELECT id, 1 FROM items
    WHERE ${filter} AND id NOT IN (SELECT note_id FROM rosters WHERE role = 'read')`);
  tx.announce('sync');
}
