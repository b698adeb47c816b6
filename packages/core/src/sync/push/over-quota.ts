import { factOf, sql } from '../../store';
import { REFUSALS, retryRefused } from '../../store/outbox';
import { lenderOf } from '../../trust';
import type { SyncRun } from '../state/sync-run';
import { push } from './push';

const GROWTH = 8;
const WITHOUT_ROOM = sql`(SELECT id FROM ${REFUSALS} WHERE problem = 'quota-exceeded')`;
const BY_SIZE = sql`(SELECT id, row_number() OVER (
    PARTITION BY ${lenderOf(sql`item.id`, 'userId')} ORDER BY ${factOf(sql`item.id`, 'size')}) AS place
  FROM ${WITHOUT_ROOM} AS item)`;

/**
 * Offers again what a full quota has turned away. It starts with the smallest item of each owner and
 * goes on only while some get in, so a sync that finds no room sends little.
 */
export async function pushWhatHadNoRoom(run: SyncRun): Promise<'done' | 'behind'> {
  const countWaiting = () => run.store.read((db) => db.size(WITHOUT_ROOM));
  for (let [waiting, most] = [await countWaiting(), 1]; waiting > 0; most *= GROWTH) {
    const smallest = sql`id IN (SELECT id FROM ${BY_SIZE} WHERE place <= ${most})`;
    await run.store.write((tx) => retryRefused(tx, smallest));
    if ((await push(run)) === 'behind') return 'behind';
    const left = await countWaiting();
    waiting = left < waiting ? left : 0;
  }
  return 'done';
}
