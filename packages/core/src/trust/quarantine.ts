import type { Item } from '@shn/protocol';
import { idsOf, type ReadProblem } from '../model';
import { join, setOf, sql, type Queries, type Sql, type Transaction } from '../store';

// Items from the server that this app cannot read or trust, exactly as they came.

export const QUARANTINED_ITEMS = sql`(SELECT item_id AS id FROM quarantine)`;

/** In the order that they came, in which a note is next to its filing. Each has its `problem` too. */
export const quarantinedFor = (...problems: ReadProblem[]): Sql =>
  sql`(SELECT item_id AS id, problem FROM quarantine WHERE problem IN (${join(problems)}) ORDER BY rowid)`;

/** The notes that wait for the master password. */
export const LOCKED_NOTES = sql`(SELECT item_id AS id FROM quarantine WHERE problem = 'locked' AND note_updated_at IS NOT NULL)`;

export function quarantine(
  db: Queries,
  items: { item: Item; problem: ReadProblem }[],
): Promise<void> {
  return db.runBulk(
    items.map(({ item, problem }) => [
      item.id,
      problem,
      item.type === 'note' && !item.deleted ? item.updatedAt : null,
      JSON.stringify(item),
    ]),
    // Each keeps its turn, so that a shared notebook is tried again before what is in it.
    (values) => sql`
      INSERT INTO quarantine VALUES ${values} ON CONFLICT DO UPDATE
      SET problem = excluded.problem, note_updated_at = excluded.note_updated_at, item = excluded.item`,
  );
}

export async function dropQuarantined(tx: Transaction, ids: Sql): Promise<void> {
  await tx.run(sql`DELETE FROM quarantine WHERE item_id IN ${ids}`);
  tx.announce('sync');
}

/** Call when the keys change. What the old keys could not vouch for is opened again at the next sync. */
export function judgeAgain(db: Queries): Promise<void> {
  return db.run(sql`
    UPDATE quarantine SET problem = 'locked'
    WHERE problem IN ('unverified', 'tampered', 'outdated', 'other-keys')`);
}

/** Call when these shared notebooks have another roster: what waited in them may open now. */
export function judgeAgainIn(db: Queries, spaceIds: string[]): Promise<void> {
  return db.run(sql`
    UPDATE quarantine SET problem = 'locked'
    WHERE problem IN ('awaits-owner', 'unverified') AND item ->> 'spaceId' IN ${setOf(spaceIds)}`);
}

/** Call when the filings of these items have come, which may vouch for their moves. */
export function judgeMovesAgain(db: Queries, ids: string[]): Promise<void> {
  return db.run(sql`
    UPDATE quarantine SET problem = 'locked'
    WHERE problem = 'unverified' AND item_id IN ${setOf(ids)} AND item ->> 'spaceId' IS NOT NULL`);
}

/** All that have one of these problems, or those of them that are among `ids`. */
export async function loadQuarantined(
  db: Queries,
  problems: ReadProblem[],
  ids?: string[],
): Promise<Item[]> {
  const isWanted = ids ? sql`item_id IN ${setOf(ids)} AND +problem` : sql`problem`;
  const stored = await db.column<string>(sql`
    SELECT item FROM quarantine WHERE ${isWanted} IN ${setOf(problems)} ORDER BY rowid`);
  return stored.map((json) => JSON.parse(json) as Item);
}

/** The ids of those of `items` that are still in quarantine in that very version. */
export async function findStillQuarantined(db: Queries, items: Item[]): Promise<Set<string>> {
  const rows = await db.all<{ id: string; writeId: string }>(sql`
    SELECT item_id AS id, item ->> '$.lineage[0]' AS writeId FROM quarantine
    WHERE item_id IN ${setOf(idsOf(items))}`);
  const writeIds = new Map(items.map(({ id, lineage }) => [id, lineage[0]]));
  return new Set(idsOf(rows.filter(({ id, writeId }) => writeIds.get(id) === writeId)));
}
