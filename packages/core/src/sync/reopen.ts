import type { Keys } from '../encryption/keychain';
import type { Store } from '../store/store';
import { decode, type DecodeOptions, type ReadProblem } from './codec';
import { reconcile } from './reconcile';
import { findStillSetAside, loadSetAside } from './set-aside';

const ITEMS_AT_ONCE = 500;

/** Tries again, a page at a time, the items that were set aside with one of these problems. */
export async function reopen(
  store: Store,
  keys: Keys,
  problems: ReadProblem[],
  options?: DecodeOptions,
): Promise<void> {
  for (let after = ''; ;) {
    const items = await store.read((db) => loadSetAside(db, problems, after, ITEMS_AT_ONCE));
    if (items.length === 0) return;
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
    after = items[items.length - 1]?.id ?? after;
  }
}

/** Takes in whatever waited for the keys that the device has now. */
export async function reopenLocked(store: Store, keys: Keys): Promise<void> {
  if (keys.vault)
    await reopen(store, keys, keys.mode === 'off' ? ['locked', 'unverified'] : ['locked']);
}
