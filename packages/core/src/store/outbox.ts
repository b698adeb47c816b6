import { LIMITS, type Refusal } from '@shn/protocol';
import { idsOf, type Base, type Pending, type Version } from '../model';
import {
  ALL_ITEMS,
  factOf,
  loadVersions,
  parsePayload,
  printPayload,
  recordReceipts,
} from './items';
import { anyOf, setOf, sql, type Queries, type Sql } from './sql';
import type { Transaction } from './transaction';

// The items whose current version the server has not confirmed, and the bases to merge them from.

export const PENDING_ITEMS = sql`(SELECT item_id AS id FROM outbox)`;
/** Kept back by the deletion guard until the user decides, or edits them. */
export const HELD_ITEMS = sql`(SELECT item_id AS id FROM outbox WHERE is_held)`;
/** With the server's reason, as `problem`. An edit or a restart tries them again. */
export const REFUSALS = sql`(SELECT item_id AS id, problem FROM outbox WHERE problem IS NOT NULL)`;
export const STUCK_ITEMS = anyOf(HELD_ITEMS, REFUSALS);

/** Roughly what an item takes on the wire besides its payload. */
const ENVELOPE_BYTES = 250;

const isSendable = (waiting: Sql) =>
  sql`problem IS NULL AND NOT is_held AND item_id NOT IN ${waiting}`;

/** Those of the set `ids` that can be sent now. Here and below, `waiting` is a set that cannot. */
export function sendableAmong(ids: Sql, waiting: Sql): Sql {
  return sql`(SELECT id FROM ${ids} CROSS JOIN outbox ON item_id = id WHERE ${isSendable(waiting)})`;
}

export function countSendable(db: Queries, waiting: Sql): Promise<number> {
  return db.count(sql`SELECT count(*) FROM outbox WHERE ${isSendable(waiting)}`);
}

export async function enqueue(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(sql`REPLACE INTO outbox (item_id) SELECT id FROM ${setOf(ids)}`);
  tx.change.isLocal = true;
  tx.announce('sync');
}

/** Queues a set of unchanged versions that the server no longer has, or has in another form. */
export async function offerAgain(tx: Transaction, ids: Sql): Promise<void> {
  await tx.run(sql`INSERT OR IGNORE INTO outbox (item_id, was_sent) SELECT id, 1 FROM ${ids}`);
  tx.announce('sync');
}

export async function hold(tx: Transaction, ids: string[]): Promise<void> {
  await tx.run(sql`REPLACE INTO outbox (item_id, is_held) SELECT id, 1 FROM ${setOf(ids)}`);
  tx.announce('sync');
}

/** The oldest sendable versions, up to `maxBytes` but at least one, marked as having left. */
export async function takeBatch(
  tx: Transaction,
  maxBytes: number,
  waiting: Sql,
): Promise<Version[]> {
  const queue = await tx.all<{ id: string; bytes: number | null }>(sql`
    SELECT item_id AS id, ${factOf(sql`item_id`, 'size')} AS bytes FROM outbox
    WHERE ${isSendable(waiting)} AND +item_id IN ${ALL_ITEMS} ORDER BY rowid LIMIT ${LIMITS.batchItems}`);
  const ids: string[] = [];
  let total = 0;
  for (const { id, bytes } of queue) {
    total += (bytes ?? 0) + ENVELOPE_BYTES;
    if (total > maxBytes && ids.length > 0) break;
    ids.push(id);
  }
  return ids.length > 0 ? takeForSending(tx, ids) : [];
}

/** These items' versions, now pending and marked as having left the device. */
export async function takeForSending(tx: Transaction, ids: string[]): Promise<Version[]> {
  const versions = await loadVersions(tx, ids);
  await tx.run(sql`
    INSERT INTO outbox (item_id, was_sent) SELECT id, 1 FROM ${setOf([...versions.keys()])} WHERE TRUE
    ON CONFLICT DO UPDATE SET was_sent = 1`);
  return ids.flatMap((id) => versions.get(id) ?? []);
}

/** Call before editing these. Another device may build on any version that has left this one. */
export async function keepAsBases(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const id = sql`edited.id`;
  await tx.run(sql`
    INSERT INTO bases SELECT ${id}, ${factOf(id, 'writeId')}, ${factOf(id, 'payload')}
    FROM ${setOf(ids)} AS edited LEFT JOIN outbox ON item_id = ${id} WHERE was_sent IS NOT 0`);
}

/** Leaves out the ids that are not pending. */
export async function loadPending(db: Queries, ids: string[]): Promise<Map<string, Pending>> {
  type Row = { id: string; isHeld: number; writeId: string | null; payload: string | null };
  const rows = await db.all<Row>(sql`
    SELECT item_id AS id, is_held AS isHeld, write_id AS writeId, payload
    FROM outbox LEFT JOIN bases USING (item_id) WHERE item_id IN ${setOf(ids)} ORDER BY bases.rowid`);
  const found = new Map<string, Pending>();
  for (const { id, isHeld, writeId, payload } of rows) {
    const pending = found.get(id) ?? { bases: [], isHeld: !!isHeld };
    if (writeId) pending.bases.push({ writeId, payload: parsePayload(payload) });
    found.set(id, pending);
  }
  return found;
}

/** The server has exactly what the device has: nothing is left to send. */
export async function markSynced(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(sql`DELETE FROM outbox WHERE item_id IN ${setOf(ids)}`);
  await tx.run(sql`DELETE FROM bases WHERE item_id IN ${setOf(ids)}`);
  tx.announce('sync');
}

/** The server has these versions, so each becomes the first base of the newer one that is pending. */
export async function rebase(
  tx: Transaction,
  onServer: (Version & { laterBases?: Base[] })[],
): Promise<void> {
  if (onServer.length === 0) return;
  await recordReceipts(tx, onServer);
  await tx.run(sql`DELETE FROM bases WHERE item_id IN ${setOf(idsOf(onServer))}`);
  const rows = onServer.flatMap(({ id, lineage, payload, laterBases = [] }) => [
    [id, lineage[0], printPayload(payload)],
    ...laterBases.map((base) => [id, base.writeId, printPayload(base.payload)]),
  ]);
  await tx.runBulk(rows, (values) => sql`INSERT INTO bases VALUES ${values}`);
}

/** Leaves alone an item that was edited after it was sent: the new version may pass. */
export async function markRefused(tx: Transaction, id: string, problem: Refusal): Promise<void> {
  await tx.run(sql`UPDATE outbox SET problem = ${problem} WHERE item_id = ${id} AND was_sent`);
  tx.announce('sync');
}

/** Tries again all that the server has refused, or those that meet a condition on `REFUSALS`. */
export function retryRefused(tx: Transaction, condition: Sql = sql`TRUE`): Promise<void> {
  return tx.run(sql`
    UPDATE outbox SET problem = NULL
    WHERE item_id IN (SELECT id FROM ${REFUSALS} AS refused WHERE ${condition})`);
}
