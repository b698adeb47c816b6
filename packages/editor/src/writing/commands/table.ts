import type { Command } from '@codemirror/view';
import { enclosing } from '../language';
import { type Cell, cellsOf, leadOf } from '../cells';
import { gridAt } from '../grids';
import { insertBlock } from './blocks';
import { type EditCommand, editCommand } from './edit';

export function insertTable(column: string): EditCommand {
  return editCommand((state) => {
    // The table goes after a selection, not in its place.
    const collapsed = state.update({ selection: { anchor: state.selection.main.to } }).state;
    return insertBlock('| ', `${column} 1`, ` | ${column} 2 |\n| --- | --- |\n|  |  |`)(collapsed);
  });
}

/** Selects the next or the previous cell's text. Past the last cell it adds a row. */
export function moveInTable(step: 1 | -1): Command {
  return editCommand((state) => {
    const {
      doc,
      selection: { main },
    } = state;
    const table = enclosing(state, main.head, 'Table');
    if (!table) return undefined;
    const [heading, last] = [doc.lineAt(table.from), doc.lineAt(table.to)];
    const cells: Cell[] = [];
    for (let number = heading.number; number <= last.number; number++) {
      if (number !== heading.number + 1) cells.push(...cellsOf(doc.line(number)));
    }
    const current = cells.findIndex(({ end }) => end >= main.head);
    const next = cells[Math.max(0, (current < 0 ? cells.length : current) + step)];
    if (next) return { selection: { anchor: next.from, head: next.to } };

    const lead = leadOf(last);
    return {
      changes: { from: last.to, insert: `\n${lead}|${'  |'.repeat(cellsOf(heading).length)}` },
      selection: { anchor: last.to + `\n${lead}| `.length },
    };
  });
}

/**
 * Enter inside a cell, where a line break would split the row, and where a phone has no Tab. It goes
 * to the next cell, or ends the table from the start of an empty last row.
 */
export const continueTable: Command = (view) => {
  const { state } = view;
  const { head } = state.selection.main;
  const [table, line] = [enclosing(state, head, 'Table'), state.doc.lineAt(head)];
  const cells = cellsOf(line);
  const [first] = cells;
  const isInside =
    !!gridAt(state, head) || (head > line.from && head < line.from + line.text.trimEnd().length);
  if (!table || !first || !isInside) return false;
  const isEnding =
    line.to >= table.to && head <= first.end && cells.every(({ from, to }) => from === to);
  if (!isEnding) return moveInTable(1)(view);
  return editCommand(() => ({
    changes: { from: line.from, to: line.to, insert: '\n' },
    selection: { anchor: line.from + 1 },
  }))(view);
};
