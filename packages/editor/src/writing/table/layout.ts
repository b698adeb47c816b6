import {
  type EditorState,
  type Extension,
  type Line,
  type Range,
  StateField,
} from '@codemirror/state';
import {
  BlockWrapper,
  Decoration,
  type DecorationSet,
  EditorView,
  ViewPlugin,
  type ViewUpdate,
  WidgetType,
} from '@codemirror/view';
import { element } from '../../ui/element';
import { editCommand, inSequence } from '../commands/edit';
import type { Span } from '../span';
import { cellsOf, textOf } from '../cells';
import { gridsIn, isBreakInGrid, isRightToLeft, isRule } from '../grids';
import { listDepthAt } from '../list-items';
import { alignmentsOf, enterColumn } from './structure';
import { columnWidths } from './widths';

const HIDDEN = Decoration.replace({});

/** Stands for a cell that a short row lacks. The row gets it once it is pressed. */
class MissingCell extends WidgetType {
  constructor(private readonly column: number) {
    super();
  }

  override eq(other: MissingCell): boolean {
    return other.column === this.column;
  }

  toDOM(view: EditorView): HTMLElement {
    const dom = element('span', { class: 'cm-cell', role: 'cell' });
    dom.addEventListener('mousedown', (event) => {
      event.preventDefault();
      const selection = { anchor: view.posAtDOM(dom) };
      editCommand((state) => inSequence(state, { selection }, enterColumn(this.column)))(view);
      view.focus();
    });
    return dom;
  }
}

/** Each grid's frame, which scrolls sideways, and its hidden row of dashes. */
function framesOf(state: EditorState) {
  const grids = gridsIn(state, 0, state.doc.length);
  const wrappers = grids.map((grid) => {
    const attributes = {
      class: 'cm-grid',
      role: 'table',
      dir: isRightToLeft(state, grid) ? 'rtl' : 'ltr',
    };
    return BlockWrapper.create({ tagName: 'div', attributes }).range(grid.from, grid.to);
  });
  const rules = grids.map((grid) => {
    const { from, to } = ruleOf(state, grid);
    return Decoration.replace({ block: true }).range(from, to);
  });
  return { wrappers: BlockWrapper.set(wrappers), rules: Decoration.set(rules) };
}

const ruleOf = ({ doc }: EditorState, grid: Span) => doc.lineAt(doc.lineAt(grid.from).to + 1);

const frames = StateField.define({
  create: framesOf,
  update: (_, { state }) => framesOf(state),
  provide: (field) => [
    EditorView.blockWrappers.from(field, ({ wrappers }) => wrappers),
    EditorView.decorations.from(field, ({ rules }) => rules),
  ],
});

/** Lays out the rows that are in view. */
class Rows {
  boxes: DecorationSet = Decoration.none;
  bars: DecorationSet = Decoration.none;

  constructor(view: EditorView) {
    this.paint(view);
  }

  update({ view, transactions, viewportChanged }: ViewUpdate): void {
    if (transactions.length > 0 || viewportChanged) this.paint(view);
  }

  private paint({ state, viewport }: EditorView): void {
    const [boxes, bars]: [Range<Decoration>[], Range<Decoration>[]] = [[], []];
    // The cursor's line is drawn even when it has been scrolled away.
    const { head } = state.selection.main;
    const isInView = head >= viewport.from && head <= viewport.to;
    for (const shown of isInView ? [viewport] : [viewport, state.doc.lineAt(head)]) {
      for (const grid of gridsIn(state, shown.from, shown.to)) {
        const paintRow = rowPainter(state, grid, boxes, bars);
        for (let at = Math.max(grid.from, shown.from); at <= Math.min(grid.to, shown.to);) {
          const line = state.doc.lineAt(at);
          if (!isRule(state, grid, line)) paintRow(line);
          at = line.to + 1;
        }
      }
    }
    [this.boxes, this.bars] = [Decoration.set(boxes, true), Decoration.set(bars, true)];
  }
}

function rowPainter(
  state: EditorState,
  grid: Span,
  boxes: Range<Decoration>[],
  bars: Range<Decoration>[],
): (line: Line) => void {
  const { head } = state.selection.main;
  const alignments = alignmentsOf(ruleOf(state, grid));
  // On the rows, since a change to the frame would draw it anew and end an input method's word.
  const style = `grid-template-columns: ${columnWidths(state, grid).join('em ')}em; --depth: ${listDepthAt(state, grid.to)}`;
  const hide = (from: number, to: number) => from < to && bars.push(HIDDEN.range(from, to));

  return (line) => {
    const [cells, isHeading] = [cellsOf(line), line.from === grid.from];
    const attributes = { role: 'row', style };
    bars.push(
      Decoration.line({ class: `cm-row${isHeading ? ' cm-row-heading' : ''}`, attributes }).range(
        line.from,
      ),
    );
    for (const [column, cell] of cells.entries()) {
      const [from, to] = [
        cells[column - 1]?.end ?? line.from,
        cells[column + 1] ? cell.end : line.to,
      ];
      const text = textOf(cell, head);
      hide(from, text.from);
      hide(text.to, to);
      const isCurrent = head >= cell.start && head <= cell.end;
      const box = Decoration.mark({
        class: `cm-cell${column >= alignments.length ? ' cm-cell-surplus' : ''}${isCurrent ? ' cm-cell-current' : ''}`,
        attributes: {
          role: isHeading ? 'columnheader' : 'cell',
          // Also keeps CodeMirror from joining neighbours, as it does with marks that are alike.
          'aria-colindex': String(column + 1),
          style: `text-align: ${alignments[column] ?? 'start'}`,
        },
        inclusive: true,
      });
      if (from < to) boxes.push(box.range(from, to));
    }
    for (let column = cells.length; column < alignments.length; column++)
      bars.push(
        Decoration.widget({ widget: new MissingCell(column), side: 1 + column }).range(line.to),
      );
  };
}

const rows = ViewPlugin.fromClass(Rows, {
  decorations: ({ bars }) => bars,
  // Outermost, so that no other mark can cut a cell in two.
  provide: (plugin) =>
    EditorView.outerDecorations.of((view) => view.plugin(plugin)?.boxes ?? Decoration.none),
});

/** CodeMirror scrolls only the note to the cursor, not a grid inside it. */
const followCursor = EditorView.updateListener.of(({ view, transactions }) => {
  if (!transactions.some(({ scrollIntoView }) => scrollIntoView)) return;
  view.requestMeasure({
    read() {
      const cell = view.contentDOM.querySelector('.cm-cell-current');
      const frame = cell?.closest('.cm-grid');
      if (!cell || !frame) return undefined;
      const [inner, outer] = [cell.getBoundingClientRect(), frame.getBoundingClientRect()];
      const left = Math.min(0, inner.left - outer.left) || Math.max(0, inner.right - outer.right);
      return { frame, left };
    },
    write(found) {
      if (found?.left) found.frame.scrollBy({ left: found.left });
    },
  });
});

/** The cursor steps over a cell's line break, and Backspace takes all of it. */
const wholeBreaks = EditorView.atomicRanges.of(({ state }) => {
  const line = state.doc.lineAt(state.selection.main.head);
  const tags = [...line.text.matchAll(/<br[^<>]*>/gi)].map(({ index, 0: tag }) =>
    HIDDEN.range(line.from + index, line.from + index + tag.length),
  );
  return Decoration.set(tags.filter((tag) => isBreakInGrid(state, tag)));
});

export const gridLayout: Extension = [frames, rows, followCursor, wholeBreaks];
