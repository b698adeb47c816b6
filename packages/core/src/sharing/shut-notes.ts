// A restored server shuts a note's links and shares until its owner's device has sent what it knows.
// Members keep such a note meanwhile, and their edits wait.
import { LIMITS } from '@shn/protocol';
import { dequal } from 'dequal';
import sql from 'sql-template-tag';
import { DeviceValue } from '../store/device-value';
import type { Store } from '../store/store';
import type { SyncRun } from '../sync/run';
import { BORROWED_NOTES } from './standing';

const KEY = 'shutNotes';
const shutNotes = new DeviceValue<string[]>(KEY);
const SHUT_NOTES = sql`
  SELECT shut.value AS id FROM device, json_each(device.value) AS shut WHERE device.key = ${KEY}`;

/** Ids of other people's notes that are shut. */
export const AWAITING_OWNERS = sql`(${SHUT_NOTES} AND shut.value IN ${BORROWED_NOTES})`;

export async function takeInShutNotes(store: Store, ids: string[] = []): Promise<void> {
  if (dequal(ids, (await store.read((db) => shutNotes.get(db))) ?? [])) return;
  await store.write(async (tx) => {
    await shutNotes.set(tx, ids);
    tx.announce('sync');
  });
}

/** Opens those of this account's notes of which the server now knows all that the device does. */
export async function reopenShutNotes({ store, server }: SyncRun): Promise<boolean> {
  const ids = await store.read((db) =>
    db.column<string>(sql`
      ${SHUT_NOTES} AND shut.value IN (SELECT id FROM items) AND shut.value NOT IN (
        SELECT item_id FROM outbox UNION ALL SELECT item_id FROM set_aside
        UNION ALL SELECT note_id FROM rosters WHERE role != 'owner' OR is_stale
        UNION ALL SELECT note_id FROM public_links WHERE state = 'revoking')`),
  );
  for (let start = 0; start < ids.length; start += LIMITS.batchItems) {
    const json = { noteIds: ids.slice(start, start + LIMITS.batchItems) };
    await server.send('/shares/reopen', { method: 'POST', json });
  }
  return ids.length > 0;
}
