import * as tabs from '../src/workspace/tabs';

/** Sides apart by a bar, the shown tabs in capitals, and a star on the active side. */
const drawn = ({ sides, active }: tabs.Tabs) =>
  sides
    .map(({ tabs: all, shown }, side) => {
      const notes = all.map((tab) => tabs.noteOf(tab) ?? '');
      const names = notes.map((id, index) => (index === shown ? id.toUpperCase() : id));
      return names.join('') + (side === active ? '*' : '');
    })
    .join('|');

const STEPS: Record<string, (state: tabs.Tabs, id: string) => tabs.Tabs> = {
  visit: tabs.visit,
  tab: tabs.openInNewTab,
  beside: tabs.openBeside,
  close: tabs.close,
  forget: tabs.forget,
  back: (state) => tabs.walk(state, -1),
  forward: (state) => tabs.walk(state, 1),
  next: (state) => tabs.cycle(state, 1),
  previous: (state) => tabs.cycle(state, -1),
};

test.each([
  ['visit a, visit b', 'B*'],
  ['visit a, visit b, visit c, back, back, back, forward', 'B*'],
  ['visit a, visit b, back, visit c, back, forward, forward', 'C*'],
  ['visit a, tab b, visit a, tab c', 'aCb*'],
  ['visit a, tab b, tab a', 'Ab*'],
  ['visit a, visit b, visit c, tab b, visit c, back', 'Ab*'],
  ['visit a, beside b', 'A|B*'],
  ['visit a, beside a', 'A*'],
  ['visit a, beside b, beside c', 'aC*|B'],
  ['visit a, tab b, beside b', 'A|B*'],
  ['visit a, beside b, visit a', 'A*|B'],
  ['visit a, beside b, close a', 'B*'],
  ['visit a, tab b, tab c, close c', 'aB*'],
  ['visit a, tab b, tab c, visit b, close a', 'Bc*'],
  ['visit a, close a, visit b', 'B*'],
  ['visit a, visit b, visit c, forget b, back', 'A*'],
  ['visit a, tab b, beside c, next', 'Ab*|C'],
  ['visit a, tab b, beside c, next, previous', 'Ab|C*'],
])('%s gives %s', (story, expected) => {
  const state = story.split(', ').reduce((before, step) => {
    const [name = '', id = ''] = step.split(' ');
    return STEPS[name]?.(before, id) ?? before;
  }, tabs.NO_TABS);

  expect(drawn(state)).toBe(expected);
});
