import { expect, test } from 'vitest';
import { BEN, company } from '../sharing/support';
import { MASTER_PASSWORD } from '../support/account';
import { syncInTurn, twoDevicesWithNote, twoEncryptedDevices } from '../support/device';

test('an editor keeps text that a restored server has lost along with their share (R18, R19)', async () => {
  const { server, owner, ben, noteId } = await company('plain');
  const restore = await server.backUp();
  await owner.core.sharing.share(noteId, BEN, 'edit');
  await ben.sync();
  await ben.edit(noteId, 'Go by train');
  await ben.sync();

  await restore();
  await ben.core.notes.setTodo(noteId, { isTodo: true });
  await ben.sync();

  const [kept] = await ben.core.notes.list({ scope: { kind: 'all' } });
  expect(await ben.bodyOf(kept?.id ?? '')).toBe('Go by train');
});

test('a return to the text of the backup is an edit like any other (R18)', async () => {
  const { server, phone, laptop, noteId } = await twoDevicesWithNote();
  const [restore, first] = [await server.backUp(), await laptop.bodyOf(noteId)];
  await laptop.edit(noteId, 'Second');
  await syncInTurn(laptop, phone);
  await phone.edit(noteId, 'Third');
  await laptop.edit(noteId, first);
  await restore();

  await laptop.pullOnly();
  await syncInTurn(phone, laptop);

  const notes = await laptop.core.notes.list({ scope: { kind: 'all' } });
  const bodies = await Promise.all(notes.map(({ id }) => laptop.bodyOf(id)));
  expect(bodies.sort()).toEqual([first, 'Third'].sort());
});

test('items that a backup holds under a key given up since are replaced (R12)', async () => {
  const { server, phone, noteId } = await twoEncryptedDevices();
  const restore = await server.backUp();
  const { encryption } = phone.core;
  await encryption.decrypt(MASTER_PASSWORD);
  await phone.sync();
  await encryption.enable(MASTER_PASSWORD);
  await encryption.decrypt(MASTER_PASSWORD);
  await phone.edit(noteId, 'Go by train');

  await restore();
  await syncInTurn(phone, phone);

  expect([await phone.pending(), await server.keysInUse()]).toEqual([0, [null]]);
});
