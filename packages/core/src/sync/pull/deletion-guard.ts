import { HOUR_MS, idsOf, type Content, type Payload, type Version } from '../../model';
import { anyOf, deleteItems, itemsWhere, loadVersions, setOf, sql } from '../../store';
import type { Queries, Transaction } from '../../store';
import { storeVersions } from '../../store/edit';
import { parsePayload, printPayload } from '../../store/items';
import { enqueue, HELD_ITEMS, hold, rebase } from '../../store/outbox';
import { BORROWED_ITEMS } from '../../trust';

// When most of a device's notes are deleted for good elsewhere, it holds them until its user decides.
// A held note is a version on top of its tombstone that is not sent. So the rest of sync goes on
// around it, and editing it sends it like any edit that beats a deletion.

const FEWEST_NOTES = 20;
/** Deletions that arrive within this time count as one. Until then the device can bring them back. */
const TOGETHER_MS = HOUR_MS;

interface Deletion {
  tombstone: Version;
  /** What it takes from this device. */
  payload: Payload;
}

/** Lets all of a page's deletions pass, and remembers what they take, or holds them all. */
export async function screenDeletions(
  tx: Transaction,
  deletions: Deletion[],
): Promise<{ passed: Version[]; held: Deletion[] }> {
  const tombstones = deletions.map(({ tombstone }) => tombstone);
  if (deletions.length === 0 || (await wouldTakeMost(tx, idsOf(tombstones))))
    return { passed: [], held: deletions };
  await tx.runBulk(
    deletions.map(({ tombstone, payload }) => [tombstone.id, tx.now, printPayload(payload)]),
    (values) => sql`REPLACE INTO recent_deletions VALUES ${values}`,
  );
  return { passed: tombstones, held: [] };
}

async function wouldTakeMost(db: Queries, ids: string[]): Promise<boolean> {
  const gone = await db.count(sql`
    SELECT count(*) FROM recent_deletions JOIN notes ON id = item_id WHERE state = 'absent'`);
  const going = await db.count(
    sql`SELECT count(*) FROM notes WHERE id IN ${anyOf(setOf(ids), HELD_ITEMS)}`,
  );
  if (gone + going < FEWEST_NOTES) return false;
  const present = await db.count(
    sql`SELECT count(*) FROM notes WHERE state != 'absent' AND id NOT IN ${BORROWED_ITEMS}`,
  );
  return gone + going > present - going;
}

/** Call once the rest of a page is stored. The deletions that led up to these are undone and held too. */
export async function holdDeletions(tx: Transaction, deletions: Deletion[]): Promise<void> {
  if (deletions.length === 0) return;
  const recent = await tx.all<{ id: string; payload: string }>(
    sql`DELETE FROM recent_deletions RETURNING item_id AS id, payload`,
  );
  const before = await loadVersions(tx, idsOf([...recent, ...deletions.map((it) => it.tombstone)]));
  const earlier = recent.flatMap(({ id, payload }) => {
    const tombstone = before.get(id);
    return tombstone?.payload === null ? { tombstone, payload: parsePayload(payload) } : [];
  });
  const undone = [...earlier, ...deletions];
  const versions = undone.map(({ tombstone, payload }) =>
    tx.newVersion({ ...tombstone, payload } as Content, [tombstone]),
  );
  await storeVersions(tx, versions, before);
  const tombstones = undone.map(({ tombstone }) => tombstone);
  await rebase(tx, tombstones);
  await hold(tx, idsOf(versions));
}

/** Forgets what these deletions took or, with no ids given, what any did. */
export async function forgetDeletions(tx: Transaction, ids?: string[]): Promise<void> {
  if (ids?.length === 0) return;
  await tx.run(
    sql`DELETE FROM recent_deletions WHERE ${ids ? sql`item_id IN ${setOf(ids)}` : sql`TRUE`}`,
  );
}

/** Call before a sync. Deletions since the last whole sync stay: the rest of them may be yet to come. */
export async function forgetOldDeletions(tx: Transaction, lastSyncAt: string): Promise<void> {
  const cutoff = new Date(tx.time.getTime() - TOGETHER_MS).toISOString();
  await tx.run(
    sql`DELETE FROM recent_deletions WHERE arrived_at < ${cutoff} AND arrived_at <= ${lastSyncAt}`,
  );
}

/** Either way the next sync tells the server. If devices choose differently, keeping wins. */
export async function decideDeletions(tx: Transaction, choice: 'accept' | 'keep'): Promise<void> {
  for (const type of ['notebook', 'note'] as const) {
    const ids = await tx.ids(itemsWhere(sql`id IN ${HELD_ITEMS} AND type = ${type}`));
    await (choice === 'accept' ? deleteItems(tx, type, ids) : enqueue(tx, ids));
  }
}
