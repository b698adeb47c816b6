import type { Extension } from '@codemirror/state';
import { type EditorView, ViewPlugin } from '@codemirror/view';
import type { TypingPlace } from '../contract';
import { sealedBlockAt } from './commands/blocks';
import { enclosing } from './language';

function placeIn({ state, hasFocus, contentDOM }: EditorView): TypingPlace | null {
  if (state.readOnly) return null;
  if (!hasFocus) return contentDOM.querySelector('input:focus, textarea:focus') ? 'field' : null;
  const { head } = state.selection.main;
  if (enclosing(state, head, 'Table')) return 'table';
  if (sealedBlockAt(state, head)) return 'code';
  return enclosing(state, head, 'ListItem') ? 'list' : 'text';
}

/** Reports when the text gains or loses the focus, and when the cursor enters another kind of block. */
export function reportTypingPlace(report: (place: TypingPlace | null) => void): Extension {
  return ViewPlugin.define((view) => {
    let reported: TypingPlace | null = null;
    let timer: number | undefined;
    const look = () => {
      const place = placeIn(view);
      if (place !== reported) report((reported = place));
    };
    // As the focus moves from one field to the next, it is nowhere for a moment.
    const lookSoon = () => {
      clearTimeout(timer);
      timer = window.setTimeout(look);
    };
    for (const type of ['focusin', 'focusout']) view.dom.addEventListener(type, lookSoon);
    return { update: lookSoon, destroy: () => clearTimeout(timer) };
  });
}
