import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { Command, EditorView } from '@codemirror/view';

export type Edit = (state: EditorState) => TransactionSpec | undefined;

/** Its `edit` can also be made as a part of a larger step. */
export type EditCommand = Command & { edit: Edit };

/** Makes the edit, if any, as one step for Undo. For a control, which may be far from the cursor. */
export function makeEdit(
  view: Pick<EditorView, 'state' | 'dispatch'>,
  edit: Edit,
  scrollIntoView = false,
): boolean {
  const spec = view.state.readOnly ? undefined : edit(view.state);
  if (spec)
    view.dispatch(spec, {
      userEvent: 'input',
      scrollIntoView,
      filter: false,
      annotations: isolateHistory.of('full'),
    });
  return !!spec;
}

/** A command from the edit that it makes at the cursor. */
export function editCommand(edit: Edit): EditCommand {
  return Object.assign((view: EditorView) => makeEdit(view, edit, true), { edit });
}

/** The line ends to put before and after a block at this range, so that it stands alone. */
export function blockPadding(state: EditorState, from: number, to: number): [string, string] {
  const before =
    from === 0 ? 2 : (/\n*$/.exec(state.sliceDoc(Math.max(0, from - 2), from))?.[0].length ?? 0);
  const following = state.sliceDoc(to, to + 2);
  const after = (/^\n*/.exec(following)?.[0].length ?? 0) + (/^\n?$/.test(following) ? 1 : 0);
  return ['\n'.repeat(2 - before), '\n'.repeat(2 - after)];
}

/** `first`, and then what `edit` makes of the result, as one change. */
export function inSequence(
  state: EditorState,
  first: TransactionSpec,
  edit: Edit,
): TransactionSpec | undefined {
  const before = state.update(first, { filter: false });
  const second = edit(before.state);
  if (!second) return undefined;
  const after = before.state.update(second, { filter: false });
  return { changes: before.changes.compose(after.changes), selection: after.newSelection };
}
