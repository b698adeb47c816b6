import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseItem, printItem } from '../../packages/formats/src/joplin/items';
import { jumbleOf, runs, word } from './support';

const text = jumbleOf(['\n', '\n\n', '\r', ' ', 'a', ': ', 'id: x', 'type_: 2', '\\', '\\n', 'n']);

test('a printed item is read back as it was, even if its text imitates properties', () => {
  const title = text.map((any) => any.replace(/[\r\n]/g, ''));
  // Joplin's format cannot tell a backslash before a line break from one before an n.
  const value = text.map((any) => any.trim().replace(/\\+(?=[\r\n])/g, ''));
  fc.assert(
    fc.property(title, text, fc.dictionary(word, value), (title, body, others) => {
      const item = { title, body, properties: { ...others, id: 'a', type_: '1' } };
      expect(parseItem(printItem(item))).toEqual(item);
    }),
    runs(1000),
  );
});

test('any text is no item, or one whose title and body stand in it', () => {
  fc.assert(
    fc.property(text, fc.constantFrom('', '\nid: a\ntype_: 1'), (start, end) => {
      const item = parseItem(start + end);
      if (end) expect(item?.properties).toMatchObject({ id: 'a', type_: '1' });
      for (const part of item ? [item.title, item.body] : []) expect(start).toContain(part);
    }),
    runs(1000),
  );
});
