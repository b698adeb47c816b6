import { LEAST_TO_CHUNK } from '@shn/crypto';
import { isOutline, type PushedItem } from '@shn/protocol';
import { idsOf, type Payload, type Version } from '../../model';
import type { Store } from '../../store';
import { loadPending } from '../../store/outbox';

/** A character takes up to six bytes in JSON, but nearly always three or fewer. */
const LEAST_CHARACTERS = LEAST_TO_CHUNK / 3;

/**
 * What the server should hold of each large, encrypted note. A wrong guess costs a second request.
 * A version that replaces a damaged item has no `keyId`, so it reuses nothing of that.
 */
export async function loadBasesOnServer(
  store: Store,
  batch: Version[],
): Promise<Map<string, Payload | null>> {
  const large = batch.filter((it) => it.keyId && lengthOf(it) >= LEAST_CHARACTERS);
  if (large.length === 0) return new Map();
  const pending = await store.read((db) => loadPending(db, idsOf(large)));
  return new Map([...pending].map(([id, { bases }]) => [id, bases[0]?.payload ?? null]));
}

export function markingOutline(item: PushedItem): PushedItem {
  return isOutline(item.cipherText) ? { ...item, isOutline: true } : item;
}

function lengthOf({ type, payload }: Version): number {
  return type === 'note' && payload ? payload.body.length + (payload.live?.state.length ?? 0) : 0;
}
