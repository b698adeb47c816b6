import { expect, test } from 'vitest';
import { countTasks, findLinks, linkToFile, matchesIn, previewOf, snippetOf } from './index';

test('links are found once each, with or without heading and label', () => {
  const markdown = '[[Trip]] ![[Trip#Day 1|first day]] [[Budget\\|costs]] ![map](:/ab-12)';

  expect(findLinks(markdown)).toEqual({ titles: ['Trip', 'Budget'], ids: ['ab-12'] });
});

test('code holds no links', () => {
  const markdown = '`[[inline]]`\n```sh\nif [[ -f x ]]; then\n```\n[[Real]]\n~~~\n[[unclosed]]';

  expect(findLinks(markdown).titles).toEqual(['Real']);
});

test.each([
  ['# Plan\n\n- [ ] **Book** the [train](https://example.org)', 'Plan · Book the train'],
  ['---\ntags: [a]\n---\nSee [[Trip|the trip]] ![](:/ab)', 'See the trip'],
  ['| a | b |\n| - | - |\n| 1 | 2 |', 'a b · 1 2'],
  ['Plan\n```mermaid\ngraph LR\nA --> B\n```\nThen ship', 'Plan · Then ship'],
  ['1\\. [\\<b> my\\_map](:/ab) in C:\\Maps', '1. <b> my_map in C:\\Maps'],
  ['[Report [final].pdf](:/ab) ![map [2]](:/cd) [[1]](https://a.org)', 'Report [final].pdf [1]'],
  [linkToFile({ id: 'ab', filename: '*A* [b].pdf', mime: 'application/pdf' }), '*A* [b].pdf'],
  ['See [Rust](https://a.org/Rust_(language)) now', 'See Rust now'],
  ['## Shop\n- [x] milk\n- [ ] eggs\n- [ ]\n\nDone.\n\nBye', 'Shop · milk · eggs · Done. Bye'],
  [`${'word '.repeat(13)}and\nLisbon`, `${'word '.repeat(13)}and Lisbon`],
  ['**very *much* so** <!-- hidden -->', 'very much so'],
  [`Go [there](https://a.org/${'x'.repeat(700)})`, 'Go there'],
  [`Look ![dot](data:image/png;base64,${'x'.repeat(700)})`, 'Look'],
  ['2 * 3 * 4 and snake_case', '2 * 3 * 4 and snake_case'],
])('the snippet of %j is plain text', (markdown, snippet) => {
  expect(snippetOf(markdown)).toBe(snippet);
});

test('a list shows an address as its site, and a search shows it whole', () => {
  const markdown = 'Read https://www.example.org/a/b?c=1.\n<https://b.org/x>\nToday';

  expect(previewOf(markdown)).toBe('Read example.org. b.org · Today');
  expect(snippetOf(markdown)).toContain('example.org/a/b?c=1');
});

test('tasks are counted outside code, without those that are cancelled', () => {
  const markdown =
    '- [x] a\n  1. [X] b\n> * [ ] c\n- [/] d\n- [-] e\n- [x](:/ab)\n```\n- [ ] f\n```';

  expect(countTasks(markdown)).toEqual({ done: 2, total: 4 });
});

test('a snippet never ends in half a character', () => {
  expect(snippetOf(`a${'😀'.repeat(100)}`)).toBe(`a${'😀'.repeat(79)}`);
});

test('a snippet drops underscores that are emphasis, and footnote marks', () => {
  expect(snippetOf('Go _early_[^a] to my_old_cabin')).toBe('Go early to my_old_cabin');
});

test.each([/(?<letter>\w)\d/g, /x*/gu, /(?:)/gu])('%s matches as with matchAll', (pattern) => {
  const text = 'a1 😀 xx b2';
  const seen = Array.from(matchesIn(text, pattern), (match) => {
    // The pattern is in use elsewhere meanwhile.
    pattern.test(text);
    return match;
  });
  pattern.lastIndex = 0;

  expect(seen).toEqual([...text.matchAll(pattern)]);
});
