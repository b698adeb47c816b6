import { deleteAccount, enqueue, readUpkeep, restoreBackup, runNext } from '@shn/server';
import { readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { anotherDevice, BEN, CLEO, newDevice } from '../sharing/support';
import { MASTER_PASSWORD } from '../support/account';
import { itemWrite, signedInApi } from '../support/api';
import { MINUTE } from '../support/clock';
import { syncInTurn, type Device } from '../support/device';
import type { TestServer } from '../support/server';
import { wordsOnDisk } from '../support/server-bytes';
import { passDays, serverOnDisk } from './nights';

const SECRETS = ['Zanzibar', 'Timbuktu', 'Samarkand'];

const dataFolderOf = ({ context }: TestServer) => dirname(context.filesFolder);
const backupFolderOf = (server: TestServer) => join(dataFolderOf(server), 'backups');

async function encrypt(device: Device): Promise<void> {
  await device.core.encryption.enable(MASTER_PASSWORD);
  await device.sync();
}

/** Two nightly backups of two accounts. Ben has changed his note since the first. */
async function backedUpTwice() {
  const server = await serverOnDisk();
  await server.addUser(BEN);
  const [phone, ben] = [await newDevice(server), await newDevice(server, BEN)];
  const noteId = await phone.add('Zanzibar', { body: 'Samarkand' });
  await phone.edit(noteId, 'Only History has what stood here');
  const fileId = await phone.attach(await phone.add('Maps'), Buffer.from('Timbuktu'));
  const bensId = await ben.add('Soup', { body: 'Leeks' });
  const bensFileId = await ben.attach(bensId, Buffer.from('A photo of soup'));
  await phone.core.sharing.share(noteId, BEN, 'read');
  await syncInTurn(phone, ben);
  const [laptop, script] = [await anotherDevice(server), await signedInApi(server)];
  await passDays(server, 1);
  await ben.edit(bensId, 'A mistake');
  await ben.sync();
  await passDays(server, 1);

  const names = (await readdir(backupFolderOf(server))).sort();
  const restoreFirst = () =>
    restoreBackup(server.context, join(backupFolderOf(server), names[0] ?? ''));
  const ids = { fileId, bensId, bensFileId };
  return { server, phone, laptop, ben, script, ...ids, names, restoreFirst };
}

describe('once a user has turned encryption on', () => {
  test('the backups hold none of their text, and all of the other accounts’ past', async () => {
    const { server, phone, bensId, bensFileId, names, restoreFirst } = await backedUpTwice();
    expect(wordsOnDisk(backupFolderOf(server), SECRETS)).toEqual(SECRETS);

    await encrypt(phone);
    await passDays(server, 0);

    expect(wordsOnDisk(dataFolderOf(server), SECRETS)).toEqual([]);
    expect(names).toHaveLength(2);
    expect((await readdir(backupFolderOf(server))).sort()).toEqual([...names, expect.any(String)]);
    await restoreFirst();
    const bensNew = await anotherDevice(server, BEN);
    expect(await bensNew.bodyOf(bensId)).toMatch(/^Leeks/);
    expect(String(await bensNew.bytesOf(bensFileId))).toBe('A photo of soup');
  });

  test.each(['phone', 'laptop'] as const)(
    'a restored server refuses their plain text, and their %s refills it',
    async (survivor) => {
      const { server, script, fileId, restoreFirst, ...devices } = await backedUpTwice();
      await encrypt(devices.phone);
      await passDays(server, 0);

      await restoreFirst();

      const refusal = await script('PUT', '/items/plain', itemWrite());
      expect(refusal.json()).toMatchObject({ error: 'keys-changed' });
      // The laptop last synced before the backup was made, so only the scrub tells it of a loss.
      await devices[survivor].core.encryption.unlock(MASTER_PASSWORD);
      await syncInTurn(devices[survivor], devices.ben);
      const newcomer = await anotherDevice(server);
      expect(await newcomer.titles()).toEqual(['Maps', 'Zanzibar']);
      expect(String(await newcomer.bytesOf(fileId))).toBe('Timbuktu');
      // Ben has no keys, so the share has ended.
      expect(await devices.ben.titles()).toEqual(['Soup']);
      expect(wordsOnDisk(dataFolderOf(server), SECRETS)).toEqual([]);
    },
  );

  test('a server that is put back to a former key leaves the later backups whole', async () => {
    const server = await serverOnDisk();
    const phone = await newDevice(server);
    await phone.add('Zanzibar');
    await encrypt(phone);
    await phone.core.encryption.replaceRecoveryKey(MASTER_PASSWORD);
    const goBack = await server.backUp();
    await phone.core.encryption.reencrypt(MASTER_PASSWORD);
    await phone.add('Timbuktu');
    await phone.sync();
    await passDays(server, 1);
    const [later = ''] = await readdir(backupFolderOf(server));

    await goBack();
    await anotherDevice(server);
    await passDays(server, 0);
    await restoreBackup(server.context, join(backupFolderOf(server), later));

    expect(await (await anotherDevice(server)).titles()).toEqual(['Timbuktu', 'Zanzibar']);
  });

  test('nothing is left of what their account held before a restore emptied it', async () => {
    const server = await serverOnDisk();
    await passDays(server, 1);
    const [empty = ''] = await readdir(backupFolderOf(server));
    const phone = await newDevice(server);
    await phone.add('Zanzibar');
    await phone.sync();
    await passDays(server, 1);
    await restoreBackup(server.context, join(backupFolderOf(server), empty));

    await encrypt(await newDevice(server));
    await passDays(server, 0);

    expect(wordsOnDisk(dataFolderOf(server), SECRETS)).toEqual([]);
  });

  test('a backup with their sealed notes follows, and costs no earlier night’s', async () => {
    const { server, phone, names } = await backedUpTwice();
    const runJobs = async () => {
      await server.clock.advance(MINUTE);
      await passDays(server, 0, { ...server.context.config, SHN_BACKUP_KEEP: 3 });
    };

    await encrypt(phone);
    await runJobs();
    await phone.core.encryption.reencrypt(MASTER_PASSWORD);
    await phone.sync();
    await runJobs();

    const [first, second, newest = ''] = (await readdir(backupFolderOf(server))).sort();
    expect([first, second]).toEqual(names);
    await restoreBackup(server.context, join(backupFolderOf(server), newest));
    expect(await (await anotherDevice(server)).titles()).toEqual(['Maps', 'Zanzibar']);
    expect(wordsOnDisk(dataFolderOf(server), SECRETS)).toEqual([]);
  });

  test('asking for the sweep again and again plans one scrub', async () => {
    const { server, phone, script } = await backedUpTwice();
    await phone.core.encryption.enable(MASTER_PASSWORD);

    for (let count = 0; count < 3; count++) await script('POST', '/keyring/sweep');

    const jobs = server.context.db.selectFrom('jobs').where('kind', '=', 'scrub-backups');
    expect(await jobs.select('state').execute()).toEqual([{ state: 'waiting' }]);
  });

  test('the scrub waits for a backup under way, and gets past one that is damaged', async () => {
    const { server, phone } = await backedUpTwice();
    const { context, clock } = server;
    await writeFile(join(backupFolderOf(server), 'notes-2099-01-01T000000Z.tar'), 'Rot');
    await enqueue(context, { kind: 'backup' });
    await new Promise((started) => void runNext(context, 'backup', () => new Promise(started)));

    await encrypt(phone);
    await passDays(server, 0);
    expect(wordsOnDisk(backupFolderOf(server), SECRETS)).toEqual(SECRETS);
    await clock.advance(2 * MINUTE);
    await passDays(server, 0);

    expect(wordsOnDisk(backupFolderOf(server), SECRETS)).toEqual([]);
    const job = (await readUpkeep(context)).jobs.find(({ kind }) => kind === 'scrub-backups');
    expect(job?.failures[0]?.error).toMatch(/^notes-2099-01-01T000000Z\.tar: [^;]+$/);
  });
});

test('deleting accounts leaves none of their text in the database, after one rewrite', async () => {
  const server = await serverOnDisk({ SHN_BACKUP_KEEP: '0' });
  const stays = await newDevice(server);
  await stays.add('Soup');
  await stays.sync();
  for (const [email, secret] of [
    [BEN, 'Zanzibar'],
    [CLEO, 'Timbuktu'],
  ] as const) {
    await server.addUser(email);
    const device = await newDevice(server, email);
    await device.add(secret);
    await device.sync();
    await deleteAccount(server.context, (await device.core.account.security.summary()).id);
  }

  await passDays(server, 0);

  expect(wordsOnDisk(dataFolderOf(server), SECRETS)).toEqual([]);
  expect(await (await anotherDevice(server)).titles()).toEqual(['Soup']);
  const jobs = server.context.db.selectFrom('jobs').where('kind', '=', 'scrub-database');
  expect(await jobs.select('state').execute()).toEqual([{ state: 'done' }]);
});
