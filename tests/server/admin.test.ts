import type { AccountSummary } from '@shn/protocol';
import { deleteAccount } from '@shn/server';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { TOTP } from 'otpauth';
import { beforeEach, expect, test } from 'vitest';
import { CLEO, company, membersOf } from '../sharing/support';
import { EMAIL, PASSWORD } from '../support/account';
import { anonymousApi, itemWrite, signedInApi, type Api } from '../support/api';
import { MINUTE } from '../support/clock';
import { Device, SERVER_URL, syncInTurn } from '../support/device';
import { TestServer } from '../support/server';

let server: TestServer;
let operator: Api;
let operatorId: string;
let phone: Device;
let userId: string;
beforeEach(async () => {
  server = await TestServer.start();
  operatorId = await server.addUser('op@home', true);
  operator = await signedInApi(server, 'op@home');
  phone = await Device.signedIn(server);
  userId = (await phone.core.account.security.summary()).id;
});

const change = (fields: object, id = userId) => operator('PUT', `/admin/accounts/${id}`, fields);
const signIn = async (fields: object = {}) => {
  const body = { email: EMAIL, password: PASSWORD, ...fields };
  return (
    (await anonymousApi(server)('POST', '/sessions', body)).json<{ error?: string }>().error ?? 'ok'
  );
};
const syncOutcome = () =>
  phone.core.sync.withFiles().then(
    () => 'ok',
    (error: unknown) => (error as { code: string }).code,
  );

test('every admin route refuses an ordinary account', async () => {
  const user = await signedInApi(server);
  const { paths } = (await user('GET', '/openapi.json')).json<{ paths: Record<string, object> }>();
  const calls = Object.entries(paths)
    .filter(([path]) => path.startsWith('/api/admin'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => user(method, path.slice(4).replace(/{\w+}/g, userId))),
    );

  expect((await Promise.all(calls)).map(({ statusCode }) => statusCode)).toEqual(
    Array(7).fill(403),
  );
});

test('the list of accounts has storage and devices, and no content', async () => {
  await phone.attach(await phone.core.notes.create({ title: 'Diary' }), new Uint8Array(50_000));
  await syncOutcome();

  const answer = await operator('GET', '/admin/accounts');

  const [, user] = answer.json<AccountSummary[]>();
  expect(user).toMatchObject({ email: EMAIL, devices: [{ isCurrent: false }] });
  expect(Math.floor((user?.usedBytes ?? 0) / 10_000)).toBe(5);
  expect(answer.body).not.toMatch(/Diary|photo|scrypt/);
});

test('disabling signs an account out until it is enabled, and resetting changes the password', async () => {
  await change({ isDisabled: true });
  expect([await syncOutcome(), await signIn()]).toEqual(['unauthorized', 'account-disabled']);

  await change({ isDisabled: false, password: 'another password' });
  expect([await signIn(), await signIn({ password: 'another password' })]).toEqual([
    'wrong-credentials',
    'ok',
  ]);
});

test("deleting an account removes its rows and files, and nobody else's", async () => {
  await operator('PUT', '/items/mine', itemWrite());
  await phone.attach(await phone.core.notes.create({ title: 'Mine' }), Uint8Array.of(1));
  await syncOutcome();

  await operator('DELETE', `/admin/accounts/${userId}`);

  expect((await server.rows()).map(({ id }) => id)).toEqual(['mine']);
  expect(existsSync(join(server.context.filesFolder, userId))).toBe(false);
  expect([await syncOutcome(), await phone.titles()]).toEqual(['unauthorized', ['Mine']]);
});

test('the last operator stays', async () => {
  const answers = [
    await change({ isAdmin: false }, operatorId),
    await change({ isDisabled: true }, operatorId),
    await operator('DELETE', `/admin/accounts/${operatorId}`),
    await change({ isAdmin: true }),
    await change({ isAdmin: false }, operatorId),
  ];

  expect(answers.map(({ statusCode }) => statusCode)).toEqual([409, 409, 409, 204, 204]);
});

test('what passes the quota waits on its device, and arrives when there is room', async () => {
  await change({ quotaBytes: 10_000 });
  const noteId = await phone.core.notes.create({ title: 'Big' });
  await phone.attach(noteId, new Uint8Array(20_000));
  expect([await syncOutcome(), await phone.pending()]).toEqual(['quota-exceeded', 0]);
  await phone.edit(noteId, (await phone.bodyOf(noteId)) + 'word '.repeat(3000));
  expect([await syncOutcome(), await phone.pending()]).toEqual(['quota-exceeded', 1]);
  expect((await phone.core.sync.standing()).problems).toMatchObject([
    { problem: 'quota-exceeded' },
  ]);

  await change({ quotaBytes: null });

  expect(await syncOutcome()).toBe('ok');
  expect((await phone.core.account.security.summary()).usedBytes).toBeGreaterThan(35_000);
});

