import sql from 'sql-template-tag';
import { push } from './push';
import type { SyncRun } from './run';

const GROWTH = 8;

/**
 * Offers again what a full quota has turned away. It starts with the smallest item of each owner and
 * goes on only while some get in, so a sync that finds no room sends little.
 */
export async function pushWhatHadNoRoom(run: SyncRun): Promise<'done' | 'behind'> {
  const countWaiting = () =>
    run.store.read((db) =>
      db.count(sql`SELECT count(*) FROM outbox WHERE problem = 'quota-exceeded'`),
    );
  for (let [waiting, most] = [await countWaiting(), 1]; waiting > 0; most *= GROWTH) {
    await run.store.write((tx) =>
      tx.run(sql`
        UPDATE outbox SET problem = NULL WHERE item_id IN (SELECT item_id FROM (
          SELECT item_id, row_number() OVER (
            PARTITION BY iif(role = 'edit', roster ->> '$.owner.userId', NULL)
            ORDER BY octet_length(payload)) AS place
          FROM outbox CROSS JOIN items ON id = item_id LEFT JOIN rosters ON note_id = item_id
          WHERE problem = 'quota-exceeded') WHERE place <= ${most})`),
    );
    if ((await push(run)) === 'behind') return 'behind';
    const left = await countWaiting();
    waiting = left < waiting ? left : 0;
  }
  return 'done';
}
