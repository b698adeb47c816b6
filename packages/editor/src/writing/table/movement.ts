// CodeMirror takes a line to be one run of text, so among cells that wrap side by side it would
// misplace the cursor. The keys and the mouse find their cell first.
import { EditorSelection, type Extension, findClusterBreak, Prec } from '@codemirror/state';
import { type Command, Direction, EditorView, keymap } from '@codemirror/view';
import { lineAfterBlock } from '../commands/blocks';
import { editCommand } from '../commands/edit';
import type { Span } from '../span';
import { type Cell, cellsOf } from '../cells';
import { gridAt, gridCellAt, isRule } from '../grids';
import { moveRow } from './structure';

type Step = 1 | -1;

function nearestIn(view: EditorView, cell: Cell, x: number, y: number): number {
  let best = { position: cell.to, distance: Infinity };
  for (let range = EditorSelection.cursor(cell.from); range.head <= cell.to;) {
    const box = view.coordsAtPos(range.head, range.head === cell.to ? -1 : 1);
    // The right line counts for far more than the right place in it.
    const distance = box
      ? Math.max(0, box.top - y, y - box.bottom) * 1000 + Math.abs(box.left - x)
      : Infinity;
    if (distance <= best.distance) best = { position: range.head, distance };
    const line = view.state.doc.lineAt(range.head);
    range = EditorSelection.cursor(
      Math.max(range.head + 1, line.from + findClusterBreak(line.text, range.head - line.from)),
    );
  }
  return best.position;
}

/** A key's command for a bare cursor in a grid. */
const inGrid =
  (run: (view: EditorView, cell: Cell, grid: Span) => boolean): Command =>
  (view) => {
    const { head, empty } = view.state.selection.main;
    const [cell, grid] = [gridCellAt(view.state, head), gridAt(view.state, head)];
    return empty && !!cell && !!grid && run(view, cell, grid);
  };

function goTo(view: EditorView, anchor: number): true {
  view.dispatch({ selection: { anchor }, scrollIntoView: true, userEvent: 'select' });
  return true;
}

/** Goes to a cell of the next row, or out of the grid. At the note's edge that takes a new line. */
function toRow(
  view: EditorView,
  grid: Span,
  step: Step,
  pick: (cells: Cell[]) => number | undefined,
): boolean {
  const { state } = view;
  let number = state.doc.lineAt(state.selection.main.head).number + step;
  if (number >= 1 && number <= state.doc.lines && isRule(state, grid, state.doc.line(number)))
    number += step;
  if (number > state.doc.lines) return editCommand((it) => lineAfterBlock(it, grid.to))(view);
  if (number < 1)
    return editCommand(() => ({ changes: { from: 0, insert: '\n\n' }, selection: { anchor: 0 } }))(
      view,
    );
  const line = state.doc.line(number);
  const isOutside = line.to < grid.from || line.from > grid.to;
  return goTo(view, (isOutside ? undefined : pick(cellsOf(line))) ?? line.to);
}

const columnOf = ({ state }: EditorView, { start }: Cell) =>
  cellsOf(state.doc.lineAt(start)).findIndex((cell) => cell.start === start);

const vertically = (step: Step) =>
  inGrid((view, cell, grid) => {
    const here = view.coordsAtPos(view.state.selection.main.head);
    const edge = view.coordsAtPos(step > 0 ? cell.to : cell.from, step > 0 ? -1 : 1);
    if (here && edge && (edge.top - here.top) * step > view.defaultLineHeight / 2) {
      const y = (here.top + here.bottom) / 2 + step * view.defaultLineHeight;
      return goTo(view, nearestIn(view, cell, here.left, y));
    }
    return toRow(view, grid, step, (cells) => cells[columnOf(view, cell)]?.to);
  });

const sideways = (toRight: Step) =>
  inGrid((view, cell, grid) => {
    const { head } = view.state.selection.main;
    const step = (view.textDirectionAt(head) === Direction.LTR ? toRight : -toRight) as Step;
    if (step > 0 ? head < cell.to : head > cell.from) return false;
    const next = cellsOf(view.state.doc.lineAt(head))[columnOf(view, cell) + step];
    if (next) return goTo(view, step > 0 ? next.from : next.to);
    return toRow(view, grid, step, (cells) => (step > 0 ? cells[0]?.from : cells.at(-1)?.to));
  });

const toEdge = (key: string, edge: 'from' | 'to') => ({
  key,
  run: inGrid((view, cell) => goTo(view, cell[edge])),
  shift(view: EditorView) {
    const { anchor, head } = view.state.selection.main;
    const cell = gridCellAt(view.state, head);
    if (cell) view.dispatch({ selection: { anchor, head: cell[edge] }, userEvent: 'select' });
    return !!cell;
  },
});

/** The cell under the pointer, and the place in it. */
function pointedAt(view: EditorView, { clientX: x, clientY: y }: MouseEvent) {
  const box = document.elementFromPoint(x, y)?.closest('.cm-cell');
  if (!box || !view.contentDOM.contains(box)) return undefined;
  const boxes = [...(box.parentElement?.querySelectorAll('.cm-cell') ?? [])];
  const cell = cellsOf(view.state.doc.lineAt(view.posAtDOM(box)))[boxes.indexOf(box)];
  return cell && { cell, position: nearestIn(view, cell, x, y) };
}

const mouseSelection = EditorView.mouseSelectionStyle.of((view, press) => {
  const start = press.button === 0 && pointedAt(view, press);
  if (!start) return null;
  const word = press.detail === 2 && view.state.wordAt(start.position);
  let { from, to } =
    press.detail > 2 ? start.cell : word || { from: start.position, to: start.position };
  return {
    update({ changes }) {
      [from, to] = [changes.mapPos(from), changes.mapPos(to)];
    },
    get(event, isExtending) {
      // The press may reveal marks, and so move the text under a pointer that is still.
      const isStill = Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY) < 4;
      const head = isStill
        ? to
        : (pointedAt(view, event)?.position ?? view.posAtCoords(event, false));
      if (isExtending) return EditorSelection.single(view.state.selection.main.anchor, head);
      return head < from
        ? EditorSelection.single(to, head)
        : EditorSelection.single(from, Math.max(to, head));
    },
  };
});

export const gridMovement: Extension = [
  mouseSelection,
  Prec.high(
    keymap.of([
      { key: 'ArrowDown', run: vertically(1) },
      { key: 'ArrowUp', run: vertically(-1) },
      { key: 'ArrowRight', run: sideways(1) },
      { key: 'ArrowLeft', run: sideways(-1) },
      toEdge('Home', 'from'),
      toEdge('End', 'to'),
      { key: 'Alt-ArrowDown', run: editCommand(moveRow(1)) },
      { key: 'Alt-ArrowUp', run: editCommand(moveRow(-1)) },
      { key: 'Shift-Enter', run: inGrid(editCommand((state) => state.replaceSelection('<br>'))) },
    ]),
  ),
];
