import type { Core } from '@shn/core';
import { createUser, sqliteFileIn } from '@shn/server';
import { createHash, randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { EMAIL, PASSWORD } from '../support/account';
import { newProfile, serve, type Profile, type ServerProcess } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { inDataFolder, inProfile, integrityOf } from '../support/on-disk';

/** Stands in every note and file, so that plain text can be looked for. */
export const SECRET = 'Zanzibar';

const digest = (content: string | Buffer) => createHash('sha256').update(content).digest('hex');

/** A server with one account. */
export async function newServer(under?: string[]): Promise<ServerProcess> {
  const folder = temporaryFolder();
  await inDataFolder(folder, (context) =>
    createUser(context, { email: EMAIL, password: PASSWORD }),
  );
  return serveForTest(folder, '0', under);
}

export function restart({ dataFolder, url }: ServerProcess): Promise<ServerProcess> {
  return serveForTest(dataFolder, new URL(url).port);
}

export async function serveForTest(
  folder: string,
  port = '0',
  under?: string[],
): Promise<ServerProcess> {
  const server = await serve(folder, { SHN_PORT: port, SHN_LOG_LEVEL: 'silent' }, under);
  onTestFinished(async () => {
    await server.stop();
  });
  return server;
}

export async function signedIn({ url }: ServerProcess): Promise<Profile> {
  const profile = newProfile();
  await inProfile(profile.folder, ({ account }) =>
    account.signIn({ url, email: EMAIL, password: PASSWORD }),
  );
  return profile;
}

/** Enough text for several batches of a sync, and some files. */
export async function fill({ notes, attachments }: Core): Promise<void> {
  for (let n = 0; n < 40; n++) {
    const body = `${SECRET} ${n}\n\n${'The ferry leaves at dawn. '.repeat(4000)}`;
    const id = await notes.create({ title: `Day ${n}`, body, notebookPath: [`Week ${n % 5}`] });
    const content = [Buffer.from(SECRET), randomBytes(600_000)];
    if (n % 16 === 0) await attachments.attach(id, { filename: `${n}.bin`, content });
  }
}

/** A line for each note, which changes with its place, its text or its files' bytes. */
export function contentsOf({ folder }: Profile): Promise<string[]> {
  return inProfile(folder, async ({ notes, attachments }) => {
    const ids = (await notes.list({ scope: { kind: 'all' } })).map(({ id }) => id);
    const lines: string[] = [];
    for (const { id, title, notebook, files } of await notes.describe(ids)) {
      const parts = [notebook?.path, title, digest((await notes.read(id)).body)];
      for (const file of files) parts.push(digest(await buffer(attachments.read(file.id))));
      lines.push(parts.join(' '));
    }
    return lines.sort();
  });
}

/** A device that has never held anything, once it has synced. */
export async function newcomer(server: ServerProcess, masterPassword?: string): Promise<Profile> {
  const profile = await signedIn(server);
  await inProfile(profile.folder, async ({ encryption, sync }) => {
    if (masterPassword) await encryption.unlock(masterPassword);
    await sync.withFiles();
  });
  return profile;
}

export function expectIntact(...places: (Profile | ServerProcess)[]): void {
  for (const place of places) {
    const file =
      'folder' in place ? join(place.folder, 'notes.sqlite') : sqliteFileIn(place.dataFolder);
    expect(integrityOf(file)).toBe('ok');
  }
}
