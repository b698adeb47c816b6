// Writes this version's fixtures: `npm run fixtures`. The accounts and keys in them protect nothing.
import type { Core } from '@shn/core';
import { writeBackup } from '@shn/server';
import { packTar } from 'modern-tar/fs';
import { createReadStream, createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { format, resolveConfig } from 'prettier';
import manifest from '../../package.json' with { type: 'json' };
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { temporaryFolder } from '../support/folders';
import { FIXTURES, historyOf, notesOf, serverIn, signIn, type Contents } from './places';

const [MEMBER, PLAIN] = ['member@example.org', 'plain@example.org'];

async function edit({ notes }: Core, id: string, change: (body: string) => string) {
  const loaded = await notes.read(id);
  await notes.saveText({ id, loaded, text: { title: loaded.title, body: change(loaded.body) } });
}

async function addTrip({ notes, attachments }: Core): Promise<string> {
  const place = { notebookPath: ['Travel', 'Japan'], tags: ['spring'] };
  const id = await notes.create({ title: 'Trip', body: 'Ferry ⛴️ to 東京. [[Packing]]', ...place });
  await attachments.attach(id, { filename: 'map.txt', content: [Buffer.from('Turn left')] });
  return id;
}

const [dataFolder, profile] = [temporaryFolder(), temporaryFolder()];
const server = await serverIn(dataFolder);
for (const email of [EMAIL, MEMBER, PLAIN]) await server.addUser(email);
const desk = await signIn(server, EMAIL, profile);
const [member, plain] = [await signIn(server, MEMBER), await signIn(server, PLAIN)];

for (const { encryption } of [desk, member]) await encryption.enable(MASTER_PASSWORD);
const trip = await addTrip(desk);
const packing = await desk.notes.create({
  ...{ title: 'Packing', body: 'Socks, and a hat. '.repeat(15) },
  ...{ isTodo: true, dueAt: '2027-04-01T08:00:00.000Z', recurrence: 'FREQ=WEEKLY' },
});
await edit(desk, packing, () => '- [ ] Passport');
await desk.trash.put({ noteIds: [await desk.notes.create({ title: 'Old plan', body: 'Fly' })] });
await desk.sharing.share(trip, MEMBER, 'edit');
await desk.sync.withFiles();
await member.sync.withFiles();
await edit(member, trip, (body) => `${body}\n\nI will book it.`);
await member.sync.withFiles();
await desk.sync.withFiles();
const pages = {
  [await desk.publishing.publish(packing)]: 'reader',
  [await plain.publishing.publish(await addTrip(plain))]: 'to 東京',
};

const accounts: Contents['accounts'] = {};
for (const core of [desk, plain]) await core.sync.withFiles();
for (const email of [EMAIL, MEMBER, PLAIN])
  accounts[email] = await notesOf(await signIn(server, email));
await edit(desk, packing, (body) => `${body}\n- [ ] Not yet synced`);
const contents: Contents = {
  profile: { notes: await notesOf(desk), history: await historyOf(desk) },
  accounts,
  pages,
};

const backup = join(temporaryFolder(), 'backup.tar');
await writeBackup(server.context, backup);
await Promise.all([desk.close(), server.close()]);

const folder = join(FIXTURES, manifest.version);
const store = (name: string, tar: Readable) =>
  pipeline(tar, createGzip({ level: 9 }), createWriteStream(join(folder, `${name}.tar.gz`)));
// Fails if this version has fixtures, which are never written again.
mkdirSync(folder);
await store('profile', packTar(profile));
await store('server', packTar(dataFolder));
await store('backup', createReadStream(backup));
const filepath = join(folder, 'contents.json');
const style = { ...(await resolveConfig(filepath)), filepath };
writeFileSync(filepath, await format(JSON.stringify(contents), style));
