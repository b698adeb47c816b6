import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareTexts } from './compare';
import { mergeByLines } from './three-way';

/** Each letter stands for a line. */
const text = (letters: string, title = 'T') => ({ title, body: letters.split('').join('\n') });

test.each([
  { story: 'edits to different lines', mine: 'Abc', theirs: 'abC', merged: 'AbC', overlaps: false },
  {
    story: 'edits to neighbouring lines',
    mine: 'Abc',
    theirs: 'aBc',
    merged: 'ABc',
    overlaps: false,
  },
  {
    story: 'a deletion and an addition',
    mine: 'bc',
    theirs: 'abcd',
    merged: 'bcd',
    overlaps: false,
  },
  { story: 'the same edit twice', mine: 'aBc', theirs: 'aBcd', merged: 'aBcd', overlaps: false },
  { story: 'edits to one line', mine: 'aXc', theirs: 'aYc', merged: 'aYXc', overlaps: true },
  {
    story: 'additions at one place',
    mine: 'abcx',
    theirs: 'abcy',
    merged: 'abcyx',
    overlaps: true,
  },
  { story: 'an edit to a deleted line', mine: 'aBc', theirs: 'ac', merged: 'aBc', overlaps: true },
])('merging $story', ({ mine, theirs, merged, overlaps }) => {
  expect(mergeByLines(text('abc'), text(mine), text(theirs))).toEqual({
    ...text(merged),
    overlaps,
  });
});

test('a title comes from the side that changed it', () => {
  expect(mergeByLines(text('a'), text('a', 'New'), text('ab'))).toEqual({
    ...text('ab', 'New'),
    overlaps: false,
  });
  expect(mergeByLines(text('a'), text('a', 'One'), text('a', 'Two')).overlaps).toBe(true);
});

test('a merge keeps every line that either side added, and with no base every line', () => {
  const lines = (letters: string) =>
    fc.string({ unit: fc.constantFrom(...letters.split('')), minLength: 1 });
  fc.assert(
    fc.property(lines('abc'), lines('abcxy'), lines('abcpq'), (base, mine, theirs) => {
      const merged = (from: string | null) =>
        mergeByLines(from ? text(from) : null, text(mine), text(theirs)).body;
      const added = (body: string) => body.match(/[xypq]/g)?.sort() ?? [];
      expect(added(merged(base))).toEqual(added(mine + theirs));
      expect(merged(null).split('\n')).toEqual(expect.arrayContaining((mine + theirs).split('')));
      expect(mergeByLines(text(base), text(mine), text(base)).body).toBe(text(mine).body);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a comparison marks changed words and leaves out what is far from them', () => {
  const start = text('abcdefg').body;

  expect(compareTexts(`${start}\nby train`, `${start}\nby ferry\nat nine`)).toEqual([
    { kind: 'skipped', lines: 5 },
    { kind: 'same', text: 'f' },
    { kind: 'same', text: 'g' },
    {
      kind: 'changed',
      before: [
        { text: 'by ', isChanged: false },
        { text: 'train', isChanged: true },
      ],
      after: [
        { text: 'by ', isChanged: false },
        { text: 'ferry', isChanged: true },
      ],
    },
    { kind: 'changed', before: null, after: [{ text: 'at nine', isChanged: false }] },
  ]);
  expect(compareTexts(start, start)).toEqual([]);
});
