import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { Command } from '@codemirror/view';

/** A command from the edit that it makes, if any. Each is one step for Undo. */
export function editCommand(edit: (state: EditorState) => TransactionSpec | undefined): Command {
  return (view) => {
    const spec = view.state.readOnly ? undefined : edit(view.state);
    if (spec)
      view.dispatch(spec, {
        userEvent: 'input',
        scrollIntoView: true,
        annotations: isolateHistory.of('full'),
      });
    return !!spec;
  };
}

/** The line ends to put before and after a block at this range, so that it stands alone. */
export function blockPadding(state: EditorState, from: number, to: number): [string, string] {
  const before =
    from === 0 ? 2 : (/\n*$/.exec(state.sliceDoc(Math.max(0, from - 2), from))?.[0].length ?? 0);
  const following = state.sliceDoc(to, to + 2);
  const after = (/^\n*/.exec(following)?.[0].length ?? 0) + (/^\n?$/.test(following) ? 1 : 0);
  return ['\n'.repeat(2 - before), '\n'.repeat(2 - after)];
}

/** Puts a block in place of the selection, and selects `content` inside it. */
export function insertBlock(
  state: EditorState,
  open: string,
  content: string,
  close: string,
): TransactionSpec {
  const { main } = state.selection;
  // A bare cursor never splits its line.
  const line = state.doc.lineAt(main.from);
  const { from, to } = main.empty && main.from > line.from ? { from: line.to, to: line.to } : main;
  const [before, after] = blockPadding(state, from, to);
  const anchor = from + before.length + open.length;
  return {
    changes: { from, to, insert: before + open + content + close + after },
    selection: { anchor, head: anchor + content.length },
  };
}
