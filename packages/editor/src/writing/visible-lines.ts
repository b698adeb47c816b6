import type { EditorState, Extension, Line } from '@codemirror/state';
import { type DecorationSet, type EditorView, ViewPlugin } from '@codemirror/view';

/** Of the lines that a fold or a rendered block stands for, only the first is among them. */
function visibleLines({ state, viewportLineBlocks }: EditorView): Line[] {
  return viewportLineBlocks.map(({ from }) => state.doc.lineAt(from));
}

/** Decorations for the lines in view, made anew at each change of the state or of the view. */
export function decorateLines(
  decorate: (state: EditorState, lines: Line[]) => DecorationSet,
): Extension {
  return ViewPlugin.define(
    (view) => ({
      decorations: decorate(view.state, visibleLines(view)),
      update({ state, transactions, viewportChanged }) {
        if (transactions.length > 0 || viewportChanged)
          this.decorations = decorate(state, visibleLines(view));
      },
    }),
    { decorations: ({ decorations }) => decorations },
  );
}
