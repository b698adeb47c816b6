import { openPorts } from '@shn/cli/platform';
import { createCore, type Core } from '@shn/core';
import { sqliteFileIn } from '@shn/server';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MASTER_PASSWORD, PASSWORD } from '../support/account';
import { TestClock } from '../support/clock';
import { SERVER_URL } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { TestNetwork } from '../support/network';
import { TestServer } from '../support/server';

/** Holds a folder for each version. Once that version is released, its files never change. */
export const FIXTURES = 'tests/stored-data/fixtures';

/** Both kinds of place run on the tests' clock, so that nothing in a fixture ever expires. */
export function serverIn(folder: string): Promise<TestServer> {
  return TestServer.open({
    databaseLocation: sqliteFileIn(folder),
    filesFolder: join(folder, 'files'),
  });
}

export function deviceIn(folder: string, server: TestServer | null): Promise<Core> {
  const [network, clock] = [new TestNetwork(server), new TestClock()];
  return createCore({ ...openPorts(folder), network, clock, deviceName: 'Desk' });
}

/** A further device of an account, unlocked and up to date. */
export async function signIn(
  server: TestServer,
  email: string,
  folder: string = temporaryFolder(),
): Promise<Core> {
  const core = await deviceIn(folder, server);
  await core.account.signIn({ url: SERVER_URL, email, password: PASSWORD });
  await core.sync.withFiles();
  if ((await core.encryption.status()).mode === 'locked') {
    await core.encryption.unlock(MASTER_PASSWORD);
    await core.sync.withFiles();
  }
  return core;
}

/** What a fixture must give back. A later version may show more, but nothing else. */
export interface Contents {
  profile: { notes: object[]; history: string[] };
  /** What a new device of each account gets from the server. */
  accounts: Record<string, object[]>;
  /** A text that each public page holds, by its address. */
  pages: Record<string, string>;
}

/** Everything that a user can see of a device's notes, Trash included. */
export async function notesOf({
  notes,
  attachments,
  sharing,
  publishing,
}: Core): Promise<object[]> {
  const lists = [
    await notes.list({ scope: { kind: 'all' } }),
    await notes.list({ scope: { kind: 'trash' } }),
  ];
  const ids = lists.flat().map(({ id }) => id);
  const described = (await notes.describe(ids)).sort((a, b) => (a.title < b.title ? -1 : 1));
  return Promise.all(
    described.map(async ({ id, title, notebook, tags, linkIds, files, ...note }) => {
      const { dueAt, recurrence, reminderAt, deletedAt } = note;
      const { role, members } = await sharing.describe(id);
      const contents = files.map(async (file) => [
        file.filename,
        String(await buffer(attachments.read(file.id))),
      ]);
      return {
        ...{ id, title, body: (await notes.read(id)).body, linkIds },
        ...{ notebook: notebook?.path ?? null, tags: tags.map((tag) => tag.title) },
        ...{ dueAt, recurrence, reminderAt, deletedAt, role },
        files: await Promise.all(contents),
        members: members.map(({ email, permission }) => `${email} ${permission}`),
        publicLinks: (await publishing.list(id)).map(({ url }) => url),
      };
    }),
  );
}

export async function historyOf({ notes, history }: Core): Promise<string[]> {
  const bodies: string[] = [];
  for (const note of await notes.list({ scope: { kind: 'all' }, sort: 'title' })) {
    for (const { id } of await history.list(note.id))
      bodies.push((await history.read(id))?.body ?? '');
  }
  return bodies;
}
