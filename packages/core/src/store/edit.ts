import { dequal } from 'dequal';
import { produce, type Draft } from 'immer';
import type { Content } from '../model/items';
import type { ItemType, Payloads } from '../model/payloads';
import { inBatches } from './batches';
import { loadPayloads } from './item-rows';
import type { Transaction } from './transaction';

/**
 * Changes items through an immer recipe, and writes only those that come out different. An id
 * with no payload starts from `initial`, or is skipped if there is none.
 */
export async function editItems<Type extends ItemType>(
  tx: Transaction,
  type: Type,
  ids: string[],
  recipe: (payload: Draft<Payloads[Type]>, id: string) => unknown,
  initial?: Payloads[Type],
): Promise<void> {
  for (const batch of inBatches([...new Set(ids)])) {
    const payloads = await loadPayloads(tx, type, batch);
    const edits = batch.flatMap((id) => {
      const before = payloads.get(id) ?? initial;
      const payload = before && produce(before, (draft) => void recipe(draft, id));
      return dequal(before, payload) ? [] : [{ id, type, payload } as Content];
    });
    await tx.put(edits);
  }
}

export async function deleteItems(tx: Transaction, type: ItemType, ids: string[]): Promise<void> {
  for (const batch of inBatches(ids)) {
    await tx.put(batch.map((id) => ({ id, type, payload: null })));
  }
}
