import type { Keys } from '../encryption/keychain';
import { batchScale, inBatches } from '../store/batches';
import type { Store } from '../store/store';
import { decode, type DecodeOptions, type ReadProblem } from './codec';
import { reconcile } from './reconcile';
import { findSetAside, findStillSetAside, loadSetAside } from './set-aside';

const ITEMS_AT_ONCE = 500;

/** Tries again, a page at a time, the items that were set aside with one of these problems. */
export async function reopen(
  store: Store,
  keys: Keys,
  problems: ReadProblem[],
  options?: DecodeOptions,
): Promise<void> {
  const ids = await store.read((db) => findSetAside(db, problems));
  for (const batch of inBatches(ids, ITEMS_AT_ONCE * batchScale(ids.length))) {
    const items = await store.read((db) => loadSetAside(db, problems, batch));
    const incoming = await decode(store, items, keys, options);
    await store.write(async (tx) => {
      // A sync may have brought a newer version meanwhile.
      const waiting = await findStillSetAside(tx, items);
      await reconcile(
        tx,
        incoming.filter(({ item }) => waiting.has(item.id)),
        keys,
      );
    });
  }
}

/** Takes in whatever waited for the keys that the device has now. */
export async function reopenLocked(store: Store, keys: Keys): Promise<void> {
  if (keys.vault)
    await reopen(store, keys, keys.mode === 'off' ? ['locked', 'unverified'] : ['locked']);
}
