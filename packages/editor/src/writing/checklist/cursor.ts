// A task's box stands for its indentation, bullet and brackets, so the cursor is kept out of them.
import { EditorState, type Extension, Prec } from '@codemirror/state';
import { type Command, Direction, keymap } from '@codemirror/view';
import { editCommand } from '../commands/edit';
import { taskPrefixAt } from '../list-items';
import { cursorPlaced, liveContent } from '../reveal';

const drawnPrefixAt = (state: EditorState, position: number) =>
  state.facet(liveContent) && taskPrefixAt(state, position);

/** A selection of several lines may take their boxes along. */
const afterBox = EditorState.transactionFilter.of((transaction) => {
  const { startState, newDoc, newSelection } = transaction;
  const { anchor, head, from, to } = newSelection.main;
  const line = newDoc.lineAt(from);
  // Asking for the new state is costly, so most lines are ruled out first.
  const boxEnd = line.from + (/\[.\] /.exec(line.text)?.index ?? -Infinity) + '[ ] '.length;
  if (!startState.facet(liveContent) || from >= boxEnd || to > line.to) return transaction;
  const { state } = transaction;
  const prefix = state.field(cursorPlaced) && drawnPrefixAt(state, from);
  if (!prefix || transaction.isUserEvent('select.search')) return transaction;
  // All of a note that has one line is still all of it.
  if (from === 0 && to === newDoc.length) return transaction;
  const selection = { anchor: Math.max(anchor, prefix.to), head: Math.max(head, prefix.to) };
  return [transaction, { selection, sequential: true }];
});

const overBox =
  (backwardIn: Direction): Command =>
  (view) => {
    const { head, empty } = view.state.selection.main;
    if (!empty || drawnPrefixAt(view.state, head)?.to !== head) return false;
    if (view.textDirectionAt(head) !== backwardIn) return false;
    const { from } = view.state.doc.lineAt(head);
    if (from > 0)
      view.dispatch({ selection: { anchor: from - 1 }, scrollIntoView: true, userEvent: 'select' });
    return true;
  };

/** Joining the next task to this line would bring its brackets into view. */
const joinTask = editCommand((state) => {
  const { head, empty } = state.selection.main;
  const { to, length } = state.doc.lineAt(head);
  const isAtEnd = empty && head === to && length > 0 && to < state.doc.length;
  const prefix = isAtEnd && drawnPrefixAt(state, to + 1);
  return prefix ? { changes: { from: to, to: prefix.to } } : undefined;
});

export const cursorBesideBoxes: Extension = [
  afterBox,
  Prec.high(
    keymap.of([
      { key: 'ArrowLeft', run: overBox(Direction.LTR) },
      { key: 'ArrowRight', run: overBox(Direction.RTL) },
      { key: 'Delete', run: joinTask },
    ]),
  ),
];
