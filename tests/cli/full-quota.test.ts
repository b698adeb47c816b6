import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BEN, listen, newDevice } from '../sharing/support';
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { newProfile } from '../support/command';
import { Device } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { TestServer } from '../support/server';

test('a file with no room fails a sync, but hides no warning and stops no other work', async () => {
  const server = await TestServer.start();
  const url = await listen(server);
  await server.addUser(BEN);
  await (await newDevice(server, BEN)).core.encryption.enable(MASTER_PASSWORD);
  const phone = await Device.signedIn(server);
  await phone.core.encryption.enable(MASTER_PASSWORD);
  const restore = await server.backUp();
  const noteIds = [];
  for (let count = 0; count < 20; count++) noteIds.push(await phone.add(`Note ${count}`));
  await phone.sync();
  const desk = newProfile();
  for (const args of [['login', url, EMAIL], ['encryption', 'unlock'], ['sync']])
    await desk.ok(args);
  await server.setQuota(EMAIL, 100_000);
  const film = join(temporaryFolder(), 'film.mp4');
  await writeFile(film, randomBytes(200_000));
  await desk.ok(['attach', await desk.ok(['add', 'Film']), film]);

  await phone.core.trash.put({ noteIds });
  await phone.core.trash.empty();
  await phone.sync();
  await expect(desk.ok(['sync', '--accept-deletes'])).rejects.toThrow('all of its storage');
  expect(await desk.list('--all')).toMatchObject([{ title: 'Film' }]);

  await desk.ok(['share', await desk.ok(['add', 'Trip']), BEN]);

  await restore();
  await server.setQuota(EMAIL, 100_000);
  await expect(desk.ok(['sync'])).rejects.toThrow(/earlier state.*all of its storage/s);
});
