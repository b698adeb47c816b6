import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EMAIL } from '../support/account';
import { newProfile, serve, shn, type ServerProcess } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { wordsOnDisk } from '../support/server-bytes';

let server: ServerProcess;
beforeAll(async () => {
  server = await serve();
  await server.addUser(EMAIL);
});
afterAll(() => server.stop());

const WORDS = ['Tangerine', 'Bergamot', 'Nectarine', 'Tamarind', 'Fennel', 'Cardamom', 'Durian'];

/** Searches the bytes of every file of the running server, and its log. */
function wordsOnServer(): string[] {
  const stored = wordsOnDisk(server.dataFolder, WORDS);
  return WORDS.filter((word) => stored.includes(word) || server.log().includes(word));
}

test('once the converting sync returns, no word is left anywhere on the server', async () => {
  const [desk, laptop] = [newProfile(), newProfile()];
  const file = join(temporaryFolder(), 'Fennel.txt');
  writeFileSync(file, 'Cardamom '.repeat(20_000));
  const id = await desk.ok(
    ['add', 'Tangerine', '--notebook', 'Nectarine', '--tag', 'Tamarind'],
    'Bergamot '.repeat(5000),
  );
  const dropped = await desk.ok(['add', 'Old'], 'Durian '.repeat(5000));
  for (const noteId of [id, dropped]) await desk.ok(['attach', noteId, file]);
  await desk.ok(['login', server.url, EMAIL]);
  await desk.ok(['sync']);
  expect(wordsOnServer()).toEqual(WORDS);
  await desk.ok(['write', dropped], 'Nothing');

  expect(await desk.ok(['encryption', 'enable'])).toMatch(/^(\w{4}-){12}\w{4}$/);
  await desk.ok(['sync']);
  expect(wordsOnServer()).toEqual([]);

  await laptop.ok(['login', server.url, EMAIL]);
  const unlock = ['--profile', laptop.folder, 'encryption', 'unlock'];
  expect(await shn(unlock, { masterPassword: 'p2' })).toMatchObject({
    status: 1,
    stderr: 'shn: Incorrect master password\n',
  });
  await laptop.ok(['rm', await laptop.ok(['add', 'Durian'])]);
  await expect(laptop.ok(['sync'])).rejects.toThrow('Encryption is locked');
  await laptop.ok(['encryption', 'unlock']);
  await laptop.ok(['sync']);

  expect(await laptop.list()).toEqual(await desk.list());
  const [name = '', ...copies] = readdirSync(join(laptop.folder, 'files'));
  expect(copies).toEqual([]);
  expect(readFileSync(join(laptop.folder, 'files', name)).equals(readFileSync(file))).toBe(true);
  expect(await laptop.ok(['encryption', 'status'])).toMatch(
    /^Encryption: on\nKey: .*\nFingerprint: [^\n]*$/,
  );
  expect(wordsOnServer()).toEqual([]);
});
