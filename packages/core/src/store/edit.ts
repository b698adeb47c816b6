import { dequal } from 'dequal';
import { produce, type Draft } from 'immer';
import { filingIdOf, idsOf, UNFILED } from '../model';
import type { Content, FilingPayload, ItemType, Payloads, Version } from '../model';
import { inBatches } from './batches';
import { deleteItemRows, loadPayloads, loadVersions, saveVersions } from './items';
import { enqueue, keepAsBases, markSynced } from './outbox';
import type { Before, Transaction } from './transaction';

/** Saves edits made on this device, and queues them for the server. */
export async function putItems(tx: Transaction, given: Content[]): Promise<void> {
  if (given.length === 0) return;
  const ids = idsOf(given);
  const before = await loadVersions(tx, ids);
  let edits = given;
  for (const rule of tx.hooks.editRules) edits = await rule(tx, edits, before);
  const versions = edits.map((edit) => {
    const parent = before.get(edit.id);
    return tx.newVersion(edit, parent ? [parent] : []);
  });
  await keepAsBases(tx, [...before.keys()]);
  await storeVersions(tx, versions, before);
  await enqueue(tx, ids);
}

/** The one path by which items change. Sync calls it directly, and sees to the outbox itself. */
export async function storeVersions(
  tx: Transaction,
  versions: Version[],
  before: Before,
): Promise<void> {
  await saveVersions(tx, versions);
  for (const project of tx.hooks.projections) await project(tx, versions, before);
  for (const { id, type } of versions) {
    tx.change.itemIds.add(id);
    tx.announce(type);
  }
}

/** Removes items from this device alone, and leaves no tombstone. */
export async function forgetItems(tx: Transaction, before: Before): Promise<void> {
  const gone = [...before.values()].map((version): Version => ({ ...version, payload: null }));
  await storeVersions(tx, gone, before);
  await markSynced(tx, idsOf(gone));
  await deleteItemRows(tx, idsOf(gone));
}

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
    await putItems(tx, edits);
  }
}

export function editFilings(
  tx: Transaction,
  noteIds: string[],
  recipe: (filing: Draft<FilingPayload>, filingId: string) => void,
): Promise<void> {
  return editItems(tx, 'filing', noteIds.map(filingIdOf), recipe, UNFILED);
}

export async function deleteItems(tx: Transaction, type: ItemType, ids: string[]): Promise<void> {
  for (const batch of inBatches(ids)) {
    await putItems(
      tx,
      batch.map((id) => ({ id, type, payload: null })),
    );
  }
}
