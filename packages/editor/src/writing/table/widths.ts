import type { EditorState, Line } from '@codemirror/state';
import type { Span } from '../span';
import { cellsOf } from '../cells';

/** In em, with the cell's padding. The widest still fits on a phone. */
const [WIDEST, PADDING] = [17, 1.8];
/** A column grows in steps, so that the table does not shift at every key. */
const NARROWER = [5, 6.5, 8, 10, 13];
const CHARACTER = 0.58;
/** Later rows wrap to fit these, so that a key costs no more in a longer table. */
const MEASURED_ROWS = 200;
const UNSEEN = /\]\([^()]*\)|[*~=`[\]\\]/g;
const DOUBLE_WIDTH = /[\u2e80-\ud7a3\uff01-\uff60]/g;

let known = new Map<string, number[]>();

function lengthsIn(line: Line): number[] {
  return cellsOf(line).map(({ from, to }) => {
    const text = line.text.slice(from - line.from, to - line.from);
    const parts = text.replace(UNSEEN, '').replace(DOUBLE_WIDTH, '..').split('<br>');
    return Math.max(...parts.map(({ length }) => length));
  });
}

/** Estimated from the text, since only the rows in view are drawn, and all must line up. */
export function columnWidths({ doc }: EditorState, grid: Span): number[] {
  const first = doc.lineAt(grid.from).number;
  const last = Math.min(doc.lineAt(grid.to).number, first + MEASURED_ROWS);
  const [longest, seen]: [number[], typeof known] = [[], new Map<string, number[]>()];
  for (let number = first; number <= last; number += number === first ? 2 : 1) {
    const line = doc.line(number);
    const lengths = known.get(line.text) ?? lengthsIn(line);
    seen.set(line.text, lengths);
    for (const [column, length] of lengths.entries())
      longest[column] = Math.max(longest[column] ?? 0, length);
  }
  known = seen;
  return longest.map(
    (length) => NARROWER.find((width) => width >= length * CHARACTER + PADDING) ?? WIDEST,
  );
}
