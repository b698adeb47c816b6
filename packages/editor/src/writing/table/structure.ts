import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';
import { changeBetween, snippetOf } from '@shn/markdown/text';
import type { Edit } from '../commands/edit';
import { asCellText, cellsOf, leadOf } from '../cells';
import { gridAt } from '../grids';

export type Alignment = 'left' | 'center' | 'right';

/** The grid that the cursor is in. Of its `lines`, the first is the heading and the second the dashes. */
interface Table {
  state: EditorState;
  lines: Line[];
  /** The cursor's line, which is `lines[row]`. */
  line: Line;
  row: number;
  column: number;
  width: number;
}

const RULE_ROW = 1;
const FIRST_ROW = 2;
const EMPTY = '  ';
const RULES: Record<Alignment, string> = { left: ' :-- ', center: ' :-: ', right: ' --: ' };

/** With their padding, so that a cell that is not edited keeps its bytes. */
const rawCells = (line: Line) =>
  cellsOf(line).map(({ start, end }) => line.text.slice(start - line.from, end - line.from));
/** As `model` does, it starts with what keeps it in its list or quote. */
const rowOf = (model: Line, cells: string[]) =>
  `${leadOf(model)}|${cells.map((cell) => cell.replace(/\\$/, '\\ ')).join('|')}|`;
const blankFor = (row: number) => (row === RULE_ROW ? ' --- ' : EMPTY);
const filled = (cells: string[], width: number, blank = EMPTY) =>
  Array.from({ length: Math.max(width, cells.length) }, (_, index) => cells[index] ?? blank);

export function alignmentsOf(rule: Line): (Alignment | undefined)[] {
  return rawCells(rule).map((cell) => {
    const [isLeft, isRight] = [cell.trim().startsWith(':'), cell.trim().endsWith(':')];
    if (isRight) return isLeft ? 'center' : 'right';
    return isLeft ? 'left' : undefined;
  });
}

function inTable(edit: (table: Table) => TransactionSpec | undefined): Edit {
  return (state) => {
    const { doc, selection } = state;
    const grid = gridAt(state, selection.main.head);
    if (!grid) return undefined;
    const [heading, line] = [doc.lineAt(grid.from), doc.lineAt(selection.main.head)];
    const lines = Array.from(
      { length: doc.lineAt(grid.to).number - heading.number + 1 },
      (_, index) => doc.line(heading.number + index),
    );
    const column = Math.max(
      0,
      cellsOf(line).findIndex(({ end }) => end >= selection.main.head),
    );
    const row = line.number - heading.number;
    return edit({ state, lines, line, row, column, width: cellsOf(heading).length });
  };
}

/** Makes the changes, and puts the cursor at the end of a cell of what results. */
function landing(table: Table, specs: ChangeSpec, row: number, column: number): TransactionSpec {
  const changes = table.state.changes(specs);
  const line = changes.apply(table.state.doc).line(table.line.number - table.row + row);
  const cells = cellsOf(line);
  return { changes, selection: { anchor: (cells[column] ?? cells.at(-1))?.to ?? line.to } };
}

function rewritten(line: Line, cells: string[]): ChangeSpec {
  const { from, to, insert } = changeBetween(line.text, rowOf(line, cells));
  return { from: line.from + from, to: line.from + to, insert };
}

/** Changes the cells of every line alike. Cells beyond the heading's are kept. */
function inEachLine(
  { lines, width }: Table,
  change: (cells: string[], row: number) => void,
): ChangeSpec {
  return lines.map((line, row) => {
    const cells = filled(rawCells(line), width);
    change(cells, row);
    return rewritten(line, cells);
  });
}

export const addRow = (side: 'above' | 'below'): Edit =>
  inTable((table) => {
    const row = side === 'above' ? table.row : Math.max(FIRST_ROW, table.row + 1);
    const from = row < FIRST_ROW ? undefined : table.lines[row - 1]?.to;
    if (from === undefined) return undefined;
    return landing(
      table,
      { from, insert: `\n${rowOf(table.line, filled([], table.width))}` },
      row,
      table.column,
    );
  });

export const deleteRow = inTable((table) => {
  const { line, lines, row, column } = table;
  if (row < FIRST_ROW) return undefined;
  const next = Math.min(row, lines.length - 2);
  return landing(table, { from: line.from - 1, to: line.to }, next < FIRST_ROW ? 0 : next, column);
});

export const moveRow = (step: 1 | -1): Edit =>
  inTable((table) => {
    const { line, lines, row, column } = table;
    const other = lines[row + step];
    if (!other || Math.min(row, row + step) < FIRST_ROW) return undefined;
    const changes = [
      { from: line.from - 1, to: line.to },
      { from: step > 0 ? other.to : other.from - 1, insert: `\n${line.text}` },
    ];
    return landing(table, changes, row + step, column);
  });

