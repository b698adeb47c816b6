import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { syncInTurn, type Device } from '../support/device';
import { anotherDevice, BEN, company, FORMS, type Form } from './support';

const PHOTO = randomBytes(10);

const fileIdsIn = async (device: Device, noteId: string) =>
  (await device.detailsOf(noteId)).files.map(({ id }) => id);

describe.each(FORMS)('a file in a %s note', (form) => {
  /** Ben types in a note that he may only read, before its photo has reached him. */
  async function copiedTooSoon(form: Form) {
    const people = await company(form, { ben: 'read' });
    const { owner, ben, noteId } = people;
    const photoId = await owner.attach(noteId, PHOTO);
    await owner.sync();
    await ben.core.sync.now();
    const loaded = await ben.core.notes.read(noteId);
    const text = { title: 'Mine', body: `${loaded.body} Thoughts` };
    const copyId = await ben.core.notes.saveText({ id: noteId, loaded, text });
    return { ...people, photoId, copyId };
  }

  test('is not waited for by a copy, once it can no longer come', async () => {
    const { owner, ben, noteId, photoId, copyId } = await copiedTooSoon(form);
    await owner.core.sharing.unshare(noteId, BEN);
    await ben.sync();

    expect(await ben.bodyOf(copyId)).toContain('Thoughts');
    expect([await fileIdsIn(ben, copyId), await ben.stateOf(photoId)]).toEqual([[], undefined]);
  });

  test('stays with a copy if it came in time', async () => {
    const { server, owner, ben, noteId, photoId } = await copiedTooSoon(form);
    await ben.sync();
    await owner.core.sharing.unshare(noteId, BEN);
    await ben.sync();

    expect(await (await anotherDevice(server, BEN)).bytesOf(photoId)).toEqual(PHOTO);
  });

  test('still comes from its editor when the owner gives the note back to a restored server', async () => {
    const { server, owner, ben, noteId } = await company(form);
    const restore = await server.backUp();
    await owner.core.sharing.share(noteId, BEN, 'edit');
    await ben.sync();
    const photoId = await ben.attach(noteId, PHOTO);
    await ben.core.sync.now();
    await owner.sync();

    await restore();
    await syncInTurn(ben, owner, ben, owner);

    expect(await owner.bytesOf(photoId)).toEqual(PHOTO);
  });

  test('that ceases to be shared as its download begins is no failure', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'read' });
    await owner.attach(noteId, PHOTO);
    await owner.sync();
    ben.network.once('/resources/states', async (_request, deliver) => {
      const answer = await deliver();
      await owner.core.sharing.unshare(noteId, BEN);
      return answer;
    });

    await expect(ben.sync()).resolves.toBeUndefined();
  });

  test('joins a shared note by its owner’s link, and never by an editor’s', async () => {
    const { owner, ben, noteId } = await company(form, { ben: 'edit' });
    const diaryId = await owner.add('Diary');
    const [secretId, photoId] = [
      await owner.attach(diaryId, randomBytes(10)),
      await owner.attach(diaryId, PHOTO),
    ];
    await ben.edit(noteId, `![](:/${secretId})`);
    await syncInTurn(ben, owner);

    await owner.core.notes.setTodo(noteId, { isTodo: true });
    await owner.edit(noteId, `${await owner.bodyOf(noteId)} ![](:/${photoId})`);
    await syncInTurn(owner, ben);

    expect([await fileIdsIn(ben, noteId), await ben.bytesOf(photoId)]).toEqual([[photoId], PHOTO]);
  });
});
