import type { EditorState } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { enclosing, treeOf } from '../language';
import type { Span } from '../span';
import { cellAt, cellsOf } from '../cells';
import { clearOfTables, lineAfterBlock, sealedBlockAt } from './blocks';
import { type Edit, inSequence } from './edit';

/** A mark inside one of these would be taken literally, or break it. */
const ATOMS = [
  'InlineCode',
  'Formula',
  'WikiLink',
  'Image',
  'Link',
  'URL',
  'Autolink',
  'FootnoteReference',
  'Escape',
  'HTMLTag',
];
const LINE_MARKS = /^[ \t>]*(?:(?:[-*+]|\d+[.)]|#+) (?:\[[ xX/-]\] )?|\[![\w-]+\][+-]? ?)?/;

/** The outermost link, code or formula that `position` is strictly inside. */
export function atomAround(state: EditorState, position: number): SyntaxNode | undefined {
  let atom: SyntaxNode | undefined;
  for (let node: SyntaxNode | null = treeOf(state).resolveInner(position); node; node = node.parent)
    if (ATOMS.includes(node.name)) atom = node;
  return atom;
}

/** Where the text of this line starts, after its quote, list or heading marks. */
export function textStart(state: EditorState, position: number): number {
  const { from, text } = state.doc.lineAt(position);
  return from + (LINE_MARKS.exec(text)?.[0].length ?? 0);
}

/** The parts of a range that can take marks: within a line or a cell, with no space at either end. */
export function runsIn(state: EditorState, range: Span): Span[] {
  const from = atomAround(state, range.from)?.from ?? range.from;
  const to = atomAround(state, range.to)?.to ?? range.to;
  const places: Span[] = [];
  for (let position = from; position < to;) {
    const line = state.doc.lineAt(position);
    if (cellAt(state, line.to)) places.push(...cellsOf(line));
    else if (!sealedBlockAt(state, position) && !/^[-=*_ ]{3,}$/.test(line.text))
      places.push({ from: textStart(state, position), to: line.to });
    position = line.to + 1;
  }
  return places.flatMap((place) => {
    const start = Math.max(from, place.from);
    const text = /\S(?:.*\S)?/.exec(state.sliceDoc(start, Math.max(start, Math.min(to, place.to))));
    return text ? { from: start + text.index, to: start + text.index + text[0].length } : [];
  });
}

/** Makes `edit` where text can stand: inside the cell, after a line's marks, or after a sealed block. */
export function inText(edit: Edit): Edit {
  return (state) => {
    const { from, to } = state.selection.main;
    if (runsIn(state, { from, to }).length > 0) return edit(state);
    const cell = cellAt(state, to);
    // Bold that has yet to be typed in reads as a rule.
    const { text } = state.doc.lineAt(to);
    const isRule = enclosing(state, to, 'HorizontalRule') && !/^(?:\*\*)+$/.test(text);
    if (!cell && (sealedBlockAt(state, to) || isRule))
      return inSequence(state, lineAfterBlock(state, to), edit);
    const anchor = cell
      ? Math.min(Math.max(to, cell.from), cell.end)
      : Math.max(to, textStart(state, to));
    // The space that holds an empty pair of marks apart stays selected.
    const selection = state.sliceDoc(from, to) === ' ' && anchor === to ? undefined : { anchor };
    return inSequence(state, { selection }, (next) => inSequence(next, clearOfTables(next), edit));
  };
}
