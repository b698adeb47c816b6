import type { Item } from '@shn/protocol';
import sql from 'sql-template-tag';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { decode, type ReadProblem } from './codec';
import type { SendProblem } from './outbox';

export interface SetAsideItem {
  item: Item;
  problem: ReadProblem;
}

/** An item that sync has stepped over. */
export interface SyncProblem {
  id: string;
  /** Null unless it is a note that this device has a version of. */
  title: string | null;
  problem: ReadProblem | SendProblem;
}

/** Forgets what was set aside under `ids`, whose newer versions have come, and keeps `items`. */
export async function replaceSetAside(
  tx: Transaction,
  ids: string[],
  items: SetAsideItem[],
): Promise<void> {
  await tx.run(sql`DELETE FROM set_aside WHERE item_id IN ${setOf(ids)}`);
  await tx.runBulk(
    items.map(({ item, problem }) => [item.id, problem, JSON.stringify(item)]),
    (values) => sql`REPLACE INTO set_aside VALUES ${values}`,
  );
  tx.announce('sync');
}

/** Items that an earlier version of the app set aside and this one can read. */
export async function findNowReadable(db: Queries): Promise<Item[]> {
  const stored = await db.column<string>(sql`SELECT item FROM set_aside`);
  return stored
    .map((json) => JSON.parse(json) as Item)
    .filter((item) => typeof decode(item) !== 'string');
}

export function listProblems(db: Queries): Promise<SyncProblem[]> {
  return db.all(sql`
    SELECT item_id AS id, title, problem FROM (
      SELECT item_id, problem FROM set_aside
      UNION ALL SELECT item_id, problem FROM outbox WHERE problem IS NOT NULL
    ) LEFT JOIN notes ON notes.id = item_id`);
}
