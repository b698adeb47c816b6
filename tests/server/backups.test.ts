import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { EMAIL } from '../support/account';
import { itemWrite } from '../support/api';
import { newProfile, serve, shn, type Environment } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { newMariaDatabase } from '../support/mariadb';
import { Remote } from '../support/remote';

async function newServer(settings: Environment = {}) {
  const env = {
    SHN_DATA: temporaryFolder(),
    SHN_DATABASE_URL: await newMariaDatabase(),
    ...settings,
  };
  return {
    start: () => serve(env.SHN_DATA, env),
    admin: (...args: string[]) => shn(['admin', ...args], { env }),
  };
}

test("back up, write more, restore onto a new disk, sync: the device's newer work is back", async () => {
  const [old, file, desk] = [await newServer(), join(temporaryFolder(), 'b.tar'), newProfile()];
  const before = await old.start();
  await before.addUser(EMAIL);
  await desk.ok(['login', before.url, EMAIL]);
  const write = async (title: string, attachment: string) => {
    await desk.ok(['attach', await desk.ok(['add', title]), attachment]);
    await desk.ok(['sync']);
  };
  await write('Older 🌱', 'LICENSE');
  expect((await old.admin('backup', file)).status).toBe(0);
  await write('Newer', 'package.json');
  await before.stop();

  const replacement = await newServer({ SHN_PORT: new URL(before.url).port });
  const { stdout, stderr } = await replacement.admin('restore', file);
  expect([stdout, stderr]).toEqual([
    expect.stringMatching(`passwords.*the backup's.*${EMAIL}`),
    '',
  ]);
  const after = await replacement.start();
  const remote = await Remote.signIn(after.url);
  const readFiles = async () => {
    const ids = (await remote.readAll()).flatMap(({ fileIds }) => fileIds ?? []);
    return Promise.all(
      ids.map(async (id) => (await remote.send('GET', `/resources/${id}`)).text()),
    );
  };
  const [licence, manifest] = [
    await readFile('LICENSE', 'utf8'),
    await readFile('package.json', 'utf8'),
  ];
  expect(await readFiles()).toEqual([licence]);

  await desk.ok(['login', after.url, EMAIL]);
  await desk.ok(['sync']);

  expect(await readFiles()).toEqual([licence, manifest]);
  await after.stop();
});

test('a backup made during writes holds one moment, and a broken one changes nothing', async () => {
  const [{ start, admin }, file] = [await newServer(), join(temporaryFolder(), 'b.tar')];
  const server = await start();
  await server.addUser(EMAIL);
  const remote = await Remote.signIn(server.url);
  let [written, isBackedUp] = [0, false as boolean];
  const backingUp = admin('backup', file).finally(() => (isBackedUp = true));
  while (!isBackedUp) await remote.send('PUT', `/items/n${written++}`, itemWrite());
  await backingUp;

  await writeFile(`${file}.cut`, (await readFile(file)).subarray(0, 20_000));
  expect((await admin('restore', `${file}.cut`)).stderr).toContain('nothing was changed');
  expect(await remote.readAll()).toHaveLength(written);

  expect((await admin('restore', file)).stdout).toMatch(`Kept the present passwords`);
  await remote.send('PUT', '/items/next', itemWrite());

  const ids = (await remote.readAll()).map(({ id }) => id);
  expect(ids.pop()).toBe('next');
  expect(ids).toEqual(ids.map((_, index) => `n${index}`));
  expect(ids.length).toBeLessThan(written);
  await server.stop();
});
