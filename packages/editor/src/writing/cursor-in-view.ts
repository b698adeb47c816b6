import { EditorView, ViewPlugin } from '@codemirror/view';

/** A keyboard that opens makes the editor shorter, perhaps past the line that was just tapped. */
export const cursorInView = ViewPlugin.define((view) => {
  let lastHeight = 0;
  const resizing = new ResizeObserver(([entry]) => {
    const height = entry?.contentRect.height ?? 0;
    if (height < lastHeight && view.hasFocus)
      view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
    lastHeight = height;
  });
  resizing.observe(view.scrollDOM);
  return { destroy: () => resizing.disconnect() };
});
