import { LIMITS } from '@shn/protocol';

/** Bounds the note bodies held in memory while a whole notebook changes. */
const ITEMS_AT_ONCE = 500;

export function* inBatches<Item>(items: Item[], size: number = ITEMS_AT_ONCE): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** A filing counts too, so this is about 10,000 notes. */
const ITEMS_TO_A_STEP = 20_000;

/**
 * How many times its usual size a batch should be, once a job has stored `items`. Ids are random, so
 * a commit rewrites most pages of their indexes: at one size, the job would take quadratic time.
 */
export function batchScale(items: number): number {
  return Math.min(1 + Math.floor(items / ITEMS_TO_A_STEP), LIMITS.pageScale);
}
