import type { EditorState, Line } from '@codemirror/state';
import { enclosing } from './language';
import type { Span } from './span';

export interface Cell {
  /** The text without its padding. */
  from: number;
  to: number;
  /** After the bar that opens the cell. */
  start: number;
  /** The bar that closes the cell, or the end of the line. */
  end: number;
}

/** What stands before a row in a quote or a list. */
export const leadOf = ({ text }: Line): string => /^[\s>]*/.exec(text)?.[0] ?? '';

export function cellsOf(line: Line): Cell[] {
  const lead = leadOf(line).length;
  const first = line.text[lead] === '|' ? lead + 1 : lead;
  return [...line.text.slice(first).matchAll(/((?:\\.|[^|\\])*)\||((?:\\.?|[^|\\])+)$/g)]
    .filter(({ 2: open }, index) => index === 0 || open?.trim() !== '')
    .map(({ index, 1: closed, 2: open }) => {
      const text = closed ?? open ?? '';
      const padding = text.trim()
        ? text.length - text.trimStart().length
        : Math.min(1, text.length);
      const start = line.from + first + index;
      const from = start + padding;
      return { from, to: from + text.trim().length, start, end: start + text.length };
    });
}

/** The cell of a row that `position` is in, or else the nearest. */
export function cellNear(line: Line, position: number): Cell | undefined {
  const cells = cellsOf(line);
  return cells.find(({ end }) => end >= position) ?? cells.at(-1);
}

/** Nothing outside a table, or in its row of dashes. */
export function cellAt(state: EditorState, position: number): Cell | undefined {
  const table = enclosing(state, position, 'Table');
  const line = state.doc.lineAt(position);
  if (!table || line.number === state.doc.lineAt(table.from).number + 1) return undefined;
  return cellNear(line, position);
}

/** Text as it can stand in a cell, where a bar or a line end would split the row. */
export function asCellText(text: string): string {
  return text.replace(/\\.|\|/g, (found) => (found === '|' ? '\\|' : found)).replace(/\n/g, '<br>');
}

/** A cell's text, with any spaces between it and a cursor that typing has left in the padding. */
export function textOf(cell: Cell, cursor: number): Span {
  if (cursor < cell.start || cursor > cell.end) return cell;
  return { from: Math.min(cell.from, cursor), to: Math.max(cell.to, cursor) };
}
