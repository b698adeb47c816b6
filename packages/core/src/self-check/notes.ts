import type { Core } from '../core';
import { deviceZone, toWallClock } from '../features/todos/wall-clock';
import type { Contract } from './contract';

/** What depends on the JavaScript engine as much as on SQLite. It writes notes. */
export const NOTES_CONTRACT: Contract<Core> = {
  'a note is read as it was written': {
    async run({ notes }) {
      const id = await notes.create({ title: 'Café', body: '**é** 😀' });
      const { title, body } = await notes.read(id);
      return [title, body];
    },
    expected: ['Café', '**é** 😀'],
  },
  'a search finds its note, and no other': {
    async run({ notes }) {
      await notes.create({ title: 'Résumé', body: 'A trip to 東京', tags: ['job'] });
      await notes.create({ title: 'Shop', body: 'Buy a kettle' });
      const found = [];
      for (const text of ['resume', '東京', '"a trip" tag:job'])
        found.push(
          (await notes.list({ scope: { kind: 'search', text } })).map(({ title }) => title),
        );
      return found;
    },
    expected: [['Résumé'], ['Résumé'], ['Résumé']],
  },
  'a link leads to its note, and back': {
    async run({ notes, links }) {
      const id = await notes.create({ title: 'Bread' });
      await notes.create({ title: 'By title', body: 'See [[bread#Rye]]' });
      await notes.create({ title: 'By id', body: `See [this](:/${id})` });
      const sources = (await links.to(id)).map(({ title }) => title);
      return [(await notes.findByTitle('bread')) === id, sources.sort()];
    },
    expected: [true, ['By id', 'By title']],
  },
};

async function nextAfter({ notes, todos }: Core, dueAt: string, start: string) {
  const id = await notes.create({ title: 'Water the plants', isTodo: true });
  await todos.schedule(id, { dueAt, recurrence: `DTSTART;TZID=${start}\nRRULE:FREQ=DAILY` });
  return todos.complete(id);
}

/** What depends on the system's `Intl` and its time zones. It writes notes. */
export const REPEATS_CONTRACT: Contract<Core> = {
  'a daily to-do keeps its hour when the clocks change': {
    run: (core) => nextAfter(core, '2024-03-30T08:00:00.000Z', 'Europe/Berlin:20240330T090000'),
    expected: '2024-03-31T07:00:00.000Z',
  },
  'one at midnight moves on by one day': {
    run: (core) => nextAfter(core, '2024-05-31T18:30:00.000Z', 'Asia/Kolkata:20240601T000000'),
    expected: '2024-06-01T18:30:00.000Z',
  },
  "the device's own time zone agrees with its clock": {
    run: () => {
      const noon = new Date(2024, 6, 1, 12).getTime();
      return Promise.resolve(new Date(toWallClock(noon, deviceZone())).toISOString());
    },
    expected: '2024-07-01T12:00:00.000Z',
  },
};
