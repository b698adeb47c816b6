import { EditorState } from '@codemirror/state';
import { renderHtml } from '@shn/markdown';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ContentContext } from '../../content/content';
import type { Edit } from '../commands/edit';
import { noteLanguage } from '../language';
import { liveContent } from '../reveal';
import { gridAt, sourceTable } from '../grids';
import { gridGuard } from './guard';
import * as structure from './structure';

const stateOf = (doc: string, anchor = 0) =>
  EditorState.create({
    doc,
    selection: { anchor },
    extensions: [noteLanguage, sourceTable, gridGuard, liveContent.of({} as ContentContext)],
  });
const after = (state: EditorState, edit: Edit) =>
  state.update(edit(state) ?? {}, { filter: false }).state;

/** How many cells each row has for a reader. */
const shapeOf = ({ doc }: EditorState) =>
  renderHtml(doc.toString())
    .match(/<tr>[^]*?<\/tr>/g)
    ?.map((row) => row.match(/<t[dh]/g)?.length);

/** A table that is indented is in this item. */
const [BEFORE, AFTER] = ['1. Before\n\n', '\n\nAfter'];
const tables = fc.constantFrom(
  '| a | b |\n| --- | :-: |\n| **c**   | d\\|e |\n|  |  |',
  'a|b\n-|-\n1|2\n3|4',
  '|a|b|c|\n|-|-|-|\n||||\n|1|\n|1|2|3|4|',
  '> | a | b |\n> | - | - |\n> | c | d |\n> e | f',
  '   | a | b |\n   | - | - |\n   | c | d |',
);

test('nothing that is typed or deleted in a grid changes its shape, or the text around it', () => {
  const keys = fc.record({
    place: fc.nat(),
    removed: fc.constantFrom(-1, 0, 0, 1, 7, 25),
    insert: fc.constantFrom('', '', 'x', ' ', '|', '\\', '\n', '# ', '- ', '> ', '```', 'p|q\nr'),
  });
  fc.assert(
    fc.property(tables, fc.array(keys, { maxLength: 12 }), (table, sequence) => {
      let state = stateOf(BEFORE + table + AFTER);
      const shape = shapeOf(state);
      for (const { place, removed, insert } of sequence) {
        const end = state.doc.length - AFTER.length;
        state = state.update({
          selection: { anchor: BEFORE.length + (place % (end - BEFORE.length + 1)) },
        }).state;
        const { head } = state.selection.main;
        const [from, to] = removed < 0 ? [head - 1, head] : [head, Math.min(head + removed, end)];
        // A key removes backwards or types, and replacing the whole table is allowed.
        if (from <= BEFORE.length && to >= end) continue;
        const changes = { from, to, insert: removed < 0 ? '' : insert };
        state = state.update({
          changes,
          selection: { anchor: from + changes.insert.length },
          userEvent: 'input.type',
        }).state;
        expect(shapeOf(state), state.doc.toString()).toEqual(shape);
        expect(state.doc.toString()).toMatch(/^1\. Before\n\n.[^]*.\n\nAfter$/);
      }
    }),
    { seed: 22, numRuns: 300 },
  );
}, 60_000);

test('whatever is done to rows and columns, the cursor stays in a table', () => {
  const edits = [
    structure.addRow('above'),
    structure.addRow('below'),
    structure.deleteRow,
    structure.deleteColumn,
    structure.alignColumn('center'),
    structure.fillCells([['a|', 'b\\'], ['c\nd']]),
    ...([1, -1] as const).flatMap((step) =>
      [structure.moveRow, structure.addColumn, structure.moveColumn, structure.sortRows].map(
        (edit) => edit(step),
      ),
    ),
  ];
  fc.assert(
    fc.property(
      tables,
      fc.array(fc.tuple(fc.nat(), fc.constantFrom(...edits))),
      (table, sequence) => {
        let state = stateOf(BEFORE + table + AFTER);
        for (const [place, edit] of sequence) {
          const anchor = BEFORE.length + (place % (state.doc.length - (BEFORE + AFTER).length));
          state = after(state.update({ selection: { anchor } }).state, edit);
          const grid = { from: BEFORE.length, to: state.doc.length - AFTER.length };
          expect(gridAt(state, state.selection.main.head), state.doc.toString()).toEqual(grid);
          // The dashes, and the text around the table, are no rows.
          expect(shapeOf(state), state.doc.toString()).toHaveLength(state.doc.lines - 5);
        }
      },
    ),
    { seed: 22, numRuns: 300 },
  );
}, 60_000);

test.each([
  [['-3', '2,5 €', '**10**', '$1,200.50', '']],
  [['apple', 'Éclair', 'item 2', 'item 10', '']],
])('a column sorts as %j', (sorted) => {
  const tableOf = (cells: string[]) => ['a', '-', ...cells].map((cell) => `| ${cell} |`).join('\n');
  const state = after(stateOf(tableOf([...sorted].reverse()), 2), structure.sortRows(1));
  expect(state.doc.toString()).toBe(tableOf(sorted));
});
