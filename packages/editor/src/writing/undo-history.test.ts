import { undo } from '@codemirror/commands';
import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';
import { Trail } from '../trail';
import { historyFor } from './undo-history';

/** The user's own edits, each after a pause. */
function trailOf(first: string, ...later: string[]): Trail {
  const trail = new Trail(first);
  for (const [index, text] of later.entries()) trail.follow(text, true, index * 1000);
  return trail;
}

/** What a new editor on `doc` shows after each press of Undo. */
function undoAll(doc: string, trail: Trail): string[] {
  let state = EditorState.create({ doc, extensions: historyFor(doc, trail.past) });
  const shown = [];
  while (undo({ state, dispatch: (transaction) => (state = transaction.state) }))
    shown.push(state.doc.toString());
  return shown;
}

test('Undo goes on in a new editor', () => {
  const trail = trailOf('Go\r\nnow', 'Go by 🚂\nnow', 'Go by 🚌\nnow', 'oops');
  expect(undoAll('oops', trail)).toEqual(['Go by 🚌\nnow', 'Go by 🚂\nnow', 'Go\nnow']);
});

test('a burst of typing is one step, and so is backspacing over it', () => {
  const trail = new Trail('');
  for (const text of ['G', 'Go', 'Goo', 'Good', 'Goo', 'Go', 'G']) trail.follow(text, true, 0);
  expect(undoAll('G', trail)).toEqual(['Good', '']);
});

test('steps are not applied to another text, even one of the same length', () => {
  const trail = trailOf('Go', 'Go by bus');
  expect(['Go by bus', 'No by bus'].map((text) => trail.leadsTo(text))).toEqual([true, false]);
  for (const other of ['Go by car', 'Go by bus!']) expect(undoAll(other, trail)).toEqual([]);
});

test('what someone else wrote while the note was open is not undone', () => {
  const trail = trailOf('milk', 'milk, eggs');
  trail.follow('milk, eggs, tea', false, 0);
  trail.follow('bread, milk, eggs, tea', false, 0);
  expect(undoAll('bread, milk, eggs, tea', trail)).toEqual(['bread, milk, tea']);
});

test('the oldest steps give way when there is too much to keep', () => {
  const [first = '', ...later] = [600_000, 400_000, 200_000, 0].map((length) => 'a'.repeat(length));
  const shown = undoAll('', trailOf(first, ...later));
  expect(shown.map(({ length }) => length)).toEqual([200_000, 400_000]);
  expect(
    trailOf('', ...Array.from({ length: 300 }, (_, count) => String(count))).past.steps,
  ).toHaveLength(200);
});
