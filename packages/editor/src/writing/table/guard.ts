import { EditorState, type Line, Transaction, type TransactionSpec } from '@codemirror/state';
import { changeBetween } from '@shn/markdown/text';
import type { Span } from '../span';
import { asCellText, type Cell, cellsOf, textOf } from '../cells';
import { gridCellAt, gridsIn, isRule } from '../grids';

type Change = Span & { insert: string };

/** A change that leaves its cell a cell, and where in the changed cell the cursor goes. */
function inCell(state: EditorState, cell: Cell, wanted: Change): [Change, number] {
  const text = textOf(cell, state.selection.main.head);
  const clamp = (position: number) => Math.min(Math.max(position, text.from), text.to);
  const to = clamp(wanted.to);
  let from = clamp(wanted.from);
  // A bar and the backslash before it are one character to the reader.
  if (from < to && state.sliceDoc(from - 1, from + 1) === '\\|') from--;

  const line = state.doc.lineAt(cell.start);
  const [before, after] = [
    state.sliceDoc(cell.start, from) + wanted.insert,
    state.sliceDoc(to, cell.end),
  ];
  // A row may lack its outer bars, and would then end, or lose a cell, by what is typed at its edge.
  const opening = state.sliceDoc(line.from, cell.start).includes('|') ? '' : '| ';
  const closing = cell.end === line.to ? ' |' : '';
  const safe = opening + asCellText(before + after).replace(/\\$/, '\\ ') + closing;
  const cursor = opening.length + asCellText(before).length;
  if (safe === before + after) return [{ from, to, insert: wanted.insert }, cursor];
  const change = changeBetween(state.sliceDoc(cell.start, cell.end), safe);
  return [{ ...change, from: cell.start + change.from, to: cell.start + change.to }, cursor];
}

function* rowsIn(state: EditorState, grid: Span, { from, to }: Span): Generator<Line> {
  for (let position = Math.max(from, grid.from); position <= Math.min(to, grid.to);) {
    const line = state.doc.lineAt(position);
    if (!isRule(state, grid, line)) yield line;
    position = line.to + 1;
  }
}

/** The grids that a change could break: those that it comes near, and does not replace whole. */
function gridsNear(state: EditorState, { from, to }: Span): Span[] {
  return gridsIn(state, from - 1, to + 4).filter((grid) => from > grid.from || to < grid.to);
}

/** What a change may do: edit the cells that it reaches, and the text outside the grids. */
function confine(
  state: EditorState,
  wanted: Change,
): { changes: Change[]; cursor: [base: number, offset: number] } {
  const changes: Change[] = [];
  const home = gridCellAt(state, wanted.from);
  let cursor: [number, number] = [wanted.from, 0];
  let rest = wanted.from;
  const removeUpTo = (to: number) => rest < to && changes.push({ from: rest, to, insert: '' });
  const grids = gridsNear(state, wanted);

  if (home) {
    const [change, offset] = inCell(state, home, wanted);
    changes.push(change);
    cursor = [home.start, offset];
  } else if (wanted.insert) {
    // Text directly under a table would be its next row.
    const isUnder =
      grids.some(({ to }) => to + 1 === wanted.from) && state.doc.lineAt(rest).length === 0;
    const insert = (isUnder && !wanted.insert.startsWith('\n') ? '\n' : '') + wanted.insert;
    changes.push({ from: rest, to: rest, insert });
    cursor = [rest, insert.length];
  }
  for (const grid of grids) {
    removeUpTo(Math.min(wanted.to, grid.from - 1));
    for (const line of rowsIn(state, grid, wanted)) {
      for (const cell of cellsOf(line)) {
        if (cell.start !== home?.start && cell.to > wanted.from && cell.from < wanted.to)
          changes.push(inCell(state, cell, { ...wanted, insert: '' })[0]);
      }
    }
    // The blank line after a table keeps the next paragraph out of it.
    const isSpaced = /^\n\n[^\n]/.test(state.sliceDoc(grid.to, grid.to + 3));
    rest = Math.max(rest, grid.to + (isSpaced ? 2 : 1));
  }
  removeUpTo(wanted.to);
  return { changes, cursor };
}

function guardChanges(transaction: Transaction): TransactionSpec | TransactionSpec[] {
  const { startState: state } = transaction;
  const wanted: Change[] = [];
  transaction.changes.iterChanges((from, to, _, __, text) =>
    wanted.push({ from, to, insert: text.toString() }),
  );
  if (!wanted.some((change) => gridsNear(state, change).length > 0)) return transaction;
  if (['move.line', 'input.copyline'].some((event) => transaction.isUserEvent(event))) return [];

  const confined = wanted.map((change) => confine(state, change));
  const changes = state.changes(confined.map((part) => part.changes));
  if (changes.apply(state.doc).eq(transaction.newDoc)) return transaction;
  const [base, offset] = confined[0]?.cursor ?? [0, 0];
  const isEdgeOfCell = changes.empty && gridCellAt(state, state.selection.main.head);
  return {
    changes,
    selection: isEdgeOfCell ? undefined : { anchor: changes.mapPos(base, -1) + offset },
    userEvent: transaction.annotation(Transaction.userEvent),
    scrollIntoView: true,
  };
}

/** A cursor that is moved onto the hidden bars goes to the nearest cell's text. */
function guardCursor(transaction: Transaction): TransactionSpec | TransactionSpec[] {
  const {
    startState: state,
    newSelection: { main },
  } = transaction;
  const cell = main.empty && gridCellAt(state, main.head);
  if (!cell) return transaction;
  const isStaying =
    main.head === state.selection.main.head && main.head > cell.start && main.head <= cell.end;
  const anchor = Math.min(Math.max(main.head, cell.from), cell.to);
  return isStaying || anchor === main.head ? transaction : [transaction, { selection: { anchor } }];
}

/** Whatever is typed, deleted, pasted or replaced, a grid keeps its shape. Tools bypass this. */
export const gridGuard = EditorState.transactionFilter.of((transaction) => {
  if (!transaction.docChanged) return guardCursor(transaction);
  const isOwn = ['input', 'delete', 'move'].some((event) => transaction.isUserEvent(event));
  return isOwn ? guardChanges(transaction) : transaction;
});
