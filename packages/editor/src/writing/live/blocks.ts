import { syntaxTree } from '@codemirror/language';
import { type EditorState, type Extension, type Range, StateField } from '@codemirror/state';
import { type Command, Decoration, type DecorationSet, EditorView, keymap } from '@codemirror/view';
import { frontMatterEnd } from '../language';
import { isRevealed, liveContent } from '../reveal';
import { RenderedWidget } from './widgets';

const FIGURE_FENCE = /^(?:`{3,}|~{3,})\s*(?:mermaid|math)\s*$/i;

function renderedBlocks(state: EditorState): DecorationSet {
  const context = state.facet(liveContent);
  if (!context) return Decoration.none;
  const ranges: Range<Decoration>[] = [];
  const render = (from: number, to: number) => {
    if (isRevealed(state, from, to)) return;
    const widget = new RenderedWidget(state.sliceDoc(from, to), context, 'block');
    ranges.push(Decoration.replace({ widget, block: true }).range(from, to));
  };

  const bodyStart = frontMatterEnd(state);
  // Where it can be edited, it is a form.
  if (bodyStart > 0 && state.readOnly) render(0, bodyStart);
  const cursor = syntaxTree(state).cursor();
  for (let hasNode = cursor.childAfter(bodyStart); hasNode; hasNode = cursor.nextSibling()) {
    const { name, to } = cursor;
    if (name !== 'FormulaBlock' && name !== 'FencedCode') continue;
    const { from, text } = state.doc.lineAt(cursor.from);
    if (from >= bodyStart && (name !== 'FencedCode' || FIGURE_FENCE.test(text))) render(from, to);
  }
  return Decoration.set(ranges);
}

const blocks = StateField.define<DecorationSet>({
  create: renderedBlocks,
  update: (_, { state }) => renderedBlocks(state),
  provide: (field) => EditorView.decorations.from(field),
});

/** Left alone, the arrow keys would step over a rendered block. */
const enterBlock =
  (isForward: boolean): Command =>
  (view) => {
    const { main } = view.state.selection;
    const { head } = view.moveVertically(main, isForward);
    const edges: number[] = [];
    view.state
      .field(blocks)
      .between(Math.min(main.head, head), Math.max(main.head, head), (from, to) => {
        edges.push(isForward ? from : to);
      });
    const anchor = edges.at(isForward ? 0 : -1);
    if (anchor === undefined) return false;
    view.dispatch({ selection: { anchor }, scrollIntoView: true });
    return true;
  };

/** Display formulas and diagrams, rendered while the cursor is elsewhere. */
export const liveBlocks: Extension = [
  blocks,
  keymap.of([
    { key: 'ArrowDown', run: enterBlock(true) },
    { key: 'ArrowUp', run: enterBlock(false) },
  ]),
];
