import type { Item } from '@shn/protocol';
import sql from 'sql-template-tag';
import { CoreError } from '../errors';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import type { ReadProblem } from './codec';
import { HELD, IS_HELD_BACK, type SendProblem } from './outbox';

export interface SetAsideItem {
  item: Item;
  problem: ReadProblem;
}

/** An item that sync has stepped over. */
export interface SyncProblem {
  id: string;
  /** Null unless it is a note that this device has a version of. */
  title: string | null;
  /** The email address of its owner, if that is someone else. */
  owner: string | null;
  problem: Extract<ReadProblem, 'newer-version' | 'unreadable'> | SendProblem;
}

/** Forgets what was set aside under `ids`, whose newer versions have come, and keeps `items`. */
export async function replaceSetAside(
  tx: Transaction,
  ids: string[],
  items: SetAsideItem[],
): Promise<void> {
  await tx.run(sql`DELETE FROM set_aside WHERE item_id IN ${setOf(ids)}`);
  await tx.runBulk(
    items.map(({ item, problem }) => [
      item.id,
      problem,
      item.type === 'note' && !item.deleted ? item.updatedAt : null,
      JSON.stringify(item),
    ]),
    (values) => sql`REPLACE INTO set_aside VALUES ${values}`,
  );
  tx.announce('sync');
}

/** A device that may not send can remedy nothing, so what it doubted then is opened once more. */
export function judgeAgain(db: Queries): Promise<void> {
  return db.run(sql`
    UPDATE set_aside SET problem = 'locked'
    WHERE problem IN ('unverified', 'tampered', 'outdated', 'other-keys')`);
}

/** Their ids, in the order that they came, in which a note is next to its filing. */
export function findSetAside(db: Queries, problems: ReadProblem[]): Promise<string[]> {
  return db.column(
    sql`SELECT item_id FROM set_aside WHERE problem IN ${setOf(problems)} ORDER BY rowid`,
  );
}

/** All that have one of these problems, or those of them that are among `ids`. */
export async function loadSetAside(
  db: Queries,
  problems: ReadProblem[],
  ids?: string[],
): Promise<Item[]> {
  const isWanted = ids ? sql`item_id IN ${setOf(ids)}` : sql`TRUE`;
  const stored = await db.column<string>(sql`
    SELECT item FROM set_aside WHERE +problem IN ${setOf(problems)} AND ${isWanted} ORDER BY rowid`);
  return stored.map((json) => JSON.parse(json) as Item);
}

/** The ids of those of `items` that are still set aside in that very version. */
export async function findStillSetAside(db: Queries, items: Item[]): Promise<Set<string>> {
  const rows = await db.all<{ id: string; writeId: string }>(sql`
    SELECT item_id AS id, item ->> '$.lineage[0]' AS writeId FROM set_aside
    WHERE item_id IN ${setOf(items.map(({ id }) => id))}`);
  const writeIds = new Map(items.map(({ id, lineage }) => [id, lineage[0]]));
  return new Set(
    rows.filter(({ id, writeId }) => writeIds.get(id) === writeId).map(({ id }) => id),
  );
}

/** Throws if the note may not be sent until the user has decided something. */
export async function refuseIfWaiting(db: Queries, noteId: string): Promise<void> {
  const waiting = await db.count(sql`SELECT count(*) FROM set_aside WHERE item_id = ${noteId}`);
  if (waiting > 0) throw new CoreError('note-set-aside');
  const heldBack = await db.count(
    sql`SELECT count(*) FROM outbox WHERE item_id = ${noteId} AND ${IS_HELD_BACK}`,
  );
  if (heldBack > 0) throw new CoreError('note-held-back');
}

/** Throws whatever keeps the server from holding this device's version of a note. */
export async function refuseIfStuck(db: Queries, noteId: string): Promise<void> {
  await refuseIfWaiting(db, noteId);
  const [problem] = await db.column<SendProblem>(
    sql`SELECT problem FROM outbox WHERE item_id = ${noteId}`,
  );
  if (problem) throw new CoreError(problem);
}

/** Encryption reports on its own what it holds back. */
export function listProblems(db: Queries): Promise<SyncProblem[]> {
  return db.all(sql`
    SELECT item_id AS id, title, problem,
      (SELECT roster ->> '$.owner.email' FROM rosters WHERE note_id = item_id AND role != 'owner') AS owner
    FROM (
      SELECT item_id, problem FROM set_aside WHERE problem IN ('newer-version', 'unreadable')
      UNION ALL SELECT item_id, problem FROM outbox WHERE problem != ${HELD}
    ) LEFT JOIN notes ON notes.id = item_id ORDER BY item_id`);
}