export const addColumn = (step: 1 | -1): Edit =>
  inTable((table) => {
    const at = Math.min(table.width, table.column + Math.max(0, step));
    const changes = inEachLine(table, (cells, row) => cells.splice(at, 0, blankFor(row)));
    return landing(table, changes, table.row, at);
  });

export const deleteColumn = inTable((table) => {
  const { row, column, width } = table;
  if (width === 1 && column === 0) return undefined;
  return landing(
    table,
    inEachLine(table, (cells) => cells.splice(column, 1)),
    row,
    column,
  );
});

export const moveColumn = (step: 1 | -1): Edit =>
  inTable((table) => {
    const { row, column, width } = table;
    const to = column + step;
    if (to < 0 || Math.max(to, column) >= width) return undefined;
    const changes = inEachLine(table, (cells) => cells.splice(to, 0, ...cells.splice(column, 1)));
    return landing(table, changes, row, to);
  });

/** Has nothing to do for the alignment that the column has. */
export const alignColumn = (alignment: Alignment): Edit =>
  inTable(({ lines: [, rule], column }) => {
    const cell = rule && cellsOf(rule)[column];
    if (!cell || alignmentsOf(rule)[column] === alignment) return undefined;
    return { changes: { from: cell.from, to: cell.to, insert: RULES[alignment].trim() } };
  });

/** Reads `-3`, `$1,200.50`, `3,5 €` and `12 %`. A comma before three digits groups them. */
function numberIn(text: string): number {
  const bare = text.replace(/[\p{Sc}%\s]/gu, '').replace('−', '-');
  const hasDecimalComma = /,(?:\d{1,2}|\d{4,})$|\..*,/.test(bare);
  return Number(
    (hasDecimalComma ? bare.replace(/\./g, '').replace(',', '.') : bare.replace(/,/g, '')) || NaN,
  );
}

/** By value if every cell is a number, and else as text. Empty cells go last either way. */
export const sortRows = (direction: 1 | -1): Edit =>
  inTable((table) => {
    const { lines, row, column } = table;
    const body = lines.slice(FIRST_ROW);
    if (body.length < 2) return undefined;
    const keyed = body.map((line) => ({
      line,
      key: snippetOf(`# ${rawCells(line)[column] ?? ''}`),
    }));
    const isNumeric = keyed.every(({ key }) => !key || !Number.isNaN(numberIn(key)));
    const collator = new Intl.Collator(undefined, { numeric: true });
    keyed.sort(({ key: a }, { key: b }) => {
      if (!a || !b) return Number(!a) - Number(!b);
      return direction * (isNumeric ? numberIn(a) - numberIn(b) : collator.compare(a, b));
    });
    const changes = body.flatMap(({ from, to, text }, index) => {
      const insert = keyed[index]?.line.text;
      return insert === text ? [] : { from, to, insert };
    });
    return landing(table, changes, row, column);
  });

/** Writes a block of values from the cursor's cell on, adding the rows and columns that it needs. */
export const fillCells = (values: string[][]): Edit =>
  inTable((table) => {
    const { lines, row, column } = table;
    const width = values.reduce((most, { length }) => Math.max(most, column + length), table.width);
    // Values that start in the heading step over the dashes.
    const rows = row === 0 ? [...values.slice(0, 1), [], ...values.slice(1)] : values;
    const cellsFor = (index: number, present: string[]) =>
      filled(present, width, blankFor(index)).map((cell, at) => {
        const value = rows[index - row]?.[at - column];
        return value === undefined ? cell : ` ${asCellText(value.trim())} `;
      });
    const edited = lines.flatMap((line, index) => {
      const isTouched = rows[index - row]?.length || width > table.width;
      return isTouched ? [rewritten(line, cellsFor(index, rawCells(line)))] : [];
    });
    const added = rows
      .slice(lines.length - row)
      .map((_, index) => `\n${rowOf(table.line, cellsFor(lines.length + index, []))}`);
    const end = lines.at(-1)?.to ?? 0;
    return landing(table, [edited, { from: end, insert: added.join('') }], row, column);
  });

/** Goes to a cell of the cursor's row. A short row gets the cells that it lacks. */
export const enterColumn = (column: number): Edit =>
  inTable((table) => {
    const cells = rawCells(table.line);
    const changes = column < cells.length ? [] : rewritten(table.line, filled(cells, column + 1));
    return landing(table, changes, table.row, column);
  });

export const deleteTable: Edit = (state) => {
  const grid = gridAt(state, state.selection.main.head);
  if (!grid) return undefined;
  // In a list or a quote, the blank line after the table may be what ends that.
  if (grid.from > 0 && leadOf(state.doc.lineAt(grid.from)))
    return { changes: { from: grid.from - 1, to: grid.to }, selection: { anchor: grid.from - 1 } };
  const gap = /^\n*/.exec(state.sliceDoc(grid.to, grid.to + 2))?.[0].length ?? 0;
  return { changes: { from: grid.from, to: grid.to + gap }, selection: { anchor: grid.from } };
};
