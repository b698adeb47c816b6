import { restoreBackup, sqliteFileIn } from '@shn/server';
import Sqlite from 'better-sqlite3';
import { packTar, unpackTar } from 'modern-tar/fs';
import { createHash } from 'node:crypto';
import { createWriteStream, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { EMAIL, PASSWORD } from '../support/account';
import { shn, type Outcome } from '../support/command';
import { SERVER_URL } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { inDataFolder } from '../support/on-disk';
import type { TestServer } from '../support/server';
import { deviceIn, FIXTURES, historyOf, notesOf, serverIn, signIn, type Contents } from './places';

const tarOf = (version: string, name: string) =>
  gunzipSync(readFileSync(join(FIXTURES, version, `${name}.tar.gz`)));

async function unpacked(version: string, name: string): Promise<string> {
  const folder = temporaryFolder();
  await pipeline([tarOf(version, name)], unpackTar(folder));
  return folder;
}

describe.each(readdirSync(FIXTURES))('what version %s stored', (version) => {
  const contents = JSON.parse(
    readFileSync(join(FIXTURES, version, 'contents.json'), 'utf8'),
  ) as Contents;

  async function expectWhole(server: TestServer, { isSignedOut = false } = {}): Promise<void> {
    for (const [email, notes] of Object.entries(contents.accounts))
      expect(await notesOf(await signIn(server, email))).toMatchObject(notes);
    for (const [url, text] of Object.entries(contents.pages)) {
      const page = await server.fetch(url);
      expect([page.status, await page.text()]).toEqual([200, expect.stringContaining(text)]);
    }

    // The old device is still unlocked, and its waiting edit meets no conflict.
    const old = await deviceIn(await unpacked(version, 'profile'), server);
    if (isSignedOut)
      await old.account.signIn({ url: SERVER_URL, email: EMAIL, password: PASSWORD });
    await old.sync.withFiles();
    expect(await notesOf(await signIn(server, EMAIL))).toMatchObject(contents.profile.notes);
  }

  test('the profile opens whole, with no server', async () => {
    const core = await deviceIn(await unpacked(version, 'profile'), null);

    expect(await notesOf(core)).toMatchObject(contents.profile.notes);
    expect(await historyOf(core)).toEqual(contents.profile.history);
    expect(
      await core.notes.list({ scope: { kind: 'search', text: '東京 tag:spring' } }),
    ).toMatchObject([{ title: 'Trip' }]);
  });

  test('a profile whose links were never indexed, as on a phone, opens whole', async () => {
    const folder = await unpacked(version, 'profile');
    const sqlite = new Sqlite(join(folder, 'notes.sqlite'));
    const links = sqlite.prepare('SELECT * FROM links');
    const indexed = links.all();
    // Later versions index them on every platform.
    if (version === '1.4.0') sqlite.exec('DELETE FROM links');

    expect(await notesOf(await deviceIn(folder, null))).toMatchObject(contents.profile.notes);
    expect(indexed).not.toEqual([]);
    expect(links.all()).toEqual(indexed);
    sqlite.close();
  });

  test('a note without a title is listed by its first line', async () => {
    const folder = await unpacked(version, 'profile');
    const sqlite = new Sqlite(join(folder, 'notes.sqlite'));
    sqlite.exec(`
      UPDATE items SET payload = json_set(payload, '$.title', '', '$.body', '# Oats')
        WHERE id IN (SELECT id FROM notes WHERE title = 'Trip');
      UPDATE notes SET title = '', title_key = '' WHERE title = 'Trip'`);
    sqlite.close();

    const core = await deviceIn(folder, null);

    const notes = await core.notes.list({ scope: { kind: 'all' } });
    expect(notes.filter(({ title }) => !title)).toMatchObject([{ name: 'Oats' }]);
  });

  test('its rows get their snippets and checklist counts', async () => {
    const folder = await unpacked(version, 'profile');
    const sqlite = new Sqlite(join(folder, 'notes.sqlite'));
    sqlite
      .prepare(
        `UPDATE items SET payload = json_set(payload, '$.body', ?)
        WHERE id IN (SELECT id FROM notes WHERE title = 'Trip')`,
      )
      .run('- [x] Tent\n- [ ] Stove');
    sqlite.close();

    const core = await deviceIn(folder, null);

    expect(await core.notes.list({ scope: { kind: 'all' } })).toContainEqual(
      expect.objectContaining({ title: 'Trip', snippet: 'Tent · Stove', tasksDone: 1, tasks: 2 }),
    );
  });

  test('the tags and aliases in its text are indexed', async () => {
    const folder = await unpacked(version, 'profile');
    const sqlite = new Sqlite(join(folder, 'notes.sqlite'));
    const body = '---\naliases: Nippon\n---\n#written';
    const id = sqlite.prepare("SELECT id FROM notes WHERE state = 'live'").pluck().get();
    sqlite
      .prepare("UPDATE items SET payload = json_set(payload, '$.body', ?) WHERE id = ?")
      .run(body, id);
    sqlite.close();

    const core = await deviceIn(folder, null);

    expect(await core.tags.list()).toContainEqual({
      id: '~written',
      title: 'written',
      group: null,
      noteCount: 1,
    });
    expect(await core.links.suggestAliases('nip')).toMatchObject([{ id }]);
  });

  test('notes that were set aside in its schema come back whole', async () => {
    const folder = await unpacked(version, 'profile');
    const sqlite = new Sqlite(join(folder, 'notes.sqlite'));
    const tables = sqlite
      .prepare("SELECT name FROM pragma_table_list WHERE type = 'table'")
      .pluck();
    for (const name of (tables.all() as string[]).filter((name) => !name.startsWith('sqlite')))
      sqlite.exec(`CREATE TABLE "shelf 1 ${name}" AS SELECT * FROM ${name}`);
    sqlite.exec(`
      INSERT INTO "shelf 1 device"
      SELECT 'shelf', value -> 'trusted' FROM device WHERE key = 'keys'
      UNION ALL SELECT 'shelf schema', user_version FROM pragma_user_version`);
    sqlite.close();
    const core = await deviceIn(folder, null);
    await core.account.signOut({ erase: true, wasWarned: true });

    await core.account.bringBack(1);

    expect(await notesOf(core)).toMatchObject(contents.profile.notes);
    expect(await historyOf(core)).toEqual(contents.profile.history);
  });

  test("the server's data folder opens whole", async () => {
    await expectWhole(await serverIn(await unpacked(version, 'server')));
  });

  test('the backup is restored whole', async () => {
    const [folder, backup] = [temporaryFolder(), join(temporaryFolder(), 'backup.tar')];
    writeFileSync(backup, tarOf(version, 'backup'));
    await inDataFolder(folder, (context) => restoreBackup(context, backup));
    const server = await serverIn(folder);
    for (const url of Object.keys(contents.pages))
      expect((await server.fetch(url)).status).toBe(404);
    for (const email of Object.keys(contents.accounts)) await signIn(server, email);

    await expectWhole(server, { isSignedOut: true });
  });

  test('the backup is restored whole over the data folder', async () => {
    const [folder, backup] = [await unpacked(version, 'server'), join(temporaryFolder(), 'b.tar')];
    writeFileSync(backup, tarOf(version, 'backup'));
    await inDataFolder(folder, (context) => restoreBackup(context, backup));

    await expectWhole(await serverIn(folder));
  });
});

describe('what a newer version stored is refused untouched', () => {
  const NEWER_SERVER = "INSERT INTO kysely_migration VALUES ('999-later', '2099-01-01T00:00:00Z')";

  const digestsOf = (folder: string) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name))
      .map((path) => `${path} ${createHash('sha256').update(readFileSync(path)).digest('hex')}`);

  async function expectRefused(folder: string, run: () => Promise<Outcome>): Promise<void> {
    const before = digestsOf(folder);
    const { status, stderr } = await run();
    expect([status, stderr]).toEqual([
      1,
      expect.stringMatching(/^shn: .* by a newer version.*\n$/),
    ]);
    expect(digestsOf(folder)).toEqual(before);
  }

  test('a profile', async () => {
    const folder = await unpacked(manifest.version, 'profile');
    new Sqlite(join(folder, 'notes.sqlite')).exec('PRAGMA user_version = 999').close();

    await expectRefused(folder, () => shn(['--profile', folder, 'add', 'Trip']));
  });

  test("a server's data folder", async () => {
    const folder = await unpacked(manifest.version, 'server');
    new Sqlite(sqliteFileIn(folder)).exec(NEWER_SERVER).close();

    await expectRefused(folder, () => shn(['serve', '--data', folder, '--port', '0']));
  });

  test('a backup, and with it the server that it would replace', async () => {
    const newer = await unpacked(manifest.version, 'backup');
    new Sqlite(sqliteFileIn(newer)).exec(NEWER_SERVER).close();
    const folder = await unpacked(manifest.version, 'server');
    // Any command brings the folder itself up to date, before it looks at a backup.
    await inDataFolder(folder, () => Promise.resolve());
    const backup = join(folder, 'newer.tar');
    await pipeline(packTar(newer), createWriteStream(backup));

    await expectRefused(folder, () => shn(['admin', 'restore', backup, '--data', folder]));
  });
});

test('the fixtures of a released version never change', () => {
  const folder = join(FIXTURES, '1.4.0');
  const hash = createHash('sha256');
  for (const name of readdirSync(folder).sort()) hash.update(readFileSync(join(folder, name)));

  expect(hash.digest('hex')).toBe(
    '318f98a3e65f1d7553dc77e78e16867e78aab3f802e04584a92c371ad0f35d2b',
  );
});
