import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeBetween } from '../text/change';
import { parseNote } from './note';
import { countWords, outlineOf, sectionOf } from './outline';
import { splitSlides } from './slides';
import { taskPosition } from './tasks';

const slidesOf = (markdown: string) =>
  splitSlides(parseNote(markdown)).map((slide) =>
    slide
      .map(({ source }) => source)
      .join('')
      .trim(),
  );

test('reading only what changed gives the same blocks as reading everything', () => {
  const pieces = [
    '\n',
    '\n\n',
    '\n\n',
    'a',
    'b: c',
    '# ',
    '- ',
    '1. ',
    '  ',
    '    ',
    '> ',
    '```',
    '$$',
    '---',
    '| a |',
    '| - |',
    '<div>',
    '</div>',
    '[^a]',
    '[^a]: ',
    '[l]: u',
    '[!tip]',
  ];
  const text = (maxLength: number) =>
    fc.array(fc.constantFrom(...pieces), { maxLength, size: 'max' }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(text(40), text(3), text(3), text(40), (start, removed, inserted, end) => {
      const after = start + inserted + end;
      expect(parseNote(after, parseNote(start + removed + end))).toEqual(parseNote(after));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a change keeps emoji whole', () => {
  expect(changeBetween('😀', '😁😀')).toEqual({ from: 0, to: 0, insert: '😁' });
});

test('neither front matter nor dashes in code start a slide', () => {
  const yaml = '```yaml\na: 1\n---\nb: 2\n```';
  expect(slidesOf(`---\ntitle: Talk\n---\n# One\n\n${yaml}\n\n---\n\nTwo\n\n---\n`)).toEqual([
    `# One\n\n${yaml}`,
    'Two',
  ]);
});

test('dashes directly under text end a slide, and footnotes follow their citation', () => {
  expect(slidesOf('One[^a]\n---\nTwo\n\n[^a]: Ay')).toEqual(['One[^a][^a]: Ay', 'Two']);
});

test('a task is found past lookalikes, and inside quotes and callouts', () => {
  const markdown =
    '> [!todo]\n> - [ ] a [x] b\n>   ```\n>   - [ ] code\n>   ```\n>   - [x] inner\n> - [ ] last';
  const [block] = parseNote(markdown).blocks;
  const found = [0, 1, 2].map(
    (index) => block && markdown.slice(taskPosition(block, index)).split('\n')[0],
  );
  expect(found).toEqual([' ] a [x] b', 'x] inner', ' ] last']);
});

test('a task with no text has its place too', () => {
  const [block] = parseNote('- [ ] \n- [x] a\n- [ ]').blocks;
  expect([0, 1, 2].map((index) => block && taskPosition(block, index))).toEqual([3, 10, 18]);
});

test('the outline, sections and word count', () => {
  const note = parseNote(
    "# 1. *One*\n\n## Two\n\n- [x] it's [here](https://a.b/c) 日本\n\n```\n# no\n```\n# Three",
  );
  expect(outlineOf(note).map(({ text }) => text)).toEqual(['1. One', 'Two', 'Three']);
  expect(sectionOf(note, 'two').map(countWords)).toEqual([1, 4, 1]);
});

test.each([
  ['^soak', 'Soak them. ^soak\n\n'],
  ['^salt', '- salt ^salt'],
  ['^sizes', '| a |\n| - |\n\n'],
  ['Lentils#Tips', '## Tips\n\nRinse.'],
  ['^none', ''],
  ['Beans#Lentils', ''],
])('#%s names a part of a note', (name, source) => {
  const note = parseNote(
    '# Beans\n\nSoak them. ^soak\n\n## Tips\n\n- oil\n- salt ^salt\n\n| a |\n| - |\n\n^sizes\n\n# Lentils\n\n## Tips\n\nRinse.',
  );
  expect(sectionOf(note, name).reduce((text, block) => text + block.source, '')).toBe(source);
});
