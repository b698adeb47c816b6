import { type ChangeSpec, ChangeSet, Text } from '@codemirror/state';
import { type Field, readFields, textOfValue } from '@shn/markdown';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { addItem, itemsOf, removeField, removeItem, setItem, setValue } from './edits';
import { converted, FIELD_KINDS, kindOf, written } from './values';

const noteOf = (yaml: string) => `---\n${yaml}\n---\nBody`;
const yamlOf = (note: string) => note.slice('---\n'.length, note.lastIndexOf('\n---\nBody'));

function fieldIn(note: string, name: string): Field {
  const field = readFields(note)?.find((it) => it.name === name);
  if (!field) throw new Error(`No ${name} in ${note}`);
  return field;
}

function edited(note: string, name: string, edit: (doc: Text, field: Field) => ChangeSpec): string {
  const doc = Text.of(note.split('\n'));
  return ChangeSet.of(edit(doc, fieldIn(note, name)), doc.length)
    .apply(doc)
    .toString();
}

const typed = fc.oneof(
  fc.constantFrom('yes', 'No', '007', '1e3', '0x1f', '12:30', '~', '2024-01-05', 'a: b', 'a #b'),
  fc.string({
    unit: fc.constantFrom(...Array.from(`:#"'\\-?,[]{}&*!|>%@\` \t\n.01e_ay😀`)),
    minLength: 1,
  }),
  fc.string({ unit: 'binary', minLength: 1 }),
);

test('whatever is typed reads back as that text, and no other byte changes', () => {
  const [before, after] = ['first:   "kept"  # one\n\n# two\n', "\nlast: [ a,'b' ]"];
  const values = [':', ': ', ': old', ": 'it''s'", ': "old"', ':  # note', ': old # note'];
  const lists = [': []', ': [a, "b",] # note', ':\n- a # note', ":\n    - 'a'\n  # note\n    - b"];
  fc.assert(
    fc.property(fc.constantFrom(...values, ...lists), typed, typed, (value, text, next) => {
      const start = noteOf(`${before}it${value}${after}`);
      const old = fieldIn(start, 'it');
      const isList = lists.includes(value);
      let note = start;
      const apply = (edit: (doc: Text, field: Field) => ChangeSpec, expected: unknown) => {
        note = edited(note, 'it', edit);
        for (const version of ['1.1', '1.2'] as const)
          expect(parse(yamlOf(note), { version })).toMatchObject({ it: expected });
        expect(textOfValue(fieldIn(note, 'it'))).toBe([expected].flat().join(', '));
        expect(yamlOf(note).startsWith(`${before}it:`) && yamlOf(note).endsWith(after)).toBe(true);
        expect(note.includes('# note')).toBe(start.includes('# note'));
      };

      if (!isList) {
        const style = old.value.shape === 'scalar' ? old.value : undefined;
        for (const wanted of [text, next])
          apply((doc, field) => setValue(doc, field, written(wanted, style)), wanted);
        return;
      }
      const items = itemsOf(old).map((item) => item.text);
      const last = (field: Field) => itemsOf(field).slice(-1);
      apply((doc, field) => addItem(doc, field, text), [...items, text]);
      apply((doc, it) => last(it).map((item) => setItem(doc, it, item, next)), [...items, next]);
      apply((doc, it) => last(it).map((item) => removeItem(doc, it, item)), items);
      expect(note).toBe(start);
    }),
    { numRuns: 150 },
  );
});

test.each([
  ['it: a b', 'text'],
  ['it: "true"', 'text'],
  ['it: 2024-02-31', 'text'],
  ['it: 2024-02-29', 'date'],
  ['it: False # later', 'checkbox'],
  ['it: [[Packing]]', 'link'],
  ['it: https://example.com/#top', 'link'],
  ['it: [[[A]], "[[B]]"]', 'list'],
  ['it:\n  a: b', undefined],
  ['it:\n  - a: b', undefined],
  ['it:\n  - a\n    - b', undefined],
  ['it: |\n  # text', undefined],
  ['it: a: b', undefined],
  ['it: "open', undefined],
  ['it: [a, [b]]', undefined],
  ['it: {{date}}', undefined],
  ['it: &anchor a', undefined],
])('%j is of the kind %s, and spoils no other field', (yaml, kind) => {
  const fields = readFields(noteOf(`${yaml}\nnext: b`)) ?? [];
  expect(fields.map((field) => kindOf(field))).toEqual([kind, 'text']);
  expect(fields[0]?.to).toBe(noteOf(yaml).indexOf('\n---'));
});

test.each([
  ['it:', ['it:', 'it: []', 'it:', 'it: false', 'it:']],
  ['it: a, b # c', ['it: a, b # c', 'it: ["a, b"] # c', null, null, 'it: "[[a, b]]" # c']],
  [
    'it:\n- yes # c',
    ['it: "yes"\n# c', 'it: ["yes"]\n# c', null, 'it: true\n# c', 'it: "[[yes]]"\n# c'],
  ],
])('%j changes to each kind that can hold its value', (yaml, expected) => {
  const results = FIELD_KINDS.map((kind) => {
    const value = converted(fieldIn(noteOf(yaml), 'it'), kind);
    if (value === undefined) return null;
    return yamlOf(edited(noteOf(yaml), 'it', (doc, field) => setValue(doc, field, value)));
  });
  expect(results).toEqual(expected);
});

test.each([
  ['it: a', 'Body'],
  ['it:\n- a\n\nb: c', noteOf('b: c')],
  ['b: c\n# about\nit: |\n  a\n# end', noteOf('b: c\n# about\n# end')],
])('removing a field from %j leaves the rest', (yaml, expected) => {
  const note = noteOf(yaml);
  const fields = readFields(note) ?? [];
  const remove = (doc: Text) =>
    fields
      .filter(({ name }) => name === 'it')
      .map((field) => removeField(doc, fields, field, note.indexOf('\nBody')));
  expect(edited(note, 'it', remove)).toBe(expected);
});
