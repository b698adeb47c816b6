import { EditorState } from '@codemirror/state';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { noteLanguage } from '../language';
import { childrenOf, isWithin, type Item, itemAt } from '../list-items';
import { type ItemEdit, liftItem, moveItem, nestItem, type Place, stepItem } from './move-item';
import { atCursor, clearTicked, tickItem, uncheckAll } from './task';

const EDITS = {
  up: stepItem(-1),
  down: stepItem(1),
  nest: nestItem,
  lift: liftItem,
  tick: tickItem,
  uncheckAll,
  clearTicked,
} satisfies Record<string, ItemEdit>;

const stateOf = (doc: string, anchor = 0) =>
  EditorState.create({ doc, selection: { anchor }, extensions: noteLanguage });

/** `‸` is the cursor. */
const CASES: [before: string, edit: keyof typeof EDITS, after: string][] = [
  ['- a\n- b‸\n  - c\n- d', 'up', '- b‸\n  - c\n- a\n- d'],
  ['- a‸\n- b\n  - c\n\ntext', 'down', '- b\n  - c\n- a‸\n\ntext'],
  ['- a‸\n- b', 'up', '- a‸\n- b'],
  ['- a‸\n\n- b\n\n- c', 'down', '- b\n\n- a‸\n\n- c'],
  ['9. a\n   - x\n10. b‸\n    - y', 'up', '9. b‸\n   - y\n10. a\n    - x'],
  ['1. a\n1. b‸', 'up', '1. b‸\n1. a'],
  ['> - a\n> - b‸\n>   more', 'up', '> - b‸\n>   more\n> - a'],
  ['1. a\n2. b‸\n3. c', 'nest', '1. a\n   1. b‸\n2. c'],
  ['- a\n\t- b\n- c‸\n\t- d', 'nest', '- a\n\t- b\n\t- c‸\n\t\t- d'],
  ['* a\n  1. b‸\n     more\n  2. c', 'lift', '* a\n  1. c\n* b‸\n  more'],
  ['- [/] a‸', 'tick', '- [x] a‸'],
  ['- [-] a‸', 'tick', '- [ ] a‸'],
  [
    '- [x] a‸\n  - [X] b\n- [/] c\n\nd\n\n- [x] e',
    'uncheckAll',
    '- [ ] a‸\n  - [ ] b\n- [/] c\n\nd\n\n- [x] e',
  ],
  ['1. [x] a\n   note\n2. [ ] b‸\n3. [x] c\n4. [-] d', 'clearTicked', '1. [ ] b‸\n2. [-] d'],
  ['- [x] a‸\n  - [ ] b\n  - [x] c', 'clearTicked', '- [x] a‸\n  - [ ] b'],
  ['- [x] a\n- [x] b‸\nApart', 'clearTicked', '- [x] b‸\nApart'],
  ['a\n\n- [x] b‸\n- [x] c\n\nd', 'clearTicked', 'a\n\n‸d'],
  ['- a\n- b\n  ```\n  - [ ] c‸\n  ```', 'up', '- a\n- b\n  ```\n  - [ ] c‸\n  ```'],
];

test.each(CASES)('in %j, %s gives %j', (before, name, after) => {
  const start = stateOf(before.replace('‸', ''), before.indexOf('‸'));
  const { state } = start.update(atCursor(EDITS[name])(start) ?? {});
  expect(state.update(state.replaceSelection('‸')).newDoc.toString()).toBe(after);
});

test('any item moves to any place, and every other keeps its parent, its order and its lines', () => {
  const rows = fc.array(fc.record({ depth: fc.nat(3), hasCode: fc.boolean() }), {
    minLength: 2,
    maxLength: 8,
  });
  const marks = fc.array(fc.constantFrom('-', '*', '1.', '1)'), { minLength: 4, maxLength: 4 });
  const gaps = fc.constantFrom('\n', '\n\n');
  fc.assert(
    fc.property(rows, marks, gaps, fc.nat(), fc.nat(), (given, markAt, gap, which, where) => {
      let depth = -1;
      const lines = given.map((row, index) => {
        depth = Math.min(row.depth, depth + 1);
        const indent = (levels: number) =>
          ' '.repeat(markAt.slice(0, levels).join('').length + levels);
        const code = row.hasCode ? ['```', ` w${index}`, '```'] : [];
        const first = `${indent(depth)}${markAt[depth]} [ ] w${index}`;
        return [first, ...code.map((line) => indent(depth + 1) + line)].join('\n');
      });
      const state = stateOf(`${lines.join(gap)}\n\nThe end`);
      const list = itemAt(state, 0)?.[1];
      const item = list?.items[which % given.length];
      if (!list || !item) throw new Error('The list was not read');
      const others = (items: Item[]) => items.filter((it) => !isWithin(it, item));
      const places = [undefined, ...others(list.items)].flatMap((parent) =>
        [undefined, ...others(childrenOf(list, parent))].map((after) => ({ parent, after })),
      );
      const place: Place = places[where % places.length] ?? {};

      const outline = (from: EditorState, items: Item[], inner: (it: Item) => Item[]): unknown =>
        items.map((it) => {
          const own = from.sliceDoc(it.box?.at, it.children[0]?.from ?? it.to).trimEnd();
          const indent = /\n( *)/.exec(own)?.[1] ?? '';
          return [own.replaceAll(`\n${indent}`, '\n'), outline(from, inner(it), inner)];
        });
      const wanted = (parent?: Item): Item[] => {
        const children = childrenOf(list, parent).filter((it) => it !== item);
        if (parent === place.parent)
          children.splice(place.after ? children.indexOf(place.after) + 1 : 0, 0, item);
        return children;
      };
      const moved = state.update(moveItem(item, list, place)(state) ?? {}).state;
      const result = itemAt(moved, 0)?.[1];
      expect(
        result && outline(moved, childrenOf(result), (it) => it.children),
        JSON.stringify([state.sliceDoc(), moved.sliceDoc()]),
      ).toEqual(outline(state, wanted(), wanted));
      expect(moved.sliceDoc(result?.to)).toBe('\n\nThe end');
    }),
    { seed: 22, numRuns: 400 },
  );
});
