import {
  type EditorState,
  type Extension,
  Facet,
  StateEffect,
  StateField,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { ContentContext } from '../content/content';

/** Given while marks are hidden and content is rendered in place. A new value renders it anew. */
export const liveContent = Facet.define<ContentContext, ContentContext | undefined>({
  combine: (values) => values[0],
});

const focused = StateEffect.define();
/** Goes with a selection that was kept from an earlier visit. */
export const cursorRestored = StateEffect.define();

/** A note that has only been opened has a cursor, but nobody is looking at it. */
export const cursorPlaced = StateField.define<boolean>({
  create: () => false,
  update: (placed, { selection, effects }) =>
    placed ||
    effects.some((effect) => effect.is(focused)) ||
    (!!selection && !effects.some((effect) => effect.is(cursorRestored))),
});

export const cursorTracking: Extension = [
  cursorPlaced,
  EditorView.focusChangeEffect.of((_, isFocusing) => (isFocusing ? focused.of(null) : null)),
];

/** Whether this range shows its marks: the selection touches its lines, or none are hidden. */
export function isRevealed(state: EditorState, from: number, to: number): boolean {
  if (!state.facet(liveContent)) return true;
  if (state.readOnly || !state.field(cursorPlaced)) return false;
  const [start, end] = [state.doc.lineAt(from).from, state.doc.lineAt(to).to];
  return state.selection.ranges.some((range) => range.from <= end && range.to >= start);
}
