import { expect, test } from 'vitest';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

const listed = async ({ core }: Device) =>
  (await core.tags.list()).map(({ title, noteCount, group }) => [title, noteCount, group]);
const idOf = async ({ core }: Device, title: string) =>
  (await core.tags.list()).find((tag) => tag.title === title)?.id ?? '';

test('a merge takes in what another device tagged meanwhile', async () => {
  const { phone, laptop } = await twoDevicesWithNote({ tags: ['summer', 'Été'] });
  await phone.core.tags.setGroup(await idOf(phone, 'Été'), 'Seasons');
  await phone.core.tags.rename(await idOf(phone, 'summer'), ' ÉTÉ ');
  await laptop.add('Beach', { tags: ['summer'] });

  await syncInTurn(phone, laptop, phone);

  for (const device of [phone, laptop])
    expect(await listed(device)).toEqual([['Été', 2, 'Seasons']]);
});

test('a tag is renamed, grouped, deleted and brought back', async () => {
  const device = await Device.local();
  const { tags } = device.core;
  const noteId = await device.add('Note', { tags: ['a', 'b'] });
  const [a, b] = [await idOf(device, 'a'), await idOf(device, 'b')];
  await tags.rename(a, 'A');
  await tags.setGroup(a, 'Über');
  await tags.setGroup(b, 'ÜBER');
  await expect(tags.rename(a, ' ')).rejects.toMatchObject({ code: 'empty-name' });

  const restore = await tags.delete(a);
  expect((await device.detailsOf(noteId)).tags).toMatchObject([{ title: 'b' }]);
  await restore();

  expect(await listed(device)).toEqual([
    ['A', 1, 'Über'],
    ['b', 1, 'Über'],
  ]);
});

test('a merge is undone on every device, but not for a tag that has been renamed since', async () => {
  const { phone, laptop } = await twoDevicesWithNote({ tags: ['summer'] });
  const { tags } = phone.core;
  await phone.add('Skis', { tags: ['winter'] });
  await tags.setGroup(await idOf(phone, 'winter'), 'Seasons');
  const before = await listed(phone);

  const merge = await tags.rename(await idOf(phone, 'summer'), 'WINTER');
  expect(merge).toMatchObject({ from: 'summer', into: 'winter', isMerge: true });
  await syncInTurn(phone, laptop);
  await merge.undo();
  await syncInTurn(phone, laptop);
  expect(await listed(laptop)).toEqual(before);

  const again = await tags.rename(await idOf(phone, 'summer'), 'winter');
  expect(await tags.rename(again.id, 'year')).toMatchObject({ isMerge: false });
  await again.undo();
  expect(await listed(phone)).toEqual([['year', 2, 'Seasons']]);
});

test('a column that is renamed to a tag in use stays on its board, and can be parted again', async () => {
  const device = await Device.local();
  const board = device.core.boards.open({ kind: 'tags', group: 'Work' });
  const shown = async () =>
    (await board.columns()).map(({ title, cards }) => [title, cards.length]);
  for (const title of ['Doing', 'Done']) await board.addColumn(title);
  await device.core.boards.open({ kind: 'tags', group: 'Home' }).addColumn('Garden');
  await device.add('Report', { tags: ['Doing'] });
  await device.add('Call', { tags: ['urgent'] });
  const [before, doing] = [await listed(device), await idOf(device, 'Doing')];

  await expect(board.renameColumn(doing, 'garden')).rejects.toMatchObject({
    code: 'tag-in-other-group',
  });
  const merge = await board.renameColumn(doing, 'Urgent');
  expect(await shown()).toEqual([
    ['urgent', 2],
    ['Done', 0],
  ]);

  await merge?.undo();
  expect(await listed(device)).toEqual(before);
  expect(await shown()).toEqual([
    ['Doing', 1],
    ['Done', 0],
  ]);
});
