import type { NoteScope } from '@shn/core';
import { expect, test } from 'vitest';
import { household } from '../sharing/support';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

/** Each list's titles, once its counts and its first page are seen to agree with them. */
async function listsOn(device: Device): Promise<string[]> {
  const { notes, notebooks, tags } = device.core;
  const places: [string, NoteScope, number?][] = [
    ['all', { kind: 'all' }],
    ['unfiled', { kind: 'unfiled' }],
    ['archive', { kind: 'archive' }],
  ];
  for (const { id, title, noteCount } of await notebooks.list())
    places.push([title, { kind: 'notebook', id }, noteCount]);
  for (const { id, title, noteCount } of await tags.list())
    places.push([`#${title}`, { kind: 'tag', id }, noteCount]);
  const lists = [];
  for (const [name, scope, inSidebar] of places) {
    const [whole, count] = [await notes.list({ scope, sort: 'title' }), await notes.count(scope)];
    expect([count, inSidebar ?? count], name).toEqual([whole.length, whole.length]);
    expect(await notes.list({ scope, sort: 'title', limit: 1 }), name).toEqual(whole.slice(0, 1));
    if (count > 0) lists.push(`${name}: ${whole.map(({ title }) => title).join('')}`);
  }
  return lists;
}

test('an archived note leaves every list and count, whatever is done to it there, and is still found', async () => {
  const device = await Device.local();
  const { notes, trash } = device.core;
  const filed = { notebookPath: ['Work'], tags: ['plan'] };
  const ids = [await device.add('A', { ...filed, body: '#plan/big' }), await device.add('B')];
  for (const title of 'CD') await device.add(title, filed);
  const before = await listsOn(device);

  await notes.setArchived(ids, true);
  const archived = ['all: CD', 'archive: AB', 'Work: CD', '#plan: CD'];
  expect(await listsOn(device)).toEqual(archived);
  expect(await device.titles({ kind: 'search', text: 'big' })).toEqual(['A']);
  expect(await device.titles({ kind: 'search', text: 'tag:plan' })).toEqual(['D', 'C', 'A']);

  await device.edit(ids[0] ?? '', 'Still #plan/big');
  await trash.put({ noteIds: ids });
  expect(await device.titles({ kind: 'archive' })).toEqual([]);
  await trash.restore({ noteIds: ids });
  expect(await listsOn(device)).toEqual(archived);

  await notes.setArchived(ids, false);
  expect(await listsOn(device)).toEqual(before);
});

test('archiving syncs, and merges with another device’s pin (R4)', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote({ tags: ['spring'] });
  await phone.core.notes.setArchived([noteId], true);
  await laptop.core.notes.setPinned([noteId], true);
  await syncInTurn(phone, laptop, phone);
  expect(await listsOn(laptop)).toEqual(['archive: Trip']);

  await laptop.core.notes.setArchived([noteId], false);
  await phone.core.notes.setPinned([noteId], false);
  await syncInTurn(phone, laptop, phone);
  expect(await phone.detailsOf(noteId)).toMatchObject({ archived: false, pinned: false });
});

test('a reader archives a shared note for themselves alone', async () => {
  const { owner, cleo, listId } = await household('plain');

  await cleo.core.notes.setArchived([listId], true);
  await syncInTurn(cleo, owner);

  expect(await cleo.titles()).toEqual(['Soup']);
  expect(await owner.titles()).toContain('Shopping');
});
