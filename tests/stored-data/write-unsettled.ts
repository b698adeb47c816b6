// Wrote unsettled-1.4.0: a profile in the midst of things, and its server. It was run with tsx in a
// checkout of version 1.4.0, and is kept to show what they hold. Their accounts protect nothing.
import { openPorts } from '@shn/cli/platform';
import { packTar } from 'modern-tar/fs';
import { createWriteStream, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { EMAIL } from '../support/account';
import { itemWrite, signedInApi } from '../support/api';
import { TestClock } from '../support/clock';
import { Device, syncInTurn } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { TestNetwork } from '../support/network';
import { serverIn } from './places';

const [MEMBER, FORMER] = ['member@example.org', 'former@example.org'];
const folders = { profile: temporaryFolder(), server: temporaryFolder() };
const server = await serverIn(folders.server);
for (const email of [EMAIL, MEMBER, FORMER]) await server.addUser(email);
const [phone, tablet] = [await Device.signedIn(server), await Device.signedIn(server)];
const member = await Device.signedIn(server, MEMBER);
const [network, clock] = [new TestNetwork(null), new TestClock()];
const desk = await Device.on({ ...openPorts(folders.profile), network, clock });

async function share(title: string): Promise<string> {
  const id = await desk.add(title);
  await desk.core.sharing.share(id, MEMBER, 'read');
  return id;
}

// A note that was shared with the profile's former account leaves an empty roster.
await desk.signIn(server, FORMER);
await member.core.sharing.share(await member.add('Borrowed'), FORMER, 'read');
await desk.sync();
await desk.core.account.signOut({ erase: false });
await desk.signIn(server);

await share('Agreed');
const stale = await share('Stale');
const notebookId = await desk.core.notebooks.create('Diary');
const edited = await desk.add('Edited', { body: 'Rain', notebookId });
for (let day = 1; day <= 20; day++) await desk.add(`Day ${day}`, { body: 'Sun', notebookId });
await syncInTurn(desk, phone, tablet, member);

const restore = await server.backUp();
await share('Lost');
await desk.core.sharing.unshare(stale, MEMBER);
await restore();
await desk.pullOnly();

await phone.core.trash.put({ notebookIds: [notebookId] });
await phone.core.trash.empty();
await phone.sync();
const api = await signedInApi(server);
await api('PUT', '/items/future', itemWrite({ content: { v: 999 } }));
await desk.pullOnly();
await desk.edit(edited, 'Rain, then sun');

// The desk has yet to hear that another device has accepted the deletions.
await tablet.sync();
await tablet.core.sync.decideDeletions('accept');
await tablet.sync();
await Promise.all([desk.core.close(), server.close()]);

const target = 'tests/stored-data/unsettled-1.4.0';
mkdirSync(target);
for (const [name, folder] of Object.entries(folders)) {
  const file = createWriteStream(join(target, `${name}.tar.gz`));
  await pipeline(packTar(folder), createGzip({ level: 9 }), file);
}
