import type { Tree } from '@lezer/common';
import { parser, Table } from '@lezer/markdown';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tablesByRow } from './table-syntax';

const [plain, byRows] = [parser.configure(Table), parser.configure(tablesByRow)];

function nodesOf(tree: Tree): string[] {
  const nodes: string[] = [];
  tree.iterate({ enter: ({ name, from, to }) => void nodes.push(`${name} ${from}-${to}`) });
  return nodes;
}

test("any table has the nodes that GFM's own parser gives it", () => {
  const piece = fc.constantFrom(
    '|',
    '|',
    ' | ',
    ' ',
    '\t',
    'a',
    '**b**',
    '\\|',
    '\\',
    '`',
    '-',
    '#',
  );
  const line = fc.oneof(
    fc.array(piece, { maxLength: 7 }).map((pieces) => pieces.join('')),
    fc.constantFrom('| a | b |', '| - | - |', '-|:-:', '|-|'),
  );
  const leads = fc.constantFrom(['', ''], ['> ', '> '], ['- a\n  ', '  '], ['a\n', '']);
  const rule = fc.constantFrom('| - | - |', ':-|-', '|-|');
  fc.assert(
    fc.property(leads, line, rule, fc.array(line), ([first, lead], heading, dashes, rows) => {
      const text = first + [heading, dashes, ...rows].join(`\n${lead}`);
      expect(nodesOf(byRows.parse(text))).toEqual(nodesOf(plain.parse(text)));
    }),
    { seed: 22, numRuns: 2000 },
  );
});

test('a change to one row leaves the trees of the others as they were', () => {
  const rowsOf = (text: string) =>
    byRows
      .parse(`a | b\n|-|-|\n${text}`)
      .topNode.firstChild?.getChildren('TableRow')
      .map(({ tree }) => tree) ?? [];
  const [before, after] = [rowsOf('c | d\ne | f'), rowsOf('cc | d\ne | f')];
  expect(after.map((tree, index) => !!tree && tree === before[index])).toEqual([false, true]);
});
