import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect } from 'vitest';
import { MASTER_PASSWORD } from '../support/account';
import { newProfile, type Profile } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { inProfile } from '../support/on-disk';
import { wordsOnDisk } from '../support/server-bytes';
import { contentsOf, expectIntact, fill, newcomer, newServer, SECRET, signedIn } from './household';
import type { Killer, Story } from './killer';

const kill = (killer: Killer, { folder }: Profile, args: string[], input?: string) =>
  killer.command(folder, ['--profile', folder, ...args], input);

export const saving: Story = async (killer) => {
  const desk = newProfile();
  const [before, after] = ['ferry '.repeat(200_000), 'train '.repeat(400_000)];
  const id = await inProfile(desk.folder, ({ notes }) => notes.create({ body: before }));

  await kill(killer, desk, ['write', id], after);

  const body = `${await desk.ok(['cat', id])} `;
  expect(body === before || body === after).toBe(true);
  expect(await desk.ok(['search', body.slice(0, 5)])).toContain(id);
  expectIntact(desk);
};

export const uploading: Story = async (killer) => {
  const server = await newServer();
  const desk = await signedIn(server);
  await inProfile(desk.folder, fill);
  const written = await contentsOf(desk);

  await kill(killer, desk, ['sync']);

  await desk.ok(['sync']);
  expect(await contentsOf(desk)).toEqual(written);
  expect(await contentsOf(await newcomer(server))).toEqual(written);
  expectIntact(desk, server);
};

export const downloading: Story = async (killer) => {
  const server = await newServer();
  const [desk, laptop] = [await signedIn(server), await signedIn(server)];
  await inProfile(desk.folder, (core) => fill(core).then(() => core.sync.withFiles()));

  await kill(killer, laptop, ['sync']);

  await laptop.ok(['sync']);
  // Reading would fetch a file that the sync had left out.
  await server.stop();
  expect(await contentsOf(laptop)).toEqual(await contentsOf(desk));
  expectIntact(laptop, server);
};

export const importing: Story = async (killer) => {
  const [vault, count, picture] = [temporaryFolder(), 600, randomBytes(300_000)];
  for (let n = 0; n < count; n++) {
    const embed = n % 100 === 0 ? `![[${n}.png]]` : '';
    const text = `[[Day ${(n + 1) % count}]] ${embed} ${'The ferry leaves at dawn. '.repeat(300)}end`;
    writeFileSync(join(vault, `Day ${n}.md`), text);
    if (embed) writeFileSync(join(vault, `${n}.png`), picture);
  }
  const desk = newProfile();
  await inProfile(desk.folder, ({ notes }) => notes.create({ title: 'Older', body: 'the end' }));

  await kill(killer, desk, ['import', vault]);

  await desk.ok(['import', vault]);
  await inProfile(desk.folder, async ({ notes, notebooks, attachments }) => {
    const ids = (await notes.list({ scope: { kind: 'all' } })).map(({ id }) => id);
    const details = await notes.describe(ids);
    const files = details.flatMap((note) => note.files);
    expect(details).toHaveLength(count + 1);
    expect(new Set(details.flatMap(({ linkIds }) => linkIds)).size).toBe(count);
    expect((await notebooks.list()).length).toBeLessThan(2);
    for (const id of ids) expect((await notes.read(id)).body.slice(-3)).toBe('end');
    expect(files).toHaveLength(count / 100);
    for (const { id } of files)
      expect(picture.equals(await buffer(attachments.read(id)))).toBe(true);
  });
  expectIntact(desk);
};

/** The kill falls on `encryption enable`, or on the sync that converts the server. */
const encrypting =
  (victim: 'enable' | 'sync'): Story =>
  async (killer) => {
    const server = await newServer();
    const desk = await signedIn(server);
    await inProfile(desk.folder, async (core) => {
      await fill(core);
      await core.sync.withFiles();
      if (victim === 'sync') await core.encryption.enable(MASTER_PASSWORD);
    });
    const written = await contentsOf(desk);

    await kill(killer, desk, victim === 'sync' ? ['sync'] : ['encryption', 'enable']);

    // The command had not answered, so its user gives it again, and unlocks if told to.
    if (victim === 'enable') {
      const { status, stderr } = await desk.run(['encryption', 'enable']);
      if (status !== 0) expect(stderr).toContain('already on');
      if (status !== 0) await desk.ok(['encryption', 'unlock']);
    }
    await desk.ok(['sync']);
    expect(wordsOnDisk(server.dataFolder, [SECRET])).toEqual([]);
    expect(await contentsOf(desk)).toEqual(written);
    expect(await contentsOf(await newcomer(server, MASTER_PASSWORD))).toEqual(written);
    expectIntact(desk, server);
  };
export const [enablingEncryption, converting] = [encrypting('enable'), encrypting('sync')];

export const migrating: Story = async (killer) => {
  const desk = newProfile();
  mkdirSync(desk.folder);

  await kill(killer, desk, ['ls']);

  const id = await desk.ok(['add', 'Trip'], 'ferry');
  expect(await desk.ok(['search', 'ferry'])).toContain(id);
  expectIntact(desk);
};
