import type { EditorState, Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { TypingPlace } from '../contract';
import { sealedBlockAt } from './commands/blocks';
import { enclosing } from './language';

function placeOf(state: EditorState): TypingPlace {
  const { head } = state.selection.main;
  if (enclosing(state, head, 'Table')) return 'table';
  if (sealedBlockAt(state, head)) return 'code';
  return enclosing(state, head, 'ListItem') ? 'list' : 'text';
}

/** Reports when the text gains or loses the focus, and when the cursor enters another kind of block. */
export function reportTypingPlace(report: (place: TypingPlace | null) => void): Extension {
  let reported: TypingPlace | null = null;
  return EditorView.updateListener.of(({ view, state, focusChanged, selectionSet, docChanged }) => {
    if (!focusChanged && !selectionSet && !docChanged) return;
    const place = view.hasFocus && !state.readOnly ? placeOf(state) : null;
    if (place !== reported) report((reported = place));
  });
}
