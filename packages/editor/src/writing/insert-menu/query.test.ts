import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';
import { noteLanguage } from '../language';
import { queryAt, rankOf } from './query';

/** `‸` is the cursor. */
function queryIn(text: string): string | undefined {
  const state = EditorState.create({ doc: text.replace('‸', ''), extensions: noteLanguage });
  return queryAt(state, text.indexOf('‸'))?.text;
}

test.each([
  ['/‸', ''],
  ['> - [ ] /‸', ''],
  ['/heading 2‸', 'heading 2'],
  ['Then /ta‸', 'ta'],
  ['／表‸', '表'],
  ['| a | b |\n| - | - |\n| c | /‸ |', ''],
])('%j asks for %j', (text, query) => expect(queryIn(text)).toBe(query));

test.each([
  'and/or‸',
  '6/1‸',
  'a /‸',
  'cd /d‸',
  '/ ‸',
  '/usr/li‸',
  '/‸usr',
  'https:/‸',
  '`ls /ta‸',
  '`ls /ta‸ `',
  '[[A /ta‸',
  '```\n/‸\n```',
  '$$\n/‸\n$$',
  '---\npath: /ta‸\n---\n',
])('%j opens no menu', (text) => expect(queryIn(text)).toBeUndefined());

test('a name is found by the start of a word, without its accents', () => {
  const ranks = [
    rankOf('Überschrift 1', 'ub'),
    rankOf('Numbered list', 'li'),
    rankOf('Heading 2', 'h2'),
    rankOf('附件或图片', '图'),
    rankOf('Table', 'bl'),
    rankOf('Heading 2', '2'),
  ];
  expect(ranks).toEqual([0, 1, 1, 1, undefined, undefined]);
});
