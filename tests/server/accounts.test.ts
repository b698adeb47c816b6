import { issueSetupCode } from '@shn/server';
import { beforeEach, expect, test } from 'vitest';
import { anonymousApi, newToken, signedInApi, type Api } from '../support/api';
import { EMAIL, PASSWORD } from '../support/account';
import { TestServer } from '../support/server';

let server: TestServer;
let anyone: Api;
beforeEach(async () => {
  server = await TestServer.start();
  anyone = anonymousApi(server);
});

const signIn = (email: string, password: string) =>
  anyone('POST', '/sessions', { email, password });

test('ping reports the version', async () => {
  expect((await anyone('GET', '/ping')).json()).toEqual({ status: 'ok', version: '1.4.0' });
});

test('signing in ignores the case and padding of the address', async () => {
  const answer = await signIn(` ${EMAIL.toUpperCase()} `, PASSWORD);

  expect(Object.keys(answer.json())).toEqual(['token', 'userId']);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const [wrong, unknown] = [await signIn(EMAIL, 'nope'), await signIn('x@example.org', PASSWORD)];

  expect([wrong.statusCode, wrong.body]).toEqual([401, unknown.body]);
});

test('the database holds neither passwords nor tokens', async () => {
  const token = await newToken(server);
  const { db } = server.context;
  const stored = JSON.stringify([
    await db.selectFrom('users').selectAll().execute(),
    await db.selectFrom('sessions').selectAll().execute(),
  ]);

  expect(stored).toContain('scrypt$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(token);
});

test('signing out revokes that token and no other', async () => {
  const [leaving, staying] = [await signedInApi(server), await signedInApi(server)];
  await leaving('DELETE', '/sessions/current');

  expect((await leaving('GET', '/items/delta')).statusCode).toBe(401);
  expect((await staying('GET', '/items/delta')).statusCode).toBe(200);
});

test('guesses are limited, even when made at once, and right passwords are not', async () => {
  for (let device = 0; device < 15; device++) {
    expect((await signIn(EMAIL, PASSWORD)).statusCode).toBe(200);
  }
  const guesses = await Promise.all(Array.from({ length: 15 }, (_, n) => signIn(EMAIL, `${n}`)));

  expect(guesses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
  expect((await signIn(EMAIL, PASSWORD)).statusCode).toBe(429);
});

test('the setup link creates one operator, and survives a mistake', async () => {
  const code = await issueSetupCode(server.context.db);
  const setUp = async (fields: object) =>
    (await anyone('POST', '/setup', { code, email: 'op@home', password: PASSWORD, ...fields }))
      .statusCode;

  expect(await setUp({ code: 'guess' })).toBe(403);
  expect(await setUp({ password: 'short' })).toBe(400);
  expect(await setUp({ email: EMAIL })).toBe(409);
  expect(await setUp({})).toBe(201);
  expect(await setUp({ email: 'second@home' })).toBe(403);
  expect((await signIn('op@home', PASSWORD)).statusCode).toBe(200);
});
