// A grid is a table's own lines, laid out as cells with the bars hidden. Its text is typed in like any
// other, so input methods, Undo, Find and other people's cursors need to know nothing of it.
import { type EditorState, type Line, StateEffect, StateField } from '@codemirror/state';
import { syntax } from '@shn/markdown';
import { enclosing, frontMatterEnd, treeOf } from './language';
import { liveContent } from './reveal';
import type { Span } from './span';
import { type Cell, cellNear } from './cells';

export const showSource = StateEffect.define<Span | null>();

/** The table that shows its Markdown until the cursor leaves: by request, or as it is typed by hand. */
export const sourceTable = StateField.define<Span | null>({
  create: () => null,
  update(shown, transaction) {
    const { state, changes, effects } = transaction;
    for (const effect of effects) if (effect.is(showSource)) return effect.value;
    const { head } = state.selection.main;
    if (shown) {
      const [from, to] = [changes.mapPos(shown.from, -1), changes.mapPos(shown.to, 1)];
      const hasLeft = head < from || head > to || state.sliceDoc(from, head).includes('\n\n');
      return hasLeft ? null : { from, to };
    }
    const table = transaction.isUserEvent('input.type') && enclosing(state, head, 'Table');
    return table && isRule(state, table, state.doc.lineAt(head))
      ? { from: table.from, to: table.to }
      : null;
  },
});

/** Whether this is the row of dashes under a table's heading. */
export function isRule(state: EditorState, table: Span, line: Line): boolean {
  return line.number === state.doc.lineAt(table.from).number + 1;
}

/** The grids that touch a range, as whole lines. A table in a list or a quote is not one. */
export function gridsIn(state: EditorState, from: number, to: number): Span[] {
  if (!state.facet(liveContent)) return [];
  const [grids, source]: [Span[], Span | null] = [[], state.field(sourceTable)];
  const cursor = treeOf(state).cursor();
  for (
    let has = cursor.childAfter(from - 1);
    has && cursor.from <= to;
    has = cursor.nextSibling()
  ) {
    if (cursor.name !== 'Table' || cursor.from < frontMatterEnd(state)) continue;
    if (source && source.from <= cursor.to && source.to >= cursor.from) continue;
    grids.push({ from: state.doc.lineAt(cursor.from).from, to: cursor.to });
  }
  return grids;
}

export function gridAt(state: EditorState, position: number): Span | undefined {
  const { to } = state.doc.lineAt(position);
  return gridsIn(state, to, to)[0];
}

/** The nearest cell, if `position` is in a grid. The row of dashes counts as the heading. */
export function gridCellAt(state: EditorState, position: number): Cell | undefined {
  const [grid, line] = [gridAt(state, position), state.doc.lineAt(position)];
  return grid && cellNear(isRule(state, grid, line) ? state.doc.lineAt(grid.from) : line, position);
}

export function isRightToLeft(state: EditorState, grid: Span): boolean {
  return syntax.RIGHT_TO_LEFT.test(state.doc.lineAt(grid.from).text);
}

/** A cell cannot hold a line end, so `<br>` stands for one. */
export function isBreakInGrid(state: EditorState, { from, to }: Span): boolean {
  return /^<br ?\/?>$/i.test(state.sliceDoc(from, to)) && !!gridAt(state, from);
}
