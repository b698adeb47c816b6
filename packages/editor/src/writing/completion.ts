import {
  autocompletion,
  type Completion,
  type CompletionSource,
  pickedCompletion,
} from '@codemirror/autocomplete';
import { type ChangeSpec, EditorState, type Extension } from '@codemirror/state';
import { type EditorView, type Rect, tooltips } from '@codemirror/view';

const MARGIN = 8;

/** The one list that every source of completions fills. */
export const completionList: Extension = [
  autocompletion({ icons: false }),
  // The window goes on under the app's toolbar.
  tooltips({
    tooltipSpace({ dom }: EditorView): Rect {
      const { top, bottom, left, right } = dom.getBoundingClientRect();
      return { top, bottom, left: left + MARGIN, right: right - MARGIN };
    },
  }),
];

/** Adds a source to the editor's list of completions. */
export function completing(source: CompletionSource): Extension {
  const data = [{ autocomplete: source }];
  return EditorState.languageData.of(() => data);
}

/** Puts in what was picked, with the cursor after it. `besides` is part of the same step of Undo. */
export function pick(
  view: EditorView,
  completion: Completion,
  change: { from: number; to: number; insert: string },
  besides: ChangeSpec = [],
): void {
  const changes = view.state.changes([change, besides]);
  view.dispatch({
    changes,
    selection: { anchor: changes.mapPos(change.from, -1) + change.insert.length },
    annotations: pickedCompletion.of(completion),
    userEvent: 'input.complete',
    scrollIntoView: true,
  });
}

/** Swaps what was typed, and `following` more characters, for `insert`. */
export function replacing(following: number, insert: string): Completion['apply'] {
  return (view: EditorView, completion: Completion, from: number, to: number) =>
    pick(view, completion, { from, to: to + following, insert });
}
