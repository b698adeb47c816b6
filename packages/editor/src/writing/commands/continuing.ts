import {
  deleteMarkupBackward,
  insertNewlineContinueMarkupCommand,
} from '@codemirror/lang-markdown';
import type { EditorState, StateCommand, TransactionSpec } from '@codemirror/state';
import type { Command, EditorView } from '@codemirror/view';
import { taskPrefixAt } from '../list-items';
import { liveContent } from '../reveal';
import { type Edit, inSequence, makeEdit } from './edit';
import { outdentItems } from './lines';

const BOX = '[ ] ';

const continueOrEnd = insertNewlineContinueMarkupCommand({ nonTightLists: false });

function specOf(command: StateCommand, state: EditorState): TransactionSpec | undefined {
  let spec: TransactionSpec | undefined;
  command({ state, dispatch: ({ changes, selection }) => (spec = { changes, selection }) });
  return spec;
}

/** Gives the item that has just been started a box, if it has none. */
const addBox: Edit = (state) => {
  const { head } = state.selection.main;
  const before = state.sliceDoc(state.doc.lineAt(head).from, head);
  return /^[\s>]*(?:[-*+]|\d+[.)]) +$/.test(before) ? state.replaceSelection(BOX) : {};
};

/** CodeMirror's command knows no `[/]`, `[-]` or numbered task, so it is not shown their boxes. */
const continueTask: Edit = (state) => {
  const { head, empty } = state.selection.main;
  const [prefix, line] = [taskPrefixAt(state, head), state.doc.lineAt(head)];
  if (!prefix || !empty || head < prefix.to) return undefined;
  const box = { from: prefix.to - BOX.length, to: prefix.to };
  const continuing = (shown: EditorState, from: EditorState) => {
    const spec = specOf(continueOrEnd, shown);
    return spec && inSequence(from, spec, addBox);
  };
  if (!state.sliceDoc(prefix.to, line.to).trim())
    return inSequence(state, { changes: box }, (bare) => continuing(bare, bare));
  // From the start of its text the task moves down, box and all, and the new one is above it.
  if (head === prefix.to)
    return {
      changes: { from: line.from, insert: `${state.sliceDoc(line.from, box.from)}${BOX}\n` },
    };
  const changes = { from: box.from + 1, to: box.from + 2, insert: ' ' };
  return continuing(state.update({ changes, filter: false }).state, state);
};

/** Enter starts the next item or quoted line, and on an empty one ends the list or the quote. */
export const continueMarkup = (view: Pick<EditorView, 'state' | 'dispatch'>): boolean => {
  const { state } = view;
  const spec = state.readOnly ? undefined : (continueTask(state) ?? specOf(continueOrEnd, state));
  if (!spec) return false;
  view.dispatch(spec, { userEvent: 'input', scrollIntoView: true });
  const { doc, selection } = view.state;
  const line = doc.lineAt(selection.main.head);
  // Without a blank line, what is typed next would still belong to the last item.
  if (line.length === 0 && line.number > 1 && doc.line(line.number - 1).length > 0) {
    view.dispatch(view.state.replaceSelection('\n'), { userEvent: 'input', scrollIntoView: true });
  }
  return true;
};

/** Backspace after a box that is drawn takes the task out of its parent, and then makes it text. */
export const deleteMarkup: Command = (view) => {
  const { state } = view;
  if (state.readOnly) return false;
  const { head, empty } = state.selection.main;
  const prefix = empty && state.facet(liveContent) ? taskPrefixAt(state, head) : undefined;
  if (prefix?.to !== head) return deleteMarkupBackward(view);
  const outdented = outdentItems.edit(state);
  return makeEdit(view, () => (outdented?.changes ? outdented : { changes: prefix }), true);
};
