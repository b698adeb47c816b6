import { expect, onTestFinished, test } from 'vitest';
import { EMAIL } from '../support/account';
import { serve, shn, signUpEncrypted } from '../support/command';
import { wordsOnDisk } from '../support/server-bytes';
import { BEN } from './support';

test('shn history lists and prints the versions from all devices, with their authors', async () => {
  const server = await serve();
  onTestFinished(async () => {
    await server.stop();
  });
  const [owner, ben] = await Promise.all([
    signUpEncrypted(server, EMAIL),
    signUpEncrypted(server, BEN),
  ]);
  const id = await owner.ok(['add', 'Trip'], 'Private');
  await owner.ok(['write', id], 'For Ben');
  await owner.ok(['share', id, BEN, '--edit']);
  await ben.ok(['sync']);
  for (const body of ['By Ben', 'Last']) await ben.ok(['write', id], body);
  await ben.ok(['sync']);
  await owner.ok(['sync']);

  const list = async (profile: typeof owner) =>
    JSON.parse(await profile.ok(['history', id, '--json'])) as { id: string; author: string }[];
  const versions = await list(owner);
  expect(versions.map(({ author }) => author)).toEqual([BEN, EMAIL, EMAIL]);
  expect(versions[0]).toMatchObject({ savedAt: expect.stringMatching(/Z$/) as string });
  expect(await list(ben)).toEqual(versions.slice(0, 2));
  expect(await owner.ok(['history', id, '--show', versions[0]?.id ?? ''])).toBe('By Ben');
  const refused = await ben.run(['history', id, '--show', versions[2]?.id ?? '']);
  expect(refused.stderr).toContain('has no version');

  await server.stop();
  const offline = await owner.run(['history', id]);
  expect(offline.stdout.trim().split('\n')).toHaveLength(3);
  expect(offline.stderr).toContain('Only the versions on this device');
});

test('shn shares, revokes and leaves, and trusts a new key only by its fingerprint', async () => {
  const server = await serve();
  onTestFinished(async () => {
    await server.stop();
  });
  const [owner, ben] = await Promise.all([
    signUpEncrypted(server, EMAIL),
    signUpEncrypted(server, BEN),
  ]);
  const id = await owner.ok(['add', 'Trip'], 'Go');

  await owner.ok(['share', id, BEN]);
  await owner.ok(['unshare', id, BEN]);
  expect(await owner.ok(['shares', id])).toBe('');
  expect((await owner.run(['leave', id])).stderr).toContain('There is no such share');

  await owner.ok(['share', id, BEN, '--edit']);
  await ben.ok(['leave', id]);
  await owner.ok(['sync']);
  expect([await ben.list(), await owner.ok(['shares', id])]).toEqual([[], '']);

  await shn(['admin', 'delete-user', BEN, '--yes', '--data', server.dataFolder]);
  const newBen = await signUpEncrypted(server, BEN);
  const fingerprint = /(\w{4} ){7}\w{4}/.exec(await newBen.ok(['encryption', 'status']))?.[0] ?? '';
  expect((await owner.run(['share', id, BEN])).stderr).toContain('shn trust');
  expect((await owner.run(['trust', BEN, '0000'])).stderr).toContain('fingerprint');

  await owner.ok(['trust', BEN, ...fingerprint.split(' ')]);
  await owner.ok(['share', id, BEN]);
  await newBen.ok(['sync']);
  expect(await newBen.list()).toMatchObject([{ title: 'Trip' }]);
});

test('shn sync tells a member once of each right that they lose, and write refuses a reader', async () => {
  const server = await serve();
  onTestFinished(async () => {
    await server.stop();
  });
  const [owner, ben] = await Promise.all([
    signUpEncrypted(server, EMAIL),
    signUpEncrypted(server, BEN),
  ]);
  const id = await owner.ok(['add', 'Trip'], 'Go');
  await owner.ok(['share', id, BEN, '--edit']);
  await ben.ok(['sync']);
  const sync = async () => {
    const { status, stderr } = await ben.run(['sync']);
    return [status, stderr.trim()];
  };

  await owner.ok(['share', id, BEN]);
  expect(await sync()).toEqual([0, 'shn: You can now only read "Trip"']);
  expect(await sync()).toEqual([0, '']);

  const { status, stderr } = await ben.run(['write', id], 'Stay');
  expect([status, stderr]).toEqual([1, expect.stringContaining('reading only')]);
  expect(await ben.list()).toMatchObject([{ id }]);

  await owner.ok(['unshare', id, BEN]);
  expect(await sync()).toEqual([0, 'shn: You no longer have access to "Trip"']);
});

test('shn tells a member what they have kept, and sends it unencrypted only when asked', async () => {
  const server = await serve();
  onTestFinished(async () => {
    await server.stop();
  });
  const [owner, ben] = await Promise.all([
    signUpEncrypted(server, EMAIL),
    signUpEncrypted(server, BEN),
  ]);
  const id = await owner.ok(['add', 'Trip'], 'Go');
  await owner.ok(['share', id, BEN, '--edit']);
  await ben.ok(['encryption', 'decrypt']);
  await ben.ok(['sync']);
  await ben.ok(['write', id], 'Go to Zanzibar');
  await owner.ok(['rm', id]);
  await owner.ok(['sync']);

  const { status, stderr } = await ben.run(['sync']);

  expect([status, stderr]).toEqual([
    0,
    expect.stringContaining('has deleted the shared note "Trip"'),
  ]);
  expect(wordsOnDisk(server.dataFolder, ['Zanzibar'])).toEqual([]);
  await ben.ok(['send-plain', /shn send-plain ([\w-]+)/.exec(stderr)?.[1] ?? '']);
  expect(wordsOnDisk(server.dataFolder, ['Zanzibar'])).toEqual(['Zanzibar']);
  expect((await ben.run(['sync'])).stderr).toBe('');
});
