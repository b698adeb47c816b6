import { findLinks, parseNote, renderHtml, taskPosition } from '@shn/markdown';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jumbleOf, runs, word } from './support';

const jumble = jumbleOf([
  ...['\n', '\n', '\n\n', ' ', ' ', 'a', '$', '$$', '==', '%%', '[[', '![[', ']]', '#', '|', '\\'],
  ...[
    '[^a]',
    '[^a]: ',
    '> ',
    '[!tip]',
    '[!tip]- ',
    '- ',
    '- [ ] a',
    '- [x] a',
    '`',
    '```',
    '*',
    '---',
  ],
  ...['"', '<', '>', '<b>', '</div>', '<img src=x onerror=a>', '<script>', '](javascript:a)', '['],
]);

test('any jumble becomes HTML that runs nothing and closes what it opens', () => {
  fc.assert(
    fc.property(jumble, (markdown) => {
      const open: string[] = [];
      for (const [tag, slash, name = ''] of renderHtml(markdown).matchAll(/<(\/?)(\w*)[^>]*>/g)) {
        expect(tag.replace(/"[^"]*"/g, '')).not.toMatch(/script|\son\w+|\ssrc/);
        expect(tag).not.toContain('href="javascript');
        if (slash) expect(open.pop()).toBe(name);
        else if (!/^(br|hr|img|input)$/.test(name)) open.push(name);
      }
      expect(open).toEqual([]);
    }),
    runs(600),
  );
});

test('the blocks of any jumble add up to it, and each rendered box leads to one in the text', () => {
  fc.assert(
    fc.property(jumble, (markdown) => {
      const { source, blocks } = parseNote(markdown);
      expect(
        blocks
          .map((block) => block.source)
          .join('')
          .trim(),
      ).toBe(source.trim());
      for (const block of blocks) {
        const boxes = renderHtml(block.source).matchAll(/data-task="(\d+)"( checked)?/g);
        for (const [, index, isChecked] of boxes) {
          const at = taskPosition(block, Number(index)) ?? NaN;
          expect(source.slice(at - 1, at + 2)).toBe(isChecked ? '[x]' : '[ ]');
        }
      }
    }),
    runs(600),
  );
});

test('each extension is read wherever it stands, beside any others, but not in code', () => {
  const forms: ((text: string) => [markdown: string, html: string])[] = [
    (text) => [`==${text}==`, `<mark>${text}</mark>`],
    (text) => [`$${text}_1$`, `<span class="formula">${text}_1</span>`],
    (text) => [`[[${text}]]`, `<a data-title="${text}">${text}</a>`],
    (text) => [`(%%${text}%%)`, '()'],
    (text) => [`\`[[${text}]] ==a==\``, `<code>[[${text}]] ==a==</code>`],
  ];
  const span = fc.tuple(fc.constantFrom(...forms), word).map(([form, text]) => form(text));
  const place = fc.constantFrom(
    '',
    '# ',
    '- [ ] ',
    '> - ',
    '> [!tip]\n> ',
    '[^a]: ',
    '|a|\n|-|\n|',
  );
  fc.assert(
    fc.property(place, fc.array(span, { minLength: 1 }), (start, spans) => {
      const markdown = start + spans.map(([written]) => written).join(' ');
      const html = renderHtml(markdown);
      expect(html).toContain(spans.map(([, shown]) => shown).join(' '));
      const titles = [...html.matchAll(/data-title="(\w+)"/g)].map(([, title]) => title);
      expect(findLinks(markdown).titles).toEqual([...new Set(titles)]);
    }),
    runs(300),
  );
});

test('a paragraph that is read in parts keeps the markup of each of its lines', () => {
  const html = renderHtml('**a b** and [c d](#e)\n'.repeat(400));
  expect(html.match(/<strong>a b<\/strong> and <a href="#note-e">c d<\/a>/g)).toHaveLength(400);
  expect(html.match(/<br>/g)).toHaveLength(399);
});
