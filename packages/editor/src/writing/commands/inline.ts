import { EditorSelection, type EditorState, type TransactionSpec } from '@codemirror/state';
import type { Command } from '@codemirror/view';
import { enclosing } from '../language';
import { editCommand, insertBlock } from './edit';

/** Wraps the selection, or the word at the cursor, in `mark`; inside such a node it unwraps. */
function toggle(state: EditorState, mark: string, nodeName: string): TransactionSpec {
  const { length } = mark;
  return state.changeByRange((range) => {
    const node = enclosing(state, range.from, nodeName);
    if (
      node &&
      node.to >= range.to &&
      !(range.empty && [node.from, node.to].includes(range.head))
    ) {
      // At the end of what was just typed, the shortcut means "stop here".
      if (range.empty && range.head === node.to - length)
        return { range: EditorSelection.cursor(node.to) };
      const changes = state.changes([
        { from: node.from, to: node.from + length },
        { from: node.to - length, to: node.to },
      ]);
      return { changes, range: range.map(changes) };
    }
    const around = { from: range.head - length, to: range.head + length };
    if (range.empty && around.from >= 0 && state.sliceDoc(around.from, around.to) === mark + mark) {
      return { changes: around, range: EditorSelection.cursor(around.from) };
    }

    const word = range.empty ? state.wordAt(range.head) : null;
    const { from, to } = word && word.from < range.head && range.head < word.to ? word : range;
    // Marks work only within a line, after its list or heading mark, and with no space inside.
    const runs = [
      ...state
        .sliceDoc(from, to)
        .matchAll(/^([ \t>]*(?:(?:[-*+]|\d+[.)]|#+) (?:\[[ xX]\] )?)?)(\S(?:.*\S)?)/gm),
    ].map(({ index, 1: lead = '', 2: text = '' }) => ({
      from: from + index + lead.length,
      to: from + index + lead.length + text.length,
    }));
    if (runs.length === 0)
      return {
        changes: { from: to, insert: mark + mark },
        range: EditorSelection.cursor(to + length),
      };
    const changes = state.changes(
      runs.flatMap((run) => [
        { from: run.from, insert: mark },
        { from: run.to, insert: mark },
      ]),
    );
    return { changes, range: range.map(changes) };
  });
}

export function toggleMark(mark: string, nodeName: string): Command {
  return editCommand((state) => toggle(state, mark, nodeName));
}

/** Inline within a line of text; a block on an empty line or around several. */
export function inlineOrBlock(mark: string, nodeName: string, fence: string): Command {
  return editCommand((state) => {
    const { from, to } = state.selection.main;
    const line = state.doc.lineAt(from);
    if (line.text.trim() && to <= line.to) return toggle(state, mark, nodeName);
    return insertBlock(state, `${fence}\n`, state.sliceDoc(from, to), `\n${fence}`);
  });
}

export const insertLink = editCommand((state) =>
  state.changeByRange(({ from, to }) => {
    const text = state.sliceDoc(from, to);
    const isAddress = /^https?:\/\/\S+$/.test(text);
    const insert = isAddress ? `[](${text})` : `[${text}]()`;
    return {
      changes: { from, to, insert },
      range: EditorSelection.cursor(isAddress || !text ? from + 1 : from + insert.length - 1),
    };
  }),
);

export const insertNoteLink = editCommand((state) =>
  state.changeByRange(({ from, to }) => ({
    changes: [
      { from, insert: '[[' },
      { from: to, insert: ']]' },
    ],
    range: EditorSelection.cursor(to + 2),
  })),
);
