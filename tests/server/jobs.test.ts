import { enqueue, readConfig, readUpkeep, runNext } from '@shn/server';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { MINUTE, SECOND } from '../support/clock';
import { signedInApi } from '../support/api';
import { syncInTurn, twoDevicesWithNote, twoEncryptedDevices } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { TestServer } from '../support/server';
import { passDays, serverOnDisk } from './nights';

const NO_BACKUPS = readConfig({ SHN_BACKUP_KEEP: '0' });

test('workers that race run each job once, and none before its time', async () => {
  const { context } = await TestServer.start();
  for (const payload of [1, 2, 3, 3])
    await enqueue(context, { kind: 'k', id: `${payload}`, payload });
  await enqueue(context, { kind: 'k', payload: 4, runAt: new Date('2030-01-01') });
  const ran: unknown[] = [];
  const work = async () => {
    while (await runNext(context, 'k', (_, payload) => Promise.resolve(void ran.push(payload))));
  };

  await Promise.all([work(), work(), work()]);

  expect(ran.sort()).toEqual([1, 2, 3]);
});

test('a failing job waits longer each time, gives up, and shows why', async () => {
  const { context, clock } = await TestServer.start();
  await enqueue(context, { kind: 'k' });
  const minutes: number[] = [];

  for (let minute = 0; minute < 200; minute++) {
    if (await runNext(context, 'k', () => Promise.reject(new Error('Disk full'))))
      minutes.push(minute);
    await clock.advance(MINUTE);
  }

  expect(minutes).toEqual([0, 1, 3, 8, 22, 63]);
  expect((await readUpkeep(context)).jobs).toMatchObject([
    { failures: [{ error: 'Disk full', attempts: 6, willRetry: false }] },
  ]);
});

test('a job whose worker has gone silent is taken over', async () => {
  const { context, clock } = await TestServer.start();
  await enqueue(context, { kind: 'k' });
  await new Promise((started) => void runNext(context, 'k', () => new Promise(started)));
  const successor = vi.fn(() => Promise.resolve());

  expect(await runNext(context, 'k', successor)).toBe(false);
  await clock.advance(61 * SECOND);
  await runNext(context, 'k', successor);

  expect(successor).toHaveBeenCalledOnce();
});

test('Trash is purged after 30 days, its file 30 days later, and live notes never', async () => {
  const { server, phone, laptop, noteId } = await twoDevicesWithNote();
  const keptId = await phone.core.notes.create({ title: 'Kept', body: '"deletedAt":"2020"' });
  const files = [
    await phone.attach(noteId, Uint8Array.of(1)),
    await phone.attach(keptId, Uint8Array.of(2)),
  ];
  await phone.core.trash.put({ noteIds: [noteId] });
  await phone.core.sync.withFiles();
  const api = await signedInApi(server);
  const present = async () => ({
    deleted: (await server.rows()).filter((row) => row.deleted).map(({ id }) => id),
    files: await Promise.all(
      files.map(async (id) => (await api('GET', `/resources/${id}`)).statusCode),
    ),
  });

  await passDays(server, 29, NO_BACKUPS);
  expect(await present()).toEqual({ deleted: [], files: [200, 200] });
  await passDays(server, 28, NO_BACKUPS);
  expect(await present()).toEqual({ deleted: [noteId], files: [200, 200] });
  await passDays(server, 5, NO_BACKUPS);
  expect(await present()).toEqual({ deleted: [noteId], files: [404, 200] });

  await syncInTurn(laptop, phone);
  expect([await laptop.titles(), await phone.titles({ kind: 'trash' })]).toEqual([['Kept'], []]);
});

test('encrypted Trash is left to the devices', async () => {
  const { server, phone, noteId } = await twoEncryptedDevices();
  await phone.core.trash.put({ noteIds: [noteId] });
  await syncInTurn(phone);
  const before = await server.rows();

  await passDays(server, 32, NO_BACKUPS);

  expect(await server.rows()).toEqual(before);
});

test('nightly backups keep the newest few, and touch no other file', async () => {
  const folder = temporaryFolder();
  await writeFile(join(folder, 'notes-mine.tar'), '');
  const server = await serverOnDisk({ SHN_BACKUP_DIR: folder, SHN_BACKUP_KEEP: '2' });

  await passDays(server, 3);

  expect((await readdir(folder)).sort()).toEqual([
    'notes-2027-03-04T120000Z.tar',
    'notes-2027-03-05T120000Z.tar',
    'notes-mine.tar',
  ]);
});

test('a backup that would crowd the data folder is not made, and the console says why', async () => {
  const server = await serverOnDisk();
  await server.context.db
    .updateTable('users')
    .set({ file_bytes: 2 ** 50 })
    .execute();
  await enqueue(server.context, { kind: 'backup' });

  await passDays(server, 0);

  const { jobs, backups } = await readUpkeep(server.context);
  expect(backups?.files).toEqual([]);
  expect(jobs.find(({ kind }) => kind === 'backup')?.failures[0]?.error).toContain(
    'too little room',
  );
});
