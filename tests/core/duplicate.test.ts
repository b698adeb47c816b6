import { expect, test } from 'vitest';
import { BEN, household } from '../sharing/support';
import { Device, syncInTurn } from '../support/device';

const PHOTO = Buffer.from('photo');

test('a duplicate has the text, files, tags, notebook and to-do, and outlives its original', async () => {
  const device = await Device.local();
  const { notes } = device.core;
  const todo = { isTodo: true, dueAt: '2030-01-01T08:00:00.000Z' };
  const id = await device.add('Trip', { ...todo, notebookPath: ['Travel'], tags: ['spring'] });
  const fileId = await device.attach(id, PHOTO);
  await notes.setPinned([id], true);

  const copyId = await notes.duplicate(id, ' (copy)');

  expect(await device.bodyOf(copyId)).toBe(await device.bodyOf(id));
  await device.deleteForever(id);
  expect(await device.detailsOf(copyId)).toMatchObject({
    ...todo,
    title: 'Trip (copy)',
    pinned: false,
    notebook: { path: ['Travel'] },
    tags: [{ title: 'spring' }],
    files: [{ id: fileId }],
  });
});

test('a duplicate of a daily note is not a second note of that day', async () => {
  const { notes, daily } = (await Device.local()).core;
  const id = await daily.open('2027-03-09');

  await notes.duplicate(id, ' (copy)');

  expect(await daily.list()).toEqual([{ id, day: '2027-03-09' }]);
});

test('an editor’s duplicate stays in the shared notebook with its files, and others’ notes go no further', async () => {
  const { owner, ben, cleo, listId } = await household('plain');
  const fileId = await owner.attach(listId, PHOTO);
  const lentId = await owner.add('Lent');
  await owner.core.sharing.share(lentId, BEN, 'edit');
  await syncInTurn(owner, ben, cleo);

  const copyId = await ben.core.notes.duplicate(listId, ' 2');
  await syncInTurn(ben, cleo);

  expect(await cleo.detailsOf(copyId)).toMatchObject({ files: [{ id: fileId }] });
  const refusal = { code: 'read-only' };
  await expect(cleo.core.notes.duplicate(listId, ' 3')).rejects.toMatchObject(refusal);
  await expect(ben.core.notes.duplicate(lentId, ' 2')).rejects.toMatchObject(refusal);
});

test('a link that an editor wrote to a private file does not bring it into a duplicate', async () => {
  const { owner, ben, listId } = await household('plain');
  const fileId = await owner.attach(await owner.add('Private'), PHOTO);
  await ben.edit(listId, `![](:/${fileId})`);
  await syncInTurn(ben, owner);

  const copyId = await owner.core.notes.duplicate(listId, ' 2');
  await syncInTurn(owner, ben);

  expect((await ben.detailsOf(copyId)).files).toEqual([]);
  expect(await ben.stateOf(fileId)).toBeUndefined();
});
