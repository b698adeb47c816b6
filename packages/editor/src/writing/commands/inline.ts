import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { Command } from '@codemirror/view';
import { enclosing } from '../language';
import type { Span } from '../span';
import { cellAt } from '../cells';
import { insertBlock, sealedBlockAt } from './blocks';
import { type Edit, type EditCommand, editCommand, inSequence } from './edit';
import { atomAround, inText, runsIn, textStart } from './spans';

const MARKED_NODES = [
  'Emphasis',
  'StrongEmphasis',
  'Strikethrough',
  'Highlight',
  'InlineCode',
  'Formula',
];

const reversed = (marks: string) => marks.split('').reverse().join('');

/** Of three stars, one is italic and two are bold. */
function holds(marks: string, mark: string): boolean {
  return mark === '*' ? marks.split('*').length % 2 === 0 : marks.includes(mark);
}

/** Replaces a range with opening and closing marks that have the cursor between them. */
function openPair(state: EditorState, { from, to }: Span, marks: string): TransactionSpec {
  // At the start of a line, `~~~~` and `$$` would open a block that swallows what follows.
  const filler = /^[~=$]/.test(marks) && from === textStart(state, from) ? ' ' : '';
  const anchor = from + marks.length;
  return {
    changes: { from, to, insert: marks + filler + reversed(marks) },
    selection: { anchor, head: anchor + filler.length },
  };
}

