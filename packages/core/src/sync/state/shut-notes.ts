// A restored server shuts a note's links and shares until its owner's device has sent what it knows.
// Members keep such a note meanwhile, and their edits wait.
import { LIMITS } from '@shn/protocol';
import { ALL_ITEMS, among, anyOf, DeviceValue, except, inBatches, sql } from '../../store';
import { PENDING_ITEMS } from '../../store/outbox';
import {
  BORROWED_ITEMS,
  SPACES_TO_REISSUE,
  itemsWithRole,
  QUARANTINED_ITEMS,
  withContents,
} from '../../trust';
import { NOTES_WITH_LINKS_TO_END } from './public-links';
import type { SyncRun } from './sync-run';

export const shutNotes = new DeviceValue<string[]>('shutNotes');
const SHUT_NOTES = sql`(SELECT value AS id FROM json_each(${shutNotes.json}))`;

/** Other people's items that are shut, or in a notebook that is. */
export const AWAITING_OWNERS = among(withContents(SHUT_NOTES), BORROWED_ITEMS);

/** Opens this account's notes about which the device has nothing left to tell the server. */
export async function reopenShutNotes({ store, server }: SyncRun): Promise<boolean> {
  const others = itemsWithRole('edit', 'read', 'revoked');
  const unsettled = anyOf(QUARANTINED_ITEMS, others, SPACES_TO_REISSUE, NOTES_WITH_LINKS_TO_END);
  const settled = except(among(SHUT_NOTES, ALL_ITEMS), PENDING_ITEMS, unsettled);
  const ids = await store.read((db) => db.ids(settled));
  for (const noteIds of inBatches(ids, LIMITS.batchItems))
    await server.send('/shares/reopen', { method: 'POST', json: { noteIds } });
  return ids.length > 0;
}
