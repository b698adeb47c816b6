import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  parseQuery,
  SEARCH_FILTERS,
  type Clause,
} from '../../packages/core/src/features/search/query';
import { Device } from '../support/device';
import { jumbleOf, runs, word } from './support';

const clause: fc.Arbitrary<Clause> = fc.record({
  filter: fc.constantFrom(null, ...SEARCH_FILTERS),
  text: fc.oneof(word, fc.constantFrom('OR', '-a b', 'tag:a', '日本')),
  isNegated: fc.boolean(),
  isPrefix: fc.constant(false),
});
const print = ({ filter, text, isNegated }: Clause) =>
  `${isNegated ? '-' : ''}${filter ? `${filter}:` : ''}"${text}"`;

test('a printed query is read back as it was', () => {
  const query = fc.array(fc.array(clause, { minLength: 1, maxLength: 4 }), { maxLength: 8 });
  fc.assert(
    fc.property(query, (groups) => {
      const typed = groups.map((group) => group.map(print).join(' OR ')).join(' ');
      expect(parseQuery(typed)).toMatchObject(groups);
    }),
    runs(300),
  );
});

test('a query finds the notes of which it is true', async () => {
  const [device, words] = [await Device.local(), ['ferry', 'train', 'plane']];
  const notes = Array.from({ length: 8 }, (_, bits) => words.filter((_, n) => bits & (1 << n)));
  for (const [n, held] of notes.entries())
    await device.add(`${n}`, { body: held.join(' '), tags: held });
  const known = fc.tuple(clause, fc.constantFrom(...words), fc.constantFrom(null, 'tag' as const));
  const group = fc.array(
    known.map(([one, text, filter]) => ({ ...one, text, filter })),
    { minLength: 1, maxLength: 3 },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(group, { minLength: 1, maxLength: 3 }), async (groups) => {
      const text = groups.map((any) => any.map(print).join(' OR ')).join(' ');
      const isTrueOf = (held: string[]) =>
        groups.every((any) => any.some((one) => held.includes(one.text) !== one.isNegated));
      const expected = notes.flatMap((held, n) => (isTrueOf(held) ? `${n}` : []));
      expect((await device.titles({ kind: 'search', text })).sort()).toEqual(expected);
    }),
    runs(150),
  );
});

test('no jumble of syntax is an error, in our reader or in SQLite', async () => {
  const device = await Device.local();
  await device.add('Trip', { body: 'a ferry' });
  const pieces = [
    ...SEARCH_FILTERS.map((name) => `${name}:`),
    ...[' ', ' ', ' OR ', 'NEAR(', ')', '"', '“', '-', '*', '^', "'", '\\', '\0', '\ud800', 'a'],
    ...['..', '>=', '<', '2027', '-02-30', '999y', 'today', 'constructor', '__proto__'],
  ];
  await fc.assert(
    fc.asyncProperty(jumbleOf(pieces, 8), async (text) => {
      expect(['', 'Trip']).toContain((await device.titles({ kind: 'search', text })).join());
    }),
    runs(500),
  );
});
