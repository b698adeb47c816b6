// A grid is a table's own lines, laid out as cells with the bars hidden. Its text is typed in like any
// other, so input methods, Undo, Find and other people's cursors need to know nothing of it.
import { type EditorState, type Line, StateEffect, StateField } from '@codemirror/state';
import type { SyntaxNode, Tree } from '@lezer/common';
import { syntax } from '@shn/markdown';
import { enclosing, frontMatterEnd, treeOf } from './language';
import { liveContent } from './reveal';
import type { Span } from './span';
import { type Cell, cellNear, leadOf } from './cells';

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

const CONTAINERS = ['Blockquote', 'BulletList', 'OrderedList', 'ListItem'];

/** Counted from the start of their list or quote, which keeps its tree until it is edited. */
const nestedTables = new WeakMap<Tree, Span[]>();

/** One that shares a line with its item's bullet, or whose rows are not indented alike, stays source. */
function isEvenlyLed({ doc }: EditorState, table: Span): boolean {
  const heading = doc.lineAt(table.from);
  const lead = leadOf(heading);
  for (let number = heading.number + 1; number <= doc.lineAt(table.to).number; number++)
    if (leadOf(doc.line(number)) !== lead) return false;
  return heading.from + lead.length >= table.from;
}

function tablesWithin(state: EditorState, container: SyntaxNode): Span[] {
  const tree = container.toTree();
  const shifted = ({ from, to }: Span) => ({
    from: container.from + from,
    to: container.from + to,
  });
  const tables = nestedTables.get(tree) ?? [];
  if (!nestedTables.has(tree)) {
    tree.iterate({
      enter({ name, from, to }) {
        if (name === 'Table' && isEvenlyLed(state, shifted({ from, to })))
          tables.push({ from, to });
        return CONTAINERS.includes(name);
      },
    });
    nestedTables.set(tree, tables);
  }
  return tables.map(shifted);
}

/** The grids that touch a range, as whole lines. */
export function gridsIn(state: EditorState, from: number, to: number): Span[] {
  if (!state.facet(liveContent)) return [];
  const [grids, source]: [Span[], Span | null] = [[], state.field(sourceTable)];
  const cursor = treeOf(state).cursor();
  for (
    let has = cursor.childAfter(from - 1);
    has && cursor.from <= to;
    has = cursor.nextSibling()
  ) {
    const isContainer = CONTAINERS.includes(cursor.name);
    if (!isContainer && cursor.name !== 'Table') continue;
    for (const table of isContainer ? tablesWithin(state, cursor.node) : [cursor]) {
      const grid = { from: state.doc.lineAt(table.from).from, to: table.to };
      if (grid.to < from || grid.from > to || grid.from < frontMatterEnd(state)) continue;
      if (!source || source.from > grid.to || source.to < grid.from) grids.push(grid);
    }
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
