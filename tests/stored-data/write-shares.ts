// Wrote shares-1.4.0: a member's profile with work under way in a plain and an encrypted share, and its
// server. It was run with tsx in a checkout of version 1.4.0. Their accounts protect nothing.
import { openPorts } from '@shn/cli/platform';
import { packTar } from 'modern-tar/fs';
import { createWriteStream, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { MASTER_PASSWORD } from '../support/account';
import { TestClock } from '../support/clock';
import { Device } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { TestNetwork } from '../support/network';
import { serverIn } from './places';

const MEMBER = 'member@example.org';
const folders = { profile: temporaryFolder(), server: temporaryFolder() };
const server = await serverIn(folders.server);
await server.addUser(MEMBER);
const [network, clock] = [new TestNetwork(null), new TestClock()];
const member = await Device.on({ ...openPorts(folders.profile), network, clock });
await member.signIn(server, MEMBER);
await member.core.encryption.enable(MASTER_PASSWORD);

const ids = [];
for (const form of ['plain', 'encrypted']) {
  await server.addUser(`${form}@example.org`);
  const owner = await Device.signedIn(server, `${form}@example.org`);
  if (form === 'encrypted') await owner.core.encryption.enable(MASTER_PASSWORD);
  const id = await owner.add(form, { body: 'Go' });
  await owner.attach(id, Buffer.from('by the owner'));
  await owner.core.sharing.share(id, MEMBER, 'edit');
  await owner.core.publishing.publish(id);
  await member.sync();
  // The owner does not sync again, so this one stays in the member's folder alone.
  await member.attach(id, Buffer.from('lent'));
  await member.sync();
  ids.push(id);
}
for (const id of ids) {
  await member.attach(id, Buffer.from('unsent'));
  await member.edit(id, `${await member.bodyOf(id)}\nAn unsent line`);
}
await Promise.all([member.core.close(), server.close()]);

const target = 'tests/stored-data/shares-1.4.0';
mkdirSync(target);
for (const [name, folder] of Object.entries(folders)) {
  const file = createWriteStream(join(target, `${name}.tar.gz`));
  await pipeline(packTar(folder), createGzip({ level: 9 }), file);
}
