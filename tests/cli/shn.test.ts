import { statSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newProfile, serve, shn, type ServerProcess } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { EMAIL, PASSWORD } from '../support/account';

let server: ServerProcess;
beforeAll(async () => {
  server = await serve();
  await server.addUser(EMAIL);
});
afterAll(() => server.stop());

test('a note written in one profile reaches another, through Trash and back', async () => {
  const [desk, laptop] = [newProfile(), newProfile()];
  const flags = [
    '--notebook',
    'Work/Q1',
    '--tag',
    'a',
    '--tag',
    'b',
    '--due',
    '2027-03-02T09:00+01:00',
  ];
  const id = await desk.ok(['add', 'Plan 😀', ...flags], '\ufeffDraft\r\n');
  expect((await desk.run(['cat', id])).stdout).toBe('Draft\n');
  await desk.ok(['write', id], '# Final');
  for (const profile of [desk, laptop]) {
    await profile.ok(['login', server.url, EMAIL]);
    await profile.ok(['sync']);
  }

  expect(await laptop.ok(['cat', id])).toBe('# Final');
  expect(await laptop.list()).toMatchObject([
    {
      id,
      title: 'Plan 😀',
      notebook: ['Work', 'Q1'],
      tags: ['a', 'b'],
      links: [],
      attachments: [],
      isTodo: true,
      todoDone: false,
      dueAt: '2027-03-02T08:00:00.000Z',
      trashed: false,
    },
  ]);

  await laptop.ok(['rm', id]);
  expect([await laptop.list(), await laptop.list('--all')]).toMatchObject([
    [],
    [{ trashed: true }],
  ]);
  await laptop.ok(['restore', id]);
  expect(await laptop.ok(['ls'])).toBe(`${id}\t[ ] Plan 😀\tWork/Q1`);
  await laptop.ok(['rm', id]);
  await laptop.ok(['empty-trash']);
  await laptop.ok(['sync']);
  await desk.ok(['sync']);
  expect(await desk.list('--all')).toEqual([]);
});

test('commands started at once on a new profile all succeed', async () => {
  const profile = newProfile();

  await Promise.all(
    ['a', 'b', 'c', 'd'].map((title) => profile.ok(['add', title, '--notebook', 'N'])),
  );

  expect((await profile.list()).map(({ title }) => title).sort()).toEqual(['a', 'b', 'c', 'd']);
  expect(statSync(profile.folder).mode & 0o077).toBe(0);
});

test('cat --html renders a note safely, formulas included', async () => {
  const profile = newProfile();
  const id = await profile.ok(['add', 'Sums'], '# A\n\n$x^2$ <script>alert(1)</script>');

  const html = await profile.ok(['cat', id, '--html']);

  expect(html).toMatch(/<h1[^>]*>A<\/h1>[^]*<math/);
  expect(html).not.toContain('<script');
});

test('a title cannot send escape codes to the terminal', async () => {
  const profile = newProfile();
  await profile.ok(['add', 'one\x1b[2J\ntwo']);

  expect(await profile.ok(['ls'])).toMatch(/\tone \[2J two$/);
});

test.each([
  [['cat', 'missing'], 'There is no such note'],
  [['rm', 'missing'], 'There is no such note'],
  [['add', 'x'.repeat(256)], 'up to 255 characters'],
  [['add', 'T', '--tag', ' '], 'cannot be empty'],
  [['add', 'T', '--due', '2027-02-30'], 'Expected an ISO date'],
  [['sync'], 'not connected'],
  [['serve', '--port', 'http'], 'Expected a number'],
])('%j fails with one line that names the cause', async (args, cause) => {
  const { status, stdout, stderr } = await newProfile().run(args);

  expect([status, stdout, stderr.trim().split('\n')]).toEqual([
    1,
    '',
    [expect.stringContaining(cause)],
  ]);
});

test('accounts need a real password, and sign-in the right one', async () => {
  const addUser = ['admin', 'add-user', 'new@example.org', '--data', temporaryFolder()];

  expect((await shn(addUser, { password: '' })).stderr).toContain('Set SHN_PASSWORD');
  expect((await shn(addUser, { password: 'short' })).stderr).toContain('at least 8 characters');
  expect((await newProfile().run(['login', server.url, 'x@y'])).stderr).toContain(
    'Wrong email or password',
  );
});

test('a server prints its setup link until it has an operator', async () => {
  const fresh = await serve();
  expect(fresh.setupUrl).toMatch(/^http:\/\/localhost:\d+\/setup#[\w-]{43}$/);
  await shn(['admin', 'add-user', EMAIL, '--admin', '--data', fresh.dataFolder], {
    password: PASSWORD,
  });
  await fresh.stop();

  const restarted = await serve(fresh.dataFolder);
  await restarted.stop();

  expect(restarted.setupUrl).toBeUndefined();
});

test('log prints why commands failed, without what they were given', async () => {
  const { folder } = newProfile();
  await shn(['--profile', folder, 'cat', 'My diary']);

  const { status, stdout } = await shn(['--profile', folder, 'log']);

  expect([status, stdout]).toEqual([0, expect.stringContaining('running a command: ')]);
  expect(stdout).not.toContain('diary');
});
