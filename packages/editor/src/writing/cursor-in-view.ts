import { EditorView, ViewPlugin } from '@codemirror/view';
import { NEAR_START } from '../preview/heading-watch';

/** In less height the cursor's margin pushes its line out at the top, so growth must scroll again. */
const LEAST_HEIGHT = 96;

/** A keyboard that opens makes the editor shorter, perhaps past the line that was just tapped. */
export const cursorInView = ViewPlugin.define((view) => {
  let lastHeight = 0;
  const resizing = new ResizeObserver(([entry]) => {
    const height = entry?.contentRect.height ?? 0;
    const { head } = view.state.selection.main;
    // The app's heading shortens it too, when the reader scrolls back to the start, far from the cursor.
    const isLeftBehind = () =>
      view.scrollDOM.scrollTop <= NEAR_START && view.lineBlockAt(head).top > lastHeight;
    const wasTooShort = lastHeight > 0 && lastHeight < LEAST_HEIGHT;
    if ((height < lastHeight || wasTooShort) && view.hasFocus && !isLeftBehind())
      view.dispatch({ effects: EditorView.scrollIntoView(head) });
    lastHeight = height;
  });
  resizing.observe(view.scrollDOM);
  return { destroy: () => resizing.disconnect() };
});
