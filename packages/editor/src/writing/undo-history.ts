import { history, historyField, isolateHistory } from '@codemirror/commands';
import { EditorState, Transaction, type Extension } from '@codemirror/state';
import type { PastSteps } from '../trail';

/** Undo and Redo, with `past` to take back if it led to this very text. */
export function historyFor(body: string, past: PastSteps | null): Extension {
  if (!past?.steps.length) return history();
  let state = EditorState.create({ doc: body });
  if (state.doc.length !== past.length) return history();
  for (const { from, removed, inserted } of [...past.steps].reverse()) {
    const to = from + inserted.length;
    if (state.sliceDoc(from, to) !== inserted) return history();
    state = state.update({ changes: { from, to, insert: removed } }).state;
  }

  // Doing it all again is the one way to have CodeMirror remember it.
  state = EditorState.create({ doc: state.doc, extensions: history() });
  for (const { from, removed, inserted, isOwn } of past.steps) {
    const to = from + removed.length;
    // Undo puts the cursor back where it was before the step.
    if (isOwn) state = state.update({ selection: { anchor: to } }).state;
    state = state.update({
      changes: { from, to, insert: inserted },
      annotations: isOwn ? isolateHistory.of('full') : Transaction.addToHistory.of(false),
    }).state;
  }
  const remembered = state.field(historyField);
  return [history(), historyField.init(() => remembered)];
}
