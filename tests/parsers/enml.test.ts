import { renderHtml } from '@shn/markdown';
import { decodeHTML, escapeText } from 'entities';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { enmlToMarkdown } from '../../packages/formats/src/evernote/enml';
import { jumbleOf, runs } from './support';

const SURROUNDINGS = {
  files: [],
  tasks: [],
  linkTo: () => undefined,
  onMissingFile: () => undefined,
};

/** The text that a reader sees of an imported note. */
const shown = (enml: string) =>
  decodeHTML(renderHtml(enmlToMarkdown(enml, SURROUNDINGS)).replace(/<[^>]*>/g, ''));

test('every word is shown once and in order, however its elements are nested or left open', () => {
  const tags = 'div p b i u s code pre blockquote ul ol li h2 sub span'.split(' ');
  const pieces = [
    ...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
    ...['<br/>', '<hr/>', '<en-todo/>', '<en-todo checked="true">', '<en-media hash="0"/>', ' '],
    ...['<a href="https://example.org">', '</a>', '<div style="--en-codeblock:true">'],
    '<table><tr><td>WORD</td><td>WORD</td></tr></table>',
    ...Array<string>(12).fill('WORD'),
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 30, size: 'max' }), (parts) => {
      let count = 0;
      const enml = parts.join('').replaceAll('WORD', () => `w${count++}w`);
      expect(shown(enml).match(/w\d+w/g)).toEqual(enml.match(/w\d+w/g));
    }),
    runs(400),
  );
});

test('text that looks like Markdown stays text', () => {
  const marks =
    '* ** _ ` ``` ~~ == $ $$ %% # - + 1. > | [ ] ( ) [[ ]] [^ ! \\ < & &amp; : --- a b'.split(' ');
  const line = jumbleOf([...marks, ' ', ' '], 10).map((any) => any.replace(/\p{C}/gu, ''));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 3 }), (lines) => {
      const enml = lines.map((text) => `<div>${escapeText(text)}</div>`).join('');
      expect(shown(enml).replace(/\s/g, '')).toBe(lines.join('').replace(/\s/g, ''));
    }),
    runs(600),
  );
});