function marksAfter(state: EditorState, position: number): string {
  return /^[*~=`$]*/.exec(state.sliceDoc(position, position + 12))?.[0] ?? '';
}

/** Between marks that nothing has been typed in yet, adds `mark` to them or takes it away. */
function toggleInEmptyPair(state: EditorState, mark: string): TransactionSpec | undefined {
  const { from, to } = state.selection.main;
  const marks = reversed(marksAfter(state, to));
  const pair = { from: from - marks.length, to: to + marks.length };
  if (!marks || pair.from < 0 || state.sliceDoc(pair.from, to).trimEnd() !== marks)
    return undefined;
  if (MARKED_NODES.some((name) => enclosing(state, from, name)?.to === from)) return undefined;
  return openPair(state, pair, holds(marks, mark) ? marks.replace(mark, '') : marks + mark);
}

/**
 * A phone's keyboard adds a space after each word, and a mark cannot close after a space. This moves
 * the space, and the cursor, past the closing marks.
 */
function stepOut(state: EditorState): { spec: TransactionSpec; closing: string } | undefined {
  const { head, empty } = state.selection.main;
  const closing = marksAfter(state, head);
  const before = state.sliceDoc(state.doc.lineAt(head).from, head);
  if (!empty || !closing) return undefined;
  const [from, anchor] = [head - (before.length - before.trimEnd().length), head + closing.length];
  const spec = {
    changes: [
      { from, to: head },
      { from: anchor, insert: state.sliceDoc(from, head) },
    ],
    selection: { anchor },
  };
  const moved = state.update(spec, { filter: false }).state;
  const closes = (name: string) => {
    const node = enclosing(moved, from, name);
    return node && node.from < from && node.to > from && node.to <= from + closing.length;
  };
  return MARKED_NODES.some(closes) ? { spec, closing } : undefined;
}

/** For Enter, which would otherwise carry the closing marks to the next line. It handles no key. */
export const leaveMarks: Command = (view) => {
  editCommand((state) => stepOut(state)?.spec)(view);
  return false;
};

/** Wraps the selection, or the word at the cursor, in `mark`; inside such a node it unwraps. */
function toggle(state: EditorState, mark: string, nodeName: string): TransactionSpec | undefined {
  const range = state.selection.main;
  const { length } = mark;
  const inEmptyPair = toggleInEmptyPair(state, mark);
  if (inEmptyPair) return inEmptyPair;

  // At the end of what was just typed, the tool means "stop here". The other marks go on.
  const out = stepOut(state);
  if (out && holds(out.closing, mark)) {
    const others = reversed(out.closing.replace(mark, ''));
    const isAfterSpace = /\s/.test(state.sliceDoc(range.head - 1, range.head));
    if (!isAfterSpace && out.closing.startsWith(mark))
      return { selection: { anchor: range.head + length } };
    return inSequence(state, out.spec, (next) => openPair(next, next.selection.main, others));
  }

  const node = enclosing(state, range.from, nodeName);
  if (node && node.to >= range.to && !(range.empty && [node.from, node.to].includes(range.head))) {
    return {
      changes: [
        { from: node.from, to: node.from + length },
        { from: node.to - length, to: node.to },
      ],
    };
  }

  const word = range.empty ? state.wordAt(range.head) : null;
  const runs = runsIn(state, word && word.from < range.head && range.head < word.to ? word : range);
  if (runs.length === 0) return openPair(state, { from: range.to, to: range.to }, mark);
  const changes = state.changes(
    runs.flatMap(({ from, to }) => [
      { from, insert: mark },
      { from: to, insert: mark },
    ]),
  );
  return { changes, selection: state.selection.map(changes) };
}

/** Marks that join others at the start of a line would open a block, and are left out. */
const toggling = (mark: string, nodeName: string): Edit =>
  inText((state) => {
    const spec = toggle(state, mark, nodeName);
    const { state: next, changes } = state.update(spec ?? {}, { filter: false });
    const starts: number[] = [];
    changes.iterChangedRanges((_, __, from) => starts.push(textStart(next, from)));
    const opensBlock = (start: number) =>
      /^(?:~~~|```[^`]*$|\$\$[^$]*$)/.test(next.sliceDoc(start, next.doc.lineAt(start).to));
    return starts.some(opensBlock) ? undefined : spec;
  });

export function toggleMark(mark: string, nodeName: string): Command {
  return editCommand(toggling(mark, nodeName));
}

/** Inline within a line of text or a cell; a block on an empty line or around several. */
export function inlineOrBlock(mark: string, nodeName: string, fence: string): EditCommand {
  return editCommand((state) => {
    const { from, to } = state.selection.main;
    const line = state.doc.lineAt(from);
    const takesText = !!cellAt(state, from) || !sealedBlockAt(state, from);
    return line.text.trim() && to <= line.to && takesText
      ? toggling(mark, nodeName)(state)
      : insertBlock(`${fence}\n`, '', `\n${fence}`)(state);
  });
}

/** Makes a link of the selection's first run. Links do not nest, so in one it starts another after it. */
function linking(make: (text: string) => [beforeCursor: string, afterCursor: string]): EditCommand {
  const edit: Edit = (state) => {
    const { main } = state.selection;
    const [run = main] = runsIn(state, main);
    const isBound = /[[\]`]/.test(state.sliceDoc(run.from, run.to)) || atomAround(state, main.to);
    const { from, to } = isBound ? { from: run.to, to: run.to } : run;
    const [before, after] = make(state.sliceDoc(from, to));
    return {
      changes: { from, to, insert: before + after },
      selection: { anchor: from + before.length },
    };
  };
  return editCommand(inText(edit));
}

export const insertLink = linking((text) => {
  if (!text || /^https?:\/\/\S+$/.test(text)) return ['[', `](${text})`];
  return [`[${text}](`, ')'];
});

export const insertEmbed = linking((text) => [`![[${text}`, ']]']);
export const insertNoteLink = linking((text) => [`[[${text}`, ']]']);

/** Cites a new footnote at the cursor, and goes to its text at the end of the note. */
export const insertFootnote = inText((state) => {
  const text = state.doc.toString();
  let number = 1;
  while (text.includes(`[^${number}]`)) number++;
  const label = `[^${number}]`;
  return inSequence(state, state.replaceSelection(label), (cited) =>
    inSequence(
      cited,
      { selection: { anchor: cited.doc.length } },
      insertBlock(`${label}: `, '', ''),
    ),
  );
});
