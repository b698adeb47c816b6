import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';
import type { Command } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import { enclosing, frontMatterEnd } from '../language';
import { outsideSealed, sealedBlockAt } from './blocks';
import { type Edit, type EditCommand, editCommand } from './edit';

const PREFIX = /^(?<lead>[ \t>]*)(?<mark>#{1,6} |(?:[-*+]|\d+[.)]) (?:\[[ xX/-]\] )?)?/;

function selectedLines({ doc, selection: { main } }: EditorState): Line[] {
  const [first, last] = [
    doc.lineAt(main.from).number,
    doc.lineAt(Math.max(main.from, main.to - 1)).number,
  ];
  return Array.from({ length: last - first + 1 }, (_, index) => doc.line(first + index));
}

/** The cursor ends up after a mark that is inserted where it stands. */
function keepingSelection(state: EditorState, ...specs: ChangeSpec[]): TransactionSpec {
  const changes = state.changes(specs);
  return { changes, selection: state.selection.map(changes, 1) };
}

/** A table directly under a line would become part of it, once that line is an item or a quote. */
function gapBeforeTable(state: EditorState, position: number): ChangeSpec[] {
  const from = state.doc.lineAt(position).to + 1;
  const isTable = from < state.doc.length && enclosing(state, from, 'Table')?.from === from;
  return isTable ? [{ from, insert: '\n' }] : [];
}

/** Gives each selected line the mark that `next` picks, knowing the marks of them all. */
function setMarks(next: (marks: string[], index: number) => string): EditCommand {
  return editCommand(
    outsideSealed((state) => {
      const all = selectedLines(state);
      const lines = all
        .filter(
          ({ from, text }) => (all.length === 1 || text.trim()) && !sealedBlockAt(state, from),
        )
        .map(({ from, text }) => {
          const { lead = '', mark = '' } = PREFIX.exec(text)?.groups ?? {};
          return { from: from + lead.length, mark };
        });
      const marks = lines.map(({ mark }) => mark);
      return keepingSelection(
        state,
        lines.map(({ from, mark }, index) => ({
          from,
          to: from + mark.length,
          insert: next(marks, index),
        })),
        lines.flatMap(({ from }) => gapBeforeTable(state, from)),
      );
    }),
  );
}

/** Unlike the toggles, it never takes the mark away. */
export const markLines = (mark: string): Edit => setMarks(() => mark).edit;

function toggleMarks(pattern: RegExp, markAt: (index: number) => string): Command {
  return setMarks((marks, index) => {
    const own = marks[index] ?? '';
    if (!pattern.test(own)) return markAt(index);
    return marks.every((mark) => pattern.test(mark)) ? '' : own;
  });
}

export const toggleList = toggleMarks(/^[-*+] $/, () => '- ');
export const toggleNumberedList = toggleMarks(/^\d+[.)] $/, (index) => `${index + 1}. `);
export const toggleTask = toggleMarks(/\] $/, () => '- [ ] ');

/** Steps through three levels, then back to text. */
export const cycleHeading = setMarks(([mark = '']) => {
  if (!mark.startsWith('#')) return '# ';
  return mark.length > '## '.length ? '' : `#${mark}`;
});

export const toggleQuote = editCommand(
  outsideSealed((state) => {
    // A sealed block is quoted whole, or not at all.
    const { from: start, to: end } = state.selection.main;
    const selection = {
      anchor: sealedBlockAt(state, start)?.from ?? start,
      head: sealedBlockAt(state, Math.max(start, end - 1))?.to ?? end,
    };
    const lines = selectedLines(state.update({ selection, filter: false }).state).filter(
      ({ from }) => from >= frontMatterEnd(state),
    );
    const isQuoted = lines.every(({ text }) => text.startsWith('>'));
    return keepingSelection(
      state,
      lines.map(({ from, text }) =>
        isQuoted ? { from, to: from + (text.startsWith('> ') ? 2 : 1) } : { from, insert: '> ' },
      ),
      lines.slice(-1).flatMap(({ from }) => gapBeforeTable(state, from)),
    );
  }),
);

/** Enter on an empty quoted line leaves the innermost quote. */
export const endQuote = editCommand((state) => {
  const { head, empty } = state.selection.main;
  const { from, to, text } = state.doc.lineAt(head);
  const outer = /^((?: *>)*?) *> *$/.exec(text)?.[1];
  if (outer === undefined || !empty || head < to || sealedBlockAt(state, head)) return undefined;
  // Without the line between, what is typed next would still belong to the quote.
  const insert = outer ? `${outer}\n${outer} ` : '\n';
  return { changes: { from, to, insert }, selection: { anchor: from + insert.length } };
});

/** Moves list items, with all that is under them, below the item before or out of their parent. */
function shiftItems(isInward: boolean): EditCommand {
  return editCommand((state) => {
    const { doc } = state;
    const lines = selectedLines(state);
    const itemOn = (line?: Line) => line && enclosing(state, line.to, 'ListItem');
    const [item, lastItem] = [itemOn(lines[0]), itemOn(lines.at(-1))];
    const markOf = (node?: SyntaxNode | null) =>
      node?.name === 'ListItem' ? node.getChild('ListMark') : null;
    const mark = markOf(item);
    if (!item || !mark) return undefined;

    let previous = item.prevSibling;
    while (previous?.name === 'QuoteMark') previous = previous.prevSibling;
    const anchor = markOf(isInward ? previous : item.parent?.parent);
    if (!anchor) return {};
    const columnOf = (position: number) => position - doc.lineAt(position).from;
    const [column, wanted] = [
      columnOf(mark.from),
      isInward ? columnOf(anchor.to) + 1 : columnOf(anchor.from),
    ];

    const changes: ChangeSpec[] = [];
    for (
      let number = doc.lineAt(mark.from).number;
      number <= doc.lineAt(Math.max(item.to, lastItem?.to ?? 0)).number;
      number++
    ) {
      const { from, text } = doc.line(number);
      const [, quotes = '', spaces = ''] = /^((?:\s*> ?)*)(\s*)/.exec(text) ?? [];
      const start = from + quotes.length;
      if (!text.trim()) continue;
      changes.push(
        wanted > column
          ? { from: start, insert: ' '.repeat(wanted - column) }
          : { from: start, to: start + Math.min(spaces.length, column - wanted) },
      );
    }
    // The item goes on from the one that it now follows. A new inner list must start at 1.
    if (/\d/.test(state.sliceDoc(mark.from, mark.to))) {
      const follows = isInward ? markOf(previous?.getChild('OrderedList')?.lastChild) : anchor;
      const number = (follows && parseInt(state.sliceDoc(follows.from, follows.to))) || 0;
      changes.push({ from: mark.from, to: mark.to - 1, insert: String(number + 1) });
    }
    return keepingSelection(state, changes);
  });
}

export const indentItems = shiftItems(true);
export const outdentItems = shiftItems(false);
