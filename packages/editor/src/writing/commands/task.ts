import type { EditorView } from '@codemirror/view';

/** Flips the box whose space or x is at `position`, and leaves the cursor where it is. */
export function tickTask(view: Pick<EditorView, 'state' | 'dispatch'>, position: number): void {
  const box = view.state.sliceDoc(position - 1, position + 2);
  if (view.state.readOnly || !/^\[[ xX]\]$/.test(box)) return;
  view.dispatch({
    changes: { from: position, to: position + 1, insert: box === '[ ]' ? 'x' : ' ' },
    userEvent: 'input',
  });
}
