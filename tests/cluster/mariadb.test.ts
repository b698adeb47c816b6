import { openDatabase } from '@shn/server';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { scrubDatabase } from '../../apps/server/src/database/scrub';
import { EMAIL } from '../support/account';
import { itemWrite, signedInApi } from '../support/api';
import { serve, shn } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { newMariaDatabase } from '../support/mariadb';
import { Remote } from '../support/remote';
import { TestServer } from '../support/server';

test('emoji survive a database whose default is latin1, and accents tell accounts apart', async () => {
  const server = await TestServer.start();
  const api = await signedInApi(server);
  const content = { title: "🧑‍🚀 \\ ' ? 日本語", body: '🎉'.repeat(100_000) };
  await api('PUT', '/items/a', itemWrite({ content }));

  const { rows } = await sql`SELECT @@character_set_database AS name`.execute(server.context.db);
  expect(rows).toEqual([{ name: 'latin1' }]);
  expect((await api('GET', '/items/a')).json()).toMatchObject({ content });
  expect(await server.addUser('rene@home')).not.toBe(await server.addUser('rené@home'));
});

test('an item beyond max_allowed_packet is refused as too large', async () => {
  const api = await signedInApi(await TestServer.start());
  const content = { body: "'".repeat(9 * 2 ** 20) };

  expect((await api('PUT', '/items/a', itemWrite({ content }))).statusCode).toBe(413);
  expect((await api('PUT', '/items/a', itemWrite())).statusCode).toBe(200);
});

test('migrations that were cut short run again, from several replicas at once', async () => {
  const url = (await newMariaDatabase()) ?? '';
  const interrupted = await openDatabase(url);
  await sql`DROP TABLE feed_marks`.execute(interrupted);
  await sql`DELETE FROM kysely_migration`.execute(interrupted);

  const replicas = await Promise.all([url, url, url, url].map(openDatabase));

  expect(await interrupted.selectFrom('feed_marks').selectAll().execute()).toEqual([]);
  await Promise.all([interrupted, ...replicas].map((db) => db.destroy()));
});

test('a SQLite server moves to MariaDB, once, and its devices stay signed in', async () => {
  const before = await serve();
  await before.addUser(EMAIL);
  const remote = await Remote.signIn(before.url);
  await remote.send('PUT', '/items/a', itemWrite({ content: { body: '🚚'.repeat(500_000) } }));
  const items = await remote.readAll();
  await before.stop();
  const env = { SHN_DATABASE_URL: await newMariaDatabase(), SHN_DATA: before.dataFolder };

  expect((await shn(['admin', 'move-to-mariadb'], { env })).status).toBe(0);

  expect((await shn(['admin', 'move-to-mariadb'], { env })).stderr).toContain(
    'already has accounts',
  );
  const after = await serve(temporaryFolder(), env);
  expect(await new Remote(after.url, remote.token).readAll()).toEqual(items);
  await after.stop();
});

test('a scrub that waits for a backup holds up no request', async () => {
  const server = await TestServer.start();
  const [{ db }, api] = [server.context, await signedInApi(server)];

  const { scrubbing } = await db.transaction().execute(async (backup) => {
    await backup.selectFrom('items').select('id').execute();
    const scrubbing = scrubDatabase(db);
    const waiting = sql`SELECT 1 FROM information_schema.processlist
      WHERE db = database() AND state LIKE '%metadata lock'`;
    await expect
      .poll(async () => (await waiting.execute(backup)).rows, { timeout: 10_000 })
      .toHaveLength(1);
    expect((await api('PUT', '/items/meanwhile', itemWrite())).statusCode).toBe(200);
    return { scrubbing };
  });

  await scrubbing;
  expect(await server.rows()).toHaveLength(1);
});
