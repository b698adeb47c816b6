import { createCore } from '@shn/core';
import { beforeEach, expect, test } from 'vitest';
import { Device } from '../support/device';

let device: Device;
beforeEach(async () => {
  device = await Device.local();
});

const found = (text: string) => device.titles({ kind: 'search', text });

test('a note without a title is listed and sorted by its first line', async () => {
  const body = '---\nkind: list\n---\n\n![](:/ab)\n- [ ] **Buy** oats\n- [ ] Milk';
  const id = await device.core.notes.create({ title: '', body });
  await device.add('Apples');
  await device.add('Cherries');

  const notes = await device.core.notes.list({ scope: { kind: 'all' }, sort: 'title' });

  expect(notes.map(({ name }) => name)).toEqual(['Apples', 'Buy oats', 'Cherries']);
  expect(notes[1]).toMatchObject({ id, title: '', snippet: 'Milk' });
});

test('lists put pinned notes first, then follow the chosen order, page by page', async () => {
  const [banana, , cherry] = [
    await device.add('banana'),
    await device.add('Apple'),
    await device.add('cherry'),
  ];
  await device.add('Date');
  await device.edit(banana, 'edited last');
  await device.core.notes.setPinned([cherry], true);
  const titles = async (query: object) =>
    (await device.core.notes.list({ scope: { kind: 'all' }, ...query })).map(({ title }) => title);

  expect(await titles({ sort: 'updated' })).toEqual(['cherry', 'banana', 'Date', 'Apple']);
  expect(await titles({ sort: 'created' })).toEqual(['cherry', 'Date', 'Apple', 'banana']);
  expect(await titles({ sort: 'title', offset: 1, limit: 2 })).toEqual(['Apple', 'banana']);
});

test('a title may have 255 characters, however many bytes they take', async () => {
  await device.add('😀'.repeat(255));

  await expect(device.add('x'.repeat(256), { notebookPath: ['New'] })).rejects.toMatchObject({
    code: 'title-too-long',
  });
  expect([await device.titles(), await device.notebookPaths()]).toEqual([['😀'.repeat(255)], []]);
});

test('a body keeps every character, with Unix line ends', async () => {
  const id = await device.add('Odd', { body: "a\r\nb\0'); DROP TABLE items; --\ud83d" });

  expect(await device.bodyOf(id)).toBe("a\nb\0'); DROP TABLE items; --\ud83d");
});

test('the search index follows edits and Trash', async () => {
  const id = await device.add('Résumé', { body: 'ferry 今天的会议记录' });
  expect([await found('resume'), await found('fer'), await found('会议')]).toEqual(
    Array(3).fill(['Résumé']),
  );

  await device.edit(id, 'train');
  expect([await found('ferry'), await found('train')]).toEqual([[], ['Résumé']]);

  await device.core.trash.put({ noteIds: [id] });
  expect(await found('train')).toEqual([]);
});

test.each(['"', 'a AND', 'NEAR(', 'title:', '*', ''])(
  'searching for %j is no error',
  async (text) => {
    await device.add('Note');

    expect(await found(text)).toEqual([]);
  },
);

test('a link by title finds a note that is created later', async () => {
  const first = await device.add('First');
  const id = await device.add('Index', { body: `[[later]] [x](:/${first}) [[Missing]]` });
  const later = await device.add('Later');

  expect((await device.detailsOf(id)).linkIds.sort()).toEqual([first, later].sort());
});

test('tags are trimmed, never empty, and unique ignoring case', async () => {
  const [a, b] = [await device.add('A', { tags: [' Straße ', 'STRASSE'] }), await device.add('B')];
  await device.core.tags.add([a, b], 'strasse');

  expect(await device.core.tags.list()).toMatchObject([{ title: 'Straße', noteCount: 2 }]);
  await expect(device.core.tags.add([a], '  ')).rejects.toMatchObject({ code: 'empty-name' });
});

test('notebooks nest, count their notes, and cannot move into themselves', async () => {
  const { notebooks, notes } = device.core;
  const work = await notebooks.create('Work');
  const plans = await notebooks.create('Plans', work);
  await notes.move([await device.add('Q1')], plans);
  await notebooks.rename(work, 'Office');

  expect(await notebooks.list()).toMatchObject([
    { path: ['Office'], noteCount: 0 },
    { path: ['Office', 'Plans'], noteCount: 1 },
  ]);
  await expect(notebooks.move(work, plans)).rejects.toMatchObject({ code: 'notebook-cycle' });
  await notebooks.move(plans, null);
  expect(await device.notebookPaths()).toEqual(['Office', 'Plans']);
});

test('a database from a newer version is refused', async () => {
  await device.ports.database.exec('PRAGMA user_version = 999');

  await expect(createCore(device.ports)).rejects.toMatchObject({ code: 'newer-data' });
});

test('of some notes, those that a list or a search shows can be told', async () => {
  const { notes, trash } = device.core;
  const ids = [await device.add('Oats'), await device.add('Milk'), await device.add('Old oats')];
  await device.add('More oats');
  await trash.put({ noteIds: ids.slice(2) });

  expect(await notes.among(ids, { kind: 'search', text: 'oats' })).toEqual([ids[0]]);
  expect(await notes.among(ids, { kind: 'trash' })).toEqual([ids[2]]);
  for (const kind of ['all', 'unfiled'] as const)
    expect(await notes.among(ids, { kind })).toHaveLength(2);
  expect(await notes.among(ids, { kind: 'shared' })).toEqual([]);
});
