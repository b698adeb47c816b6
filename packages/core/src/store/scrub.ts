import { DeviceValue } from './device-value';
import { sql } from './sql';
import type { Store } from './store';
import { mergeSearchSegments } from './text-index';

/** Counts, by triggers, each time that the text of a note which was deleted for good leaves a table. */
const unscrubbed = new DeviceValue<number>('unscrubbed');

/** Between steps of this size, others get their turn at the database. */
const INDEX_PAGES_AT_ONCE = 200;

/**
 * SQLite overwrites the rows that it deletes. But the search index keeps a deleted note's words until
 * its segments are merged, and the write-ahead log keeps old pages. This clears both, if need be.
 */
export function scrubDeletedText(store: Store): Promise<void> {
  // The count stays, so the next call tries again.
  return scrub(store).catch(store.log.failed('overwriting deleted text'));
}

async function scrub(store: Store): Promise<void> {
  const count = await store.get(unscrubbed);
  if (!count) return;
  // A negative number starts a merge of all segments, which positive ones carry on.
  let pages = -INDEX_PAGES_AT_ONCE;
  while (await store.write((tx) => mergeSearchSegments(tx, pages))) pages = INDEX_PAGES_AT_ONCE;
  await store.read((db) => db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`));
  await store.write(async (tx) => {
    if ((await unscrubbed.get(tx)) === count) await unscrubbed.set(tx, 0);
  });
}
