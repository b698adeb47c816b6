import { dequal } from 'dequal';
import type { DeviceValue, Store } from '../../store';

/** Keeps a list that ends every pull. It seldom changes, and an idle sync should write nothing. */
export async function takeInList(
  store: Store,
  kept: DeviceValue<string[]>,
  ids: string[] = [],
): Promise<void> {
  if (dequal(ids, (await store.get(kept)) ?? [])) return;
  await store.write(async (tx) => {
    await kept.set(tx, ids);
    tx.announce('sync');
  });
}
