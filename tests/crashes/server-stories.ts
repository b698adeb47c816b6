import { createContext, createUser, sqliteFileIn, type Context } from '@shn/server';
import { Kysely, Migrator } from 'kysely';
import { expect } from 'vitest';
import { MIGRATIONS } from '../../apps/server/src/database/migrations';
import { sqliteDialect } from '../../apps/server/src/database/sqlite';
import { EMAIL, MASTER_PASSWORD, PASSWORD } from '../support/account';
import { itemWrite } from '../support/api';
import { temporaryFolder } from '../support/folders';
import { inProfile } from '../support/on-disk';
import { Remote } from '../support/remote';
import { wordsOnDisk } from '../support/server-bytes';
import {
  contentsOf,
  expectIntact,
  fill,
  newcomer,
  newServer,
  restart,
  SECRET,
  serveForTest,
  signedIn,
} from './household';
import type { Story } from './killer';

export const saving: Story = async (killer) => {
  const killed = await newServer();
  const remote = await Remote.signIn(killed.url);
  const contentOf = (id: string) => ({ body: id.repeat(2000) });
  const acknowledged: string[] = [];
  const write = async (writer: number) => {
    for (let n = 0; n < 30; n++) {
      const id = `note-${writer}-${n}`;
      const answer = await remote.send(
        'PUT',
        `/items/${id}`,
        itemWrite({ content: contentOf(id) }),
      );
      if (answer.ok) acknowledged.push(id);
    }
  };

  await killer.server(killed, () => Promise.allSettled([0, 1, 2, 3].map(write)));

  const server = await restart(killed);
  const stored = await remote.readAll();
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  for (const { id, content } of stored) expect(content).toEqual(contentOf(id));
  expect((await remote.send('PUT', '/items/next', itemWrite())).status).toBe(200);
  expectIntact(server);
};

export const syncing: Story = async (killer) => {
  const killed = await newServer();
  const desk = await signedIn(killed);
  await inProfile(desk.folder, fill);
  const written = await contentsOf(desk);

  await killer.server(killed, () => desk.run(['sync']));

  const server = await restart(killed);
  // Asked before the next sync, in which the device would make good whatever the server had lost.
  const stored = await (await Remote.signIn(server.url)).readAll();
  const notes = await inProfile(desk.folder, ({ notes }) => notes.list({ scope: { kind: 'all' } }));
  const acknowledged = notes.filter(({ syncState }) => syncState === 'synced').map(({ id }) => id);
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  await desk.ok(['sync']);
  expect(await contentsOf(await newcomer(server))).toEqual(written);
  expectIntact(desk, server);
};

export const converting: Story = async (killer) => {
  const killed = await newServer();
  const desk = await signedIn(killed);
  await inProfile(desk.folder, async (core) => {
    await fill(core);
    await core.sync.withFiles();
    await core.encryption.enable(MASTER_PASSWORD);
  });
  const written = await contentsOf(desk);

  await killer.server(killed, () => desk.run(['sync']));

  const server = await restart(killed);
  await desk.ok(['sync']);
  expect(wordsOnDisk(server.dataFolder, [SECRET])).toEqual([]);
  expect(await contentsOf(await newcomer(server, MASTER_PASSWORD))).toEqual(written);
  expectIntact(desk, server);
};

/** From the first schema, with an account in it, to the latest. */
export const migrating: Story = async (killer) => {
  const folder = temporaryFolder();
  const db: Context['db'] = new Kysely({ dialect: sqliteDialect(sqliteFileIn(folder)) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  await new Migrator({ db, provider }).migrateUp();
  const context = createContext({ db, databaseLocation: '', filesFolder: '', passwordCost: 4 });
  await createUser(context, { email: EMAIL, password: PASSWORD });
  await db.destroy();

  await killer.command(folder, ['serve', '--data', folder, '--port', '0']);

  const server = await serveForTest(folder);
  const remote = await Remote.signIn(server.url);
  expect((await remote.send('PUT', '/items/next', itemWrite())).status).toBe(200);
  expectIntact(server);
};
