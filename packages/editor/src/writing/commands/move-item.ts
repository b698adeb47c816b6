import { ChangeSet, type EditorState, StateEffect, Text } from '@codemirror/state';
import {
  childrenOf,
  filledEnd,
  foldsTicked,
  isFinished,
  isWithin,
  type Item,
  type List,
} from '../list-items';
import type { Span } from '../span';
import type { Edit } from './edit';
import { type Order, relist } from './relist';

export type ItemEdit = (item: Item, list: List) => Edit;

/** Under `parent`, or at the list's top level; after its child `after`, or else first. */
export interface Place {
  parent?: Item;
  after?: Item;
}

/** Says where each position went, which the changes alone cannot for text that has moved. */
export const itemMoved = StateEffect.define<(position: number) => number>();

/** An item, and the line ends that part it from what is before it in the list. */
export function withGap(state: EditorState, item: Item, list: List): Span {
  return { from: item.from > list.from ? filledEnd(state, item.from - 1) : item.from, to: item.to };
}

/** Moves an item with all that is under it. Nothing happens if it is at that place already. */
export function moveItem(item: Item, list: List, { parent, after }: Place): Edit {
  return (state) => {
    const [home, old] = [childrenOf(list, item.parent), childrenOf(list, parent)];
    if (parent === item.parent && home[home.indexOf(item) - 1] === after) return undefined;
    const siblings = old.filter((it) => it !== item);
    const [first] = siblings;
    siblings.splice(after ? siblings.indexOf(after) + 1 : 0, 0, item);
    const order: Order = new Map([[item.parent, home.filter((it) => it !== item)]]);
    const fitting = relist(state, list, order.set(parent, siblings));

    const isBefore = !after && !!first;
    const at = after?.to ?? first?.from ?? parent?.to ?? item.to;
    // The list's first item has no gap before it, and takes the one after.
    const taken =
      item.from === list.from
        ? { from: item.from, to: home[1]?.from ?? item.to }
        : withGap(state, item, list);
    if (at >= taken.from && at <= item.to) return { changes: fitting };

    const own = ChangeSet.of(
      fitting
        .filter((change) => isWithin(change, item))
        .map(({ from, to, insert }) => ({ from: from - item.from, to: to - item.from, insert })),
      item.to - item.from,
    );
    const text = own.apply(Text.of(state.sliceDoc(item.from, item.to).split('\n'))).toString();
    const gap = old[1] ? state.sliceDoc(withGap(state, old[1], list).from, old[1].from) : '\n';
    const changes = state.changes([
      { from: at, insert: isBefore ? text + gap : gap + text },
      taken,
      fitting.filter((change) => !isWithin(change, item)),
    ]);
    const start = changes.mapPos(at, -1) + (isBefore ? 0 : gap.length);
    const follow = (position: number) =>
      position >= item.from && position <= item.to
        ? start + own.mapPos(position - item.from, 1)
        : changes.mapPos(position);
    const { anchor, head } = state.selection.main;
    // A cursor at the start of the note has most likely never been placed.
    const isCarried = head > 0 && isWithin(state.selection.main, item);
    return {
      changes,
      selection: isCarried ? { anchor: follow(anchor), head: follow(head) } : undefined,
      effects: itemMoved.of(follow),
    };
  };
}

const shownSiblings = (state: EditorState, item: Item, list: List) =>
  childrenOf(list, item.parent).filter(
    (it) => it === item || !state.facet(foldsTicked) || !isFinished(it),
  );

/** The place in front of `next`, for `item` to take. */
export function placeBefore(next: Item, item: Item, list: List): Place {
  const siblings = childrenOf(list, next.parent).filter((it) => it !== item);
  return { parent: next.parent, after: siblings[siblings.indexOf(next) - 1] };
}

/** Past the sibling above or below. At either end it answers with an edit that changes nothing. */
export const stepItem =
  (step: 1 | -1): ItemEdit =>
  (item, list) =>
  (state) => {
    const siblings = shownSiblings(state, item, list);
    const other = siblings[siblings.indexOf(item) + step];
    if (!other) return {};
    const place = step > 0 ? { parent: item.parent, after: other } : placeBefore(other, item, list);
    return moveItem(item, list, place)(state);
  };

/** To the end of the sibling above. */
export const nestItem: ItemEdit = (item, list) => (state) => {
  const siblings = shownSiblings(state, item, list);
  const parent = siblings[siblings.indexOf(item) - 1];
  return parent && moveItem(item, list, { parent, after: parent.children.at(-1) })(state);
};

/** To after its parent. */
export const liftItem: ItemEdit = (item, list) => (state) =>
  item.parent && moveItem(item, list, { parent: item.parent.parent, after: item.parent })(state);
