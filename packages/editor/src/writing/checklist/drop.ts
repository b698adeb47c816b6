import { placeBefore, type Place } from '../commands/move-item';
import { childrenOf, type Item, type List } from '../list-items';

/**
 * Where an item lands between two rows, as near to the depth wanted as they allow: it cannot be more
 * than one level under the row above, and never takes over the row below.
 */
export function placeBetween(
  item: Item,
  list: List,
  [above, below]: [Item | undefined, Item | undefined],
  wantedDepth: number,
): Place & { depth: number } {
  const depth = Math.max(below?.depth ?? 0, Math.min(wantedDepth, above ? above.depth + 1 : 0));
  if (below?.depth === depth) return { ...placeBefore(below, item, list), depth };
  let after = above;
  while (after && after.depth > depth) after = after.parent;
  if (after?.depth === depth) return { parent: after.parent, after, depth };
  const last = childrenOf(list, above).filter((child) => child !== item);
  return { parent: above, after: last.at(-1), depth };
}