test('an account over its quota can still delete, and turn encryption on', async () => {
  const { notes, encryption } = phone.core;
  await phone.attach(await notes.create({ title: 'Stays' }), new Uint8Array(20_000));
  const noteId = await notes.create({ title: 'Goes' });
  await syncOutcome();
  await change({ quotaBytes: 100 });

  await phone.deleteForever(noteId);
  await encryption.enable('p1');

  expect(await syncOutcome()).toBe('ok');
  expect(await server.keysInUse()).not.toContain(null);
});

test("changing one's password needs the old one, and signs the other devices out", async () => {
  const [other, { security }] = [await signedInApi(server), phone.core.account];
  await expect(security.changePassword('a guess', 'new password')).rejects.toThrow('Wrong');

  await security.changePassword(PASSWORD, 'new password');

  expect((await other('GET', '/account')).statusCode).toBe(401);
  expect([await syncOutcome(), await signIn({ password: 'new password' })]).toEqual(['ok', 'ok']);
});

test("users sign out their own devices, and nobody else's", async () => {
  const [other, { security }] = [await signedInApi(server), phone.core.account];
  for (const api of [other, operator]) {
    const { devices } = (await api('GET', '/account')).json<AccountSummary>();
    await security.signOutDevice(devices.find(({ isCurrent }) => isCurrent)?.id ?? '');
  }

  expect((await other('GET', '/account')).statusCode).toBe(401);
  expect((await operator('GET', '/account')).statusCode).toBe(200);
});

test('two-step sign-in takes each code and recovery code once, and limits guesses', async () => {
  const { security } = phone.core.account;
  const { secret } = await security.offerTotp();
  const code = () => new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
  await expect(security.enableTotp({ secret, password: PASSWORD, otp: 'no' })).rejects.toThrow(
    'wrong',
  );
  const [recovery = ''] = await security.enableTotp({ secret, password: PASSWORD, otp: code() });
  await server.clock.advance(MINUTE);

  expect(await signIn()).toBe('code-required');
  for (const otp of [code(), ` ${recovery.toUpperCase()}`]) {
    expect((await Promise.all([signIn({ otp }), signIn({ otp })])).sort()).toEqual([
      'ok',
      'wrong-code',
    ]);
  }
  expect(await security.summary()).toMatchObject({ hasTotp: true, recoveryCodesLeft: 9 });

  await change({ hasTotp: false });
  expect(await signIn()).toBe('ok');

  await security.enableTotp({ secret, password: PASSWORD, otp: code() });
  for (let guess = 0; guess < 8; guess++) await signIn({ otp: 'guess' });
  expect(await signIn({ otp: 'guess' })).toBe('rate-limited');
});

test("the console's own session is for operators, lasts an hour, and syncs nothing", async () => {
  const open = (email: string) =>
    phone.core.account.signInAsOperator({ url: SERVER_URL, email, password: PASSWORD });
  await expect(open(EMAIL)).rejects.toMatchObject({ code: 'forbidden' });
  const console = await open('op@home');
  expect(await console.accounts()).toHaveLength(2);

  await server.clock.advance(61 * MINUTE);

  await expect(console.accounts()).rejects.toMatchObject({ code: 'unauthorized' });
  await syncInTurn(phone);
  expect(await phone.core.account.security.summary()).toMatchObject({
    email: EMAIL,
    devices: [{}],
  });
});

test('a shared note goes on, with its files, when a member or its owner is deleted', async () => {
  const { server, owner, ben, cleo, noteId } = await company('plain', {
    ben: 'edit',
    cleo: 'edit',
  });
  const remove = async ({ core }: Device) =>
    deleteAccount(server.context, (await core.account.security.summary()).id);
  const fileId = await ben.attach(noteId, Uint8Array.of(7));
  await ben.core.sync.withFiles();

  await remove(ben);
  await syncInTurn(owner);
  await owner.edit(noteId, `Still here ${await owner.bodyOf(noteId)}`);
  await syncInTurn(owner, cleo);

  expect(await membersOf(owner, noteId)).toEqual([`${CLEO} edit`]);
  expect((await (await signedInApi(server, CLEO))('GET', `/resources/${fileId}`)).statusCode).toBe(
    200,
  );

  await remove(owner);
  await cleo.edit(noteId, 'Mine now');
  await syncInTurn(cleo);

  const bodies = (await server.rows()).map(({ content }) => content).join();
  expect([await cleo.pending(), bodies]).toEqual([0, expect.stringContaining('Mine now')]);
});
