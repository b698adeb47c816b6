import type { ReadProblem } from '../../model';
import { batchScale, inBatches, type Store } from '../../store';
import { findStillQuarantined, loadQuarantined, quarantinedFor, type Keys } from '../../trust';
import { openItems, type OpenOptions } from '../../trust/open';
import { takeIn } from './take-in';

const ITEMS_AT_ONCE = 500;

/** Tries again, a page at a time, the items that are in quarantine with one of these problems. */
export async function retryQuarantined(
  store: Store,
  keys: Keys,
  problems: ReadProblem[],
  options?: OpenOptions,
): Promise<void> {
  const ids = await store.read((db) => db.ids(quarantinedFor(...problems)));
  for (const batch of inBatches(ids, ITEMS_AT_ONCE * batchScale(ids.length))) {
    const items = await store.read((db) => loadQuarantined(db, problems, batch));
    const opened = await openItems(store, items, keys, options);
    await store.write(async (tx) => {
      // A sync may have brought a newer version meanwhile.
      const waiting = await findStillQuarantined(tx, items);
      await takeIn(
        tx,
        opened.filter(({ item }) => waiting.has(item.id)),
        keys,
      );
    });
  }
}

/** Takes in whatever waited for the keys that the device has now. */
export async function retryLocked(store: Store, keys: Keys): Promise<void> {
  if (keys.vault)
    await retryQuarantined(
      store,
      keys,
      keys.mode === 'off' ? ['locked', 'unverified'] : ['locked'],
    );
}
