import type { ChunkSource } from '@shn/crypto';
import { chunkAnswerSchema, isOutline, type Item } from '@shn/protocol';
import { idsOf } from '../../model';
import type { Action } from '../../model/plan/actions';
import { loadVersions } from '../../store';
import type { SyncRun } from '../state/sync-run';

/** By item: where the chunks of a page's outlines are to be found. */
export type Outlines = Map<string, ChunkSource>;

export async function findOutlines(
  { store, server }: Pick<SyncRun, 'store' | 'server'>,
  items: Item[],
): Promise<Outlines> {
  const ids = idsOf(items.filter(({ cipherText }) => isOutline(cipherText)));
  if (ids.length === 0) return new Map();
  const held = await store.read((db) => loadVersions(db, ids));
  return new Map(
    ids.map((id) => {
      const fetch = async (names: string[]) =>
        (await server.post(`/items/${id}/chunks`, chunkAnswerSchema, { names })).chunks;
      return [id, { held: held.get(id)?.payload, fetch }];
    }),
  );
}

/** Undoes the taking in of a page, which must then be fetched whole. */
export class OutlineInDoubt extends Error {}

/**
 * An outline is never treated as suspect. A later write may merely have taken away a chunk of it, and
 * it could not be opened again from quarantine.
 */
export function checkOutlines(actions: Action[], outlines?: Outlines): void {
  if (actions.some((it) => 'item' in it && outlines?.has(it.item.id))) throw new OutlineInDoubt();
}
