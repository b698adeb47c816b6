import type { WriteId } from '@shn/protocol';
import sql from 'sql-template-tag';
import { HOUR_MS } from '../model/dates';
import type { Version } from '../model/items';
import type { ItemType, NotePayload, Payload } from '../model/payloads';
import { BORROWED_NOTES } from '../sharing/standing';
import { deleteItems } from '../store/edit';
import { loadVersions, parsePayload, printPayload } from '../store/item-rows';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { keepOrigins, type Origin } from './origins';
import { HELD, rebase } from './outbox';

// When most of a device's notes are deleted for good elsewhere, it keeps them until its user decides.
// A held note is an ordinary version on top of the tombstone, which waits in the outbox. So the rest
// of sync goes on around it, and editing it sends it like any edit that beats a delete.

const FEWEST_NOTES = 20;
/** Deletions that arrive within this time count as one. Until then the device can bring them back. */
const TOGETHER_MS = HOUR_MS;

const HELD_ITEMS = sql`(SELECT item_id FROM outbox WHERE problem = ${HELD})`;

interface Deletion {
  tombstone: Version;
  /** The version that it takes from this device. */
  writeId: WriteId;
  payload: Payload | null;
}

/** Of versions that would replace the device's own, the deletions that must be held instead. */
export async function screenDeletions(
  tx: Transaction,
  arriving: Version[],
  local: Map<string, Version>,
  borrowed: Set<string>,
): Promise<Deletion[]> {
  const known = arriving.filter(
    ({ id, type }) => local.has(id) && !borrowed.has(id) && ['note', 'notebook'].includes(type),
  );
  const returned = known.filter(({ id, payload }) => payload && !local.get(id)?.payload);
  if (returned.length > 0) {
    const ids = setOf(returned.map(({ id }) => id));
    await tx.run(sql`DELETE FROM recent_deletions WHERE item_id IN ${ids}`);
  }
  const deletions = known.flatMap((tombstone): Deletion[] => {
    const { lineage, payload } = local.get(tombstone.id) as Version;
    return payload && !tombstone.payload ? [{ tombstone, writeId: lineage[0], payload }] : [];
  });
  if (deletions.length === 0 || (await wouldTakeMost(tx, deletions))) return deletions;
  await tx.runBulk(
    deletions.map(({ tombstone, writeId, payload }) => [
      tombstone.id,
      tx.now,
      writeId,
      printPayload(payload),
    ]),
    (values) => sql`REPLACE INTO recent_deletions VALUES ${values}`,
  );
  return [];
}

async function wouldTakeMost(db: Queries, deletions: Deletion[]): Promise<boolean> {
  const ids = deletions.map(({ tombstone }) => tombstone.id);
  const gone = await db.count(sql`
    SELECT count(*) FROM recent_deletions JOIN notes ON id = item_id WHERE state = 'absent'`);
  const going = await db.count(sql`
    SELECT count(*) FROM notes WHERE id IN ${setOf(ids)} OR id IN ${HELD_ITEMS}`);
  if (gone + going < FEWEST_NOTES) return false;
  const present = await db.count(
    sql`SELECT count(*) FROM notes WHERE state != 'absent' AND id NOT IN ${BORROWED_NOTES}`,
  );
  return gone + going > present - going;
}

async function takeRecent(tx: Transaction): Promise<Deletion[]> {
  const rows = await tx.all<{ id: string; writeId: WriteId; payload: string }>(
    sql`DELETE FROM recent_deletions RETURNING item_id AS id, write_id AS writeId, payload`,
  );
  const current = await loadVersions(
    tx,
    rows.map(({ id }) => id),
  );
  return rows.flatMap(({ id, writeId, payload }) => {
    const tombstone = current.get(id);
    return tombstone && !tombstone.payload
      ? { tombstone, writeId, payload: parsePayload(payload) }
      : [];
  });
}

/** The version of a note that a deletion has just taken from this device. */
export async function findJustDeleted(db: Queries, noteId: string): Promise<Origin | undefined> {
  const row = await db.first<{ writeId: WriteId; payload: string }>(
    sql`SELECT write_id AS writeId, payload FROM recent_deletions WHERE item_id = ${noteId}`,
  );
  return row && { noteId, writeId: row.writeId, text: parsePayload(row.payload) as NotePayload };
}

/** Call once the rest of a page is stored. The deletions that led up to these are undone and held too. */
export async function holdDeletions(tx: Transaction, deletions: Deletion[]): Promise<void> {
  if (deletions.length === 0) return;
  const undone = [...(await takeRecent(tx)), ...deletions];
  const names = await keepOrigins(
    tx,
    undone.flatMap(({ tombstone: { id, type }, writeId, payload }) =>
      type === 'note' ? { noteId: id, writeId, text: payload as NotePayload } : [],
    ),
  );
  const held = undone.map(({ tombstone, payload }) => {
    const revived = { ...payload, revivedFrom: names.get(tombstone.id) };
    const version = tx.newVersion({ ...tombstone, payload: revived } as Version, [tombstone]);
    return { version, base: { ...tombstone, payload: version.payload } as Version };
  });
  const versions = held.map(({ version }) => version);
  const before = await loadVersions(
    tx,
    versions.map(({ id }) => id),
  );
  await tx.replace(versions, before);
  // Being held is no edit, so whatever another device writes next replaces it without a conflict.
  await rebase(
    tx,
    held.map(({ base }) => base),
  );
  await tx.runBulk(
    versions.map(({ id }) => [id, HELD]),
    (values) => sql`REPLACE INTO outbox (item_id, problem) VALUES ${values}`,
  );
  tx.announce('sync');
}

/** Call before a sync. What came since the last whole one may be the first part of something. */
export async function forgetOldDeletions(tx: Transaction, lastSyncAt: string): Promise<void> {
  const cutoff = new Date(tx.time.getTime() - TOGETHER_MS).toISOString();
  await tx.run(
    sql`DELETE FROM recent_deletions WHERE arrived_at < ${cutoff} AND arrived_at <= ${lastSyncAt}`,
  );
}

export function countHeldNotes(db: Queries): Promise<number> {
  return db.count(sql`SELECT count(*) FROM notes WHERE id IN ${HELD_ITEMS}`);
}

/** Either way the next sync tells the server. If devices choose differently, keeping wins. */
export async function decideDeletions(tx: Transaction, choice: 'accept' | 'keep'): Promise<void> {
  const held = await tx.all<{ id: string; type: ItemType }>(
    sql`SELECT id, type FROM items WHERE id IN ${HELD_ITEMS}`,
  );
  await tx.run(sql`UPDATE bases SET payload = NULL WHERE item_id IN ${HELD_ITEMS}`);
  for (const type of ['notebook', 'note'] as const) {
    const ids = held.filter((item) => item.type === type).map(({ id }) => id);
    await (choice === 'accept' ? deleteItems(tx, type, ids) : tx.enqueue(ids));
  }
}
