import { StateEffect } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { syntax } from '@shn/markdown';
import { childrenOf, finishedIn, isWithin, itemAt } from '../list-items';
import { sealedBlockAt } from './blocks';
import { type Edit, makeEdit } from './edit';
import { type ItemEdit, withGap } from './move-item';
import { type Order, relist } from './relist';

/** Makes `edit` for the list item that the selection is in, unless that is in its code or table. */
export const atCursor =
  (edit: ItemEdit): Edit =>
  (state) => {
    const { main } = state.selection;
    const found = sealedBlockAt(state, main.head) ? undefined : itemAt(state, main.head);
    return found && isWithin(main, found[0]) ? edit(...found)(state) : undefined;
  };

const marking = (at: number, state: syntax.TaskState) => ({
  from: at,
  to: at + 1,
  insert: syntax.TASK_MARKS[state],
});

/** Ticks a task that is open or started, and opens one that is ticked or cancelled. */
export const flipBox =
  (at: number): Edit =>
  (state) => {
    const box = state.sliceDoc(at - 1, at + 2);
    if (!syntax.TASK_BOX.test(box)) return undefined;
    const isToDo = ['open', 'started'].includes(syntax.taskStateOf(box));
    return { changes: marking(at, isToDo ? 'done' : 'open') };
  };

/** Flips the box whose mark is at `position`, and leaves the cursor where it is. */
export function tickTask(view: Pick<EditorView, 'state' | 'dispatch'>, position: number): void {
  makeEdit(view, flipBox(position));
}

export const tickItem: ItemEdit =
  ({ box }) =>
  (state) =>
    box && flipBox(box.at)(state);

export const setTaskState =
  (wanted: syntax.TaskState): ItemEdit =>
  ({ box }) =>
  () =>
    box && box.state !== wanted ? { changes: marking(box.at, wanted) } : undefined;

/** Of the whole list. Started and cancelled tasks stay as they are. */
export const uncheckAll: ItemEdit = (_, list) => () => {
  const changes = list.items.flatMap(({ box }) =>
    box?.state === 'done' ? marking(box.at, 'open') : [],
  );
  return changes.length > 0 ? { changes } : undefined;
};

/** True with the change that clears a list, and false once the user has taken note of it. */
export const tickedCleared = StateEffect.define<boolean>();

/** Removes the list's finished items, with what is under them. */
export const clearTicked: ItemEdit = (_, list) => (state) => {
  const finished = finishedIn(list);
  if (finished.length === 0) return undefined;
  const order: Order = new Map();
  for (const parent of new Set(finished.map((item) => item.parent)))
    order.set(
      parent,
      childrenOf(list, parent).filter((item) => !finished.includes(item)),
    );
  const [firstLeft] = order.get(undefined) ?? childrenOf(list);
  // A list that goes whole takes one of the two blank lines around it.
  const isSpaced = state.sliceDoc(list.to, list.to + 2) === '\n\n';
  const hasGapBefore = /^\n*$/.test(state.sliceDoc(Math.max(0, list.from - 2), list.from));
  const start = firstLeft?.from ?? list.to + (isSpaced && hasGapBefore ? 2 : 0);
  return {
    changes: [
      { from: list.from, to: start },
      finished.filter(({ from }) => from > start).map((item) => withGap(state, item, list)),
      relist(state, list, order),
    ],
    effects: tickedCleared.of(true),
  };
};
