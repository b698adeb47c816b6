import { expect, test } from 'vitest';
import { findLinks, matchesIn, snippetOf } from './index';

test('links are found once each, with or without heading and label', () => {
  const markdown = '[[Trip]] ![[Trip#Day 1|first day]] [[Budget\\|costs]] ![map](:/ab-12)';

  expect(findLinks(markdown)).toEqual({ titles: ['Trip', 'Budget'], ids: ['ab-12'] });
});

test('code holds no links', () => {
  const markdown = '`[[inline]]`\n```sh\nif [[ -f x ]]; then\n```\n[[Real]]\n~~~\n[[unclosed]]';

  expect(findLinks(markdown).titles).toEqual(['Real']);
});

test.each([
  ['# Plan\n\n- [ ] **Book** the [train](https://example.org)', 'Plan Book the train'],
  ['---\ntags: [a]\n---\nSee [[Trip|the trip]] ![](:/ab)', 'See the trip'],
  ['| a | b |\n| - | - |\n| 1 | 2 |', 'a b 1 2'],
  ['Plan\n```mermaid\ngraph LR\nA --> B\n```\nThen ship', 'Plan Then ship'],
  ['1\\. [\\<b> my\\_map](:/ab) in C:\\Maps', '1. <b> my_map in C:\\Maps'],
  ['2 * 3 * 4 and snake_case', '2 * 3 * 4 and snake_case'],
])('the snippet of %j is plain text', (markdown, snippet) => {
  expect(snippetOf(markdown)).toBe(snippet);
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
