// What a member keeps of an encrypted note does not reach the server in the clear unasked.
import { describe, expect, test } from 'vitest';
import { MASTER_PASSWORD } from '../support/account';
import { syncInTurn } from '../support/device';
import { wordsOnDisk } from '../support/server-bytes';
import { anotherDevice, BEN, CLEO, company } from './support';

const ENDINGS = ['revoked', 'made a reader', 'deleted'] as const;

/** Ben, whose encryption is off, has unsent text and a file in an encrypted note when he loses it. */
async function lost(ending: (typeof ENDINGS)[number] = 'revoked') {
  const { server, owner, ben, noteId } = await company('encrypted', { ben: 'edit' });
  await ben.core.encryption.decrypt(MASTER_PASSWORD);
  await ben.sync();
  await ben.edit(noteId, 'Go to Zanzibar');
  const fileId = await ben.attach(noteId, Buffer.from('Timbuktu'));
  if (ending === 'revoked') await owner.core.sharing.unshare(noteId, BEN);
  if (ending === 'made a reader') await owner.core.sharing.share(noteId, BEN, 'read');
  if (ending === 'deleted') await owner.deleteForever(noteId);
  await syncInTurn(owner, ben);

  const inTheClear = async () => [
    ...(JSON.stringify(await server.rows()).match(/Zanzibar/) ?? []),
    ...wordsOnDisk(server.context.filesFolder, ['Timbuktu']),
  ];
  const keptId = async () => (await ben.core.sharing.listKept())[0]?.id ?? '';
  return { server, ben, fileId, inTheClear, keptId };
}

describe('the text and files that a member with encryption off keeps (R19, R20)', () => {
  test.each(ENDINGS)('stay on the device, however it goes on, once %s', async (ending) => {
    const { ben, fileId, inTheClear, keptId } = await lost(ending);
    expect(await inTheClear()).toEqual([]);

    const id = await keptId();
    await ben.core.sharing.dismissKept(id);
    await ben.edit(id, `${await ben.bodyOf(id)} soon`);
    await ben.restart();
    await ben.sync();

    expect(await inTheClear()).toEqual([]);
    expect(String(await ben.bytesOf(fileId))).toBe('Timbuktu');
    const standing = { isSynced: false, withheldNotes: 1, pending: 0, pendingFiles: 0 };
    expect(await ben.core.sync.standing()).toMatchObject(standing);
  });

  test('stay on the device when the member tries to share or publish them', async () => {
    const { ben, inTheClear, keptId } = await lost();
    const refusal = { code: 'note-undecided' };

    await expect(ben.core.sharing.share(await keptId(), CLEO, 'read')).rejects.toMatchObject(
      refusal,
    );
    await expect(ben.core.publishing.publish(await keptId())).rejects.toMatchObject(refusal);

    expect(await inTheClear()).toEqual([]);
  });

  test('stay on the device in a conflict copy too', async () => {
    const { ben, inTheClear, keptId } = await lost();
    const id = await keptId();
    const loaded = await ben.core.notes.read(id);
    await ben.edit(id, 'Stay');

    await ben.core.notes.saveText({ id, loaded, text: { ...loaded, body: 'Zanzibar!' } });
    await ben.sync();

    expect([await ben.conflictBodies(), await inTheClear()]).toEqual([['Zanzibar!'], []]);
  });

  test('sync in the clear once the member says so', async () => {
    const { ben, inTheClear, keptId } = await lost();

    await ben.core.sharing.sendInTheClear(await keptId());
    await ben.sync();

    expect(await inTheClear()).toEqual(['Zanzibar', 'Timbuktu']);
    expect(await ben.core.sync.standing()).toMatchObject({ isSynced: true });
  });

  test('sync sealed once the member turns encryption on', async () => {
    const { server, ben, fileId, inTheClear } = await lost();

    await ben.core.encryption.enable(MASTER_PASSWORD);
    await ben.sync();

    expect(await inTheClear()).toEqual([]);
    expect(String(await (await anotherDevice(server, BEN)).bytesOf(fileId))).toBe('Timbuktu');
  });

  test('never leave it if the member deletes them', async () => {
    const { ben, inTheClear, keptId } = await lost();

    await ben.deleteForever(await keptId());
    await ben.sync();

    expect(await inTheClear()).toEqual([]);
    expect(await ben.core.sync.standing()).toMatchObject({ isSynced: true });
  });
});
