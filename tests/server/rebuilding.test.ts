import { openDatabase, sqliteFileIn, type Tables } from '@shn/server';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { statSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { scrubDatabase } from '../../apps/server/src/database/scrub';
import { newDevice } from '../sharing/support';
import { MASTER_PASSWORD } from '../support/account';
import { temporaryFolder } from '../support/folders';
import { TestServer } from '../support/server';
import { wordsOnDisk } from '../support/server-bytes';

const COUNT = 1500;

function rowOf(n: number, word: string): Tables['items'] {
  return {
    ...{ owner_id: 'a', id: `${n}`, type: 'note', revision: 1, lineage: '[]', generation: 1 },
    ...{ updated_at: '', stored_at: '', deleted: 0, file_ids: null, cipher_text: null },
    ...{ key_id: null, roster: null, left_share_ids: null, space_id: null, epoch: null },
    content: word.repeat(1 + ((n * n) % 211)),
  };
}

/** Two rows in three held "Secret", and have been replaced in a jumbled order. */
async function converted() {
  const folder = temporaryFolder();
  const db = await openDatabase(sqliteFileIn(folder));
  onTestFinished(() => db.destroy());
  const numbers = Array.from({ length: COUNT }, (_, n) => n);
  const jumbled = numbers.map((n) => (n * 617) % COUNT).filter((n) => n % 3);
  const put = (rows: Tables['items'][]) => db.replaceInto('items').values(rows).execute();
  await put(numbers.map((n) => rowOf(n, n % 3 ? 'Secret' : 'Public')));
  await put(jumbled.map((n) => rowOf(n, 'Sealed')));
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
  const rows = () => db.selectFrom('items').selectAll().orderBy('id').execute();
  const schema = () =>
    sql<{ name: string }>`SELECT name FROM sqlite_schema ORDER BY name`.execute(db);
  return { folder, file: sqliteFileIn(folder), db, put, rows, schema };
}

test('a scrub removes the stray copies that secure deletion leaves, and changes nothing else', async () => {
  const { folder, file, db, rows, schema } = await converted();
  const [before, bytes] = [[await rows(), await schema()], statSync(file).size];
  expect(wordsOnDisk(folder, ['Secret'])).toEqual(['Secret']);
  await sql`CREATE TABLE spare_items AS SELECT 'Secret, left by a crash'`.execute(db);

  await scrubDatabase(db);

  expect(wordsOnDisk(folder, ['Secret'])).toEqual([]);
  expect([await rows(), await schema()]).toEqual(before);
  expect(statSync(file).size).toBeLessThanOrEqual(bytes);
});

test('a scrub that needs no rebuild still removes what a crashed one left', async () => {
  const folder = temporaryFolder();
  const db = await openDatabase(sqliteFileIn(folder));
  onTestFinished(() => db.destroy());
  await sql`CREATE TABLE spare_items AS SELECT 'Secret' AS content`.execute(db);

  await scrubDatabase(db, { hadRows: false });

  expect(wordsOnDisk(folder, ['Secret'])).toEqual([]);
});

test('what is written during a scrub is kept', async () => {
  const write = async ({ db, put }: Awaited<ReturnType<typeof converted>>) => {
    for (let n = 0; n < 20; n++) {
      await put([rowOf(n, 'Edited'), rowOf(COUNT + n, 'Added')]);
      await db
        .updateTable('items')
        .set({ owner_id: 'b' })
        .where('id', '=', `${100 + n}`)
        .execute();
      await db
        .deleteFrom('items')
        .where('id', '=', `${200 + n}`)
        .execute();
    }
  };
  const [scrubbed, untouched] = [await converted(), await converted()];

  await Promise.all([scrubDatabase(scrubbed.db), write(scrubbed), write(untouched)]);

  expect(await scrubbed.rows()).toEqual(await untouched.rows());
});

test("another process's write fails the scrub, and is kept", async () => {
  const { file, db, rows, schema } = await converted();
  const other = new Sqlite(file);
  const scrubbing = scrubDatabase(db);
  while (!(await schema()).rows.some(({ name }) => name === 'spare_items'));
  await db.connection().execute(() => Promise.resolve(other.exec('DELETE FROM items').close()));

  await expect(scrubbing).rejects.toThrow('Another process');
  expect(await rows()).toEqual([]);
});

test('a scrub waits for a backup that is reading, without stopping it', async () => {
  const { folder, file, db } = await converted();
  const backup = new Sqlite(file).exec('BEGIN; SELECT * FROM users');

  await Promise.all([scrubDatabase(db), setTimeout(500).then(() => backup.close())]);

  expect(wordsOnDisk(folder, ['Secret'])).toEqual([]);
});

test.each([
  ['spares the table if the account is empty', false],
  ['rebuilds the table if the account has notes', true],
])('turning on encryption %s', async (_, hasSynced) => {
  const server = await TestServer.start({ databaseLocation: sqliteFileIn(temporaryFolder()) });
  const tableChanges = () => sql`PRAGMA schema_version`.execute(server.context.db);
  const [phone, before] = [await newDevice(server), await tableChanges()];
  await phone.add('Zanzibar');
  if (hasSynced) await phone.sync();

  await phone.core.encryption.enable(MASTER_PASSWORD);
  await phone.sync();

  expect(phone.network.requests.some((request) => request.endsWith('/sweep'))).toBe(true);
  expect(!isDeepStrictEqual(await tableChanges(), before)).toBe(hasSynced);
});
