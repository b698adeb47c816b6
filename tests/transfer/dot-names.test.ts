import { expect, test } from 'vitest';
import { folder, imported } from './support';

test('a name that starts with a dot is imported, unless it is known clutter', async () => {
  const { notes, note, summary } = await imported(
    folder({
      'Work/Milk.md': 'See [[.NET tips]] ![](.hidden.png)',
      'Work/.NET tips.md': 'Use spans',
      'Work/...and then.md': 'More',
      'Work/.hidden.png': 'png',
      'Work/.NET/Core.md': 'Inside',
      'Work/.env': 'A=1',
      'Work/.git/notes.md': 'not a note',
      'Work/.obsidian/plugins/README.md': 'not a note',
      'Work/.gitignore': '*.tmp',
    }),
  );

  expect(notes.map(({ title }) => title)).toEqual([
    '...and then',
    '.NET tips',
    'Core',
    'Imported files',
    'Milk',
  ]);
  expect(note('Milk')).toMatchObject({ linkIds: [note('.NET tips').id], files: [{ size: 3 }] });
  expect([note('Core').place, note('Imported files').text]).toEqual(['.NET', '- [.env](→.env)']);
  expect(summary.skipped).toEqual([]);
});

test('so is a notebook of Evernote, and a note of Keep', async () => {
  const enex = (title: string) => `<en-export><note><title>${title}</title></note></en-export>`;
  const kept = (title: string) => JSON.stringify({ title, textContent: 'a', isTrashed: false });

  const evernote = await imported(folder({ 'e/.NET.enex': enex('A'), 'e/Home.enex': enex('B') }));
  const keep = await imported(folder({ 'Keep/.NET.json': kept('A'), 'Keep/b.json': kept('B') }));

  expect(evernote.notes.map(({ place }) => place)).toEqual(['.NET', 'Home']);
  expect(keep.notes.map(({ title }) => title)).toEqual(['A', 'B']);
});
