import { tagIdForName } from '@shn/core';
import { expect, test } from 'vitest';
import { company } from '../sharing/support';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';
import { exportFrom, file, imported } from '../transfer/support';

const listed = async ({ core }: Device) =>
  (await core.tags.list()).map(({ title, noteCount }) => `${title} ${noteCount}`);
const countTagItems = async ({ ports }: Device) =>
  (await ports.database.query("SELECT id FROM items WHERE type = 'tag'", [])).length;

async function boardOf(device: Device, ...titles: string[]) {
  const board = device.core.boards.open({ kind: 'tags', group: 'Status' });
  for (const title of titles) await board.addColumn(title);
  const cards = async () => (await board.columns()).map((column) => column.cards.length);
  return { board, cards, ids: (await board.columns()).map(({ id }) => id) };
}

test('a tag in the text is no item, and typing it leaves no other behind', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote({ body: 'Go #shoq' });
  expect(await phone.core.tags.suggest('sh', noteId)).toEqual([]);
  await phone.edit(noteId, 'Go #shopping');
  await laptop.add('Milk', { body: '#Shopping' });
  await phone.core.tags.add([noteId], 'shopping');
  await syncInTurn(phone, laptop, phone);

  for (const device of [phone, laptop]) {
    expect(await listed(device)).toEqual(['Shopping 2']);
    expect(await device.core.tags.suggest('sh', noteId)).toEqual(['Shopping']);
    expect(await countTagItems(device)).toBe(0);
    expect(await device.tablesHolding('~shoq')).toEqual([]);
  }
});

test('a parent takes in its nested tags, written or filed, and counts a note once', async () => {
  const device = await Device.local();
  const one = await device.add('One', { body: '#a/b #a/c/d', tags: ['a/b'] });
  await device.add('Two', { tags: ['A/c', 'a-z', 'a / z'] });
  await device.core.trash.put({ noteIds: [await device.add('Old', { body: '#a #old' })] });

  expect((await listed(device)).join().toLowerCase()).toBe('a 2,a/b 1,a/c 2,a/c/d 1,a / z 1,a-z 1');
  expect((await device.titles({ kind: 'tag', id: tagIdForName('A') })).sort()).toEqual([
    'One',
    'Two',
  ]);
  expect(await device.titles({ kind: 'search', text: 'tag:a -tag:#a/b' })).toEqual(['Two']);
  expect((await device.detailsOf(one)).tags).toMatchObject([{ title: 'a/b' }, { title: 'a/c/d' }]);
});

test('renaming and merging edit the text, and Undo keeps what was written since', async () => {
  const device = await Device.local();
  const { tags } = device.core;
  const id = await device.add('One', { body: '#a and #A/b `#a` #ab\n\nEnd', tags: ['a/c'] });
  await device.add('Two', { tags: ['Z'] });
  await expect(tags.rename(tagIdForName('a'), 'x y')).rejects.toMatchObject({
    code: 'tag-not-for-text',
  });

  const merge = await tags.rename(tagIdForName('a'), 'z');
  expect(merge).toMatchObject({ into: 'Z', isMerge: true, editedNotes: 1 });
  expect(await listed(device)).toEqual(['ab 1', 'Z 2', 'Z/b 1', 'Z/c 1']);
  await device.edit(id, `${await device.bodyOf(id)}!`);
  await merge.undo();

  expect(await device.bodyOf(id)).toBe('#a and #A/b `#a` #ab\n\nEnd!');
  expect(await listed(device)).toEqual(['a 1', 'A/b 1', 'a/c 1', 'ab 1', 'Z 1']);
});

test('removing and deleting a tag edit the text, with Undo', async () => {
  const device = await Device.local();
  const { tags } = device.core;
  const id = await device.add('One', { body: 'Go #a/b #a', tags: ['a'] });

  const putBack = await tags.remove([id], tagIdForName('a'));
  expect((await device.detailsOf(id)).tags).toMatchObject([{ title: 'a/b' }]);
  await putBack?.();
  const restore = await tags.delete(tagIdForName('a'));
  expect([await device.bodyOf(id), await listed(device)]).toEqual(['Go', []]);
  await restore();
  expect(await device.bodyOf(id)).toBe('Go #a/b #a');
});

test('moving a card edits its tag in the text, or files a name that cannot stand there', async () => {
  const device = await Device.local();
  const id = await device.add('Report', { body: 'Write #todo' });
  const { board, cards, ids } = await boardOf(device, 'todo', 'In progress', 'done');
  const moveTo = (index: number) =>
    board.moveCard(id, { columnId: ids[index] ?? '', beforeId: null });

  expect(await moveTo(0)).toBeNull();
  await moveTo(2);
  expect([await device.bodyOf(id), await cards()]).toEqual(['Write #done', [0, 0, 1]]);
  const undo = await moveTo(1);
  expect([await device.bodyOf(id), await cards()]).toEqual(['Write', [0, 1, 0]]);
  await undo?.();
  expect([await device.bodyOf(id), await cards()]).toEqual(['Write #done', [0, 0, 1]]);
  await device.edit(id, 'Write');
  expect(await cards()).toEqual([0, 0, 0]);
});

test("other people's tags count, put no card on a board, and change only when that is agreed", async () => {
  const { owner, ben, cleo, noteId } = await company('plain', { ben: 'edit', cleo: 'read' });
  await owner.edit(noteId, 'Go #todo');
  await syncInTurn(owner, ben, cleo);
  const todo = tagIdForName('todo');
  const { cards } = await boardOf(ben, 'todo');
  expect([await listed(ben), await cards()]).toEqual([['todo 1'], [0]]);
  expect(
    await Promise.all([owner, ben, cleo].map(({ core }) => core.tags.countOthersNotes(todo))),
  ).toEqual([0, 1, 0]);
  await expect(cleo.core.tags.remove([noteId], todo)).rejects.toMatchObject({ code: 'read-only' });

  await ben.core.tags.rename(todo, 'later');
  expect(await ben.bodyOf(noteId)).toBe('Go #todo');
  await ben.core.tags.rename(todo, 'later', { includesOthers: true });
  await syncInTurn(ben, owner);
  expect(await owner.bodyOf(noteId)).toBe('Go #later');
});

test.each(['markdown', 'jex'] as const)(
  'an export as %s lists them, and brings them back as text',
  async (format) => {
    const device = await Device.local();
    await device.add('One', { body: '#a/b', tags: ['filed'] });
    const copy = await imported([file('export', await exportFrom(device, format))]);
    expect(copy.note('One').tagNames).toEqual(['a/b', 'filed']);
    expect(await countTagItems(copy.device)).toBe(1);
  },
);

test('a note from a template has its written tags only in the text', async () => {
  const device = await Device.local();
  await device.core.templates.use(await device.core.templates.create('#meeting'));
  expect([await listed(device), await countTagItems(device)]).toEqual([['meeting 2'], 0]);
});
