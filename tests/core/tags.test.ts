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
